package app.hockeyshifttracker.engine.signal

import app.hockeyshifttracker.engine.model.Sample
import kotlin.math.abs
import kotlin.math.roundToInt
import kotlin.math.sqrt

/** Low-pass filter, −6 dB at 3 Hz: passes strides and rejects claps, taps and vibration. */
private val STRIDE_FILTER = doubleArrayOf(1.0 / 9, 2.0 / 9, 3.0 / 9, 2.0 / 9, 1.0 / 9)

/** Stride periods of 0.3 s to 1.25 s, in resampled values. */
private val STRIDE_LAGS = 6..25

/** A cycle counts once the signal has passed this fraction of its mean deviation on both sides of the mean. */
private const val CYCLE_HYSTERESIS = 0.4

private const val STILL_MOTION_MG = 15.0

/** The weight of each still second in the estimate of the sensor's bias. */
private const val BIAS_SMOOTHING = 0.1

internal const val MAX_CADENCE_SPM = 240

/** The part of [Sample.motionMg] that lies in the frequency band of strides; 0 for an unrecorded second. */
internal val Sample.strideMotionMg: Double get() = (motionMg ?: 0.0) * smoothnessPercent / 100

/** Calculates the motion features of a [Sample] from consecutive seconds of resampled acceleration. */
internal class MotionMeter {
    /** What a still wrist reads above gravity. An accelerometer's calibration is off by up to 3%, or 30 mg. */
    private var sensorBiasMg = 0.0

    /** Regularity and cadence use the whole of [windowMg]; the other features use its last second. */
    fun measureLastSecond(windowMg: DoubleArray): Sample {
        val secondMg = windowMg.copyOfLastSecond()
        val strideBandMg = filterStrideBand(windowMg)
        val motionMg = calculateMeanDeviation(secondMg)
        if (motionMg < STILL_MOTION_MG) sensorBiasMg += BIAS_SMOOTHING * (secondMg.average() - sensorBiasMg)

        // A gesture oscillates around gravity. An arm swing or a turn adds to it at a right angle, which raises the mean.
        val swingMg = secondMg.average() - sensorBiasMg
        val referenceMg = maxOf(motionMg, STILL_MOTION_MG)
        return Sample(
            motionMg = motionMg,
            cadenceSpm = measureCadenceSpm(strideBandMg),
            smoothnessPercent = convertToPercent(calculateMeanDeviation(strideBandMg.copyOfLastSecond()) / referenceMg),
            regularityPercent = convertToPercent(STRIDE_LAGS.maxOf { calculateAutocorrelation(strideBandMg, it) }),
            swingPercent = convertToPercent(swingMg / referenceMg),
        )
    }
}

/** Returns the low-passed signal with its mean removed. */
private fun filterStrideBand(valuesMg: DoubleArray): DoubleArray {
    val filteredMg =
        DoubleArray(valuesMg.size - STRIDE_FILTER.size + 1) { index ->
            var sum = 0.0
            for (tap in STRIDE_FILTER.indices) sum += STRIDE_FILTER[tap] * valuesMg[index + tap]
            sum
        }
    val meanMg = filteredMg.average()
    return DoubleArray(filteredMg.size) { filteredMg[it] - meanMg }
}

private fun calculateMeanDeviation(values: DoubleArray): Double {
    val mean = values.average()
    return values.sumOf { abs(it - mean) } / values.size
}

private fun calculateAutocorrelation(
    values: DoubleArray,
    lag: Int,
): Double {
    var product = 0.0
    var leadingEnergy = 0.0
    var trailingEnergy = 0.0
    for (index in lag until values.size) {
        product += values[index] * values[index - lag]
        leadingEnergy += values[index] * values[index]
        trailingEnergy += values[index - lag] * values[index - lag]
    }
    return if (product > 0) product / sqrt(leadingEnergy * trailingEnergy) else 0.0
}

/** Times the upward crossings of the mean. Unlike an autocorrelation peak, they cannot report half the true rate. */
private fun measureCadenceSpm(strideBandMg: DoubleArray): Int {
    val thresholdMg = CYCLE_HYSTERESIS * calculateMeanDeviation(strideBandMg)
    val crossingIndices = mutableListOf<Int>()
    var isBelowMean = false
    strideBandMg.forEachIndexed { index, valueMg ->
        if (valueMg < -thresholdMg) isBelowMean = true
        if (valueMg > thresholdMg && isBelowMean) {
            isBelowMean = false
            crossingIndices += index
        }
    }
    if (crossingIndices.size < 2) return 0
    val spanSec = (crossingIndices.last() - crossingIndices.first()).toDouble() / RESAMPLING_RATE_HZ
    return (60 * (crossingIndices.size - 1) / spanSec).roundToInt().coerceAtMost(MAX_CADENCE_SPM)
}

private fun DoubleArray.copyOfLastSecond(): DoubleArray = copyOfRange(size - RESAMPLING_RATE_HZ, size)

private fun convertToPercent(fraction: Double): Int = (fraction * 100).roundToInt().coerceIn(0, 100)
