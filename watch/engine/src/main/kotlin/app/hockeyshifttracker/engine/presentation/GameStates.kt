package app.hockeyshifttracker.engine.presentation

import app.hockeyshifttracker.engine.recorder.LiveGame
import app.hockeyshifttracker.engine.settings.Units

internal fun createGameState(
    game: LiveGame,
    units: Units,
): GameState =
    GameState(
        live = createLiveState(game, units),
        controls = ControlsState(measureDuration(game.toiSec, "Time on ice", unit = "on ice"), game.isPaused),
    )

fun createAmbientState(game: LiveGame?): AmbientState {
    if (game == null) return AmbientState(APP_NAME, minutesOnIce = null, shiftCount = null)
    val minutes = game.toiSec / 60
    return AmbientState(
        title = if (game.isPaused) "Paused" else "Recording",
        minutesOnIce = Measurement("$minutes", "min on ice", "${formatCount(minutes, "minute")} on ice"),
        shiftCount = formatCount(game.shiftCount, "shift"),
    )
}

/** The shift's length on the ice, the rest on the bench, and null before the first shift. */
internal val LiveGame.timerSec: Int? get() = if (isOnIce) latestShift?.durationSec else restSec

internal fun describeGameStatus(game: LiveGame): String {
    val status =
        when {
            game.isPaused -> "Paused"
            game.isOnIce -> "On ice"
            else -> "Bench"
        }
    return when {
        game.shiftCount > 0 -> "$status · Shift ${game.shiftCount}"
        game.isPaused -> status
        else -> "$status · Ready"
    }
}

internal fun findGameNotices(game: LiveGame): List<Notice> =
    listOfNotNull(Notice.STORAGE_FULL.takeIf { game.isStorageFull }, Notice.MOTION_MISSING.takeIf { game.isMotionMissing })

private fun createLiveState(
    game: LiveGame,
    units: Units,
): LiveState {
    val timerSec = game.timerSec ?: 0
    val isResting = game.restSec != null
    val overTargetSec = game.targetShiftSec?.let { timerSec - it }?.takeIf { game.isOnIce && it >= 0 }
    return LiveState(
        phase =
            when {
                game.isPaused -> LivePhase.PAUSED
                overTargetSec != null -> LivePhase.PAST_TARGET
                game.isOnIce -> LivePhase.ON_ICE
                isResting -> LivePhase.BENCH
                else -> LivePhase.BEFORE_FIRST_SHIFT
            },
        badge = describeGameStatus(game),
        timer = measureDuration(timerSec, if (isResting) "Rest time" else "Shift time"),
        targetProgress = game.targetProgress?.toFloat(),
        heartRate = measureHeartRate(game.heartRateBpm),
        detail =
            if (isResting) {
                measureDuration(game.latestShift?.durationSec, "Last shift", unit = "last")
            } else {
                measureSpeed(game.speedKmh, units, "Speed")
            },
        distance = measureLiveDistance(game.distanceM, units),
        timeOverTarget = overTargetSec?.let { measureDuration(it, "Over the target by") }?.run { copy(value = "+$value") },
        notice = findGameNotices(game).firstOrNull(),
    )
}
