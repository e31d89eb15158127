package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.Sample

/** Stored with each game. Increase it with any change that alters the shifts found in the same recording. */
const val DETECTOR_VERSION = 1

/** Skating that resumes within this time continues the same shift. */
const val STOPPAGE_MERGE_THRESHOLD_SEC = 30

const val MIN_SHIFT_SEC = 10

/** The evidence that a shift must gather to exist: about 7 s of clear strides. */
private const val SHIFT_COST = 11.0

/** The evidence that the skating after a stoppage must repay; it keeps a gesture on the bench out of the shift. */
private const val STOPPAGE_COST = 5.0
private const val STOPPAGE_COST_PER_SEC = 0.2

/** Returns the shifts that best explain the whole game's motion and heart rate: sorted and not overlapping. */
fun refineShifts(samples: List<Sample>): List<Interval> {
    val thresholdMg = calculateThresholdMg(samples)
    val heartRateEvidence = calculateHeartRateEvidence(samples)
    val evidence =
        DoubleArray(samples.size) { second ->
            val sample = samples[second]
            if (sample.isRecorded) calculateMotionEvidence(sample, thresholdMg) + heartRateEvidence[second] else Double.NEGATIVE_INFINITY
        }
    return findBestShifts(evidence).filter { it.lengthSec >= MIN_SHIFT_SEC }
}

/** A list of shifts, linked from its last one. The score is the evidence of its skated seconds minus its costs. */
private class Path(
    val score: Double,
    val startSec: Int,
    val endSec: Int,
    val previous: Path?,
)

/** Finds the path with the highest score by dynamic programming, in time linear in the game's length. */
private fun findBestShifts(evidence: DoubleArray): List<Interval> {
    // skatingPaths[second] is the best path that is skating during that second.
    val skatingPaths = ArrayList<Path>(evidence.size)
    // The best path that ended too long ago to resume; null is the path without shifts, whose score is 0.
    var benchPath: Path? = null

    for (second in evidence.indices) {
        val oldestResumableSec = second - STOPPAGE_MERGE_THRESHOLD_SEC - 1
        val expiredPath = skatingPaths.getOrNull(oldestResumableSec - 1)
        if (expiredPath != null && expiredPath.score > (benchPath?.score ?: 0.0)) benchPath = expiredPath

        var bestScore = (benchPath?.score ?: 0.0) - SHIFT_COST
        var startSec = second
        var previous = benchPath
        for (lastSkatedSec in maxOf(oldestResumableSec, 0) until second) {
            val path = skatingPaths[lastSkatedSec]
            val score = path.score - calculateStoppageCost(durationSec = second - path.endSec)
            if (score > bestScore) {
                bestScore = score
                startSec = path.startSec
                previous = path.previous
            }
        }
        skatingPaths += Path(bestScore + evidence[second], startSec, endSec = second + 1, previous)
    }

    val bestPath = skatingPaths.maxByOrNull { it.score }?.takeIf { it.score > 0 }
    return generateSequence(bestPath) { it.previous }.map { Interval(it.startSec, it.endSec) }.toList().asReversed()
}

private fun calculateStoppageCost(durationSec: Int): Double = if (durationSec == 0) 0.0 else STOPPAGE_COST + STOPPAGE_COST_PER_SEC * durationSec
