package app.hockeyshifttracker.dev.desktop

import androidx.compose.ui.semantics.SemanticsActions
import androidx.compose.ui.test.performSemanticsAction
import androidx.compose.ui.test.swipeLeft
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.ui.screens.PAUSE_HOLD_DURATION_MS
import kotlin.test.Test
import kotlin.test.assertEquals

class PauseFlowTest {
    @Test
    fun `a tap on Pause shows a hint and does not pause`() =
        runGameTest {
            swipeLeft()

            hold("Pause", PAUSE_HOLD_DURATION_MS / 2, onRelease = { assertShows("Hold to pause") })

            assertEquals(false, activeGame?.isPaused)
        }

    @Test
    fun `holding Pause pauses, and the release does not resume`() =
        runGameTest {
            swipeLeft()

            hold("Pause", PAUSE_HOLD_DURATION_MS + 100)

            assertShows("Paused", "Resume")
            assertEquals(true, activeGame?.isPaused)
        }

    @Test
    fun `the accessibility action of Pause pauses without a hold`() =
        runGameTest {
            swipeLeft()

            findNode("Pause").performSemanticsAction(SemanticsActions.OnClick)

            assertEquals(true, activeGame?.isPaused)
        }

    @Test
    fun `Resume continues the game and leaves Pause released`() =
        runGameTest {
            swipeLeft()
            hold("Pause", PAUSE_HOLD_DURATION_MS + 100)

            tap("Resume")

            findNode("Pause").assertExists()
            assertEquals(false, activeGame?.isPaused)
        }

    @Test
    fun `the timer is unchanged after pausing, leaving the app and returning`() =
        runGameTest {
            play(GameScript().sit(10).skate(25))
            swipeLeft()
            hold("Pause", PAUSE_HOLD_DURATION_MS + 100)
            val shiftSec = activeGame?.latestShift?.durationSec

            watch.advanceBy(300_000)
            launchApp(WatchAction.ShowActiveGame)

            assertShows("Paused · Shift 1", "Shift time $shiftSec seconds")
        }
}
