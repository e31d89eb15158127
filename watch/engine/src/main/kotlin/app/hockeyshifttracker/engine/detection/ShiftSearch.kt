package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Interval

/** Skating that resumes within this time continues the same shift. */
const val STOPPAGE_MERGE_THRESHOLD_SEC = 30

/** The evidence that a shift must gather to exist: 8 s of clear strides. */
private const val SHIFT_COST = 16.0

/** The evidence that the skating after a stoppage must repay, which keeps a gesture on the bench out of the shift. */
private const val STOPPAGE_COST = 6.0
private const val STOPPAGE_COST_PER_SEC = 0.3

/**
 * Finds the list of shifts with the highest score: the evidence of its skated seconds, minus a cost for each shift
 * and each stoppage. Dynamic programming makes the work per second constant.
 */
internal class ShiftSearch {
    /** A candidate list of shifts, linked from its last one. Null stands for the empty list, whose score is 0. */
    private class Path(
        val score: Double,
        val startSec: Int,
        val endSec: Int,
        val previous: Path?,
    )

    /** For each recent second, oldest first, the best path that skates in it. These can resume their last shift. */
    private val resumablePaths = ArrayDeque<Path>()

    /** The best path that ended too long ago to resume. */
    private var benchPath: Path? = null
    private var bestPath: Path? = null
    private var secondCount = 0

    fun addSecond(evidence: Double) {
        val second = secondCount++
        if (resumablePaths.size > STOPPAGE_MERGE_THRESHOLD_SEC + 1) benchPath = selectBetter(benchPath, resumablePaths.removeFirst())

        var score = getScore(benchPath) - SHIFT_COST
        var startSec = second
        var previous = benchPath
        for (path in resumablePaths) {
            val resumedScore = path.score - calculateStoppageCost(durationSec = second - path.endSec)
            if (resumedScore > score) {
                score = resumedScore
                startSec = path.startSec
                previous = path.previous
            }
        }
        val skatingPath = Path(score + evidence, startSec, endSec = second + 1, previous)
        resumablePaths.addLast(skatingPath)
        bestPath = selectBetter(bestPath, skatingPath)
    }

    fun getBestShifts(): List<Interval> {
        val newestFirst = generateSequence(bestPath) { it.previous }.map { Interval(it.startSec, it.endSec) }
        return newestFirst.toList().asReversed()
    }

    /** The start of the shift in progress; null when skating in the latest second scores over [maxDeficit] below the best. */
    fun findOngoingStartSec(maxDeficit: Double): Int? =
        resumablePaths.lastOrNull()?.takeIf { getScore(bestPath) - it.score <= maxDeficit }?.startSec

    private fun calculateStoppageCost(durationSec: Int): Double =
        if (durationSec == 0) 0.0 else STOPPAGE_COST + STOPPAGE_COST_PER_SEC * durationSec

    private fun selectBetter(
        path: Path?,
        candidate: Path,
    ): Path? = if (candidate.score > getScore(path)) candidate else path

    private fun getScore(path: Path?): Double = path?.score ?: 0.0
}
