package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Interval

private const val HIGH_SEC_TO_ENTER_ICE = 4
private const val LOW_SEC_TO_LEAVE_ICE = 6

/** The state becomes ice after 4 consecutive high seconds and bench after 6 consecutive low ones. */
class LiveRule {
    /** From the first high second to the end of the latest one; null in the bench state. */
    var bout: Interval? = null
        private set

    /** The first second of the current run of high seconds; null after a low second. */
    var highStreakStartSec: Int? = null
        private set

    private var highSecCount = 0
    private var lowSecCount = 0

    fun addSecond(
        second: Int,
        isHigh: Boolean,
    ) {
        if (isHigh) {
            val streakStartSec = highStreakStartSec ?: second
            highStreakStartSec = streakStartSec
            highSecCount++
            lowSecCount = 0
            if (bout != null || highSecCount >= HIGH_SEC_TO_ENTER_ICE) bout = Interval(bout?.startSec ?: streakStartSec, second + 1)
        } else {
            highStreakStartSec = null
            highSecCount = 0
            lowSecCount++
            if (lowSecCount >= LOW_SEC_TO_LEAVE_ICE) bout = null
        }
    }
}
