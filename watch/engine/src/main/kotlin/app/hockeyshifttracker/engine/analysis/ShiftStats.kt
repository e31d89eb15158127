package app.hockeyshifttracker.engine.analysis

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.SPEED_UNITS_PER_MPS
import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.engine.model.speedByte
import kotlinx.serialization.Serializable

/** Heart rate lags effort, so a shift's peak often comes on the bench. */
private const val PEAK_SEARCH_SEC = 20
internal const val RECOVERY_SEC = 60
internal const val KMH_PER_MPS = 3.6

/** The shift values of docs/messages.md. The phone has the same calculation; contract/games holds the two equal. */
@Serializable
data class ShiftStats(
    val startSec: Int,
    val endSec: Int,
    val durationSec: Int,
    val distanceM: Double,
    val avgSpeedKmh: Double?,
    val peakHr: Int?,
    val hrAtEnd: Int?,
    val hr60sAfter: Int?,
    val targetHit: Boolean,
)

/** [nextStartSec] is null for the last shift. */
internal fun analyzeShift(
    shift: Interval,
    nextStartSec: Int?,
    samples: List<Sample>,
    targetShiftSec: Int?,
): ShiftStats {
    val benchEndSec = nextStartSec ?: samples.size
    val recoverySecond = shift.endSec + RECOVERY_SEC
    val durationSec = samples.countRecorded(shift)
    val distanceM = samples.subList(shift).sumOf { it.speedByte } / SPEED_UNITS_PER_MPS
    val peakSearch = Interval(shift.startSec, minOf(shift.endSec + PEAK_SEARCH_SEC, benchEndSec))
    return ShiftStats(
        startSec = shift.startSec,
        endSec = shift.endSec,
        durationSec = durationSec,
        distanceM = distanceM,
        avgSpeedKmh = calculateSpeedKmh(distanceM, durationSec),
        peakHr = samples.subList(peakSearch).mapNotNull { it.heartRateBpm }.maxOrNull(),
        hrAtEnd = samples[shift.endSec - 1].heartRateBpm,
        hr60sAfter = if (benchEndSec < recoverySecond) null else samples.getOrNull(recoverySecond)?.heartRateBpm,
        targetHit = targetShiftSec != null && durationSec >= targetShiftSec,
    )
}

internal fun calculateSpeedKmh(
    distanceM: Double,
    durationSec: Int,
): Double? = if (durationSec == 0) null else distanceM / durationSec * KMH_PER_MPS

internal fun List<Sample>.subList(interval: Interval): List<Sample> = subList(interval.startSec, interval.endSec)

internal fun List<Sample>.countRecorded(interval: Interval): Int = subList(interval).count { it.isRecorded }
