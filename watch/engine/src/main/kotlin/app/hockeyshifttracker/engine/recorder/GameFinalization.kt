package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.analysis.RECOVERY_SEC
import app.hockeyshifttracker.engine.detection.DETECTOR_VERSION
import app.hockeyshifttracker.engine.detection.refineShifts
import app.hockeyshifttracker.engine.games.RecentGame
import app.hockeyshifttracker.engine.journal.JournalHeader
import app.hockeyshifttracker.engine.messages.GameMessage
import app.hockeyshifttracker.engine.messages.MESSAGE_VERSION
import app.hockeyshifttracker.engine.messages.encodeSamples
import app.hockeyshifttracker.engine.model.Sample

/** Refines the shifts a last time. A game that ended automatically is trimmed to its last shift and that shift's recovery. */
internal fun createGameMessage(
    header: JournalHeader,
    samples: List<Sample>,
    targetShiftSec: Int?,
    reason: EndReason,
): GameMessage {
    val shifts = refineShifts(samples)
    val isTrimmed = reason != EndReason.PLAYER && shifts.isNotEmpty()
    val keptSamples = if (isTrimmed) samples.take(shifts.last().endSec + RECOVERY_SEC + 1) else samples
    return GameMessage(
        version = MESSAGE_VERSION,
        id = header.id,
        startedAt = header.startedAt,
        utcOffsetMin = header.utcOffsetMin,
        durationSec = keptSamples.size,
        targetShiftSec = targetShiftSec,
        detectorVersion = DETECTOR_VERSION,
        shifts = shifts,
        samples = encodeSamples(keptSamples),
    )
}

internal fun GameMessage.toRecentGame(): RecentGame = RecentGame(id, startedAt, utcOffsetMin, durationSec, shifts, analyze().summary)
