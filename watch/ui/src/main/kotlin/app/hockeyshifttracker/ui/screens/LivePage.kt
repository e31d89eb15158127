package app.hockeyshifttracker.ui.screens

import androidx.compose.foundation.background
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Box
import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.offset
import androidx.compose.foundation.layout.padding
import androidx.compose.foundation.shape.CircleShape
import androidx.compose.foundation.text.BasicText
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.text.TextStyle
import androidx.compose.ui.text.font.FontWeight
import androidx.compose.ui.unit.dp
import androidx.compose.ui.unit.sp
import app.hockeyshifttracker.engine.presentation.AmbientState
import app.hockeyshifttracker.engine.presentation.GameState
import app.hockeyshifttracker.engine.presentation.LivePhase
import app.hockeyshifttracker.engine.presentation.LiveState
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.ui.LocalScreenContainers
import app.hockeyshifttracker.ui.LocalWatchFonts
import app.hockeyshifttracker.ui.WatchColors
import app.hockeyshifttracker.ui.WatchIcons
import app.hockeyshifttracker.ui.components.EdgeRing
import app.hockeyshifttracker.ui.components.FixedLayout
import app.hockeyshifttracker.ui.components.Label
import app.hockeyshifttracker.ui.components.LabelStyle
import app.hockeyshifttracker.ui.components.MeasurementText
import app.hockeyshifttracker.ui.components.Numerals
import app.hockeyshifttracker.ui.components.StatusLine
import app.hockeyshifttracker.ui.components.describedAs

@Composable
internal fun GameScreen(
    state: GameState,
    onAction: (WatchAction) -> Unit,
) {
    LocalScreenContainers.current.Pager(pageCount = 2) { pageIndex ->
        if (pageIndex == 0) LivePage(state.live) else ControlsPage(state.controls, onAction)
    }
}

@Composable
private fun LivePage(state: LiveState) {
    val accentColor =
        when (state.phase) {
            LivePhase.ON_ICE -> WatchColors.primary
            LivePhase.PAST_TARGET -> WatchColors.warning
            LivePhase.BEFORE_FIRST_SHIFT, LivePhase.BENCH, LivePhase.PAUSED -> WatchColors.benchSegment
        }
    val isOnIce = state.phase == LivePhase.ON_ICE || state.phase == LivePhase.PAST_TARGET
    val isTimerRunning = isOnIce || state.phase == LivePhase.BENCH
    FixedLayout(showsTime = false) {
        state.targetProgress?.let { EdgeRing(it, accentColor) }
        Badge(state.badge, accentColor, if (isOnIce) WatchColors.onPrimary else WatchColors.textPrimary)
        Box(Modifier.offset(y = (-12).dp)) {
            val fontSize = if (state.timer.value.length > "00:00".length) 54.dp else 68.dp
            MeasurementText(state.timer, fontSize, if (isTimerRunning) WatchColors.textPrimary else WatchColors.textSecondary)
        }
        Row(Modifier.offset(y = 29.dp), Arrangement.spacedBy(7.dp)) {
            val fontSize = if (state.detail.value.length > "0:00".length) 21.dp else 24.dp
            MeasurementText(state.heartRate, fontSize, WatchColors.heartRate)
            MeasurementText(state.detail, fontSize)
        }
        Row(Modifier.offset(y = 54.dp), Arrangement.spacedBy(5.dp), Alignment.Bottom) { Footer(state) }
    }
}

@Composable
private fun Footer(state: LiveState) {
    val notice = state.notice
    if (notice != null) {
        StatusLine(WatchIcons.warning, WatchColors.warning, notice.title)
    } else if (state.phase == LivePhase.BEFORE_FIRST_SHIFT) {
        Label("Skate to begin", LabelStyle.CAPTION, WatchColors.primary)
    } else {
        MeasurementText(state.distance, 21.dp)
        state.timeOverTarget?.let { MeasurementText(it, 17.dp, WatchColors.warning) }
    }
}

@Composable
private fun Badge(
    text: String,
    background: Color,
    foreground: Color,
) {
    val style =
        TextStyle(
            color = foreground,
            fontSize = 13.sp,
            fontWeight = FontWeight.SemiBold,
            fontFamily = LocalWatchFonts.current.numerals,
            letterSpacing = 0.3.sp,
        )
    Box(Modifier.offset(y = (-53).dp).background(background, CircleShape).padding(horizontal = 7.dp, vertical = 1.5.dp)) {
        BasicText(text.uppercase(), Modifier.describedAs(text), style, maxLines = 1)
    }
}

@Composable
internal fun AmbientPage(state: AmbientState) {
    val color = WatchColors.textSecondary
    FixedLayout(showsTime = true) {
        Column(verticalArrangement = Arrangement.spacedBy(10.dp), horizontalAlignment = Alignment.CenterHorizontally) {
            Label(state.title, LabelStyle.TITLE, color)
            state.minutesOnIce?.let { minutes ->
                Column(Modifier.describedAs(minutes.description), Arrangement.spacedBy(4.dp), Alignment.CenterHorizontally) {
                    Numerals(minutes.value, 56.dp, color)
                    Label(minutes.unit, LabelStyle.BODY, color)
                }
            }
            state.shiftCount?.let { Label(it, LabelStyle.TITLE, color) }
        }
    }
}
