package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.analysis.ShiftStats
import app.hockeyshifttracker.engine.analysis.analyzeShift
import app.hockeyshifttracker.engine.analysis.countRecorded
import app.hockeyshifttracker.engine.detection.ShiftDetector
import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.Sample

/** The shifts of a game in progress and their running totals. [samples] is a live view that only grows. */
internal class LiveShifts(
    private val samples: List<Sample>,
) {
    private val detector = ShiftDetector()
    private var detection = detector.update(samples)

    // The totals of all shifts but the latest are recalculated only when those shifts change.
    private var earlierIntervals = emptyList<Interval>()
    private var earlierStats = emptyList<ShiftStats>()

    val isOnIce: Boolean get() = detection.currentShift?.isOnIce ?: false
    val isAlertAllowed: Boolean get() = detection.currentShift?.isAlertAllowed ?: false

    /** The end of the last skating; null before the first shift. */
    val lastActiveSec: Int? get() = detection.shifts.lastOrNull()?.endSec

    /** On ice, the current shift extends to the newest sample. */
    val intervals: List<Interval>
        get() {
            val current = detection.currentShift?.takeIf { it.isOnIce } ?: return detection.shifts
            return detection.completedShifts + Interval(current.interval.startSec, samples.size)
        }

    val restSec: Int?
        get() = if (isOnIce) null else intervals.lastOrNull()?.let { samples.countRecorded(Interval(it.endSec, samples.size)) }

    fun consumeNewSamples() {
        detection = detector.update(samples)
    }

    /** Heart-rate values and targetHit are current only in the last element. */
    fun analyzeShifts(targetShiftSec: Int?): List<ShiftStats> {
        val all = intervals
        val latest = all.lastOrNull() ?: return emptyList()
        val earlier = all.dropLast(1)
        if (earlier != earlierIntervals) {
            earlierIntervals = earlier
            earlierStats = all.zipWithNext { shift, next -> analyzeShift(shift, next.startSec, samples, targetShiftSec) }
        }
        return earlierStats + analyzeShift(latest, nextStartSec = null, samples, targetShiftSec)
    }
}
