package app.hockeyshifttracker.engine.journal

import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.engine.model.decodeJsonOrNull
import app.hockeyshifttracker.engine.ports.FileStore
import app.hockeyshifttracker.engine.storage.readOrNull

internal class Journal(
    val header: JournalHeader,
    val checkpoint: Checkpoint,
    val samples: List<Sample>,
)

/** Returns the readable journals, oldest first. An unreadable file stays on disk. */
internal fun readJournals(files: FileStore): List<Journal> =
    files
        .listNames()
        .filter { it.startsWith(JOURNAL_FILE_PREFIX) }
        .mapNotNull { files.readOrNull(it)?.let(::parseJournal) }
        .sortedBy { it.header.startedAt }

/**
 * Skips an incomplete or damaged entry, whose seconds are then unrecorded. Returns null when there is no valid entry or
 * the version is unknown.
 */
internal fun parseJournal(content: ByteArray): Journal? {
    val lines = content.decodeToString().lineSequence()
    val header = decodeJsonOrNull<JournalHeader>(lines.first())?.takeIf { it.version == JOURNAL_VERSION } ?: return null
    var checkpoint: Checkpoint? = null
    val samples = mutableListOf<Sample>()
    for (entry in lines.drop(1).mapNotNull { decodeJsonOrNull<JournalEntry>(it) }) {
        checkpoint = entry.checkpoint
        for ((second, row) in entry.samples) {
            while (samples.size <= second) samples += Sample.UNRECORDED
            samples[second] = decodeJournalRow(row)
        }
    }
    return checkpoint?.let { Journal(header, it, samples) }
}
