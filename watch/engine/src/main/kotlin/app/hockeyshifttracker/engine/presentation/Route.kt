package app.hockeyshifttracker.engine.presentation

import app.hockeyshifttracker.engine.games.RecentGame

/** An entry of the back stack. */
sealed interface Route {
    data object Home : Route

    data class NoticeDetail(
        val notice: Notice,
    ) : Route

    data class Permission(
        val isDenied: Boolean,
    ) : Route

    data object Game : Route

    data class Confirm(
        val confirmation: Confirmation,
        val isConfirmEnabled: Boolean = false,
    ) : Route

    /** [game] is shown if the game leaves the recent games while its summary is open. */
    data class Summary(
        val game: RecentGame,
    ) : Route

    data object RecentGames : Route

    data object SettingsList : Route

    data object TargetPicker : Route

    data object Sync : Route
}

/** Returns null for a [route] that needs a game in progress when [snapshot] has none. */
fun createScreenState(
    route: Route,
    snapshot: EngineSnapshot,
): ScreenState? =
    when (route) {
        Route.Home -> createHomeState(snapshot)
        is Route.NoticeDetail -> NoticeState(route.notice)
        is Route.Permission -> PermissionState(route.isDenied)
        Route.Game -> snapshot.activeGame?.let { createGameState(it, snapshot.settings.units) }
        is Route.Confirm -> snapshot.activeGame?.let { ConfirmationState(route.confirmation, route.isConfirmEnabled) }
        is Route.Summary -> {
            val game = snapshot.recentGames.find { it.id == route.game.id } ?: route.game
            createSummaryState(game, snapshot.settings.units, isSynced = game.id !in snapshot.pendingGameIds)
        }
        Route.RecentGames -> createRecentGamesState(snapshot.recentGames)
        Route.SettingsList -> createSettingsState(snapshot)
        Route.TargetPicker -> createTargetPickerState(snapshot.settings.targetShiftSec)
        Route.Sync -> createSyncState(snapshot.forceSyncState)
    }
