package app.hockeyshifttracker.dev.desktop

import androidx.compose.ui.test.swipeRight
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.testing.generator.GameScript
import kotlin.test.Test
import kotlin.test.assertEquals

class LiveFlowTest {
    @Test
    fun `Start opens Live before the first shift`() =
        runGameTest {
            assertShows("Bench · Ready", "Shift time 0 seconds", "Skate to begin")
        }

    @Test
    fun `Live shows the shift, heart rate, speed and distance while skating`() =
        runGameTest {
            play(GameScript().sit(10).skate(25))

            val game = checkNotNull(activeGame)
            assertShows("On ice · Shift 1", "Shift time ${game.toiSec} seconds", "Heart rate ${game.heartRateBpm}", "Speed", "Distance")
        }

    @Test
    fun `Live shows the rest time and the last shift on the bench`() =
        runGameTest {
            play(createTwoShifts())

            assertShows("Bench · Shift 2", "Rest time 1 minute", "Last shift ${activeGame?.latestShift?.durationSec} seconds")
        }

    @Test
    fun `the quick-start tile opens Live with one tap`() =
        runWatchTest {
            launchApp(WatchAction.Start)

            assertShows("Bench · Ready")
        }

    @Test
    fun `the quick-start tile opens the game in progress`() =
        runGameTest {
            play(createTwoShifts())
            val game = activeGame

            launchApp(WatchAction.Start)

            assertShows("Bench · Shift 2")
            assertEquals(game, activeGame)
        }

    @Test
    fun `dismissing Live shows Home and keeps recording`() =
        runGameTest {
            swipeRight()

            assertShows("Game in progress", "Open")
            assertEquals(false, activeGame?.isPaused)
        }
}
