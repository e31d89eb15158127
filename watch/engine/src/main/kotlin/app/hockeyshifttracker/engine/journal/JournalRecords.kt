package app.hockeyshifttracker.engine.journal

import app.hockeyshifttracker.engine.model.IsoInstant
import app.hockeyshifttracker.engine.model.MAX_GAME_DURATION_SEC
import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.engine.model.accelerationByte
import app.hockeyshifttracker.engine.model.cadenceByte
import app.hockeyshifttracker.engine.model.decodeSample
import app.hockeyshifttracker.engine.model.heartRateByte
import app.hockeyshifttracker.engine.model.speedByte
import kotlinx.serialization.Serializable

// A journal is JSON Lines: one JournalHeader, then JournalEntry records. See docs/recorder.md.

internal const val JOURNAL_VERSION = 1
internal const val JOURNAL_FILE_PREFIX = "journal-"
private const val ROW_BYTE_COUNT = 7
private val BYTE_RANGE = 0..255

@Serializable
internal data class JournalHeader(
    val version: Int,
    val id: String,
    val startedAt: IsoInstant,
    val utcOffsetMin: Int,
) {
    val fileName: String get() = "$JOURNAL_FILE_PREFIX$id.jsonl"
}

/** One instant on all three clocks: [elapsedMs] is the time since the start of the game. */
@Serializable
internal data class ClockAnchor(
    val bootId: Int,
    val monotonicMs: Long,
    val wallTimeMs: Long,
    val elapsedMs: Long,
)

/** @property resumedAtSec the second of the last Resume, or 0 */
@Serializable
internal data class Checkpoint(
    val anchor: ClockAnchor,
    val isPaused: Boolean,
    val resumedAtSec: Int,
)

/** @property samples rows by second; a later entry replaces an earlier row of the same second */
@Serializable
internal class JournalEntry(
    val checkpoint: Checkpoint,
    val samples: Map<Int, List<Int>>,
) {
    init {
        for ((second, row) in samples) {
            require(second in 0 until MAX_GAME_DURATION_SEC) { "second must be in 0 until $MAX_GAME_DURATION_SEC, received $second" }
            require(row.size == ROW_BYTE_COUNT && row.all { it in BYTE_RANGE }) { "row must hold $ROW_BYTE_COUNT bytes, received $row" }
        }
    }
}

internal fun encodeJournalRow(sample: Sample): List<Int> =
    with(sample) {
        listOf(heartRateByte, accelerationByte, cadenceByte, speedByte, smoothnessPercent, regularityPercent, swingPercent)
    }

internal fun decodeJournalRow(row: List<Int>): Sample =
    decodeSample(row[0], row[1], row[2], row[3]).copy(smoothnessPercent = row[4], regularityPercent = row[5], swingPercent = row[6])
