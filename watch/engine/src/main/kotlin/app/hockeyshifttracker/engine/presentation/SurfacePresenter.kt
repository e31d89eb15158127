package app.hockeyshifttracker.engine.presentation

import app.hockeyshifttracker.engine.WatchEngine
import app.hockeyshifttracker.engine.recorder.LiveGame
import app.hockeyshifttracker.engine.recorder.RecorderState
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.flow.SharingStarted
import kotlinx.coroutines.flow.StateFlow
import kotlinx.coroutines.flow.map
import kotlinx.coroutines.flow.stateIn
import kotlin.math.roundToInt

internal const val APP_NAME = "Shift Tracker"

/**
 * The content of the tiles, the complications and the Ongoing Activity. Wear OS throttles their updates, so no
 * content holds a ticking value, and each flow emits only when its surface needs an update request.
 */
class SurfacePresenter(
    private val engine: WatchEngine,
    private val scope: CoroutineScope,
) {
    val quickStartTile: StateFlow<QuickStartTileContent> = observeContent(::createQuickStartTileContent)
    val summaryTile: StateFlow<SummaryTileContent> = observeContent(::createSummaryTileContent)
    val complication: StateFlow<ComplicationContent> = observeContent(::createComplicationContent)
    val ongoingActivity: StateFlow<OngoingActivityContent?> = observeContent(::createOngoingActivityContent)

    private fun <T> observeContent(createContent: (EngineSnapshot) -> T): StateFlow<T> =
        engine
            .observeSnapshots()
            .map { createContent(alignWithWallClock(it)) }
            .stateIn(scope, SharingStarted.Eagerly, createContent(alignWithWallClock(engine.takeSnapshot())))

    /**
     * The system runs the timers on the wall clock, so a change of that clock during a game must move their start.
     * Rounding to minutes ignores the latency of the sensors.
     */
    private fun alignWithWallClock(snapshot: EngineSnapshot): EngineSnapshot {
        val game = snapshot.activeGame ?: return snapshot
        val offsetSec = engine.clock.wallTime.epochSecond - game.startedAt.epochSecond - game.elapsedSec
        val startedAt = game.startedAt.plusSeconds((offsetSec / 60.0).roundToInt() * 60L)
        return snapshot.copy(recorderState = RecorderState.Active(game.copy(startedAt = startedAt)))
    }
}

fun createQuickStartTileContent(snapshot: EngineSnapshot): QuickStartTileContent {
    val game = snapshot.activeGame
    val targetShiftSec = snapshot.settings.targetShiftSec
    val caption =
        when {
            game != null -> if (game.isPaused) "Game paused" else "Game in progress"
            targetShiftSec != null -> "Target ${formatTarget(targetShiftSec)}"
            else -> "Start a game"
        }
    return QuickStartTileContent(APP_NAME, caption, game != null, if (game != null) "Open the game" else "Start a game")
}

fun createSummaryTileContent(snapshot: EngineSnapshot): SummaryTileContent {
    val game = snapshot.lastGame ?: return SummaryTileContent("Last game", null, "No games yet", "No games yet")
    val timeOnIce = measureDuration(game.summary.toiSec, "Time on ice")
    val shiftCount = formatCount(game.summary.shiftCount, "shift")
    val distance = measureGameDistance(game.summary.distanceM, snapshot.settings.units)
    return SummaryTileContent(
        title = formatLastGameTitle(game),
        headline = timeOnIce.value,
        caption = "$shiftCount · ${distance.value} ${distance.unit}",
        contentDescription = "Last game. ${timeOnIce.description}, $shiftCount. ${distance.description}",
    )
}

fun createComplicationContent(snapshot: EngineSnapshot): ComplicationContent {
    val game = snapshot.activeGame
    val targetShiftSec = game?.targetShiftSec
    val lastTimeOnIce = measureDuration(snapshot.lastGame?.summary?.toiSec, "Last game’s time on ice")
    val idleContent =
        ComplicationContent(
            title = "TOI",
            text = lastTimeOnIce.value,
            timerStartEpochMs = null,
            progressSec = 0f,
            progressMaxSec = targetShiftSec?.toFloat() ?: 1f,
            isProgressRunning = false,
            contentDescription = lastTimeOnIce.description,
        )
    if (game == null) return idleContent
    return idleContent.copy(
        title =
            when {
                game.isPaused -> "Paused"
                game.isOnIce -> "Ice"
                else -> "Bench"
            },
        text = formatDuration(if (game.isTimerStopped) game.timerSec ?: 0 else 0),
        timerStartEpochMs = calculateTimerStartEpochMs(game),
        // Before API 33 the value cannot follow the timer. It then changes once, when the shift reaches the target.
        progressSec = if (targetShiftSec != null && game.targetProgress == 1.0) targetShiftSec.toFloat() else 0f,
        isProgressRunning = game.isOnIce && !game.isTimerStopped && targetShiftSec != null,
        contentDescription = describeGameStatus(game),
    )
}

internal fun createOngoingActivityContent(snapshot: EngineSnapshot): OngoingActivityContent? =
    snapshot.activeGame?.let { OngoingActivityContent(APP_NAME, describeGameStatus(it), calculateTimerStartEpochMs(it)) }

/** The timers count recorded seconds only. */
private val LiveGame.isTimerStopped: Boolean get() = isPaused || isMotionMissing

/** The result is constant while the timer runs, and null while it does not. */
private fun calculateTimerStartEpochMs(game: LiveGame): Long? {
    val timerSec = game.timerSec?.takeUnless { game.isTimerStopped } ?: return null
    return game.startedAt.plusSeconds((game.elapsedSec - timerSec).toLong()).toEpochMilli()
}
