package app.hockeyshifttracker.engine.presentation

import app.hockeyshifttracker.engine.WatchEngine
import app.hockeyshifttracker.engine.recorder.EndReason
import app.hockeyshifttracker.engine.recorder.RecorderState
import app.hockeyshifttracker.engine.settings.Units
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.Job
import kotlinx.coroutines.channels.Channel
import kotlinx.coroutines.delay
import kotlinx.coroutines.flow.Flow
import kotlinx.coroutines.flow.MutableStateFlow
import kotlinx.coroutines.flow.StateFlow
import kotlinx.coroutines.flow.receiveAsFlow
import kotlinx.coroutines.launch

/** A burst of touches that opens a confirmation ends before its destructive button is enabled. */
const val CONFIRM_ENABLE_DELAY_MS = 1_500L

/** A confirmation that a stray touch opened closes before the next stray touch. */
const val CONFIRMATION_TIMEOUT_MS = 15_000L

/** Owns the back stack, and turns actions into engine commands. Call it on the thread of [scope]. */
class WatchPresenter(
    private val engine: WatchEngine,
    private val permissions: PermissionChecker,
    private val scope: CoroutineScope,
) {
    private var snapshot = engine.takeSnapshot()

    /** The routes above Home. */
    private var routes: List<Route> = emptyList()
    private var confirmationJob: Job? = null
    private val mutableState = MutableStateFlow(createUiState())
    private val requestChannel = Channel<PlatformRequest>(Channel.UNLIMITED)

    /** A player who has declined gets only the system's dialog, which Android stops showing after two denials. */
    private val needsHeartRateChoice: Boolean get() = !permissions.isHeartRateGranted() && !snapshot.settings.hasDeclinedHeartRate

    val state: StateFlow<WatchUiState> = mutableState
    val platformRequests: Flow<PlatformRequest> = requestChannel.receiveAsFlow()

    init {
        scope.launch { engine.observeSnapshots().collect(::applySnapshot) }
    }

    fun dispatch(action: WatchAction) {
        when (action) {
            WatchAction.Back -> popRoute()
            WatchAction.Start -> requestStart()
            WatchAction.ShowActiveGame -> if (snapshot.activeGame != null) setRoutes(Route.Game)
            WatchAction.RequestPermissions -> requestPermissions()
            WatchAction.OpenAppSettings -> requestChannel.trySend(PlatformRequest.OpenAppSettings)
            WatchAction.PermissionRequestFinished -> if (needsHeartRateChoice) setRoutes(Route.Permission(isDenied = true)) else startGame()
            WatchAction.StartWithoutHeartRate -> {
                engine.settings.markHeartRateDeclined()
                startGame()
            }
            WatchAction.Pause -> engine.recorder.pause()
            WatchAction.Resume -> engine.recorder.resume()
            WatchAction.RequestEnd -> showConfirmation(Confirmation.END_GAME)
            WatchAction.ConfirmEnd -> confirmEnd()
            WatchAction.SaveEmptyGame -> engine.recorder.end()
            WatchAction.DiscardEmptyGame -> engine.recorder.discard()
            WatchAction.OpenLastGame -> snapshot.lastGame?.let { setRoutes(Route.Summary(it)) } ?: setRoutes()
            is WatchAction.OpenGame -> snapshot.recentGames.find { it.id == action.gameId }?.let { pushRoute(Route.Summary(it)) }
            WatchAction.OpenRecentGames -> pushRoute(Route.RecentGames)
            is WatchAction.OpenNotice -> pushRoute(Route.NoticeDetail(action.notice))
            WatchAction.OpenSettings -> pushRoute(Route.SettingsList)
            WatchAction.OpenTargetPicker -> pushRoute(Route.TargetPicker)
            is WatchAction.SelectTarget -> {
                engine.settings.setTargetShiftSec(action.targetShiftSec)
                removeRoute(Route.TargetPicker)
            }
            WatchAction.ToggleHaptics -> engine.settings.setHapticOn(!snapshot.settings.hapticOn)
            WatchAction.ToggleUnits ->
                engine.settings.setUnits(if (snapshot.settings.units == Units.METRIC) Units.IMPERIAL else Units.METRIC)
            WatchAction.ForceSync -> {
                engine.forceSync.start()
                pushRoute(Route.Sync)
            }
            WatchAction.CancelSync -> {
                removeRoute(Route.Sync)
                engine.forceSync.reset()
            }
        }
    }

    private fun applySnapshot(newSnapshot: EngineSnapshot) {
        val hasActiveGameChanged = newSnapshot.activeGame?.id != snapshot.activeGame?.id
        snapshot = newSnapshot
        val recorderState = newSnapshot.recorderState
        when {
            !hasActiveGameChanged -> mutableState.value = createUiState()
            recorderState is RecorderState.Active -> setRoutes(Route.Game)
            recorderState is RecorderState.Ended && recorderState.reason == EndReason.PLAYER ->
                setRoutes(Route.Summary(recorderState.game))
            else -> setRoutes()
        }
    }

    private fun requestStart() {
        when {
            snapshot.activeGame != null -> setRoutes(Route.Game)
            needsHeartRateChoice -> setRoutes(Route.Permission(isDenied = false))
            else -> requestPermissions()
        }
    }

    private fun requestPermissions() {
        val missingPermissions = permissions.findMissingPermissions()
        if (missingPermissions.isEmpty()) {
            startGame()
        } else {
            requestChannel.trySend(PlatformRequest.RequestPermissions(missingPermissions))
        }
    }

    /** [applySnapshot] opens a new game once the engine has started it. */
    private fun startGame() {
        if (snapshot.activeGame == null) engine.recorder.start() else setRoutes(Route.Game)
    }

    private fun confirmEnd() {
        if (snapshot.activeGame?.shiftCount == 0) showConfirmation(Confirmation.DISCARD_EMPTY_GAME) else engine.recorder.end()
    }

    private fun showConfirmation(confirmation: Confirmation) {
        if (snapshot.activeGame == null) return
        val disabledRoute = Route.Confirm(confirmation)
        val enabledRoute = disabledRoute.copy(isConfirmEnabled = true)
        setRoutes(Route.Game, disabledRoute)
        confirmationJob?.cancel()
        confirmationJob =
            scope.launch {
                delay(CONFIRM_ENABLE_DELAY_MS)
                if (disabledRoute in routes) setRoutes(Route.Game, enabledRoute)
                delay(CONFIRMATION_TIMEOUT_MS - CONFIRM_ENABLE_DELAY_MS)
                removeRoute(enabledRoute)
            }
    }

    private fun popRoute() {
        val route = routes.lastOrNull() ?: return
        removeRoute(route)
        val isSyncFinished = createSyncState(snapshot.forceSyncState).phase != SyncPhase.RUNNING
        if (route is Route.Summary) engine.recorder.dismissEndedGame()
        if (route == Route.SettingsList && isSyncFinished) engine.forceSync.reset()
    }

    private fun pushRoute(route: Route) {
        // A double tap opens one screen, and no two screens on the stack have the same key.
        updateRoutes(routes.filter { it::class != route::class } + route)
    }

    private fun removeRoute(route: Route) = updateRoutes(routes - route)

    private fun setRoutes(vararg newRoutes: Route) = updateRoutes(newRoutes.toList())

    private fun updateRoutes(newRoutes: List<Route>) {
        routes = newRoutes
        mutableState.value = createUiState()
    }

    private fun createUiState(): WatchUiState {
        val screens = (listOf(Route.Home) + routes).takeLast(2).mapNotNull { createScreenState(it, snapshot) }
        return WatchUiState(screens.last(), screens.getOrNull(screens.size - 2), createAmbientState(snapshot.activeGame))
    }
}
