package app.hockeyshifttracker.engine.presentation

sealed interface WatchAction {
    data object Back : WatchAction

    /** Starts a game, or opens the game in progress. */
    data object Start : WatchAction

    /** Shows the game in progress, if there is one. */
    data object ShowActiveGame : WatchAction

    data object RequestPermissions : WatchAction

    data object OpenAppSettings : WatchAction

    /** The system's permission dialog or the app's system settings closed. */
    data object PermissionRequestFinished : WatchAction

    data object StartWithoutHeartRate : WatchAction

    data object Pause : WatchAction

    data object Resume : WatchAction

    data object RequestEnd : WatchAction

    data object ConfirmEnd : WatchAction

    data object SaveEmptyGame : WatchAction

    data object DiscardEmptyGame : WatchAction

    data object OpenLastGame : WatchAction

    data class OpenGame(
        val gameId: String,
    ) : WatchAction

    data object OpenRecentGames : WatchAction

    data class OpenNotice(
        val notice: Notice,
    ) : WatchAction

    data object OpenSettings : WatchAction

    data object OpenTargetPicker : WatchAction

    data class SelectTarget(
        val targetShiftSec: Int?,
    ) : WatchAction

    data object ToggleHaptics : WatchAction

    data object ToggleUnits : WatchAction

    data object ForceSync : WatchAction

    data object CancelSync : WatchAction
}

/** Work that only the activity can do. It dispatches [WatchAction.PermissionRequestFinished] afterwards. */
sealed interface PlatformRequest {
    data class RequestPermissions(
        val permissions: List<String>,
    ) : PlatformRequest

    data object OpenAppSettings : PlatformRequest
}
