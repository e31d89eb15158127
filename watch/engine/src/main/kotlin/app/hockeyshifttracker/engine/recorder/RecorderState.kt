package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.analysis.ShiftStats
import app.hockeyshifttracker.engine.games.RecentGame
import app.hockeyshifttracker.engine.model.Interval
import java.time.Instant

sealed interface RecorderState {
    data object Idle : RecorderState

    /** Recording or paused. */
    data class Active(
        val game: LiveGame,
    ) : RecorderState

    /** [game] is saved and queued for the phone. */
    data class Ended(
        val game: RecentGame,
        val reason: EndReason,
    ) : RecorderState
}

enum class EndReason { PLAYER, INACTIVITY_TIMEOUT, DURATION_LIMIT }

/**
 * @property shifts every shift so far, the current one included
 * @property latestShift the current shift on ice, the last one on the bench, and null before the first
 * @property restSec recorded seconds since the last shift; null on ice and before the first shift
 * @property speedKmh 0 on the bench and while paused
 * @property isRecovered the game was resumed from its journal
 * @property isStorageFull the journal cannot be written, so the newest samples are only in memory
 * @property isMotionMissing the accelerometer is absent or has stopped
 */
data class LiveGame(
    val id: String,
    val startedAt: Instant,
    val elapsedSec: Int,
    val isPaused: Boolean,
    val isOnIce: Boolean,
    val shifts: List<Interval>,
    val latestShift: ShiftStats?,
    val restSec: Int?,
    val toiSec: Int,
    val distanceM: Double,
    val speedKmh: Double,
    val heartRateBpm: Int?,
    val targetShiftSec: Int?,
    val isRecovered: Boolean = false,
    val isStorageFull: Boolean = false,
    val isMotionMissing: Boolean = false,
) {
    val shiftCount: Int get() = shifts.size

    /** From 0 to 1; 0 on the bench, and null without a target. */
    val targetProgress: Double?
        get() =
            when {
                targetShiftSec == null -> null
                latestShift == null || !isOnIce -> 0.0
                else -> minOf(1.0, latestShift.durationSec.toDouble() / targetShiftSec)
            }
}
