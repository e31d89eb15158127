package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.Sample

/** Stored with each game. Increase it with any change that alters the shifts found in the same recording. */
const val DETECTOR_VERSION = 1

const val MIN_SHIFT_SEC = 10

/** Returns the shifts that best explain the whole game's motion and heart rate: sorted and not overlapping. */
fun refineShifts(samples: List<Sample>): List<Interval> {
    val thresholdMg = calculateThresholdMg(samples)
    val heartRateEvidence = calculateHeartRateEvidence(samples)
    val search = ShiftSearch()
    samples.forEachIndexed { second, sample ->
        search.addSecond(calculateMotionEvidence(sample, thresholdMg) + heartRateEvidence[second])
    }
    return search.getBestShifts().filter { it.lengthSec >= MIN_SHIFT_SEC }
}
