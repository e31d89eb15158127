package app.hockeyshifttracker.engine.games

import app.hockeyshifttracker.engine.model.encodeJson
import app.hockeyshifttracker.engine.ports.FileStore
import app.hockeyshifttracker.engine.storage.readJsonOrNull
import app.hockeyshifttracker.engine.storage.tryWrite
import kotlinx.coroutines.flow.MutableStateFlow
import kotlinx.coroutines.flow.StateFlow
import kotlinx.serialization.Serializable

private const val FILE_NAME = "recent-games.json"
private const val MAX_GAME_COUNT = 3

@Serializable
private class RecentGamesFile(
    val version: Int = 1,
    val games: List<RecentGame>,
)

/** The games that the watch shows. A game that leaves this list stays in the outbox until the phone acknowledges it. */
class GameStore internal constructor(
    private val files: FileStore,
) {
    private val mutableRecentGames = MutableStateFlow(files.readJsonOrNull<RecentGamesFile>(FILE_NAME)?.games.orEmpty())
    private var isOnDisk = true

    /** Newest first, at most 3. */
    val recentGames: StateFlow<List<RecentGame>> = mutableRecentGames

    /** Adds [games], replacing any with the same id, and removes [deletedIds]. Returns whether the result is on disk. */
    internal fun mergeGames(
        games: List<RecentGame>,
        deletedIds: Set<String> = emptySet(),
    ): Boolean {
        mutableRecentGames.value =
            (games + recentGames.value)
                .distinctBy { it.id }
                .filter { it.id !in deletedIds }
                .sortedByDescending { it.startedAt }
                .take(MAX_GAME_COUNT)
        writeGames()
        return isOnDisk
    }

    /** Call when storage may have become free. */
    internal fun retryFailedWrite() {
        if (!isOnDisk) writeGames()
    }

    private fun writeGames() {
        isOnDisk = files.tryWrite(FILE_NAME, encodeJson(RecentGamesFile(games = recentGames.value)))
    }
}
