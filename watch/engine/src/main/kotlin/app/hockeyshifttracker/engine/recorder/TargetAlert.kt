package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.ports.VibrationPattern

private const val REMINDER_INTERVAL_SEC = 15

/**
 * Two pulses when a shift reaches the target, then one every 15 s of the shift timer. A target that passes during a
 * stoppage is reported when play resumes; a reminder that does is dropped.
 */
internal class TargetAlert {
    private var alertedShift: Interval? = null
    private var nextReminderSec = 0
    private var wasOnBench = false

    /** Returns the pattern to play in this second, if any. While [isAlertAllowed] is false, a due pattern is deferred. */
    fun takeDuePattern(
        game: LiveGame,
        isAlertAllowed: Boolean,
    ): VibrationPattern? {
        if (!game.isOnIce) wasOnBench = true
        if (!game.isOnIce || !isAlertAllowed || game.latestShift?.targetHit != true) return null
        // Compared by overlap, because refinement may move the start of a shift.
        val isAlerted = alertedShift?.let { game.latestShift.startSec < it.endSec } ?: false
        if (!isAlerted) {
            markAlerted(game)
            return VibrationPattern.TARGET_REACHED
        }
        val isReminderDue = game.latestShift.durationSec >= nextReminderSec && !wasOnBench
        while (nextReminderSec <= game.latestShift.durationSec) nextReminderSec += REMINDER_INTERVAL_SEC
        wasOnBench = false
        return if (isReminderDue) VibrationPattern.REMINDER else null
    }

    /** Records that the two pulses were played for the latest shift, if it has reached the target. */
    fun markAlerted(game: LiveGame) {
        val shift = game.latestShift?.takeIf { it.targetHit } ?: return
        alertedShift = Interval(shift.startSec, shift.endSec)
        nextReminderSec = shift.durationSec + REMINDER_INTERVAL_SEC
        wasOnBench = false
    }
}
