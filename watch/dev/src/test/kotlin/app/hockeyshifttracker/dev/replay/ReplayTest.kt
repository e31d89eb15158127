package app.hockeyshifttracker.dev.replay

import app.hockeyshifttracker.engine.messages.GameMessage
import app.hockeyshifttracker.engine.model.WatchJson
import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.testing.recording.SensorEvent
import org.junit.jupiter.api.io.TempDir
import java.io.File
import java.util.zip.GZIPOutputStream
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertTrue

private const val HEADER = "timeMs,accelMagnitude,heartRateBpm\n"

class ReplayTest {
    @TempDir
    lateinit var directory: File

    private val output = StringBuilder()
    private val errors = StringBuilder()
    private val outputLines get() = output.trimEnd().lines()
    private val recordingCsv =
        HEADER +
            GameScript()
                .sit(20)
                .skate(40)
                .sit(90)
                .skate(50)
                .sit(20)
                .build()
                .recording.events
                .filterIsInstance<SensorEvent.Acceleration>()
                .joinToString("") { "${it.timeMs},${it.magnitudeMps2},\n" }

    private fun writeFile(
        name: String,
        content: String = recordingCsv,
    ) = File(directory, name).apply { writeText(content) }.path

    private fun writeRows(
        rowCount: Int,
        createRow: (index: Int) -> String,
    ) = writeFile("game.csv", HEADER + List(rowCount, createRow).joinToString("\n"))

    private fun replay(vararg arguments: String) = runReplay(arguments.toList(), output.clear(), errors)

    @Test
    fun `prints the shifts and the summary`() {
        assertEquals(0, replay(writeFile("game.csv")))
        assertEquals("game (3:40)", outputLines.first())
        assertContains(outputLines, "Shifts          2")
    }

    @Test
    fun `prints one CSV header and one row per shift`() {
        replay("--format", "csv", writeFile("a.csv"), writeFile("b.csv"))
        assertEquals("recording,startSec,endSec,distanceM", outputLines.first())
        assertEquals(listOf("a", "a", "b", "b"), outputLines.drop(1).map { it.substringBefore(',') })
        assertTrue(outputLines.drop(1).all { it.matches(Regex("""\w,\d+,\d+,\d+\.\d+""")) }, output.toString())
    }

    @Test
    fun `quotes a recording name that contains a comma`() {
        replay("--format=csv", writeFile("home, away.csv"))
        assertEquals("\"home, away\",", outputLines[1].take(13))
    }

    @Test
    fun `gives the same output for a gzipped recording`() {
        replay(writeFile("game.csv"))
        val expected = output.toString()
        val gzipFile = File(directory, "game.csv.gz")
        GZIPOutputStream(gzipFile.outputStream()).use { it.write(recordingCsv.encodeToByteArray()) }
        replay(gzipFile.path)
        assertEquals(expected, output.toString())
    }

    @Test
    fun `gives the same output for a recording and for its game message`() {
        replay(writeFile("game.csv"))
        val expected = output.toString()
        replay("--format", "message", writeFile("game.csv"))
        replay(writeFile("game.json", output.toString()))
        assertEquals(expected, output.toString())
    }

    @Test
    fun `gives each recording's message its own id`() {
        replay("--format", "message", writeFile("a.csv"), writeFile("b.csv"))
        assertEquals(2, outputLines.map { WatchJson.decodeFromString<GameMessage>(it).id }.toSet().size)
    }

    @Test
    fun `names the file and line of a bad row`() {
        val path = writeFile("bad.csv", "${HEADER}0,9.8,\n50,fast,\n")
        assertEquals(1, replay(path))
        assertContains(errors, "$path:3: accelMagnitude")
    }

    @Test
    fun `names the file and line of malformed JSON`() {
        val path = writeFile("bad.json", "{\n\"version\": 1,\n\"id\": [\n}")
        assertEquals(1, replay(path))
        assertContains(errors, "$path:3:")
    }

    @Test
    fun `reads a game message that was saved with a BOM`() {
        replay("--format", "message", writeFile("game.csv"))
        assertEquals(0, replay(writeFile("game.json", "\uFEFF$output")))
    }

    @Test
    fun `names the file of a game message that ends inside a quoted number`() {
        val path = writeFile("bad.json", "{\"version\":\"1")
        assertEquals(1, replay(path))
        assertContains(errors, "$path:1:")
    }

    @Test
    fun `rejects a magnitude that no accelerometer reports`() {
        val path = writeFile("bad.csv", "${HEADER}0,9.8,\n50,1e308,\n100,9.8,\n150,9.8,\n")
        assertEquals(1, replay(path))
        assertContains(errors, "$path:3: accelMagnitude")
    }

    @Test
    fun `rejects magnitudes in g`() {
        assertEquals(1, replay(writeRows(rowCount = 100) { "${it * 50},1.02," }))
        assertContains(errors, "accelMagnitude must be in m/s² and include gravity")
    }

    @Test
    fun `rejects times in seconds`() {
        assertEquals(1, replay(writeRows(rowCount = 100) { "${it * 0.05},9.8," }))
        assertContains(errors, "timeMs must be in milliseconds")
    }

    @Test
    fun `rejects one row per second`() {
        assertEquals(1, replay(writeRows(rowCount = 100) { "${it * 1_000},9.8," }))
        assertContains(errors, "timeMs must be in milliseconds")
    }

    @Test
    fun `reports the rows that follow an automatic end`() {
        val path = writeFile("long.csv", recordingCsv + "5000000,9.8,\n")
        assertEquals(0, replay(path))
        assertEquals("$path: the game ended at the inactivity timeout; any later row is ignored\n", errors.toString())
    }

    @Test
    fun `prints the other games when one file is missing`() {
        assertEquals(1, replay("missing.csv", writeFile("game.csv")))
        assertEquals("missing.csv: no such file\n", errors.toString())
        assertContains(outputLines, "Shifts          2")
    }

    @Test
    fun `prints the usage for invalid arguments`() {
        for (arguments in listOf(emptyArray(), arrayOf("--format"), arrayOf("--format", "xml", "a.csv"), arrayOf("--fast", "a.csv"))) {
            errors.clear()
            assertEquals(2, replay(*arguments))
            assertContains(errors, "usage:")
        }
    }
}
