package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Interval

/** The shifts known during a game. The completed ones are refined; the current one follows the live rule. */
data class Detection(
    val completedShifts: List<Interval>,
    val currentShift: CurrentShift?,
) {
    val shifts: List<Interval> get() = completedShifts + listOfNotNull(currentShift?.interval)
}

/**
 * @property interval from the backdated start, which may still be corrected, to the end of the latest active second
 * @property isOnIce false in the provisional bench state, from which the same shift resumes after a stoppage
 * @property isAlertAllowed whether the player is skating clearly enough, in this second, for a target alert
 */
data class CurrentShift(
    val interval: Interval,
    val isOnIce: Boolean,
    val isAlertAllowed: Boolean,
)
