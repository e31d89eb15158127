package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.ports.VibrationPattern

private const val REMINDER_INTERVAL_SEC = 15

/** Two pulses when a shift reaches the target, then one every 15 s of the shift timer. */
internal class TargetAlert {
    private var alertedShift: Interval? = null
    private var nextReminderSec = 0

    /**
     * Returns the pattern that is due, if any. Call it only for seconds in which the player is on ice: a target that
     * passed since the last call is reported now, and a reminder that passed is dropped.
     */
    fun takeDuePattern(
        shift: Interval,
        shiftTimerSec: Int,
        targetShiftSec: Int,
    ): VibrationPattern? {
        // Compared by overlap, because refinement may move the start of a shift.
        val isAlerted = alertedShift?.let { shift.startSec < it.endSec } ?: false
        if (!isAlerted) {
            if (shiftTimerSec < targetShiftSec) return null
            alertedShift = shift
            nextReminderSec = shiftTimerSec + REMINDER_INTERVAL_SEC
            return VibrationPattern.TARGET_REACHED
        }
        while (nextReminderSec < shiftTimerSec) nextReminderSec += REMINDER_INTERVAL_SEC
        if (shiftTimerSec < nextReminderSec) return null
        nextReminderSec += REMINDER_INTERVAL_SEC
        return VibrationPattern.REMINDER
    }
}
