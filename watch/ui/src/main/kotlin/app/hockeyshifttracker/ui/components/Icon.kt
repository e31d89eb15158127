package app.hockeyshifttracker.ui.components

import androidx.compose.foundation.Image
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.size
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.graphics.ColorFilter
import androidx.compose.ui.graphics.vector.ImageVector
import androidx.compose.ui.unit.Dp
import androidx.compose.ui.unit.dp

/** A decorative icon: the element around it supplies the description. */
@Composable
fun Icon(
    icon: ImageVector,
    color: Color,
    size: Dp,
    modifier: Modifier = Modifier,
) {
    Image(icon, contentDescription = null, modifier = modifier.size(size), colorFilter = ColorFilter.tint(color))
}

/** A line of status text, with an icon in the status colour. */
@Composable
internal fun StatusLine(
    icon: ImageVector,
    color: Color,
    text: String,
    modifier: Modifier = Modifier,
) {
    Row(modifier, Arrangement.spacedBy(4.dp), Alignment.CenterVertically) {
        Icon(icon, color, 14.dp)
        Label(text, LabelStyle.CAPTION, color)
    }
}
