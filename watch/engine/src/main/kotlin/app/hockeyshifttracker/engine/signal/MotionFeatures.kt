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

internal const val MAX_CADENCE_SPM = 240

/** The part of [Sample.motionMg] that lies in the frequency band of strides; 0 for an unrecorded second. */
internal val Sample.strideMotionMg: Double get() = (motionMg ?: 0.0) * smoothnessPercent / 100

/** Measures the last second of [windowMg]; regularity and cadence use the whole window. */
internal fun measureMotion(windowMg: DoubleArray): Sample {
    val strideBandMg = filterStrideBand(windowMg)
    val motionMg = calculateMeanDeviation(windowMg.copyOfLastSecond())
    val strideMotionMg = calculateMeanDeviation(strideBandMg.copyOfLastSecond())
    return Sample(
        motionMg = motionMg,
        smoothnessPercent = if (motionMg > 0) convertToPercent(strideMotionMg / motionMg) else 0,
        regularityPercent = convertToPercent(STRIDE_LAGS.maxOf { calculateAutocorrelation(strideBandMg, it) }),
        cadenceSpm = measureCadenceSpm(strideBandMg),
    )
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
