package app.hockeyshifttracker.ui.screens

import androidx.compose.foundation.background
import androidx.compose.foundation.clickable
import androidx.compose.foundation.layout.Box
import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.fillMaxWidth
import androidx.compose.foundation.layout.heightIn
import androidx.compose.foundation.layout.padding
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.selection.toggleable
import androidx.compose.foundation.shape.CircleShape
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.draw.clip
import androidx.compose.ui.semantics.Role
import androidx.compose.ui.text.style.TextAlign
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.engine.presentation.SettingsState
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.ui.WatchColors
import app.hockeyshifttracker.ui.WatchIcons
import app.hockeyshifttracker.ui.components.CARD_RADIUS
import app.hockeyshifttracker.ui.components.CardShape
import app.hockeyshifttracker.ui.components.Heading
import app.hockeyshifttracker.ui.components.Icon
import app.hockeyshifttracker.ui.components.Label
import app.hockeyshifttracker.ui.components.LabelStyle
import app.hockeyshifttracker.ui.components.MIN_TOUCH_TARGET
import app.hockeyshifttracker.ui.components.ScrollingLayout
import app.hockeyshifttracker.ui.components.ScrollingLayoutScope

@Composable
internal fun SettingsScreen(
    state: SettingsState,
    onAction: (WatchAction) -> Unit,
) {
    fun createButtonGesture(action: WatchAction) = Modifier.clickable(role = Role.Button) { onAction(action) }
    ScrollingLayout {
        Heading("Settings", listItem())
        SettingRow("Target shift", state.target, createButtonGesture(WatchAction.OpenTargetPicker)) {
            Icon(WatchIcons.timer, WatchColors.primary, 20.dp)
        }
        SettingRow(
            title = "Vibration",
            value = if (state.isHapticOn) "On" else "Off",
            gesture = Modifier.toggleable(state.isHapticOn, role = Role.Switch) { onAction(WatchAction.ToggleHaptics) },
        ) {
            Switch(state.isHapticOn)
        }
        SettingRow("Units", state.units, createButtonGesture(WatchAction.ToggleUnits)) {
            Icon(WatchIcons.ruler, WatchColors.primary, 20.dp)
        }
        SettingRow("Force Sync to Phone", state.syncStatus, createButtonGesture(WatchAction.ForceSync)) {
            Icon(WatchIcons.sync, WatchColors.primary, 20.dp)
        }
    }
}

@Composable
private fun ScrollingLayoutScope.SettingRow(
    title: String,
    value: String,
    gesture: Modifier,
    control: @Composable () -> Unit,
) {
    Row(
        listItem(CARD_RADIUS)
            .fillMaxWidth()
            .heightIn(min = MIN_TOUCH_TARGET)
            .clip(CardShape)
            .background(WatchColors.surface)
            .then(gesture)
            .padding(start = 18.dp, end = 14.dp, top = 7.dp, bottom = 7.dp),
        verticalAlignment = Alignment.CenterVertically,
    ) {
        Column(Modifier.weight(1f)) {
            Label(title, LabelStyle.TITLE, WatchColors.textPrimary, textAlign = TextAlign.Start)
            Label(value, LabelStyle.BODY, WatchColors.textSecondary, textAlign = TextAlign.Start)
        }
        control()
    }
}

@Composable
private fun Switch(isOn: Boolean) {
    Box(
        Modifier.size(34.dp, 20.dp).background(if (isOn) WatchColors.primary else WatchColors.benchSegment, CircleShape),
        if (isOn) Alignment.CenterEnd else Alignment.CenterStart,
    ) {
        val thumbColor = if (isOn) WatchColors.onPrimary else WatchColors.textSecondary
        Box(Modifier.padding(3.dp).size(14.dp).background(thumbColor, CircleShape))
    }
}
