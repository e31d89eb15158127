package app.hockeyshifttracker.ui.components

import androidx.compose.foundation.ScrollState
import androidx.compose.runtime.Composable
import androidx.compose.runtime.getValue
import androidx.compose.runtime.mutableStateOf
import androidx.compose.runtime.remember
import androidx.compose.runtime.setValue
import androidx.compose.ui.Modifier
import androidx.compose.ui.geometry.Offset
import androidx.compose.ui.geometry.Rect
import androidx.compose.ui.graphics.TransformOrigin
import androidx.compose.ui.graphics.graphicsLayer
import androidx.compose.ui.layout.onPlaced
import androidx.compose.ui.layout.positionInParent
import androidx.compose.ui.unit.Dp
import androidx.compose.ui.unit.dp
import kotlin.math.hypot

private const val MIN_ITEM_SCALE = 0.4f
private const val OPAQUE_ITEM_SCALE = 0.85f
private const val SCALE_STEP_COUNT = 200
private val EDGE_MARGIN = 2.dp

internal class ScrollingLayoutScope(
    private val scrollState: ScrollState,
) {
    /**
     * Shrinks and fades an item as it nears the top or bottom, so that the round edge never cuts it. [cornerRadius]
     * and [blankMargin] describe the part of the item's bounds that it paints.
     */
    @Composable
    fun listItem(
        cornerRadius: Dp = 0.dp,
        blankMargin: Dp = 0.dp,
    ): Modifier {
        var topInColumn by remember { mutableStateOf(0f) }
        return Modifier.onPlaced { topInColumn = it.positionInParent().y }.graphicsLayer {
            val pageRadius = PAGE_DIAMETER.toPx() / 2
            val top = topInColumn - scrollState.value - pageRadius
            val bounds = Rect(Offset(-size.width / 2, top), size).deflate(blankMargin.toPx())
            val scale = calculateItemScale(bounds, cornerRadius.toPx(), pageRadius - EDGE_MARGIN.toPx())
            transformOrigin = TransformOrigin(0.5f, (findPivotY(bounds) - top) / size.height.coerceAtLeast(1f))
            scaleX = scale
            scaleY = scale
            alpha = ((scale - MIN_ITEM_SCALE) / (OPAQUE_ITEM_SCALE - MIN_ITEM_SCALE)).coerceIn(0f, 1f)
        }
    }
}

/** Returns the largest scale at which the rounded rectangle [bounds] is inside a circle around the origin. */
internal fun calculateItemScale(
    bounds: Rect,
    cornerRadius: Float,
    circleRadius: Float,
): Float {
    val pivotY = findPivotY(bounds)
    val radius = minOf(cornerRadius, bounds.minDimension / 2)
    val outerCornerY = if (bounds.center.y > 0) bounds.bottom - radius else bounds.top + radius
    for (step in SCALE_STEP_COUNT downTo 0) {
        val scale = MIN_ITEM_SCALE + (1 - MIN_ITEM_SCALE) * step / SCALE_STEP_COUNT
        val cornerDistance = hypot((bounds.right - radius) * scale, pivotY + (outerCornerY - pivotY) * scale)
        if (cornerDistance + radius * scale <= circleRadius) return scale
    }
    return MIN_ITEM_SCALE
}

/** An item shrinks toward its point that is nearest to the centre of the display. */
private fun findPivotY(bounds: Rect): Float = 0f.coerceIn(bounds.top, bounds.bottom)
