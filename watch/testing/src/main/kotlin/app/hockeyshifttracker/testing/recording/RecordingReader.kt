package app.hockeyshifttracker.testing.recording

import app.hockeyshifttracker.engine.model.Interval
import java.io.File
import kotlin.math.roundToInt
import kotlin.math.roundToLong

private const val MAX_DURATION_MS = 24 * 60 * 60 * 1000L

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
            require(magnitudeMps2 >= 0) { "accelMagnitude must not be negative, received $magnitudeMps2" }
            events += SensorEvent.Acceleration(timeMs, magnitudeMps2)
        }
        row.findNumber("heartRateBpm")?.let { events += SensorEvent.HeartRate(timeMs, it.roundToInt()) }
    }
    if (events.isEmpty()) throw RecordingFormatException(file, lineNumber = 2, "expected at least one row of sensor values")
    return Recording(events)
}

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
