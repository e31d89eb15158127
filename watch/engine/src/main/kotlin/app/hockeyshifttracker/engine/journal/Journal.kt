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

/** Reads up to the first incomplete record. Returns null when there is no complete entry or the version is unknown. */
internal fun parseJournal(content: ByteArray): Journal? {
    val lines = content.decodeToString().lineSequence()
    val header = decodeJsonOrNull<JournalHeader>(lines.first())?.takeIf { it.version == JOURNAL_VERSION } ?: return null
    var checkpoint: Checkpoint? = null
    val rows = sortedMapOf<Int, List<Int>>()
    for (line in lines.drop(1)) {
        val entry = decodeJsonOrNull<JournalEntry>(line) ?: break
        checkpoint = entry.checkpoint
        rows += entry.samples
    }
    return checkpoint?.let { Journal(header, it, rows.values.map(::decodeJournalRow)) }
}
