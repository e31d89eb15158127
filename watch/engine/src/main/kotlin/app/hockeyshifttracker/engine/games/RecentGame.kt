package app.hockeyshifttracker.engine.games

import app.hockeyshifttracker.engine.analysis.GameSummary
import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.IsoInstant
import app.hockeyshifttracker.engine.model.requireValidShifts
import kotlinx.serialization.Serializable

private val UTC_OFFSET_RANGE_MIN = -18 * 60..18 * 60

/** What the watch shows of a finished game. It has no samples, so it cannot be sent to the phone. */
@Serializable
data class RecentGame(
    val id: String,
    val startedAt: IsoInstant,
    val utcOffsetMin: Int,
    val durationSec: Int,
    val shifts: List<Interval>,
    val summary: GameSummary,
) {
    init {
        require(utcOffsetMin in UTC_OFFSET_RANGE_MIN) { "utcOffsetMin must be in $UTC_OFFSET_RANGE_MIN, received $utcOffsetMin" }
        requireValidShifts(shifts, durationSec)
    }
}
