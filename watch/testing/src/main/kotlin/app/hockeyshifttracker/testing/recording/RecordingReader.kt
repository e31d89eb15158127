package app.hockeyshifttracker.testing.recording

import app.hockeyshifttracker.engine.model.Interval
import java.io.File
import kotlin.math.roundToInt
import kotlin.math.roundToLong

private const val MAX_DURATION_MS = 24 * 60 * 60 * 1000L

/** About 100 g; a watch's accelerometer saturates at 32 g or less. */
private const val MAX_MAGNITUDE_MPS2 = 1_000.0

/** Excludes magnitudes in g, in mg and without gravity. */
private val MEDIAN_MAGNITUDE_RANGE_MPS2 = 5.0..50.0

/** The sampler needs 4 values per second. */
private const val MAX_MEDIAN_INTERVAL_MS = 250

/** Excludes times in seconds. */
private const val MIN_MEAN_INTERVAL_MS = 0.5

/**
 * Reads a plain or gzipped CSV file with the columns `timeMs,accelMagnitude,heartRateBpm`. The magnitude is in m/s²
 * and includes gravity; an empty cell is no event. The recording starts at the first row's time.
 *
 * @throws RecordingFormatException when the file is unreadable or invalid
 */
fun readRecording(file: File): Recording {
    val events = mutableListOf<SensorEvent>()
    var firstTimeMs: Long? = null
    var previousTimeMs = 0L
    readCsvRows(file, requiredColumns = listOf("timeMs", "accelMagnitude")) { row ->
        val rowTimeMs = row.getNumber("timeMs").roundToLong()
        val originMs = firstTimeMs ?: rowTimeMs.also { firstTimeMs = it }
        val timeMs = rowTimeMs - originMs
        require(timeMs >= previousTimeMs) { "timeMs must not decrease, received $rowTimeMs after ${originMs + previousTimeMs}" }
        require(timeMs <= MAX_DURATION_MS) { "timeMs must be within $MAX_DURATION_MS of the first row, received $rowTimeMs" }
        previousTimeMs = timeMs
        row.findNumber("accelMagnitude")?.let { magnitudeMps2 ->
            require(magnitudeMps2 in 0.0..MAX_MAGNITUDE_MPS2) {
                "accelMagnitude must be between 0 and $MAX_MAGNITUDE_MPS2 m/s², received $magnitudeMps2"
            }
            events += SensorEvent.Acceleration(timeMs, magnitudeMps2)
        }
        row.findNumber("heartRateBpm")?.let { events += SensorEvent.HeartRate(timeMs, it.roundToInt()) }
    }
    describeInvalidEvents(events)?.let { throw RecordingFormatException(file, lineNumber = 2, it) }
    return Recording(events)
}

/** Returns null for usable [events]. Events in the wrong units would silently give a game without shifts. */
private fun describeInvalidEvents(events: List<SensorEvent>): String? {
    val accelerations = events.filterIsInstance<SensorEvent.Acceleration>()
    val medianMagnitudeMps2 = findMedian(accelerations.map { it.magnitudeMps2 })
    val intervalsMs = accelerations.zipWithNext { previous, next -> next.timeMs - previous.timeMs }
    val medianIntervalMs = findMedian(intervalsMs)
    return when {
        events.isEmpty() -> "expected at least one row of sensor values"
        medianMagnitudeMps2 != null && medianMagnitudeMps2 !in MEDIAN_MAGNITUDE_RANGE_MPS2 ->
            "accelMagnitude must be in m/s² and include gravity, received a median of $medianMagnitudeMps2"
        medianIntervalMs != null && (medianIntervalMs > MAX_MEDIAN_INTERVAL_MS || intervalsMs.average() < MIN_MEAN_INTERVAL_MS) ->
            "timeMs must be in milliseconds, with 4 or more rows per second, received a median interval of $medianIntervalMs"
        else -> null
    }
}

private fun <T : Comparable<T>> findMedian(values: List<T>): T? = values.sorted().getOrNull(values.lastIndex / 2)

/**
 * Reads a recording's expected shifts from a CSV file with the columns `startSec,endSec`.
 *
 * @throws RecordingFormatException when the file is unreadable or invalid
 */
fun readExpectedShifts(file: File): List<Interval> =
    buildList {
        readCsvRows(file, requiredColumns = listOf("startSec", "endSec")) { row ->
            val shift = Interval(row.getNumber("startSec").roundToInt(), row.getNumber("endSec").roundToInt())
            require(shift.lengthSec > 0) { "endSec must exceed startSec ${shift.startSec}, received ${shift.endSec}" }
            add(shift)
        }
    }
