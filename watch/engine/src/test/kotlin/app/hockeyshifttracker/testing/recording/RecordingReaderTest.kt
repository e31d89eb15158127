package app.hockeyshifttracker.testing.recording

import app.hockeyshifttracker.engine.model.Interval
import org.junit.jupiter.api.io.TempDir
import java.io.File
import java.util.zip.GZIPOutputStream
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

private const val HEADER = "timeMs,accelMagnitude,heartRateBpm"
private const val CSV = "$HEADER\n0,9.6,105\n50,9.7,\n"

class RecordingReaderTest {
    @TempDir
    lateinit var directory: File

    private val expectedEvents = listOf(SensorEvent.Acceleration(0, 9.6), SensorEvent.HeartRate(0, 105), SensorEvent.Acceleration(50, 9.7))

    private fun writeFile(text: String) = File(directory, "game.csv").apply { writeText(text) }

    private fun writeGzipFile(text: String) =
        File(directory, "game.csv.gz").apply { GZIPOutputStream(outputStream()).use { it.write(text.encodeToByteArray()) } }

    private fun readError(file: File) =
        assertFailsWith<RecordingFormatException> { readRecording(file) }.message!!.substringAfter(file.path)

    @Test
    fun `reads a plain file`() {
        assertEquals(expectedEvents, readRecording(writeFile(CSV)).events)
    }

    @Test
    fun `reads a gzipped file`() {
        assertEquals(expectedEvents, readRecording(writeGzipFile(CSV)).events)
    }

    @Test
    fun `reads a file saved with a BOM, CRLF, quotes and a blank line`() {
        assertEquals(expectedEvents, readRecording(writeFile("\uFEFF$HEADER\r\n\"0\",9.6,105\r\n50,9.7,\r\n\r\n")).events)
    }

    @Test
    fun `counts time from the first row`() {
        assertEquals(expectedEvents, readRecording(writeFile("$HEADER\n1800000000000,9.6,105\n1800000000050,9.7,\n")).events)
    }

    @Test
    fun `names the line and column of a cell that is not a number`() {
        assertEquals(":4: accelMagnitude must be a finite number, received \"NaN\"", readError(writeFile(CSV + "100,NaN,")))
    }

    @Test
    fun `rejects a decreasing time`() {
        assertEquals(":4: timeMs must not decrease, received 10 after 50", readError(writeFile(CSV + "10,9.8,")))
    }

    @Test
    fun `rejects a recording longer than 24 hours`() {
        assertContains(readError(writeFile(CSV + "86400001,9.8,")), ":4: timeMs must be within 86400000")
    }

    @Test
    fun `rejects a row with too many cells`() {
        assertEquals(":4: expected 3 cells, received 4", readError(writeFile(CSV + "100,9,8,105")))
    }

    @Test
    fun `rejects an empty file`() {
        assertEquals(":1: header must contain timeMs,accelMagnitude", readError(writeFile("")))
    }

    @Test
    fun `rejects a file without rows`() {
        assertEquals(":2: expected at least one row of sensor values", readError(writeFile(HEADER)))
    }

    @Test
    fun `rejects a truncated gzip file`() {
        val file = writeGzipFile(CSV).apply { writeBytes(readBytes().copyOf(20)) }

        assertContains(readError(file), "cannot read the file")
    }

    @Test
    fun `reads expected shifts`() {
        assertEquals(listOf(Interval(5, 25)), readExpectedShifts(writeFile("startSec,endSec\n5,25\n")))
    }
}
