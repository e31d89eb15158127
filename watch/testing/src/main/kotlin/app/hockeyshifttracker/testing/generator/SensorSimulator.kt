package app.hockeyshifttracker.testing.generator

import app.hockeyshifttracker.engine.signal.GRAVITY_MPS2
import app.hockeyshifttracker.testing.recording.Recording
import app.hockeyshifttracker.testing.recording.SensorEvent
import kotlin.math.PI
import kotlin.math.abs
import kotlin.math.ceil
import kotlin.math.roundToInt
import kotlin.math.roundToLong

/** An arm swing raises the mean magnitude by this fraction of its amplitude. */
private const val SWING_FRACTION = 0.3

private const val HEART_RATE_LAG_SEC = 10
private const val HEART_RATE_RISE_TIME_CONSTANT_SEC = 22.0
private const val HEART_RATE_NOISE_BPM = 0.7

data class SensorOptions(
    val accelerometerRateHz: Int = 25,
    val hasHeartRate: Boolean = true,
    val hasStepSensor: Boolean = false,
)

/**
 * What the player does during one second.
 *
 * @property amplitudeMg peak of the periodic component, which repeats at [frequencyHz]
 * @property noiseMg standard deviation of the random component
 * @property exertion 0 at rest to 1 when skating hard; the heart rate follows it
 * @property isStriding whether the arms swing, and the step sensor reports each cycle
 * @property isSensed false while all sensors are silent
 */
internal data class Activity(
    val amplitudeMg: Double = 0.0,
    val frequencyHz: Double = 0.0,
    val noiseMg: Double,
    val exertion: Double = 0.0,
    val isStriding: Boolean = false,
    val isSensed: Boolean = true,
)

/** Renders one [Activity] per second as raw events. Uses `StrictMath`, so a seed gives the same events on any JVM. */
internal class SensorSimulator(
    private val activities: List<Activity>,
    private val player: Player,
    private val seed: Int,
) {
    /** The number of cycles completed at the start of each second, which keeps the phase continuous. */
    private val startCycleCounts = activities.runningFold(0.0) { cycleCount, activity -> cycleCount + activity.frequencyHz }

    fun simulateRecording(sensors: SensorOptions): Recording {
        val events =
            buildList {
                addAll(simulateAccelerometer(sensors.accelerometerRateHz))
                if (sensors.hasStepSensor) addAll(simulateSteps())
                if (sensors.hasHeartRate) addAll(simulateHeartRate())
            }
        val sensedEvents = events.filter { activities[(it.timeMs / 1000).toInt()].isSensed }
        return Recording(sensedEvents.sortedBy { it.timeMs }, durationMs = activities.size * 1000L)
    }

    private fun simulateAccelerometer(rateHz: Int): List<SensorEvent> {
        val random = java.util.Random(seed.toLong())
        return List(activities.size * rateHz) { eventIndex ->
            val second = eventIndex / rateHz
            val fractionOfSecond = (eventIndex % rateHz).toDouble() / rateHz
            val activity = activities[second]
            val phase = 2 * PI * (startCycleCounts[second] + activity.frequencyHz * fractionOfSecond)
            val waveform = StrictMath.sin(phase) + 0.25 * StrictMath.sin(2 * phase + 1)
            val swing = if (activity.isStriding) SWING_FRACTION else 0.0
            val accelerationMg = activity.amplitudeMg * (waveform + swing) + activity.noiseMg * random.nextGaussian()
            val timeMs = second * 1000L + (fractionOfSecond * 1000).roundToLong()
            SensorEvent.Acceleration(timeMs, abs(1 + accelerationMg / 1000) * GRAVITY_MPS2)
        }
    }

    private fun simulateSteps(): List<SensorEvent> =
        activities.indices.filter { activities[it].isStriding }.flatMap { second ->
            val cycles = ceil(startCycleCounts[second]).toInt() until ceil(startCycleCounts[second + 1]).toInt()
            cycles.map { cycle ->
                val offsetMs = 1000 * (cycle - startCycleCounts[second]) / activities[second].frequencyHz
                SensorEvent.Step(second * 1000L + offsetMs.toLong().coerceAtMost(999))
            }
        }

    /** A delayed first-order response to exertion, rising faster than it falls. */
    private fun simulateHeartRate(): List<SensorEvent> {
        val random = java.util.Random(seed.inv().toLong())
        var bpm = player.benchHeartRateBpm
        return activities.indices.map { second ->
            val exertion = activities.getOrNull(second - HEART_RATE_LAG_SEC)?.exertion ?: 0.0
            val targetBpm = player.benchHeartRateBpm + exertion * (player.skatingHeartRateBpm - player.benchHeartRateBpm)
            val timeConstantSec = if (targetBpm > bpm) HEART_RATE_RISE_TIME_CONSTANT_SEC else player.recoveryTimeConstantSec
            bpm += (targetBpm - bpm) / timeConstantSec + HEART_RATE_NOISE_BPM * random.nextGaussian()
            SensorEvent.HeartRate(second * 1000L, bpm.roundToInt())
        }
    }
}
