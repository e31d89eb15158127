package app.hockeyshifttracker.engine.signal

const val GRAVITY_MPS2 = 9.80665

/** The features are calculated at this rate, whatever the sensor's rate. Strides lie below 4 Hz. */
internal const val RESAMPLING_RATE_HZ = 20

/** Long enough for two cycles of the slowest stride. */
internal const val WINDOW_SEC = 3

private const val BIN_MS = 1000 / RESAMPLING_RATE_HZ
private const val MIN_FILLED_BIN_COUNT = 4

/** Resamples the accelerometer into fixed bins and retains the last [WINDOW_SEC] seconds. Allocates nothing per event. */
internal class AccelerationWindow {
    /** Magnitude minus gravity, oldest first. Valid after [closeSecond] returns true. */
    val valuesMg = DoubleArray(WINDOW_SEC * RESAMPLING_RATE_HZ)

    private val binSumsMg = DoubleArray(RESAMPLING_RATE_HZ)
    private val binEventCounts = IntArray(RESAMPLING_RATE_HZ)

    /** [offsetMs] is the event's time within the open second, 0..999. */
    fun addEvent(
        offsetMs: Int,
        magnitudeMps2: Double,
    ) {
        val binIndex = offsetMs / BIN_MS
        binSumsMg[binIndex] += (magnitudeMps2 / GRAVITY_MPS2 - 1) * 1000
        binEventCounts[binIndex]++
    }

    /** Appends the open second to [valuesMg]. Returns false, and clears the window, when it has too few events. */
    fun closeSecond(): Boolean {
        val isMeasured = binEventCounts.count { it > 0 } >= MIN_FILLED_BIN_COUNT
        if (isMeasured) appendBins() else valuesMg.fill(0.0)
        binSumsMg.fill(0.0)
        binEventCounts.fill(0)
        return isMeasured
    }

    private fun appendBins() {
        valuesMg.copyInto(valuesMg, startIndex = RESAMPLING_RATE_HZ)
        val firstIndex = valuesMg.size - RESAMPLING_RATE_HZ
        for (binIndex in 0 until RESAMPLING_RATE_HZ) {
            val index = firstIndex + binIndex
            val eventCount = binEventCounts[binIndex]
            valuesMg[index] = if (eventCount > 0) binSumsMg[binIndex] / eventCount else valuesMg[index - 1]
        }
    }
}
