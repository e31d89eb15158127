package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Sample

/** The heart and the optical sensor respond this long after the effort changes. */
private const val LAG_SEC = 10

/** Level and slope come from the means of two adjacent windows of this length. */
private const val WINDOW_SEC = 8

/** Heart rate approaches the demand of the current effort with about this time constant. */
private const val TIME_CONSTANT_SEC = 60.0

private const val RESTING_PERCENTILE = 10
private const val PEAK_PERCENTILE = 98

/** A heart rate that varies less than this over the whole game is flat and says nothing. */
private const val MIN_RANGE_BPM = 20.0

/** A demand this far below the player's peak is neutral; the evidence saturates at the same distance on each side. */
private const val NEUTRAL_BELOW_PEAK_BPM = 20.0

/** Smaller than motion's limits, so heart rate alone neither creates a shift nor overrules clear strides. */
private const val MAX_EVIDENCE = 0.6

/**
 * Returns one value per second; 0 where heart rate is missing or flat. The demand, level + time constant × slope, is
 * the rate that the heart is heading for. It steps up and down with a shift, while the rate itself trails by a minute.
 */
internal fun calculateHeartRateEvidence(samples: List<Sample>): DoubleArray {
    val heartRatesBpm = samples.mapNotNull { it.heartRateBpm?.toDouble() }
    val peakBpm = calculatePercentile(heartRatesBpm, PEAK_PERCENTILE)
    val restingBpm = calculatePercentile(heartRatesBpm, RESTING_PERCENTILE)
    if (peakBpm == null || restingBpm == null || peakBpm - restingBpm < MIN_RANGE_BPM) return DoubleArray(samples.size)

    return DoubleArray(samples.size) { second ->
        val demandBpm = estimateDemandBpm(samples, second + LAG_SEC)
        if (demandBpm == null) 0.0 else MAX_EVIDENCE * (1 + (demandBpm - peakBpm) / NEUTRAL_BELOW_PEAK_BPM).coerceIn(-1.0, 1.0)
    }
}

private fun estimateDemandBpm(
    samples: List<Sample>,
    second: Int,
): Double? {
    val earlierBpm = calculateWindowMeanBpm(samples, second - WINDOW_SEC) ?: return null
    val laterBpm = calculateWindowMeanBpm(samples, second) ?: return null
    return (earlierBpm + laterBpm) / 2 + TIME_CONSTANT_SEC * (laterBpm - earlierBpm) / WINDOW_SEC
}

/** Returns null when more than half of the window is missing. */
private fun calculateWindowMeanBpm(
    samples: List<Sample>,
    startSec: Int,
): Double? {
    var sumBpm = 0
    var readingCount = 0
    for (second in startSec until startSec + WINDOW_SEC) {
        sumBpm += samples.getOrNull(second)?.heartRateBpm ?: continue
        readingCount++
    }
    return if (2 * readingCount >= WINDOW_SEC) sumBpm.toDouble() / readingCount else null
}
