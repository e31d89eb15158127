package app.hockeyshifttracker.dev.desktop

import androidx.compose.ui.test.swipeLeft
import app.hockeyshifttracker.engine.presentation.CONFIRM_ENABLE_DELAY_MS
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class EndGameFlowTest {
    @Test
    fun `five quick touches on End leave the game recording`() =
        runGameTest {
            play(createTwoShifts())
            swipeLeft()
            val endPosition = findNode("End").fetchSemanticsNode().boundsInRoot.center

            repeat(5) {
                tapAt(endPosition)
                watch.advanceBy(400)
            }

            assertEquals(false, activeGame?.isPaused)
        }

    @Test
    fun `the confirm button does not overlap End or Pause`() =
        runGameTest {
            swipeLeft()
            val controlBounds = listOf("Pause", "End").map { findNode(it).fetchSemanticsNode().boundsInRoot }

            tap("End")

            val confirmBounds = findNode("End game").fetchSemanticsNode().boundsInRoot
            assertTrue(controlBounds.none(confirmBounds::overlaps))
        }

    @Test
    fun `the confirm button ignores a touch right after End`() =
        runGameTest {
            play(createTwoShifts())
            swipeLeft()
            tap("End")

            tap("End game")

            assertShows("End this game?")
        }

    @Test
    fun `Keep playing returns to Live`() =
        runGameTest {
            swipeLeft()
            tap("End")

            tap("Keep playing")

            assertShows("Bench · Ready")
        }

    @Test
    fun `End opens Summary with all seven values`() =
        runGameTest {
            play(createTwoShifts())

            endGame()

            val summary = watch.engine.games.recentGames.value.single().summary
            assertShows("Time on ice 1 minute ${summary.toiSec - 60} seconds", "2 shifts", "Average shift", "Distance", "Average speed")
            assertShows("Recovery score ${summary.recoveryScore} of 100", "Pace score ${summary.paceScore} of 100", "Saved to phone")
        }

    @Test
    fun `Done returns to Home, which leads to the recent games`() =
        runGameTest {
            play(createTwoShifts())
            endGame()

            tap("Done")
            tap("Recent games")
            tap("Sat, Jan 9")

            assertShows("2 shifts")
        }

    @Test
    fun `Discard deletes a game without a shift`() =
        runGameTest {
            endGame()
            watch.advanceBy(CONFIRM_ENABLE_DELAY_MS)

            tap("Discard")

            assertShows("No games yet")
        }

    @Test
    fun `Save anyway keeps a game without a shift`() =
        runGameTest {
            endGame()

            tap("Save anyway")

            assertShows("0 shifts", "Pace score not available", "Pace needs 2 shifts")
        }
}
