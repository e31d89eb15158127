package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.engine.signal.VALID_HEART_RATES_BPM

/** The heart and the optical sensor respond this long after the effort changes. */
private const val LAG_SEC = 10

/** Level and slope come from the means of two adjacent windows of this length. */
private const val WINDOW_SEC = 8

/** Heart rate approaches the demand of the current effort with about this time constant. */
private const val TIME_CONSTANT_SEC = 60.0

private const val RESTING_PERCENTILE = 10
private const val PEAK_PERCENTILE = 98

/** A heart rate that varies less than this over the whole game is flat and says nothing. */
private const val MIN_RANGE_BPM = 20

/** A demand this far below the player's peak is neutral; the evidence saturates at the same distance on each side. */
private const val NEUTRAL_BELOW_PEAK_BPM = 20.0

/** Smaller than motion's limits, so heart rate alone neither creates a shift nor overrules clear strides. */
private const val MAX_EVIDENCE = 0.6

/**
 * Returns one value per second; 0 where heart rate is missing or flat. The demand, level + time constant × slope, is
 * the rate that the heart is heading for. It steps up and down with a shift, while the rate itself trails by a minute.
 */
internal fun calculateHeartRateEvidence(samples: List<Sample>): DoubleArray {
    val peakBpm = findPeakBpm(samples) ?: return DoubleArray(samples.size)
    val windows = HeartRateWindows(samples)
    return DoubleArray(samples.size) { second ->
        val demandBpm = windows.estimateDemandBpm(second + LAG_SEC)
        if (demandBpm == null) 0.0 else MAX_EVIDENCE * (1 + (demandBpm - peakBpm) / NEUTRAL_BELOW_PEAK_BPM).coerceIn(-1.0, 1.0)
    }
}

/** Returns null when the heart rate is absent or flat. */
private fun findPeakBpm(samples: List<Sample>): Int? {
    val histogram = Histogram(VALID_HEART_RATES_BPM.last)
    for (sample in samples) sample.heartRateBpm?.let(histogram::addValue)
    val restingBpm = histogram.findPercentile(RESTING_PERCENTILE) ?: return null
    return histogram.findPercentile(PEAK_PERCENTILE)?.takeIf { it - restingBpm >= MIN_RANGE_BPM }
}

private class HeartRateWindows(
    samples: List<Sample>,
) {
    // Element i covers the seconds before i.
    private val prefixSumsBpm = IntArray(samples.size + 1)
    private val prefixCounts = IntArray(samples.size + 1)

    init {
        samples.forEachIndexed { second, sample ->
            prefixSumsBpm[second + 1] = prefixSumsBpm[second] + (sample.heartRateBpm ?: 0)
            prefixCounts[second + 1] = prefixCounts[second] + if (sample.heartRateBpm == null) 0 else 1
        }
    }

    fun estimateDemandBpm(second: Int): Double? {
        val earlierBpm = calculateMeanBpm(startSec = second - WINDOW_SEC) ?: return null
        val laterBpm = calculateMeanBpm(startSec = second) ?: return null
        return (earlierBpm + laterBpm) / 2 + TIME_CONSTANT_SEC * (laterBpm - earlierBpm) / WINDOW_SEC
    }

    /** Returns null when more than half of the window is missing. */
    private fun calculateMeanBpm(startSec: Int): Double? {
        val startIndex = startSec.coerceIn(0, prefixCounts.lastIndex)
        val endIndex = minOf(startSec + WINDOW_SEC, prefixCounts.lastIndex)
        val readingCount = prefixCounts[endIndex] - prefixCounts[startIndex]
        if (2 * readingCount < WINDOW_SEC) return null
        return (prefixSumsBpm[endIndex] - prefixSumsBpm[startIndex]).toDouble() / readingCount
    }
}
