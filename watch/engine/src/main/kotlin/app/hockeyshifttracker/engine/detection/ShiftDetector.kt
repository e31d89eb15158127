package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.Sample
import kotlin.math.abs

/** The newest second's weight in the intensity: smooths one weak stride without delaying a clear change. */
private const val INTENSITY_SMOOTHING = 2.0 / 3

/** Above neutral evidence, because the live rule cannot look ahead. */
private const val INTENSITY_THRESHOLD = 0.3

/** The threshold starts at a typical player's and then follows this player's motion. */
private const val THRESHOLD_UPDATE_INTERVAL_SEC = 300

/** A shift stays confirmed through a glide of 2 s. */
private const val MAX_CONFIRMED_DEFICIT = 2.0

/** The timer does not jump for a correction this small. */
private const val START_TOLERANCE_SEC = 2

/**
 * Follows one game second by second. The live rule sets the state. A running [ShiftSearch] on motion confirms the
 * current shift and corrects its start. [refineShifts] revises the earlier shifts whenever one is completed.
 */
class ShiftDetector {
    private var rule = LiveRule()
    private val search = ShiftSearch()
    private var thresholdMg = calculateThresholdMg(emptyList())
    private var intensity = 0.0
    private var completedShifts = emptyList<Interval>()
    private var currentShift: CurrentShift? = null
    private var consumedSecCount = 0
    private var unrecordedSecCount = 0

    /** [samples] is the whole game so far; only the seconds added since the previous call are consumed. */
    fun update(samples: List<Sample>): Detection {
        while (consumedSecCount < samples.size) consumeSecond(samples, consumedSecCount++)
        return Detection(completedShifts, currentShift)
    }

    private fun consumeSecond(
        samples: List<Sample>,
        second: Int,
    ) {
        if (second % THRESHOLD_UPDATE_INTERVAL_SEC == 0) thresholdMg = calculateThresholdMg(samples.subList(0, second))
        val evidence = calculateMotionEvidence(samples[second], thresholdMg)
        search.addSecond(evidence)
        if (!samples[second].isRecorded) {
            unrecordedSecCount++
            currentShift = currentShift?.copy(isAlertAllowed = false)
            return
        }
        if (unrecordedSecCount > STOPPAGE_MERGE_THRESHOLD_SEC) rule = LiveRule()
        unrecordedSecCount = 0

        intensity += INTENSITY_SMOOTHING * (evidence - intensity)
        rule.addSecond(second, isHigh = intensity > INTENSITY_THRESHOLD)
        val bout = rule.bout
        if (bout != null) {
            followSkating(samples, bout)
        } else {
            followBench(samples, earliestResumeSec = rule.highStreakStartSec ?: (second + 1))
        }
    }

    private fun followSkating(
        samples: List<Sample>,
        bout: Interval,
    ) {
        var startSec = currentShift?.interval?.startSec ?: bout.startSec
        val confirmedStartSec = search.findOngoingStartSec(MAX_CONFIRMED_DEFICIT)?.takeIf { it < bout.endSec }
        if (confirmedStartSec != null && abs(confirmedStartSec - startSec) > START_TOLERANCE_SEC) {
            startSec = confirmedStartSec
            completedShifts = refineShifts(samples.subList(0, startSec))
        }
        currentShift = CurrentShift(Interval(startSec, bout.endSec), isOnIce = true, isAlertAllowed = confirmedStartSec != null)
    }

    private fun followBench(
        samples: List<Sample>,
        earliestResumeSec: Int,
    ) {
        val interval = currentShift?.interval ?: return
        if (earliestResumeSec - interval.endSec <= STOPPAGE_MERGE_THRESHOLD_SEC) {
            currentShift = CurrentShift(interval, isOnIce = false, isAlertAllowed = false)
        } else {
            currentShift = null
            completedShifts = refineShifts(samples.subList(0, earliestResumeSec))
        }
    }
}
