package app.hockeyshifttracker.dev.desktop

import androidx.compose.foundation.layout.Box
import androidx.compose.runtime.Composable
import androidx.compose.runtime.collectAsState
import androidx.compose.runtime.getValue
import androidx.compose.runtime.remember
import androidx.compose.ui.Modifier
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.engine.presentation.WatchPresenter
import app.hockeyshifttracker.ui.AmbientScreen
import app.hockeyshifttracker.ui.WatchScreen

/** The desktop's counterpart of the Wear OS activity: the current screen, with a swipe to go back. */
@Composable
fun DesktopActivity(
    presenter: WatchPresenter,
    getTimeText: () -> String,
    isAmbient: Boolean = false,
) {
    val state by presenter.state.collectAsState()
    val goBack = { presenter.dispatch(WatchAction.Back) }
    val containers = remember(presenter) { DesktopContainers(getTimeText, goBack) }
    if (isAmbient) {
        AmbientScreen(state.ambient, DESKTOP_FONTS, containers)
    } else {
        Box(Modifier.onHorizontalSwipe(onSwipeRight = goBack)) {
            WatchScreen(state.screen, DESKTOP_FONTS, containers, presenter::dispatch)
        }
    }
}
