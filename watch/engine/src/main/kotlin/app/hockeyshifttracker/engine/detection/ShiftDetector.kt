package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.Sample

/** The live rule cannot look ahead, so it needs more evidence from a second than the refinement does. */
private const val LIVE_EVIDENCE_THRESHOLD = 0.4

/** Follows one game second by second, and refines the shift list after each completed shift. */
class ShiftDetector {
    private var rule = LiveRule()
    private var thresholdMg = DEFAULT_THRESHOLD_MG
    private var completedShifts = emptyList<Interval>()
    private var currentInterval: Interval? = null
    private var consumedSecCount = 0
    private var unrecordedSecCount = 0

    /** [samples] is the whole game so far; only the seconds added since the previous call are consumed. */
    fun update(samples: List<Sample>): Detection {
        while (consumedSecCount < samples.size) consumeLastSecond(samples.subList(0, ++consumedSecCount))
        val isOnIce = rule.bout != null
        val isAlertAllowed = isOnIce && unrecordedSecCount == 0 && rule.highStreakStartSec != null
        return Detection(completedShifts, currentInterval?.let { CurrentShift(it, isOnIce, isAlertAllowed) })
    }

    private fun consumeLastSecond(samples: List<Sample>) {
        val second = samples.lastIndex
        if (!samples[second].isRecorded) {
            unrecordedSecCount++
            return
        }
        if (unrecordedSecCount > STOPPAGE_MERGE_THRESHOLD_SEC) rule = LiveRule()
        unrecordedSecCount = 0

        rule.addSecond(second, isHigh = calculateMotionEvidence(samples[second], thresholdMg) > LIVE_EVIDENCE_THRESHOLD)
        val bout = rule.bout
        if (bout != null) extendShift(bout) else completeShiftUnlessResumable(samples)
    }

    private fun extendShift(bout: Interval) {
        val shift = currentInterval ?: reopenShiftBefore(bout) ?: bout
        currentInterval = Interval(shift.startSec, bout.endSec)
    }

    /** The refinement may have found a shift that the live rule missed, and that [bout] continues. */
    private fun reopenShiftBefore(bout: Interval): Interval? {
        val shift = completedShifts.lastOrNull()?.takeIf { it.canResumeAt(bout.startSec) } ?: return null
        completedShifts = completedShifts.dropLast(1)
        return shift
    }

    private fun completeShiftUnlessResumable(samples: List<Sample>) {
        val shift = currentInterval ?: return
        if (shift.canResumeAt(rule.highStreakStartSec ?: samples.size)) return
        currentInterval = null
        completedShifts = refineShifts(samples)
        thresholdMg = calculateThresholdMg(samples)
    }

    private fun Interval.canResumeAt(second: Int): Boolean = second - endSec <= STOPPAGE_MERGE_THRESHOLD_SEC
}
