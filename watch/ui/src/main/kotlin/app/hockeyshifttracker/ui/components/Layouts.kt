package app.hockeyshifttracker.ui.components

import androidx.compose.foundation.background
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Box
import androidx.compose.foundation.layout.BoxScope
import androidx.compose.foundation.layout.BoxWithConstraints
import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.Spacer
import androidx.compose.foundation.layout.fillMaxSize
import androidx.compose.foundation.layout.height
import androidx.compose.foundation.layout.padding
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.rememberScrollState
import androidx.compose.foundation.verticalScroll
import androidx.compose.runtime.Composable
import androidx.compose.runtime.CompositionLocalProvider
import androidx.compose.runtime.remember
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.platform.LocalDensity
import androidx.compose.ui.unit.Density
import androidx.compose.ui.unit.Dp
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.ui.LocalScreenContainers
import app.hockeyshifttracker.ui.WatchColors
import app.hockeyshifttracker.ui.WatchIcons

/** Every page is laid out for the smallest Wear OS display, and scaled to the actual one. */
internal val PAGE_DIAMETER = 192.dp

/** The largest font scale in the Wear OS settings. A page that cannot scroll has no room for more. */
const val MAX_FONT_SCALE = 1.24f

private val TIME_TEXT_HEIGHT = 22.dp

@Composable
fun FixedLayout(
    showsTime: Boolean,
    content: @Composable BoxScope.() -> Unit,
) {
    LocalScreenContainers.current.FixedPage(showsTime) {
        ScaledPage(minOf(LocalDensity.current.fontScale, MAX_FONT_SCALE), content)
    }
}

/**
 * A centred column that scrolls. Give each child [ScrollingLayoutScope.listItem]. [showsScrollHint] is for a list
 * whose first view looks complete.
 */
@Composable
internal fun ScrollingLayout(
    bottomPadding: Dp = 28.dp,
    showsScrollHint: Boolean = false,
    content: @Composable ScrollingLayoutScope.() -> Unit,
) {
    val scrollState = rememberScrollState()
    val scope = remember(scrollState) { ScrollingLayoutScope(scrollState) }
    LocalScreenContainers.current.ScrollingPage(scrollState) {
        ScaledPage(LocalDensity.current.fontScale) {
            Column(
                Modifier.fillMaxSize().verticalScroll(scrollState).padding(horizontal = 12.dp),
                Arrangement.spacedBy(4.dp),
                Alignment.CenterHorizontally,
            ) {
                Spacer(Modifier.height(TIME_TEXT_HEIGHT))
                scope.content()
                Spacer(Modifier.height(bottomPadding))
            }
            if (showsScrollHint && !scrollState.canScrollBackward) {
                Icon(
                    WatchIcons.chevronDown,
                    WatchColors.textSecondary,
                    16.dp,
                    Modifier.align(Alignment.BottomCenter).padding(bottom = 2.dp),
                )
            }
        }
    }
}

@Composable
private fun ScaledPage(
    fontScale: Float,
    content: @Composable BoxScope.() -> Unit,
) {
    BoxWithConstraints(Modifier.fillMaxSize().background(WatchColors.background), Alignment.Center) {
        val density = minOf(constraints.maxWidth, constraints.maxHeight) / PAGE_DIAMETER.value
        CompositionLocalProvider(LocalDensity provides Density(density, fontScale)) {
            Box(Modifier.size(PAGE_DIAMETER), Alignment.Center, content = content)
        }
    }
}
