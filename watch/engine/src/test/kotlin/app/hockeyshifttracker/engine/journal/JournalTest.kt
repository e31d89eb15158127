package app.hockeyshifttracker.engine.journal

import app.hockeyshifttracker.testing.FakeFileStore
import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.testing.recording.toSamples
import java.time.Instant
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotNull

class JournalTest {
    private val files = FakeFileStore()
    private val header = JournalHeader(JOURNAL_VERSION, "game-1", Instant.EPOCH, utcOffsetMin = 0)
    private val samples = GameScript(seed = 7).sit(4).skate(12).dropOut(6).sit(2).build().recording.toSamples()

    /** Writes 4 samples per entry, and returns the file's size after each. */
    private fun writeJournal(): List<Int> {
        val writer = JournalWriter(files, header)
        return samples.indices.chunked(4).map { seconds ->
            seconds.forEach(writer::markChanged)
            writer.writeEntry(Checkpoint(ClockAnchor(1, 0, 0, 0), isPaused = false, resumedAtSec = 0), samples.take(seconds.last() + 1))
            readContent().size
        }
    }

    private fun readContent() = assertNotNull(files.read(header.fileName))

    @Test
    fun `reproduces the samples exactly`() {
        writeJournal()
        assertEquals(samples, readJournals(files).single().samples)
    }

    @Test
    fun `recovers every complete record when cut at any byte`() {
        val entryEndOffsets = writeJournal()
        val content = readContent()
        for (byteCount in 0..content.size) {
            // An entry is complete without its line feed.
            val entryCount = entryEndOffsets.count { it - 1 <= byteCount }
            val recovered = parseJournal(content.copyOf(byteCount))?.samples.orEmpty()
            assertEquals(samples.take(4 * entryCount), recovered, "byteCount = $byteCount")
        }
    }

    @Test
    fun `ignores a tail of zeros left by a power loss`() {
        writeJournal()
        assertEquals(samples, parseJournal(readContent() + ByteArray(4_096))?.samples)
    }

    @Test
    fun `leaves a journal of an unknown version on disk, unread`() {
        writeJournal()
        files.write(header.fileName, readContent().decodeToString().replace("\"version\":1", "\"version\":2").encodeToByteArray())
        assertEquals(emptyList(), readJournals(files))
        assertEquals(listOf(header.fileName), files.listNames())
    }
}
