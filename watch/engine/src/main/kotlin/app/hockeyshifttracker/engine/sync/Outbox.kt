package app.hockeyshifttracker.engine.sync

import app.hockeyshifttracker.engine.CommandQueue
import app.hockeyshifttracker.engine.messages.GAME_PATH_PREFIX
import app.hockeyshifttracker.engine.messages.GameMessage
import app.hockeyshifttracker.engine.model.encodeJson
import app.hockeyshifttracker.engine.ports.FileStore
import app.hockeyshifttracker.engine.ports.PhoneConnection
import app.hockeyshifttracker.engine.storage.StorageReserve
import app.hockeyshifttracker.engine.storage.readOrNull
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.channels.Channel
import kotlinx.coroutines.flow.MutableStateFlow
import kotlinx.coroutines.flow.StateFlow
import kotlinx.coroutines.withTimeoutOrNull

private const val FILE_PREFIX = "outbox-"
private const val FILE_SUFFIX = ".json"
private const val MIN_RETRY_DELAY_MS = 30_000L
private const val MAX_RETRY_DELAY_MS = 15 * 60_000L

/** Keeps each game message until the phone acknowledges it. */
class Outbox internal constructor(
    scope: CoroutineScope,
    private val files: FileStore,
    private val phone: PhoneConnection,
) {
    /** A message that is only in memory, because storage was full and the reserve was used up. */
    private class UnwrittenMessage(
        val payload: ByteArray,
        val onPersisted: () -> Unit,
    )

    private val commands = CommandQueue(scope)
    private val reserve = StorageReserve(files)
    private val sendRequests = Channel<Unit>(Channel.CONFLATED)
    private val unwrittenMessages = mutableMapOf<String, UnwrittenMessage>()
    private val mutablePendingGameIds = MutableStateFlow(listStoredGameIds())
    val pendingGameIds: StateFlow<Set<String>> = mutablePendingGameIds

    /** Tries each pending game once, so that a refused game blocks no other. Returns true when none remains. */
    suspend fun sendPendingGames(): Boolean =
        commands.runCommand {
            for (gameId in pendingGameIds.value) {
                writeMessage(gameId)
                if (phone.isNearby()) sendGame(gameId)
            }
            reserve.allocateIfMissing()
            pendingGameIds.value.isEmpty()
        }

    /** Calls [onPersisted] once [message] is on the watch's disk or on the phone's. */
    internal fun enqueueGame(
        message: GameMessage,
        onPersisted: () -> Unit,
    ) {
        unwrittenMessages[message.id] = UnwrittenMessage(encodeJson(message), onPersisted)
        writeMessage(message.id)
        mutablePendingGameIds.value += message.id
        requestSend()
    }

    internal fun requestSend() {
        sendRequests.trySend(Unit)
    }

    /** Sends at once, on each [requestSend], and with exponential backoff while games remain. */
    internal suspend fun runSendLoop(): Nothing {
        var retryDelayMs = MIN_RETRY_DELAY_MS
        while (true) {
            val isRequested =
                if (sendPendingGames()) {
                    sendRequests.receive()
                    true
                } else {
                    withTimeoutOrNull(retryDelayMs) { sendRequests.receive() } != null
                }
            retryDelayMs = if (isRequested) MIN_RETRY_DELAY_MS else minOf(2 * retryDelayMs, MAX_RETRY_DELAY_MS)
        }
    }

    private fun writeMessage(gameId: String) {
        val message = unwrittenMessages[gameId] ?: return
        if (reserve.tryWrite(getFileName(gameId), message.payload)) {
            unwrittenMessages -= gameId
            message.onPersisted()
        }
    }

    private suspend fun sendGame(gameId: String) {
        val payload = unwrittenMessages[gameId]?.payload ?: files.readOrNull(getFileName(gameId)) ?: return
        if (phone.deliverMessage(GAME_PATH_PREFIX + gameId, payload)) {
            unwrittenMessages.remove(gameId)?.onPersisted?.invoke()
            files.delete(getFileName(gameId))
            mutablePendingGameIds.value -= gameId
        }
    }

    private fun listStoredGameIds(): Set<String> =
        files
            .listNames()
            .filter { it.startsWith(FILE_PREFIX) }
            .map { it.removeSurrounding(FILE_PREFIX, FILE_SUFFIX) }
            .toSet()

    private fun getFileName(gameId: String): String = FILE_PREFIX + gameId + FILE_SUFFIX
}
