package app.hockeyshifttracker.engine.analysis

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.Sample
import kotlinx.serialization.Serializable
import kotlin.math.roundToInt
import kotlin.math.sqrt

/** A gap between shifts of this length or more is a break, not bench time. */
private const val MIN_BREAK_SEC = 600
private const val RECOVERY_POINTS_PER_BPM = 2.5
private const val MAX_SCORE = 100

/** The summary values of docs/messages.md. A value that cannot be calculated is null. */
@Serializable
data class GameSummary(
    val shiftCount: Int,
    val toiSec: Int,
    val distanceM: Double,
    val benchSec: Int,
    val avgSpeedKmh: Double?,
    val avgShiftSec: Double?,
    val avgHr: Int?,
    val maxHr: Int?,
    val recoveryScore: Int?,
    val paceScore: Int?,
)

@Serializable
data class GameAnalysis(
    val shifts: List<ShiftStats>,
    val summary: GameSummary,
)

/** [intervals] must be non-empty ranges of [samples], sorted and not overlapping. */
fun analyzeGame(
    intervals: List<Interval>,
    samples: List<Sample>,
    targetShiftSec: Int?,
): GameAnalysis {
    val shifts =
        intervals.mapIndexed { index, interval ->
            analyzeShift(interval, intervals.getOrNull(index + 1)?.startSec, samples, targetShiftSec)
        }
    val benchPeriods =
        intervals.zipWithNext { shift, next -> Interval(shift.endSec, next.startSec) }.filter { it.lengthSec < MIN_BREAK_SEC }
    val heartRates = (intervals + benchPeriods).flatMap { samples.subList(it) }.filter { it.isRecorded }.mapNotNull { it.heartRateBpm }
    val toiSec = shifts.sumOf { it.durationSec }
    val distanceM = shifts.sumOf { it.distanceM }
    val summary =
        GameSummary(
            shiftCount = shifts.size,
            toiSec = toiSec,
            distanceM = distanceM,
            benchSec = benchPeriods.sumOf { samples.countRecorded(it) },
            avgSpeedKmh = calculateSpeedKmh(distanceM, toiSec),
            avgShiftSec = if (shifts.isEmpty()) null else toiSec.toDouble() / shifts.size,
            avgHr = if (heartRates.isEmpty()) null else heartRates.average().roundToInt(),
            maxHr = shifts.mapNotNull { it.peakHr }.maxOrNull(),
            recoveryScore = calculateRecoveryScore(shifts),
            paceScore = calculatePaceScore(shifts.mapNotNull { it.avgSpeedKmh }),
        )
    return GameAnalysis(shifts, summary)
}

private fun calculateRecoveryScore(shifts: List<ShiftStats>): Int? {
    val dropsBpm = shifts.mapNotNull { if (it.peakHr == null || it.hr60sAfter == null) null else maxOf(0, it.peakHr - it.hr60sAfter) }
    if (dropsBpm.isEmpty()) return null
    return minOf(MAX_SCORE, (RECOVERY_POINTS_PER_BPM * dropsBpm.average()).roundToInt())
}

private fun calculatePaceScore(speedsKmh: List<Double>): Int? {
    val mean = speedsKmh.average()
    if (speedsKmh.size < 2 || mean == 0.0) return null
    val standardDeviation = sqrt(speedsKmh.map { (it - mean) * (it - mean) }.average())
    return (MAX_SCORE * (1 - standardDeviation / mean)).roundToInt().coerceIn(0, MAX_SCORE)
}
