package app.hockeyshifttracker.ui.screens

import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Box
import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.fillMaxSize
import androidx.compose.foundation.layout.padding
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.layout.widthIn
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.engine.presentation.MISSING_VALUE
import app.hockeyshifttracker.engine.presentation.Measurement
import app.hockeyshifttracker.engine.presentation.ScoreState
import app.hockeyshifttracker.engine.presentation.SummaryState
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.ui.WatchColors
import app.hockeyshifttracker.ui.WatchIcons
import app.hockeyshifttracker.ui.components.ButtonStyle
import app.hockeyshifttracker.ui.components.Label
import app.hockeyshifttracker.ui.components.LabelStyle
import app.hockeyshifttracker.ui.components.ListButton
import app.hockeyshifttracker.ui.components.MeasurementText
import app.hockeyshifttracker.ui.components.Numerals
import app.hockeyshifttracker.ui.components.ProgressRing
import app.hockeyshifttracker.ui.components.ScrollingLayout
import app.hockeyshifttracker.ui.components.ShiftStrip
import app.hockeyshifttracker.ui.components.StatusLine
import app.hockeyshifttracker.ui.components.describedAs

@Composable
internal fun SummaryScreen(
    state: SummaryState,
    onAction: (WatchAction) -> Unit,
) {
    ScrollingLayout(bottomPadding = 10.dp, showsScrollHint = true) {
        Column(
            listItem().padding(top = 4.dp).describedAs(state.timeOnIce.description),
            Arrangement.spacedBy(6.dp),
            Alignment.CenterHorizontally,
        ) {
            Label("Time on ice", LabelStyle.BODY, WatchColors.textSecondary)
            Numerals(state.timeOnIce.value, 54.dp, WatchColors.primary)
        }
        ShiftStrip(state.strip, listItem().padding(vertical = 6.dp).size(152.dp, 12.dp))
        Row(listItem(), Arrangement.spacedBy(10.dp)) {
            Statistic(state.shiftCount)
            Statistic(state.averageShift)
            Statistic(state.distance)
        }
        Row(listItem().padding(top = 12.dp), Arrangement.spacedBy(14.dp)) {
            Score(state.recovery, WatchColors.success)
            Score(state.pace, WatchColors.primary)
        }
        for (reason in listOfNotNull(state.recovery.missingReason, state.pace.missingReason)) {
            Label(reason, LabelStyle.CAPTION, WatchColors.textSecondary, listItem())
        }
        Box(listItem().padding(vertical = 5.dp)) { MeasurementText(state.averageSpeed, 25.dp) }
        if (state.isSynced) {
            StatusLine(WatchIcons.check, WatchColors.success, "Saved to phone", listItem())
        } else {
            StatusLine(WatchIcons.phone, WatchColors.textSecondary, "Waiting for phone", listItem())
        }
        Label(state.date, LabelStyle.CAPTION, WatchColors.textSecondary, listItem().padding(bottom = 4.dp))
        ListButton("Done", ButtonStyle.SECONDARY) { onAction(WatchAction.Back) }
    }
}

@Composable
private fun Statistic(measurement: Measurement) {
    Column(Modifier.widthIn(min = 40.dp).describedAs(measurement.description), Arrangement.spacedBy(3.dp), Alignment.CenterHorizontally) {
        Numerals(measurement.value, 25.dp, WatchColors.textPrimary)
        Label(measurement.unit, LabelStyle.CAPTION, WatchColors.textSecondary)
    }
}

@Composable
private fun Score(
    state: ScoreState,
    color: Color,
) {
    val value = state.value
    val description = "${state.label} score ${if (value == null) "not available" else "$value of 100"}"
    Column(Modifier.describedAs(description), Arrangement.spacedBy(3.dp), Alignment.CenterHorizontally) {
        Box(Modifier.size(54.dp), Alignment.Center) {
            ProgressRing((value ?: 0) / 100f, color, 5.dp, Modifier.fillMaxSize())
            Numerals(value?.toString() ?: MISSING_VALUE, 23.dp, WatchColors.textPrimary)
        }
        Label(state.label, LabelStyle.CAPTION, WatchColors.textSecondary)
    }
}
