package app.hockeyshifttracker.engine.signal

import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.engine.model.quantize

/** Below this stride-band motion, the cycles of the accelerometer signal are noise rather than strides. */
private const val MIN_STRIDE_MOTION_MG = 25.0

private const val MAX_HELD_SEC = 3
private const val HEART_RATE_LIFETIME_SEC = 5
internal val VALID_HEART_RATES_BPM = 30..230

/**
 * Turns raw sensor events into one [Sample] per second. The samples depend on the events' timestamps only, not on
 * their batching or on the order of the sensors.
 *
 * @param restoredSamples the seconds recorded before a restart
 * @param onSampleChanged called for each new second, and again when a late heart rate or step changes it
 */
class Sampler(
    private val heightCm: Double,
    restoredSamples: List<Sample> = emptyList(),
    private val onSampleChanged: (second: Int, sample: Sample) -> Unit = { _, _ -> },
) : SensorEventSink {
    private val closedSamples = restoredSamples.toMutableList()
    private val window = AccelerationWindow()
    private val motionMeter = MotionMeter()
    private val heartRateBySecond = HashMap<Int, Int>()
    private val stepCountBySecond = HashMap<Int, Int>()
    private var remainingHoldSec = 0

    /** A live view; the index is the second. */
    val samples: List<Sample> get() = closedSamples

    override fun addAcceleration(
        timeMs: Long,
        magnitudeMps2: Double,
    ) {
        if (convertToSecond(timeMs) < samples.size || !magnitudeMps2.isFinite()) return
        advanceTo(timeMs)
        window.addEvent(offsetMs = (timeMs % 1000).toInt(), magnitudeMps2)
    }

    override fun addStep(timeMs: Long) {
        if (timeMs < 0) return
        val stepSecond = convertToSecond(timeMs)
        stepCountBySecond.merge(stepSecond, 1, Int::plus)
        // Each speed depends on the previous one, so the change propagates to the newest second.
        for (second in stepSecond until samples.size) replaceSample(second, addSpeed(second, samples[second]))
    }

    override fun addHeartRate(
        timeMs: Long,
        bpm: Int,
    ) {
        if (timeMs < 0) return
        val readingSecond = convertToSecond(timeMs)
        heartRateBySecond[readingSecond] = bpm
        for (second in readingSecond until minOf(readingSecond + HEART_RATE_LIFETIME_SEC, samples.size)) {
            replaceSample(second, samples[second].copy(heartRateBpm = findHeartRateBpm(second)))
        }
    }

    /** Closes every second that ended by [timeMs]. A silent accelerometer holds its last motion for [MAX_HELD_SEC]. */
    fun advanceTo(timeMs: Long) {
        while (samples.size < convertToSecond(timeMs)) appendSample(closeSecond())
    }

    /** Closes every second that ended by [timeMs] as unrecorded, after a pause or a reboot. */
    fun skipTo(timeMs: Long) {
        remainingHoldSec = 0
        while (samples.size < convertToSecond(timeMs)) {
            window.closeSecond()
            appendSample(Sample.UNRECORDED)
        }
    }

    private fun closeSecond(): Sample {
        val motion =
            if (window.closeSecond()) {
                remainingHoldSec = MAX_HELD_SEC
                motionMeter.measureLastSecond(window.valuesMg).quantize()
            } else if (remainingHoldSec > 0) {
                remainingHoldSec--
                samples.last()
            } else {
                return Sample.UNRECORDED
            }
        val second = samples.size
        return addSpeed(second, motion).copy(heartRateBpm = findHeartRateBpm(second))
    }

    /** The step sensor supplies the cadence only while the wrist is too quiet to show one. */
    private fun addSpeed(
        second: Int,
        sample: Sample,
    ): Sample {
        val isWristQuiet = sample.strideMotionMg < MIN_STRIDE_MOTION_MG
        val withCadence = if (isWristQuiet) sample.copy(cadenceSpm = calculateStepCadenceSpm(second)) else sample
        val previousSpeedMps = samples.getOrNull(second - 1)?.speedMps ?: 0.0
        return withCadence.copy(speedMps = estimateSpeedMps(withCadence, previousSpeedMps, heightCm)).quantize()
    }

    private fun calculateStepCadenceSpm(second: Int): Int {
        val stepCount = (0 until WINDOW_SEC).sumOf { ageSec -> stepCountBySecond[second - ageSec] ?: 0 }
        return minOf(stepCount * 60 / WINDOW_SEC, MAX_CADENCE_SPM)
    }

    /** An invalid reading means that the sensor lost contact, so it also expires the valid reading before it. */
    private fun findHeartRateBpm(second: Int): Int? =
        (0 until HEART_RATE_LIFETIME_SEC)
            .firstNotNullOfOrNull { ageSec -> heartRateBySecond[second - ageSec] }
            ?.takeIf { it in VALID_HEART_RATES_BPM }

    private fun appendSample(sample: Sample) {
        closedSamples += sample
        onSampleChanged(samples.lastIndex, sample)
    }

    private fun replaceSample(
        second: Int,
        sample: Sample,
    ) {
        if (!samples[second].isRecorded || samples[second] == sample) return
        closedSamples[second] = sample
        onSampleChanged(second, sample)
    }

    private fun convertToSecond(timeMs: Long): Int = Math.floorDiv(timeMs, 1000L).toInt()
}
