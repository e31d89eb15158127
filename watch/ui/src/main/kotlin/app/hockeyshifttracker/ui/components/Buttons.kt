package app.hockeyshifttracker.ui.components

import androidx.compose.foundation.background
import androidx.compose.foundation.clickable
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Box
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.heightIn
import androidx.compose.foundation.layout.padding
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.layout.widthIn
import androidx.compose.foundation.shape.CircleShape
import androidx.compose.foundation.shape.RoundedCornerShape
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.draw.alpha
import androidx.compose.ui.draw.clip
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.graphics.vector.ImageVector
import androidx.compose.ui.semantics.Role
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.ui.WatchColors

internal val MIN_TOUCH_TARGET = 48.dp
internal val ICON_BUTTON_MARGIN = 13.dp
internal val CARD_RADIUS = 26.dp
internal val CardShape = RoundedCornerShape(CARD_RADIUS)

internal enum class ButtonStyle(
    val background: Color,
    val foreground: Color,
) {
    PRIMARY(WatchColors.primary, WatchColors.onPrimary),
    SECONDARY(WatchColors.surfaceElevated, WatchColors.textPrimary),
    DESTRUCTIVE(WatchColors.error, WatchColors.onPrimary),
    WARNING(WatchColors.surfaceElevated, WatchColors.warning),
}

@Composable
internal fun PillButton(
    text: String,
    style: ButtonStyle,
    onClick: () -> Unit,
    modifier: Modifier = Modifier,
    icon: ImageVector? = null,
    labelStyle: LabelStyle = LabelStyle.TITLE,
    isEnabled: Boolean = true,
) {
    Row(
        modifier
            .alpha(if (isEnabled) 1f else 0.4f)
            .heightIn(min = MIN_TOUCH_TARGET)
            .clip(CardShape)
            .background(style.background)
            .clickable(enabled = isEnabled, role = Role.Button, onClick = onClick)
            .padding(horizontal = 10.dp),
        Arrangement.spacedBy(6.dp, Alignment.CenterHorizontally),
        Alignment.CenterVertically,
    ) {
        if (icon != null) Icon(icon, style.foreground, 20.dp)
        Label(text, labelStyle, style.foreground)
    }
}

/** A [PillButton] of the standard width in a scrolling page. */
@Composable
internal fun ScrollingLayoutScope.ListButton(
    text: String,
    style: ButtonStyle,
    onClick: () -> Unit,
) {
    PillButton(text, style, onClick, listItem(CARD_RADIUS).widthIn(min = 116.dp))
}

@Composable
internal fun IconButton(
    icon: ImageVector,
    description: String,
    onClick: () -> Unit,
) {
    Box(
        Modifier
            .size(MIN_TOUCH_TARGET)
            .clip(CircleShape)
            .clickable(role = Role.Button, onClick = onClick)
            .describedAs(description),
        Alignment.Center,
    ) {
        Icon(icon, WatchColors.textSecondary, MIN_TOUCH_TARGET - ICON_BUTTON_MARGIN * 2)
    }
}
