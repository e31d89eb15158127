package app.hockeyshifttracker.engine.presentation

import app.hockeyshifttracker.engine.games.RecentGame
import app.hockeyshifttracker.engine.recorder.EndReason
import app.hockeyshifttracker.engine.recorder.RecorderState
import app.hockeyshifttracker.engine.settings.Units
import app.hockeyshifttracker.engine.sync.PhoneMessageProblem
import kotlin.math.roundToInt

private const val FULL_DATE_PATTERN = "EEE, MMM d"

internal fun createHomeState(snapshot: EngineSnapshot): HomeState {
    val activeGame = snapshot.activeGame
    val phoneNotice =
        when (snapshot.phoneMessageProblem) {
            PhoneMessageProblem.INVALID -> Notice.INVALID_PHONE_MESSAGE
            PhoneMessageProblem.NEWER_VERSION -> Notice.NEWER_PHONE_APP
            null -> null
        }
    return HomeState(
        activeGameText = activeGame?.let { if (it.isRecovered) "Game recovered" else "Game in progress" },
        lastGame = snapshot.lastGame?.let { createLastGameCard(it, snapshot.recorderState) },
        pendingGamesText = describePendingGames(snapshot.pendingGameIds.size),
        notices = activeGame?.let(::findGameNotices).orEmpty() + listOfNotNull(phoneNotice),
    )
}

internal fun createRecentGamesState(games: List<RecentGame>): RecentGamesState =
    RecentGamesState(games.map { createGameCard(it, formatGameDate(it, FULL_DATE_PATTERN)) })

internal fun createSummaryState(
    game: RecentGame,
    units: Units,
    isSynced: Boolean,
): SummaryState {
    val summary = game.summary
    val recoveryReason =
        when {
            summary.shiftCount == 0 -> "Recovery needs a shift"
            summary.maxHr == null -> "Recovery needs heart rate"
            else -> "Recovery needs heart rate from a minute of rest"
        }
    return SummaryState(
        date = formatGameDate(game, FULL_DATE_PATTERN),
        timeOnIce = measureDuration(summary.toiSec, "Time on ice"),
        strip = createStrip(game),
        shiftCount = measureShiftCount(summary.shiftCount),
        averageShift = measureDuration(summary.avgShiftSec?.roundToInt(), "Average shift", unit = "avg"),
        distance = measureGameDistance(summary.distanceM, units),
        averageSpeed = measureSpeed(summary.avgSpeedKmh, units, "Average speed").run { copy(unit = "$unit avg") },
        recovery = createScoreState("Recovery", summary.recoveryScore, recoveryReason),
        pace = createScoreState("Pace", summary.paceScore, "Pace needs 2 shifts"),
        isSynced = isSynced,
    )
}

internal fun describePendingGames(pendingGameCount: Int): String? =
    if (pendingGameCount > 0) "${formatCount(pendingGameCount, "game")} to sync" else null

internal fun formatLastGameTitle(game: RecentGame): String = "Last game · ${formatGameDate(game, "MMM d")}"

private fun createLastGameCard(
    game: RecentGame,
    recorderState: RecorderState,
): GameCardState {
    val hasEndedAutomatically =
        recorderState is RecorderState.Ended && recorderState.game.id == game.id && recorderState.reason != EndReason.PLAYER
    return createGameCard(game, if (hasEndedAutomatically) "Ended on its own" else formatLastGameTitle(game))
}

private fun createGameCard(
    game: RecentGame,
    title: String,
): GameCardState {
    val shiftCount = measureShiftCount(game.summary.shiftCount)
    return GameCardState(
        gameId = game.id,
        title = title,
        timeOnIce = formatDuration(game.summary.toiSec),
        shiftCount = shiftCount,
        strip = createStrip(game),
        description = "$title, ${describeDuration(game.summary.toiSec)} on ice, ${shiftCount.description}",
    )
}

private fun createStrip(game: RecentGame): List<StripSegment> =
    game.shifts.map { StripSegment(it.startSec.toFloat() / game.durationSec, it.endSec.toFloat() / game.durationSec) }

private fun createScoreState(
    label: String,
    score: Int?,
    missingReason: String,
): ScoreState = ScoreState(label, score, missingReason.takeIf { score == null })
