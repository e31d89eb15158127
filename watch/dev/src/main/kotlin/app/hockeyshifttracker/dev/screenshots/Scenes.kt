package app.hockeyshifttracker.dev.screenshots

import androidx.compose.runtime.Composable
import app.hockeyshifttracker.dev.desktop.ComplicationsPreview
import app.hockeyshifttracker.dev.desktop.DESKTOP_FONTS
import app.hockeyshifttracker.dev.desktop.DesktopContainers
import app.hockeyshifttracker.dev.desktop.QuickStartTilePreview
import app.hockeyshifttracker.dev.desktop.SummaryTilePreview
import app.hockeyshifttracker.engine.presentation.Confirmation
import app.hockeyshifttracker.engine.presentation.EngineSnapshot
import app.hockeyshifttracker.engine.presentation.GameState
import app.hockeyshifttracker.engine.presentation.Notice
import app.hockeyshifttracker.engine.presentation.Route
import app.hockeyshifttracker.engine.presentation.SyncState
import app.hockeyshifttracker.engine.presentation.createAmbientState
import app.hockeyshifttracker.engine.presentation.createComplicationContent
import app.hockeyshifttracker.engine.presentation.createQuickStartTileContent
import app.hockeyshifttracker.engine.presentation.createScreenState
import app.hockeyshifttracker.engine.presentation.createSummaryTileContent
import app.hockeyshifttracker.engine.recorder.EndReason
import app.hockeyshifttracker.engine.recorder.RecorderState
import app.hockeyshifttracker.engine.settings.Units
import app.hockeyshifttracker.engine.sync.ForceSyncState
import app.hockeyshifttracker.engine.sync.PhoneMessageProblem
import app.hockeyshifttracker.ui.AmbientScreen
import app.hockeyshifttracker.ui.WatchScreen
import app.hockeyshifttracker.ui.WatchTheme

/** The touch input that precedes a screenshot. */
enum class SceneGesture { NONE, OPEN_CONTROLS, HOLD_PAUSE }

class Scene(
    val name: String,
    val gesture: SceneGesture = SceneGesture.NONE,
    val hasEdgeRing: Boolean = false,
    val content: @Composable () -> Unit,
)

private const val TIME_OF_DAY = "20:12"
private val containers = DesktopContainers(getTimeText = { TIME_OF_DAY }, onDismiss = {})
private val onIce = createLiveGame(shiftSec = 32)
private val bench = createLiveGame(shiftSec = 62, restSec = 74)
private val paused = bench.copy(isPaused = true, heartRateBpm = null)
private val beforeFirstShift =
    onIce.copy(isOnIce = false, shifts = emptyList(), latestShift = null, toiSec = 0, distanceM = 0.0, speedKmh = 0.0, heartRateBpm = 88)

/** Every state of every watch screen, tile and complication. */
fun createScenes(): List<Scene> =
    createHomeScenes() + createGameScenes() + createSummaryScenes() + createSettingsScenes() + createSurfaceScenes()

private fun createHomeScenes(): List<Scene> =
    listOf(
        createScene("home-no-game", Route.Home, NO_GAMES),
        createScene("home-last-game", Route.Home, IDLE),
        createScene("home-games-waiting", Route.Home, TWO_GAMES_PENDING),
        createScene("home-recovered-game", Route.Home, bench.copy(isRecovered = true).toSnapshot()),
        createScene(
            "home-timed-out-game",
            Route.Home,
            IDLE.copy(recorderState = RecorderState.Ended(LAST_GAME, EndReason.INACTIVITY_TIMEOUT)),
        ),
        createScene("home-storage-full", Route.Home, bench.copy(isStorageFull = true).toSnapshot()),
        createScene("home-unreadable-message", Route.Home, IDLE.copy(phoneMessageProblem = PhoneMessageProblem.INVALID)),
        createScene("permission-rationale", Route.Permission(isDenied = false), IDLE),
        createScene("permission-denied", Route.Permission(isDenied = true), IDLE),
    ) + Notice.entries.map { createScene("notice-${it.name.lowercase().replace('_', '-')}", Route.NoticeDetail(it), IDLE) }

private fun createGameScenes(): List<Scene> {
    val longShift = createLiveGame(shiftSec = 648, shiftCount = 28).copy(distanceM = 10_480.0, speedKmh = 38.8, heartRateBpm = 208)
    return listOf(
        createScene("live-before-first-shift", Route.Game, beforeFirstShift.toSnapshot()),
        createScene("live-on-ice", Route.Game, onIce.toSnapshot()),
        createScene("live-past-target", Route.Game, createLiveGame(shiftSec = 58).toSnapshot()),
        createScene("live-no-target", Route.Game, onIce.copy(targetShiftSec = null).toSnapshot()),
        createScene("live-bench", Route.Game, bench.toSnapshot()),
        createScene("live-paused", Route.Game, paused.toSnapshot()),
        createScene("live-no-heart-rate", Route.Game, onIce.copy(heartRateBpm = null).toSnapshot()),
        createScene("live-imperial", Route.Game, onIce.toSnapshot(Units.IMPERIAL)),
        createScene("live-storage-full", Route.Game, bench.copy(isStorageFull = true).toSnapshot()),
        createScene("live-no-motion", Route.Game, bench.copy(isMotionMissing = true).toSnapshot()),
        createScene("live-long-shift", Route.Game, longShift.toSnapshot()),
        createScene("live-long-pause", Route.Game, createLiveGame(648, 6_000, shiftCount = 28).copy(isPaused = true).toSnapshot()),
        Scene("live-ambient") { AmbientScreen(createAmbientState(bench), DESKTOP_FONTS, containers) },
        Scene("home-ambient") { AmbientScreen(createAmbientState(null), DESKTOP_FONTS, containers) },
        createScene("controls-pause", Route.Game, bench.toSnapshot(), SceneGesture.OPEN_CONTROLS),
        createScene("controls-pause-held", Route.Game, bench.toSnapshot(), SceneGesture.HOLD_PAUSE),
        createScene("controls-resume", Route.Game, paused.toSnapshot(), SceneGesture.OPEN_CONTROLS),
        createScene("confirm-end-disabled", Route.Confirm(Confirmation.END_GAME), bench.toSnapshot()),
        createScene("confirm-end", Route.Confirm(Confirmation.END_GAME, isConfirmEnabled = true), bench.toSnapshot()),
        createScene("confirm-discard", Route.Confirm(Confirmation.DISCARD_EMPTY_GAME, isConfirmEnabled = true), bench.toSnapshot()),
    )
}

private fun createSummaryScenes(): List<Scene> {
    val longSummary =
        LAST_GAME.summary.copy(
            shiftCount = 48,
            toiSec = 6_048,
            avgShiftSec = 126.0,
            distanceM = 20_480.0,
            recoveryScore = null,
            paceScore = 100,
        )
    val noHeartRateGame = LAST_GAME.copy(summary = LAST_GAME.summary.copy(maxHr = null, recoveryScore = null))
    return listOf(
        createScene("summary-sent", Route.Summary(LAST_GAME), IDLE),
        createScene("summary-waiting", Route.Summary(LAST_GAME), TWO_GAMES_PENDING),
        createScene("summary-no-heart-rate", Route.Summary(noHeartRateGame), NO_GAMES),
        createScene("summary-no-shift", Route.Summary(EMPTY_GAME), NO_GAMES),
        createScene(
            "summary-long-imperial",
            Route.Summary(LAST_GAME.copy(summary = longSummary)),
            NO_GAMES.copy(settings = createSettings(Units.IMPERIAL)),
        ),
        createScene("recent-games", Route.RecentGames, IDLE),
    )
}

private fun createSettingsScenes(): List<Scene> =
    listOf(
        createScene("settings", Route.SettingsList, TWO_GAMES_PENDING),
        createScene("settings-changed", Route.SettingsList, IDLE.copy(settings = createSettings(Units.IMPERIAL, null, hapticOn = false))),
        createScene("settings-sync-failed", Route.SettingsList, IDLE.copy(forceSyncState = ForceSyncState.Failed)),
        createScene("settings-target", Route.TargetPicker, IDLE),
        createScene("sync-waiting", Route.Sync, IDLE.copy(forceSyncState = ForceSyncState.WaitingForPhone)),
        createScene("sync-progress", Route.Sync, IDLE.copy(forceSyncState = ForceSyncState.Sending(1, 3))),
        createScene("sync-sent", Route.Sync, IDLE.copy(forceSyncState = ForceSyncState.Sent(3))),
        createScene("sync-failed", Route.Sync, IDLE.copy(forceSyncState = ForceSyncState.Failed)),
    )

private fun createSurfaceScenes(): List<Scene> {
    val snapshots = mapOf("no-game" to NO_GAMES, "idle" to IDLE, "on-ice" to onIce.toSnapshot(), "bench" to bench.toSnapshot())
    val now = onIce.startedAt.plusSeconds(onIce.elapsedSec.toLong())
    return snapshots.flatMap { (stateName, snapshot) ->
        listOf(
            createPreviewScene("tile-quick-start-$stateName") { QuickStartTilePreview(createQuickStartTileContent(snapshot)) },
            createPreviewScene("tile-summary-$stateName") { SummaryTilePreview(createSummaryTileContent(snapshot)) },
            createPreviewScene("complications-$stateName") { ComplicationsPreview(createComplicationContent(snapshot), TIME_OF_DAY, now) },
        )
    }
}

private fun createScene(
    name: String,
    route: Route,
    snapshot: EngineSnapshot,
    gesture: SceneGesture = SceneGesture.NONE,
): Scene {
    val screen = requireNotNull(createScreenState(route, snapshot)) { "route $route needs a game in progress" }
    val hasEdgeRing = screen is SyncState || (screen is GameState && gesture == SceneGesture.NONE && screen.live.targetProgress != null)
    return Scene(name, gesture, hasEdgeRing) { WatchScreen(screen, DESKTOP_FONTS, containers, onAction = {}) }
}

private fun createPreviewScene(
    name: String,
    content: @Composable () -> Unit,
): Scene = Scene(name) { WatchTheme(DESKTOP_FONTS, containers, content) }
