package app.hockeyshifttracker.engine.presentation

import app.hockeyshifttracker.engine.WatchEngine
import app.hockeyshifttracker.engine.games.RecentGame
import app.hockeyshifttracker.engine.recorder.LiveGame
import app.hockeyshifttracker.engine.recorder.RecorderState
import app.hockeyshifttracker.engine.settings.Settings
import app.hockeyshifttracker.engine.sync.ForceSyncState
import app.hockeyshifttracker.engine.sync.PhoneMessageProblem
import kotlinx.coroutines.flow.Flow
import kotlinx.coroutines.flow.combine

/** Everything that the screens, tiles and complications read from the engine. */
data class EngineSnapshot(
    val recorderState: RecorderState,
    val settings: Settings,
    val recentGames: List<RecentGame>,
    val pendingGameIds: Set<String>,
    val forceSyncState: ForceSyncState,
    val phoneMessageProblem: PhoneMessageProblem?,
) {
    val activeGame: LiveGame? get() = (recorderState as? RecorderState.Active)?.game
    val lastGame: RecentGame? get() = recentGames.firstOrNull()
}

internal fun WatchEngine.takeSnapshot(): EngineSnapshot =
    EngineSnapshot(
        recorderState = recorder.state.value,
        settings = settings.state.value,
        recentGames = games.recentGames.value,
        pendingGameIds = outbox.pendingGameIds.value,
        forceSyncState = forceSync.state.value,
        phoneMessageProblem = phoneMessages.problem.value,
    )

internal fun WatchEngine.observeSnapshots(): Flow<EngineSnapshot> {
    val sources: List<Flow<Any?>> =
        listOf(recorder.state, settings.state, games.recentGames, outbox.pendingGameIds, forceSync.state, phoneMessages.problem)
    return combine(sources) { takeSnapshot() }
}
