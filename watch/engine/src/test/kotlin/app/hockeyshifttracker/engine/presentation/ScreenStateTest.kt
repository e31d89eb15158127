package app.hockeyshifttracker.engine.presentation

import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.testing.generator.SensorOptions
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertIs
import kotlin.test.assertNotNull
import kotlin.test.assertNull

class ScreenStateTest : PresenterFixture() {
    private val live get() = assertIs<GameState>(screen).live
    private val home get() = assertIs<HomeState>(screen)
    private val summary get() = assertIs<SummaryState>(screen)

    @Test
    fun `the ring is part full before the target`() {
        startGame(GameScript().sit(10).skate(30))

        assertEquals(LivePhase.ON_ICE, live.phase)
        assertEquals(30f / 45, assertNotNull(live.targetProgress), absoluteTolerance = 0.07f)
    }

    @Test
    fun `the ring is full past the target, with the time over it`() {
        watch.engine.settings.setTargetShiftSec(30)

        startGame(GameScript().sit(10).skate(42))

        assertEquals(LivePhase.PAST_TARGET, live.phase)
        assertEquals(1f, live.targetProgress)
        assertEquals("+${formatDuration(assertNotNull(activeGame).toiSec - 30)}", live.timeOverTarget?.value)
    }

    @Test
    fun `there is no ring without a target`() {
        watch.engine.settings.setTargetShiftSec(null)

        startGame(GameScript().sit(10).skate(100))

        assertEquals(LivePhase.ON_ICE, live.phase)
        assertNull(live.targetProgress)
    }

    @Test
    fun `a rest longer than the target is not past the target`() {
        startGame(GameScript().sit(10).skate(30).sit(90))

        assertEquals(LivePhase.BENCH, live.phase)
        assertNull(live.timeOverTarget)
    }

    @Test
    fun `Live uses the imperial units`() {
        dispatch(WatchAction.ToggleUnits)

        startGame(GameScript().sit(10).skate(30))

        assertEquals("mph" to "mi", live.detail.unit to live.distance.unit)
    }

    @Test
    fun `Live and Home report full storage`() {
        watch.files.isFull = true

        startGame()

        assertEquals(Notice.STORAGE_FULL, live.notice)
        assertEquals(listOf(Notice.STORAGE_FULL), assertIs<HomeState>(presenter.state.value.previousScreen).notices)
    }

    @Test
    fun `Live reports a silent accelerometer`() {
        startGame(GameScript().sit(10).dropOut(20))

        assertEquals(Notice.MOTION_MISSING, live.notice)
    }

    @Test
    fun `ambient mode shows whole minutes and the shift count`() {
        startGame(GameScript().sit(10).skate(90).sit(60))

        val expectedMinutes = Measurement("1", "min on ice", "1 minute on ice")
        assertEquals(AmbientState("Recording", expectedMinutes, "1 shift"), presenter.state.value.ambient)
    }

    @Test
    fun `Home reports a recovered game`() {
        startGame()

        watch.restartProcess()
        presenter = createPresenter()

        assertEquals("Game recovered", home.activeGameText)
    }

    @Test
    fun `Home reports an invalid phone message`() {
        watch.receivePhoneState("{")

        assertEquals(listOf(Notice.INVALID_PHONE_MESSAGE), home.notices)
    }

    @Test
    fun `Home reports a message from a newer phone app`() {
        watch.receivePhoneState("""{"version":99}""")

        assertEquals(listOf(Notice.NEWER_PHONE_APP), home.notices)
    }

    @Test
    fun `Summary gives the reason for a missing score`() {
        startGame(GameScript(sensors = SensorOptions(hasHeartRate = false)).sit(10).skate(40).sit(70))

        endGame()

        assertEquals(ScoreState("Recovery", null, "Recovery needs heart rate"), summary.recovery)
        assertEquals(ScoreState("Pace", null, "Pace needs 2 shifts"), summary.pace)
    }

    @Test
    fun `Summary positions each shift on the strip by its time in the game`() {
        startGame(GameScript().sit(50).skate(50).sit(100))

        endGame()

        assertEquals(0.25f, summary.strip.single().startFraction, absoluteTolerance = 0.02f)
        assertEquals(0.5f, summary.strip.single().endFraction, absoluteTolerance = 0.02f)
    }

    @Test
    fun `Summary shows the date in the time zone of the game`() {
        watch.clock.utcOffsetMin = 600
        startGame()
        watch.clock.utcOffsetMin = 0

        endGame()

        assertEquals("Sun, Jan 10", summary.date)
    }
}
