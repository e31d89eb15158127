package app.hockeyshifttracker.ui.screens

import androidx.compose.foundation.background
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Box
import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.selection.selectable
import androidx.compose.foundation.shape.CircleShape
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.draw.clip
import androidx.compose.ui.semantics.Role
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.engine.presentation.TargetOption
import app.hockeyshifttracker.engine.presentation.TargetPickerState
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.ui.WatchColors
import app.hockeyshifttracker.ui.components.ButtonStyle
import app.hockeyshifttracker.ui.components.FixedLayout
import app.hockeyshifttracker.ui.components.Heading
import app.hockeyshifttracker.ui.components.Label
import app.hockeyshifttracker.ui.components.LabelStyle
import app.hockeyshifttracker.ui.components.Numerals
import app.hockeyshifttracker.ui.components.describedAs

private const val COLUMN_COUNT = 3

@Composable
internal fun TargetPickerScreen(
    state: TargetPickerState,
    onAction: (WatchAction) -> Unit,
) {
    FixedLayout(showsTime = false) {
        Column(verticalArrangement = Arrangement.spacedBy(4.dp), horizontalAlignment = Alignment.CenterHorizontally) {
            Heading("Target shift")
            for (rowOptions in state.options.chunked(COLUMN_COUNT)) {
                Row(horizontalArrangement = Arrangement.spacedBy(4.dp)) {
                    for (option in rowOptions) TargetButton(option) { onAction(WatchAction.SelectTarget(option.targetShiftSec)) }
                }
            }
            Label("seconds", LabelStyle.BODY, WatchColors.textSecondary)
        }
    }
}

@Composable
private fun TargetButton(
    option: TargetOption,
    onClick: () -> Unit,
) {
    val style = if (option.isSelected) ButtonStyle.PRIMARY else ButtonStyle.SECONDARY
    Box(
        Modifier
            .size(50.dp)
            .clip(CircleShape)
            .background(style.background)
            .selectable(option.isSelected, role = Role.RadioButton, onClick = onClick)
            .describedAs(option.description),
        Alignment.Center,
    ) {
        Numerals(option.label, 24.dp, style.foreground)
    }
}
