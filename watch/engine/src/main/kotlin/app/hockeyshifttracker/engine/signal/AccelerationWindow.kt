package app.hockeyshifttracker.engine.signal

const val GRAVITY_MPS2 = 9.80665

/** The features are calculated at this rate, whatever the sensor's rate. Strides lie below 4 Hz. */
internal const val RESAMPLING_RATE_HZ = 20

/** Long enough for two cycles of the slowest stride. */
internal const val WINDOW_SEC = 3

private const val BIN_MS = 1000 / RESAMPLING_RATE_HZ
private const val MIN_FILLED_BIN_COUNT = 4

/**
 * Decimates the accelerometer to one value per bin and retains the last [WINDOW_SEC] seconds, without allocating per
 * event. Averaging a bin would smooth a fast sensor more than a slow one, and smoothness is evidence of skating.
 */
internal class AccelerationWindow {
    /** Magnitude minus gravity, oldest first. Valid after [closeSecond] returns true. */
    val valuesMg = DoubleArray(WINDOW_SEC * RESAMPLING_RATE_HZ)

    /** The first value in each bin of the open second; NaN for an empty bin. */
    private val binsMg = DoubleArray(RESAMPLING_RATE_HZ) { Double.NaN }

    /** [offsetMs] is the event's time within the open second, 0..999. */
    fun addEvent(
        offsetMs: Int,
        magnitudeMps2: Double,
    ) {
        val binIndex = offsetMs / BIN_MS
        if (binsMg[binIndex].isNaN()) binsMg[binIndex] = (magnitudeMps2 / GRAVITY_MPS2 - 1) * 1000
    }

    /** Appends the open second to [valuesMg]. Returns false, and clears the window, when it has too few events. */
    fun closeSecond(): Boolean {
        val isMeasured = binsMg.count { !it.isNaN() } >= MIN_FILLED_BIN_COUNT
        if (isMeasured) appendBins() else valuesMg.fill(0.0)
        binsMg.fill(Double.NaN)
        return isMeasured
    }

    /** An empty bin repeats the previous value. */
    private fun appendBins() {
        valuesMg.copyInto(valuesMg, startIndex = RESAMPLING_RATE_HZ)
        binsMg.forEachIndexed { binIndex, binMg ->
            val index = valuesMg.size - RESAMPLING_RATE_HZ + binIndex
            valuesMg[index] = if (binMg.isNaN()) valuesMg[index - 1] else binMg
        }
    }
}
