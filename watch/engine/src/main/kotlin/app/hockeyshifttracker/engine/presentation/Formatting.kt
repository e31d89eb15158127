package app.hockeyshifttracker.engine.presentation

import app.hockeyshifttracker.engine.games.RecentGame
import app.hockeyshifttracker.engine.settings.Units
import java.time.ZoneOffset
import java.time.format.DateTimeFormatter
import java.util.Locale
import kotlin.math.roundToInt

const val MISSING_VALUE = "—"

private const val METERS_PER_KILOMETER = 1000.0
private const val METERS_PER_MILE = 1609.344

/** Formats as minutes and seconds, also beyond an hour, as hockey statistics do. */
fun formatDuration(durationSec: Int): String = "%d:%02d".format(Locale.US, durationSec / 60, durationSec % 60)

internal fun describeDuration(durationSec: Int): String {
    val seconds = formatCount(durationSec % 60, "second")
    return if (durationSec < 60) seconds else "${formatCount(durationSec / 60, "minute")} $seconds"
}

internal fun formatCount(
    count: Int,
    noun: String,
): String = "$count ${pluralize(noun, count)}"

/** Formats the start of [game] in the time zone in which it was played. */
internal fun formatGameDate(
    game: RecentGame,
    pattern: String,
): String =
    DateTimeFormatter
        .ofPattern(pattern, Locale.US)
        .format(game.startedAt.atOffset(ZoneOffset.ofTotalSeconds(game.utcOffsetMin * 60)))

internal fun measureDuration(
    durationSec: Int?,
    name: String,
    unit: String = "",
): Measurement =
    if (durationSec == null) {
        createMissingMeasurement(name, unit)
    } else {
        Measurement(formatDuration(durationSec), unit, "$name ${describeDuration(durationSec)}")
    }

internal fun measureShiftCount(shiftCount: Int): Measurement =
    Measurement("$shiftCount", pluralize("shift", shiftCount), formatCount(shiftCount, "shift"))

internal fun measureHeartRate(heartRateBpm: Int?): Measurement =
    if (heartRateBpm == null) {
        createMissingMeasurement("Heart rate", "bpm")
    } else {
        Measurement("$heartRateBpm", "bpm", "Heart rate $heartRateBpm beats per minute")
    }

internal fun measureSpeed(
    speedKmh: Double?,
    units: Units,
    name: String,
): Measurement {
    val (unit, spokenUnit, metersPerUnit) =
        when (units) {
            Units.METRIC -> Triple("km/h", "kilometers per hour", METERS_PER_KILOMETER)
            Units.IMPERIAL -> Triple("mph", "miles per hour", METERS_PER_MILE)
        }
    if (speedKmh == null) return createMissingMeasurement(name, unit)
    val value = formatDecimal(speedKmh * METERS_PER_KILOMETER / metersPerUnit, fractionDigits = 1)
    return Measurement(value, unit, "$name $value $spokenUnit")
}

/** Uses meters or miles, so that the value moves with every shift. */
internal fun measureLiveDistance(
    distanceM: Double,
    units: Units,
): Measurement =
    when (units) {
        Units.METRIC -> measureDistance(formatDecimal(distanceM, fractionDigits = 0), "m", "meters")
        Units.IMPERIAL -> measureDistance(formatDecimal(distanceM / METERS_PER_MILE, fractionDigits = 2), "mi", "miles")
    }

internal fun measureGameDistance(
    distanceM: Double,
    units: Units,
): Measurement =
    if (units == Units.METRIC && distanceM.roundToInt() >= METERS_PER_KILOMETER) {
        measureDistance(formatDecimal(distanceM / METERS_PER_KILOMETER, fractionDigits = 1), "km", "kilometers")
    } else {
        measureLiveDistance(distanceM, units)
    }

private fun measureDistance(
    value: String,
    unit: String,
    spokenUnit: String,
): Measurement = Measurement(value, unit, "Distance $value $spokenUnit")

private fun createMissingMeasurement(
    name: String,
    unit: String,
): Measurement = Measurement(MISSING_VALUE, unit, "$name not available")

private fun formatDecimal(
    value: Double,
    fractionDigits: Int,
): String = "%.${fractionDigits}f".format(Locale.US, value)

private fun pluralize(
    noun: String,
    count: Int,
): String = if (count == 1) noun else "${noun}s"
