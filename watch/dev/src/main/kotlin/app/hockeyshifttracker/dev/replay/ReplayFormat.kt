package app.hockeyshifttracker.dev.replay

import app.hockeyshifttracker.engine.analysis.GameSummary
import app.hockeyshifttracker.engine.analysis.ShiftStats
import app.hockeyshifttracker.engine.messages.GameMessage
import app.hockeyshifttracker.engine.model.WatchJson
import app.hockeyshifttracker.engine.presentation.formatDuration
import java.util.Locale

private const val MISSING_VALUE = "-"
private val SHIFT_COLUMNS = listOf("shift", "start", "end", "duration", "distanceM", "km/h", "peakHr", "hr60sAfter")
private const val COLUMN_WIDTH = 11
private const val LABEL_WIDTH = 16

internal enum class ReplayFormat(
    val header: String,
    val formatGame: (name: String, game: GameMessage) -> String,
) {
    TEXT("", ::formatText),
    CSV("recording,startSec,endSec,distanceM\n", ::formatCsvRows),
    MESSAGE("", { _, game -> WatchJson.encodeToString(game) + "\n" }),
}

private fun formatCsvRows(
    name: String,
    game: GameMessage,
): String {
    val nameCell = if (name.any { it in ",\"\r\n" }) "\"${name.replace("\"", "\"\"")}\"" else name
    return game.analyze().shifts.joinToString("") { "$nameCell,${it.startSec},${it.endSec},${it.distanceM}\n" }
}

private fun formatText(
    name: String,
    game: GameMessage,
): String {
    val (shifts, summary) = game.analyze()
    val rows = listOf(SHIFT_COLUMNS) + shifts.mapIndexed(::listShiftCells)
    return buildString {
        appendLine("$name (${formatDuration(game.durationSec)})")
        rows.forEach { row -> appendLine(row.joinToString("") { (it ?: MISSING_VALUE).padStart(COLUMN_WIDTH) }) }
        appendLine()
        listSummaryValues(summary).forEach { (label, value) -> appendLine(label.padEnd(LABEL_WIDTH) + (value ?: MISSING_VALUE)) }
        appendLine()
    }
}

private fun listShiftCells(
    index: Int,
    shift: ShiftStats,
): List<String?> =
    listOf(
        "${index + 1}",
        formatDuration(shift.startSec),
        formatDuration(shift.endSec),
        formatDuration(shift.durationSec),
        formatDecimal(shift.distanceM),
        shift.avgSpeedKmh?.let(::formatDecimal),
        shift.peakHr?.toString(),
        shift.hr60sAfter?.toString(),
    )

private fun listSummaryValues(summary: GameSummary): Map<String, String?> =
    mapOf(
        "Shifts" to "${summary.shiftCount}",
        "Time on ice" to formatDuration(summary.toiSec),
        "Bench time" to formatDuration(summary.benchSec),
        "Average shift" to summary.avgShiftSec?.let { "${formatDecimal(it)} s" },
        "Distance" to "${formatDecimal(summary.distanceM)} m",
        "Average speed" to summary.avgSpeedKmh?.let { "${formatDecimal(it)} km/h" },
        "Heart rate" to summary.avgHr?.let { "$it bpm average, ${summary.maxHr ?: MISSING_VALUE} bpm peak" },
        "Recovery score" to summary.recoveryScore?.toString(),
        "Pace score" to summary.paceScore?.toString(),
    )

private fun formatDecimal(value: Double): String = "%.1f".format(Locale.ROOT, value)
