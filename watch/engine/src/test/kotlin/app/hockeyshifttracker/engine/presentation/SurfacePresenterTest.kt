package app.hockeyshifttracker.engine.presentation

import app.hockeyshifttracker.testing.generator.GameScript
import kotlinx.coroutines.flow.StateFlow
import kotlinx.coroutines.flow.drop
import kotlinx.coroutines.launch
import kotlin.math.roundToInt
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNotNull
import kotlin.test.assertNull
import kotlin.test.assertTrue

class SurfacePresenterTest : PresenterFixture() {
    private val surfaces = SurfacePresenter(watch.engine, watch.scope)
    private val complication get() = surfaces.complication.value

    private fun <T> recordUpdates(content: StateFlow<T>): List<T> {
        val updates = mutableListOf<T>()
        watch.scope.launch { content.drop(1).collect(updates::add) }
        return updates
    }

    private fun playTwoShiftGame() {
        startGame(GameScript().sit(10).skate(40).sit(120).skate(40).sit(120))
        endGame()
    }

    @Test
    fun `the quick-start tile shows the target`() {
        assertEquals(QuickStartTileContent("Shift Tracker", "Target 45 s", false, "Start a game"), surfaces.quickStartTile.value)
    }

    @Test
    fun `the quick-start tile updates only at the start and the end of a game`() {
        val updates = recordUpdates(surfaces.quickStartTile)

        playTwoShiftGame()

        assertEquals(listOf("Game in progress", "Target 45 s"), updates.map { it.caption })
    }

    @Test
    fun `the summary tile has an empty state`() {
        assertEquals(SummaryTileContent("Last game", null, "No games yet", "No games yet"), surfaces.summaryTile.value)
    }

    @Test
    fun `the summary tile updates once, with time on ice, shifts and distance`() {
        val updates = recordUpdates(surfaces.summaryTile)

        playTwoShiftGame()

        val summary = watch.engine.games.recentGames.value.single().summary
        assertEquals(formatDuration(summary.toiSec), updates.single().headline)
        assertEquals("2 shifts · ${summary.distanceM.roundToInt()} m", updates.single().caption)
    }

    @Test
    fun `the complication shows a dash before the first game`() {
        assertEquals("TOI" to "—", complication.title to complication.text)
    }

    @Test
    fun `the complication shows the last time on ice when idle`() {
        playTwoShiftGame()

        assertEquals(
            formatDuration(
                watch.engine.games.recentGames.value.single().summary.toiSec,
            ),
            complication.text,
        )
        assertNull(complication.timerStartEpochMs)
    }

    @Test
    fun `the complication counts up from the start of the shift`() {
        val shiftStartEpochMs = watch.clock.wallTime.plusSeconds(10).toEpochMilli()

        startGame(GameScript().sit(10).skate(30))

        assertEquals(shiftStartEpochMs.toDouble(), assertNotNull(complication.timerStartEpochMs).toDouble(), absoluteTolerance = 2_000.0)
        assertTrue(complication.isProgressRunning)
    }

    @Test
    fun `the complication's timer follows a jump of the wall clock`() {
        startGame()
        val timerStartEpochMs = assertNotNull(complication.timerStartEpochMs)

        watch.clock.shiftWallTime(3_600_000)
        watch.play(GameScript().sit(2).build().recording)

        assertEquals(timerStartEpochMs + 3_600_000, complication.timerStartEpochMs)
    }

    @Test
    fun `the complication is full once the shift reaches the target`() {
        startGame(GameScript().sit(10).skate(60))

        assertEquals(45f to 45f, complication.progressSec to complication.progressMaxSec)
    }

    @Test
    fun `the complication has a valid range without a target`() {
        watch.engine.settings.setTargetShiftSec(null)

        startGame(GameScript().sit(10).skate(60))

        assertEquals(0f to 1f, complication.progressSec to complication.progressMaxSec)
        assertFalse(complication.isProgressRunning)
    }

    @Test
    fun `the complication stops its timer while paused`() {
        startGame(GameScript().sit(10).skate(30))

        dispatch(WatchAction.Pause)

        assertNull(complication.timerStartEpochMs)
        assertEquals(formatDuration(assertNotNull(activeGame).toiSec), complication.text)
    }

    @Test
    fun `the complication does not update while its timer runs`() {
        dispatch(WatchAction.Start)
        watch.load(GameScript().sit(10).skate(40).build().recording)
        watch.advanceBy(20_000)
        val updates = recordUpdates(surfaces.complication)

        watch.advanceBy(25_000)

        assertEquals(emptyList(), updates)
    }

    @Test
    fun `the complication does not update while the accelerometer is silent`() {
        startGame(GameScript().sit(10).skate(20).dropOut(15))
        val updates = recordUpdates(surfaces.complication)

        watch.advanceBy(60_000)

        assertEquals(emptyList(), updates)
    }

    @Test
    fun `the ongoing activity follows the state of the game`() {
        val updates = recordUpdates(surfaces.ongoingActivity)

        startGame()
        dispatch(WatchAction.Pause)
        endGame()

        val expectedTexts = listOf("Bench · Ready", "On ice · Shift 1", "Bench · Shift 1", "Paused · Shift 1", null)
        assertEquals(expectedTexts, updates.map { it?.text }.distinct())
    }
}
