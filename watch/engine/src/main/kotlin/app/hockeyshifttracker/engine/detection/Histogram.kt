package app.hockeyshifttracker.engine.detection

/** Percentiles of small integers without sorting, which would dominate the refinement's time. */
internal class Histogram(
    private val maxValue: Int,
) {
    private val counts = IntArray(maxValue + 1)
    private var totalCount = 0

    /** A [value] above [maxValue] counts as [maxValue]. */
    fun addValue(value: Int) {
        counts[minOf(value, maxValue)]++
        totalCount++
    }

    /** The value at or below which [percent] of the values lie; null when there are none. */
    fun findPercentile(percent: Int): Int? {
        val rank = (totalCount - 1) * percent / 100
        var cumulativeCount = 0
        return counts.indices.find { value ->
            cumulativeCount += counts[value]
            cumulativeCount > rank
        }
    }
}
