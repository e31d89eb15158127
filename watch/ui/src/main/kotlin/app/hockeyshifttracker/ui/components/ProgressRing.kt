package app.hockeyshifttracker.ui.components

import androidx.compose.foundation.Canvas
import androidx.compose.foundation.layout.fillMaxSize
import androidx.compose.foundation.layout.padding
import androidx.compose.runtime.Composable
import androidx.compose.ui.Modifier
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.graphics.StrokeCap
import androidx.compose.ui.graphics.drawscope.Stroke
import androidx.compose.ui.unit.Dp
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.ui.WatchColors

/** The distance from the edge of the page to the inner side of an [EdgeRing]. */
val EDGE_RING_DEPTH = 8.dp

/** A ring that fills clockwise. With [gapDegrees] it is open at the bottom and starts there, else at the top. */
@Composable
fun ProgressRing(
    progress: Float,
    color: Color,
    thickness: Dp,
    modifier: Modifier,
    gapDegrees: Float = 0f,
) {
    Canvas(modifier.padding(thickness / 2)) {
        val stroke = Stroke(thickness.toPx(), cap = StrokeCap.Round)
        val startAngle = if (gapDegrees > 0) 90 + gapDegrees / 2 else -90f
        val sweepAngle = 360 - gapDegrees
        drawArc(WatchColors.surfaceElevated, startAngle, sweepAngle, useCenter = false, style = stroke)
        if (progress > 0) drawArc(color, startAngle, sweepAngle * progress, useCenter = false, style = stroke)
    }
}

/** A ring along the edge of the page, open at the bottom for the page indicator. */
@Composable
internal fun EdgeRing(
    progress: Float,
    color: Color,
) {
    val margin = 2.dp
    ProgressRing(progress, color, EDGE_RING_DEPTH - margin, Modifier.fillMaxSize().padding(margin), gapDegrees = 28f)
}
