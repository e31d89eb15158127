package app.hockeyshifttracker.dev.desktop

import androidx.compose.foundation.ScrollState
import androidx.compose.foundation.background
import androidx.compose.foundation.gestures.Orientation
import androidx.compose.foundation.gestures.detectHorizontalDragGestures
import androidx.compose.foundation.gestures.draggable
import androidx.compose.foundation.gestures.rememberDraggableState
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Box
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.fillMaxSize
import androidx.compose.foundation.layout.padding
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.shape.CircleShape
import androidx.compose.runtime.Composable
import androidx.compose.runtime.getValue
import androidx.compose.runtime.mutableStateOf
import androidx.compose.runtime.remember
import androidx.compose.runtime.setValue
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.input.pointer.pointerInput
import androidx.compose.ui.text.font.FontFamily
import androidx.compose.ui.text.font.FontWeight
import androidx.compose.ui.text.platform.Font
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.ui.ScreenContainers
import app.hockeyshifttracker.ui.WatchColors
import app.hockeyshifttracker.ui.WatchFonts
import app.hockeyshifttracker.ui.components.Label
import app.hockeyshifttracker.ui.components.LabelStyle

val DESKTOP_FONTS =
    WatchFonts(
        text = FontFamily(Font("font/barlow_medium.ttf", FontWeight.Medium), Font("font/barlow_semibold.ttf", FontWeight.SemiBold)),
        numerals = FontFamily(Font("font/barlow_condensed_semibold.ttf", FontWeight.SemiBold)),
    )

private val MIN_SWIPE_DISTANCE = 24.dp

/** Stands in for Wear Compose's scaffold and pager. A swipe to the right on the first page calls [onDismiss]. */
class DesktopContainers(
    private val getTimeText: () -> String,
    private val onDismiss: () -> Unit,
) : ScreenContainers {
    @Composable
    override fun ScrollingPage(
        scrollState: ScrollState,
        content: @Composable () -> Unit,
    ) {
        // On the desktop, verticalScroll follows the mouse wheel but not a mouse drag.
        val dragState = rememberDraggableState { scrollState.dispatchRawDelta(-it) }
        Box(Modifier.draggable(dragState, Orientation.Vertical)) { FixedPage(showsTime = scrollState.value == 0, content) }
    }

    @Composable
    override fun FixedPage(
        showsTime: Boolean,
        content: @Composable () -> Unit,
    ) {
        Box(Modifier.fillMaxSize(), Alignment.TopCenter) {
            content()
            if (showsTime) Label(getTimeText(), LabelStyle.BODY, WatchColors.textSecondary, Modifier.padding(top = 5.dp))
        }
    }

    @Composable
    override fun Pager(
        pageCount: Int,
        content: @Composable (pageIndex: Int) -> Unit,
    ) {
        var pageIndex by remember { mutableStateOf(0) }
        val swipeGesture =
            Modifier.onHorizontalSwipe(
                onSwipeLeft = { pageIndex = minOf(pageIndex + 1, pageCount - 1) },
                onSwipeRight = { if (pageIndex == 0) onDismiss() else pageIndex-- },
            )
        Box(swipeGesture, Alignment.BottomCenter) {
            content(pageIndex)
            Row(Modifier.padding(bottom = 3.dp), Arrangement.spacedBy(4.dp)) {
                repeat(pageCount) { index ->
                    val color = if (index == pageIndex) WatchColors.textPrimary else WatchColors.benchSegment
                    Box(Modifier.size(4.5.dp).background(color, CircleShape))
                }
            }
        }
    }
}

fun Modifier.onHorizontalSwipe(
    onSwipeLeft: () -> Unit = {},
    onSwipeRight: () -> Unit,
): Modifier =
    pointerInput(Unit) {
        var distancePx = 0f
        detectHorizontalDragGestures(
            onDragStart = { distancePx = 0f },
            onHorizontalDrag = { _, deltaPx -> distancePx += deltaPx },
            onDragEnd = {
                if (distancePx <= -MIN_SWIPE_DISTANCE.toPx()) onSwipeLeft()
                if (distancePx >= MIN_SWIPE_DISTANCE.toPx()) onSwipeRight()
            },
        )
    }
