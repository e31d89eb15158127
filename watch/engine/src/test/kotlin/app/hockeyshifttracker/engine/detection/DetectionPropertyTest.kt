package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.signal.DEFAULT_HEIGHT_CM
import app.hockeyshifttracker.engine.signal.Sampler
import app.hockeyshifttracker.testing.generator.GameOptions
import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.testing.generator.SensorOptions
import app.hockeyshifttracker.testing.generator.generateGame
import app.hockeyshifttracker.testing.recording.Recording
import app.hockeyshifttracker.testing.recording.SensorEvent
import app.hockeyshifttracker.testing.recording.toSamples
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class DetectionPropertyTest {
    private val seeds = 1..30

    /** Activities in any order and of any short length, which probes the thresholds harder than a realistic game. */
    private fun generateErraticRecording(seed: Int): Recording {
        val random = Random(seed)
        val script = GameScript(seed, SensorOptions(hasHeartRate = random.nextBoolean(), hasStepSensor = true))
        val activities = with(script) { listOf({ skate(it, random.nextDouble(0.2, 1.5)) }, ::glide, ::sit, ::fidget, ::clap, ::dropOut) }
        repeat(80) { activities.random(random)(random.nextInt(1, if (random.nextBoolean()) 8 else 40)) }
        return script.build().recording
    }

    private fun assertOrdered(
        shifts: List<Interval>,
        durationSec: Int,
        seed: Int,
    ) {
        val boundaries = listOf(0) + shifts.flatMap { listOf(it.startSec, it.endSec) } + durationSec
        assertTrue(boundaries == boundaries.sorted() && shifts.all { it.lengthSec > 0 }, "seed $seed: $shifts")
    }

    @Test
    fun `live shifts never overlap`() {
        for (seed in seeds) {
            val samples = generateErraticRecording(seed).toSamples()
            val detector = ShiftDetector()

            for (durationSec in 1..samples.size) assertOrdered(detector.update(samples.subList(0, durationSec)).shifts, durationSec, seed)
        }
    }

    @Test
    fun `refined shifts last at least 10 s and are more than a stoppage apart`() {
        for (seed in seeds) {
            val shifts = refineShifts(generateErraticRecording(seed).toSamples())

            assertTrue(shifts.all { it.lengthSec >= MIN_SHIFT_SEC }, "seed $seed: $shifts")
            assertTrue(shifts.zipWithNext().all { (a, b) -> b.startSec - a.endSec > STOPPAGE_MERGE_THRESHOLD_SEC }, "seed $seed: $shifts")
        }
    }

    @Test
    fun `a detector rebuilt from the samples equals one that followed each second`() {
        for (seed in seeds) {
            val samples = generateErraticRecording(seed).toSamples()
            val detector = ShiftDetector()

            val followed = (1..samples.size).map { detector.update(samples.subList(0, it)) }.last()

            assertEquals(followed, ShiftDetector().update(samples), "seed $seed")
        }
    }

    @Test
    fun `batching each sensor on its own schedule never changes the samples`() {
        for (seed in seeds) {
            val random = Random(seed)
            val recording = generateErraticRecording(seed)
            val batchMsBySensor = SENSOR_TYPES.associateWith { random.nextLong(1, 60_000) }
            val sampler = Sampler(DEFAULT_HEIGHT_CM)

            recording.events
                .sortedBy { event -> batchMsBySensor.getValue(event.javaClass).let { batchMs -> (event.timeMs / batchMs + 1) * batchMs } }
                .forEach { it.sendTo(sampler) }
            sampler.advanceTo(recording.durationMs)

            assertEquals(recording.toSamples(), sampler.samples, "seed $seed")
        }
    }

    @Test
    fun `finds every shift of a generated game within 3 s`() {
        for (seed in 1..8) {
            val game = generateGame(seed, GameOptions(sensors = SensorOptions(hasHeartRate = seed % 2 == 0)))

            assertShiftsMatch(game.shifts, refineShifts(game.recording.toSamples()), toleranceSec = 3)
        }
    }

    private companion object {
        val SENSOR_TYPES = listOf(SensorEvent.Acceleration::class.java, SensorEvent.Step::class.java, SensorEvent.HeartRate::class.java)
    }
}
