package app.hockeyshifttracker.engine.journal

import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.engine.model.encodeJson
import app.hockeyshifttracker.engine.ports.FileStore
import app.hockeyshifttracker.engine.storage.tryAppend
import app.hockeyshifttracker.engine.storage.tryWrite

/** With the second in progress, a crash loses at most 5 s. */
private const val WRITE_INTERVAL_MS = 4_000L

/** After a failure, each attempt encodes the whole game. */
private const val RETRY_INTERVAL_MS = 60_000L
private const val LINE_FEED = '\n'.code.toByte()

internal class JournalWriter(
    private val files: FileStore,
    private val header: JournalHeader,
) {
    private val changedSeconds = sortedSetOf<Int>()
    private var nextWriteElapsedMs = 0L

    /** False at first and after a failure, when the file may end in a partial record and must be replaced. */
    private var canAppend = false

    var hasFailed: Boolean = false
        private set

    fun markChanged(second: Int) {
        if (canAppend) changedSeconds += second
    }

    fun isWriteDue(elapsedMs: Long): Boolean = elapsedMs >= nextWriteElapsedMs

    fun writeEntry(
        checkpoint: Checkpoint,
        samples: List<Sample>,
    ) {
        val seconds = if (canAppend) changedSeconds else samples.indices
        val line = encodeJson(JournalEntry(checkpoint, seconds.associateWith { encodeJournalRow(samples[it]) })) + LINE_FEED
        canAppend =
            if (canAppend) {
                files.tryAppend(header.fileName, line)
            } else {
                files.tryWrite(header.fileName, encodeJson(header) + LINE_FEED + line)
            }
        hasFailed = !canAppend
        changedSeconds.clear()
        val intervalMs = if (hasFailed) RETRY_INTERVAL_MS else WRITE_INTERVAL_MS
        nextWriteElapsedMs = (checkpoint.anchor.elapsedMs / intervalMs + 1) * intervalMs
    }
}
