package app.hockeyshifttracker.ui

import androidx.compose.runtime.Composable
import androidx.compose.runtime.CompositionLocalProvider
import androidx.compose.runtime.key
import app.hockeyshifttracker.engine.presentation.AmbientState
import app.hockeyshifttracker.engine.presentation.ConfirmationState
import app.hockeyshifttracker.engine.presentation.GameState
import app.hockeyshifttracker.engine.presentation.HomeState
import app.hockeyshifttracker.engine.presentation.NoticeState
import app.hockeyshifttracker.engine.presentation.PermissionState
import app.hockeyshifttracker.engine.presentation.RecentGamesState
import app.hockeyshifttracker.engine.presentation.ScreenState
import app.hockeyshifttracker.engine.presentation.SettingsState
import app.hockeyshifttracker.engine.presentation.SummaryState
import app.hockeyshifttracker.engine.presentation.SyncState
import app.hockeyshifttracker.engine.presentation.TargetPickerState
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.ui.screens.AmbientPage
import app.hockeyshifttracker.ui.screens.ConfirmationScreen
import app.hockeyshifttracker.ui.screens.GameScreen
import app.hockeyshifttracker.ui.screens.HomeScreen
import app.hockeyshifttracker.ui.screens.NoticeScreen
import app.hockeyshifttracker.ui.screens.PermissionScreen
import app.hockeyshifttracker.ui.screens.RecentGamesScreen
import app.hockeyshifttracker.ui.screens.SettingsScreen
import app.hockeyshifttracker.ui.screens.SummaryScreen
import app.hockeyshifttracker.ui.screens.SyncScreen
import app.hockeyshifttracker.ui.screens.TargetPickerScreen

@Composable
fun WatchScreen(
    screen: ScreenState,
    fonts: WatchFonts,
    containers: ScreenContainers,
    onAction: (WatchAction) -> Unit,
) {
    WatchTheme(fonts, containers) {
        key(screen.key) {
            when (screen) {
                is HomeState -> HomeScreen(screen, onAction)
                is NoticeState -> NoticeScreen(screen, onAction)
                is PermissionState -> PermissionScreen(screen, onAction)
                is GameState -> GameScreen(screen, onAction)
                is ConfirmationState -> ConfirmationScreen(screen, onAction)
                is SummaryState -> SummaryScreen(screen, onAction)
                is RecentGamesState -> RecentGamesScreen(screen, onAction)
                is SettingsState -> SettingsScreen(screen, onAction)
                is TargetPickerState -> TargetPickerScreen(screen, onAction)
                is SyncState -> SyncScreen(screen, onAction)
            }
        }
    }
}

@Composable
fun AmbientScreen(
    state: AmbientState,
    fonts: WatchFonts,
    containers: ScreenContainers,
) {
    WatchTheme(fonts, containers) { AmbientPage(state) }
}

@Composable
fun WatchTheme(
    fonts: WatchFonts,
    containers: ScreenContainers,
    content: @Composable () -> Unit,
) {
    CompositionLocalProvider(LocalWatchFonts provides fonts, LocalScreenContainers provides containers, content = content)
}
