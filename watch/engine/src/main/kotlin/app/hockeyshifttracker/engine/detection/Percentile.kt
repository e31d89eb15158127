package app.hockeyshifttracker.engine.detection

/** The value at or below which [percent] of [values] lie, without interpolation; null when there are none. */
fun calculatePercentile(
    values: List<Double>,
    percent: Int,
): Double? = values.toDoubleArray().apply { sort() }.getOrNull(values.lastIndex * percent / 100)
