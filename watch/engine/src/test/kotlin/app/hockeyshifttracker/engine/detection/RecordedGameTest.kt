package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.messages.GameMessage
import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.testing.FakeWatch
import app.hockeyshifttracker.testing.generator.GameOptions
import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.testing.generator.SensorOptions
import app.hockeyshifttracker.testing.generator.generateGame
import app.hockeyshifttracker.testing.recording.Recording
import app.hockeyshifttracker.testing.recording.SensorEvent
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotNull
import kotlin.test.assertNull

/** Sensor conditions from Start to the game message, through the real recorder. */
class RecordedGameTest {
    private val oneShift = GameScript().sit(20).skate(50).sit(100).build().recording

    private fun recordGame(
        recording: Recording,
        watch: FakeWatch = FakeWatch(),
    ): GameMessage = watch.apply { recordGame(recording) }.phone.games.single()

    private fun generatePeriod(sensors: SensorOptions) = generateGame(seed = 3, GameOptions(periodCount = 1, sensors = sensors)).recording

    private fun Recording.replaceHeartRates(bpmBySecond: Map<Int, Int>): Recording {
        val heartRates = bpmBySecond.map { (second, bpm) -> SensorEvent.HeartRate(second * 1000L, bpm) }
        return Recording((events.filter { it !is SensorEvent.HeartRate } + heartRates).sortedBy { it.timeMs })
    }

    @Test
    fun `acceptance 2 - walking for 20 s and sitting for 20 s gives one shift of 20 s`() {
        val game = recordGame(GameScript().walk(20).sit(20).build().recording)

        assertShiftsMatch(listOf(Interval(0, 20)), game.shifts)
    }

    @Test
    fun `detects the same shifts at 21 Hz and at 50 Hz`() {
        val slowGame = recordGame(generatePeriod(SensorOptions(accelerometerRateHz = 21)))
        val fastGame = recordGame(generatePeriod(SensorOptions(accelerometerRateHz = 50)))

        assertShiftsMatch(slowGame.shifts, fastGame.shifts)
    }

    @Test
    fun `detects the same shifts in 5 s batches`() {
        val recording = generatePeriod(SensorOptions())

        val batchedGame = recordGame(recording, FakeWatch().apply { sensors.batchIntervalMs = 5_000 })

        assertEquals(recordGame(recording).shifts, batchedGame.shifts)
    }

    @Test
    fun `gives the usual shifts and distance when the step sensor is silent`() {
        val usualGame = recordGame(generatePeriod(SensorOptions(hasStepSensor = true)))

        val game = recordGame(generatePeriod(SensorOptions(hasStepSensor = false)))

        assertEquals(usualGame.shifts, game.shifts)
        assertEquals(1.0, game.analyze().summary.distanceM / usualGame.analyze().summary.distanceM, absoluteTolerance = 0.02)
    }

    @Test
    fun `gives the same recovery score when 60 s of heart rate arrives in one late batch`() {
        val watch = FakeWatch()
        watch.engine.recorder.start()
        watch.load(oneShift)
        watch.advanceBy(oneShift.durationMs - 60_000)

        watch.sensors.isHeartRateBuffered = true
        watch.advanceBy(60_000)
        watch.engine.recorder.end()

        val expectedScore = assertNotNull(recordGame(oneShift).analyze().summary.recoveryScore)
        assertEquals(expectedScore, watch.phone.games.single().analyze().summary.recoveryScore)
    }

    @Test
    fun `gives a peak of 168 for the heart rates 165, 0, 0, 255, 168`() {
        val game = recordGame(oneShift.replaceHeartRates(mapOf(40 to 165, 41 to 0, 42 to 0, 43 to 255, 44 to 168)))

        assertEquals(168, game.analyze().shifts.single().peakHr)
    }

    @Test
    fun `gives no recovery value when heart-rate events stop at 172`() {
        val analysis = recordGame(oneShift.replaceHeartRates((0..70).associateWith { 102 + it })).analyze()

        assertEquals(172, analysis.shifts.single().peakHr)
        assertNull(analysis.shifts.single().hr60sAfter)
        assertNull(analysis.summary.recoveryScore)
    }

    @Test
    fun `records heart rate from a first event 60 s after Start`() {
        val game = recordGame(oneShift.replaceHeartRates((60 until 170).associateWith { 150 }))

        assertEquals(List(60) { null } + List(110) { 150 }, game.samples.decode(game.durationSec).map { it.heartRateBpm })
    }
}
