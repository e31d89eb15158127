package app.hockeyshifttracker.ui

import androidx.compose.foundation.ScrollState
import androidx.compose.runtime.Composable
import androidx.compose.runtime.staticCompositionLocalOf

/** The platform's scaffolding around a screen. Each `content` fills the display and has its own padding. */
interface ScreenContainers {
    /** Adds the time, the scroll indicator and rotary input to `content`, which scrolls with [scrollState]. */
    @Composable
    fun ScrollingPage(
        scrollState: ScrollState,
        content: @Composable () -> Unit,
    )

    @Composable
    fun FixedPage(
        showsTime: Boolean,
        content: @Composable () -> Unit,
    )

    /** A horizontal pager with a page indicator at the bottom. Each page calls [FixedPage] itself. */
    @Composable
    fun Pager(
        pageCount: Int,
        content: @Composable (pageIndex: Int) -> Unit,
    )
}

internal val LocalScreenContainers =
    staticCompositionLocalOf<ScreenContainers> { error("LocalScreenContainers has no value") }
