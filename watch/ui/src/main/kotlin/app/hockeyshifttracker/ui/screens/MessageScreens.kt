package app.hockeyshifttracker.ui.screens

import androidx.compose.foundation.layout.heightIn
import androidx.compose.foundation.layout.offset
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.layout.width
import androidx.compose.runtime.Composable
import androidx.compose.ui.Modifier
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.graphics.vector.ImageVector
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.engine.presentation.Confirmation
import app.hockeyshifttracker.engine.presentation.ConfirmationState
import app.hockeyshifttracker.engine.presentation.NoticeState
import app.hockeyshifttracker.engine.presentation.PermissionState
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.ui.WatchColors
import app.hockeyshifttracker.ui.WatchIcons
import app.hockeyshifttracker.ui.components.ButtonStyle
import app.hockeyshifttracker.ui.components.FixedLayout
import app.hockeyshifttracker.ui.components.Heading
import app.hockeyshifttracker.ui.components.Icon
import app.hockeyshifttracker.ui.components.Label
import app.hockeyshifttracker.ui.components.LabelStyle
import app.hockeyshifttracker.ui.components.ListButton
import app.hockeyshifttracker.ui.components.PillButton
import app.hockeyshifttracker.ui.components.ScrollingLayout
import app.hockeyshifttracker.ui.components.ScrollingLayoutScope

@Composable
internal fun PermissionScreen(
    state: PermissionState,
    onAction: (WatchAction) -> Unit,
) {
    ScrollingLayout(bottomPadding = 10.dp, showsScrollHint = true) {
        if (state.isDenied) {
            Message(WatchIcons.heartOff, WatchColors.textSecondary, "No heart rate", "Shifts and speed still work without it.")
            ListButton("Start game", ButtonStyle.PRIMARY) { onAction(WatchAction.StartWithoutHeartRate) }
            ListButton("Permissions", ButtonStyle.SECONDARY) { onAction(WatchAction.OpenAppSettings) }
        } else {
            Message(WatchIcons.heartPulse, WatchColors.heartRate, "Allow sensors", "Your heart rate shows how fast you recover.")
            ListButton("Continue", ButtonStyle.PRIMARY) { onAction(WatchAction.RequestPermissions) }
            ListButton("Not now", ButtonStyle.SECONDARY) { onAction(WatchAction.StartWithoutHeartRate) }
        }
    }
}

@Composable
internal fun NoticeScreen(
    state: NoticeState,
    onAction: (WatchAction) -> Unit,
) {
    ScrollingLayout(bottomPadding = 10.dp) {
        Message(WatchIcons.warning, WatchColors.warning, state.notice.title, state.notice.message)
        ListButton("OK", ButtonStyle.SECONDARY) { onAction(WatchAction.Back) }
    }
}

@Composable
private fun ScrollingLayoutScope.Message(
    icon: ImageVector,
    iconColor: Color,
    title: String,
    message: String,
) {
    Icon(icon, iconColor, 24.dp, listItem())
    Heading(title, listItem())
    Label(message, LabelStyle.BODY, WatchColors.textSecondary, listItem().heightIn(min = 40.dp))
}

/**
 * The safe choice covers the positions of Pause and End on the controls page, and the destructive one is below
 * them, so that repeated touches cannot end a game.
 */
@Composable
internal fun ConfirmationScreen(
    state: ConfirmationState,
    onAction: (WatchAction) -> Unit,
) {
    val (title, safeChoice, destructiveChoice) =
        when (state.confirmation) {
            Confirmation.END_GAME ->
                Triple("End this game?", "Keep playing" to WatchAction.Back, "End game" to WatchAction.ConfirmEnd)
            Confirmation.DISCARD_EMPTY_GAME ->
                Triple("No shifts found", "Save anyway" to WatchAction.SaveEmptyGame, "Discard" to WatchAction.DiscardEmptyGame)
        }
    FixedLayout(showsTime = false) {
        Heading(title, Modifier.offset(y = (-52).dp))
        PillButton(safeChoice.first, ButtonStyle.SECONDARY, { onAction(safeChoice.second) }, Modifier.size(160.dp, 56.dp))
        PillButton(
            text = destructiveChoice.first,
            style = ButtonStyle.DESTRUCTIVE,
            onClick = { onAction(destructiveChoice.second) },
            modifier = Modifier.offset(y = 58.dp).width(112.dp),
            isEnabled = state.isConfirmEnabled,
        )
    }
}
