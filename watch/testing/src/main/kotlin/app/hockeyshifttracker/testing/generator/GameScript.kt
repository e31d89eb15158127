package app.hockeyshifttracker.testing.generator

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.testing.recording.Recording
import kotlin.random.Random

/** A recording with its true shifts. */
class SyntheticGame(
    val recording: Recording,
    val shifts: List<Interval>,
)

/** Builds a recording step by step: `GameScript().skate(30).whistle(20).skate(25).sit(60).build()`. */
class GameScript(
    private val seed: Int = 1,
    private val sensors: SensorOptions = SensorOptions(),
    private val player: Player = Player(),
) {
    private val random = Random(seed)
    private val activities = mutableListOf<Activity>()
    private val shifts = mutableListOf<Interval>()

    val elapsedSec: Int get() = activities.size

    /** Continuous strides. [effort] scales the player's ordinary stride: 0.6 is gentle and 1.5 a sprint. */
    fun skate(
        durationSec: Int,
        effort: Double = 1.0,
    ): GameScript =
        addIceTime(durationSec) {
            val amplitudeMg = player.strideAmplitudeMg * effort * random.nextDouble(0.85, 1.15)
            val cadenceSpm = player.cadenceSpm * (0.7 + 0.3 * effort) * random.nextDouble(0.96, 1.04)
            Activity(amplitudeMg, cadenceSpm / 60, noiseMg = 0.2 * amplitudeMg, exertion = minOf(effort, 1.0), isStriding = true)
        }

    fun glide(durationSec: Int): GameScript =
        addIceTime(durationSec) { Activity(amplitudeMg = 50.0, frequencyHz = 0.9, noiseMg = 30.0, exertion = 0.85) }

    /** A stoppage during which the player stays on the ice. */
    fun whistle(durationSec: Int): GameScript =
        addIceTime(durationSec) { Activity(noiseMg = random.nextDouble(10.0, 45.0), exertion = 0.4) }

    /** One second with impacts of about 3 g. */
    fun collide(): GameScript = addIceTime(1) { Activity(amplitudeMg = 3000.0, frequencyHz = 2.0, noiseMg = 1000.0, exertion = 1.0) }

    /** Brisk walking, which counts as a shift and leaves the heart rate flat. */
    fun walk(durationSec: Int): GameScript =
        addIceTime(durationSec) { Activity(amplitudeMg = 280.0, frequencyHz = 1.8, noiseMg = 50.0, isStriding = true) }

    fun sit(durationSec: Int): GameScript = addSeconds(durationSec) { Activity(noiseMg = 10.0) }

    /** Irregular hand movements on the bench, often stronger than a glide. */
    fun fidget(durationSec: Int): GameScript =
        addSeconds(durationSec) {
            Activity(random.nextDouble(0.0, 70.0), frequencyHz = random.nextDouble(0.5, 4.0), noiseMg = random.nextDouble(20.0, 110.0))
        }

    fun clap(durationSec: Int): GameScript = addSeconds(durationSec) { Activity(amplitudeMg = 500.0, frequencyHz = 3.5, noiseMg = 300.0) }

    /** No sensor delivers an event. */
    fun dropOut(durationSec: Int): GameScript = addSeconds(durationSec) { Activity(noiseMg = 0.0, isSensed = false) }

    fun build(): SyntheticGame = SyntheticGame(SensorSimulator(activities, player, seed).simulateRecording(sensors), shifts.toList())

    private fun addIceTime(
        durationSec: Int,
        createActivity: () -> Activity,
    ): GameScript {
        val continuesShift = shifts.lastOrNull()?.endSec == elapsedSec
        val startSec = if (continuesShift) shifts.removeAt(shifts.lastIndex).startSec else elapsedSec
        shifts += Interval(startSec, elapsedSec + durationSec)
        return addSeconds(durationSec, createActivity)
    }

    private fun addSeconds(
        durationSec: Int,
        createActivity: () -> Activity,
    ): GameScript = apply { repeat(durationSec) { activities += createActivity() } }
}
