package app.hockeyshifttracker.engine.sync

import app.hockeyshifttracker.engine.CommandQueue
import app.hockeyshifttracker.engine.games.GameStore
import app.hockeyshifttracker.engine.messages.Acknowledgement
import app.hockeyshifttracker.engine.messages.MESSAGE_VERSION
import app.hockeyshifttracker.engine.messages.PHONE_STATE_PATH
import app.hockeyshifttracker.engine.messages.PhoneStateMessage
import app.hockeyshifttracker.engine.model.Versioned
import app.hockeyshifttracker.engine.model.decodeJsonOrNull
import app.hockeyshifttracker.engine.model.encodeJson
import app.hockeyshifttracker.engine.ports.FileStore
import app.hockeyshifttracker.engine.settings.SettingsStore
import app.hockeyshifttracker.engine.storage.readOrNull
import app.hockeyshifttracker.engine.storage.tryWrite
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.flow.MutableStateFlow
import kotlinx.coroutines.flow.StateFlow

private const val REJECTED_FILE_NAME = "rejected-phone-state.json"

enum class PhoneMessageProblem { INVALID, NEWER_VERSION }

/** Applies `/phone-state`. A message that cannot be read is kept until it can be, or until a later one replaces it. */
class PhoneMessageHandler internal constructor(
    scope: CoroutineScope,
    private val files: FileStore,
    private val settings: SettingsStore,
    private val games: GameStore,
    private val outbox: Outbox,
    private val statusSender: StatusSender,
) {
    private val commands = CommandQueue(scope)
    private val mutableProblem = MutableStateFlow<PhoneMessageProblem?>(null)
    val problem: StateFlow<PhoneMessageProblem?> = mutableProblem

    init {
        // An update of the watch app may have made the rejected message readable.
        files.readOrNull(REJECTED_FILE_NAME)?.let(::storePhoneState)
    }

    /** Returns the reply, or null when [path] is unknown or [payload] could not be written to disk. */
    suspend fun handleRequest(
        path: String,
        payload: ByteArray,
    ): ByteArray? {
        if (path != PHONE_STATE_PATH) return null
        return commands.runCommand {
            val isStored = storePhoneState(payload)
            statusSender.requestSend()
            outbox.requestSend()
            if (isStored) encodeJson(Acknowledgement.STORED) else null
        }
    }

    private fun storePhoneState(payload: ByteArray): Boolean {
        val message = decodeJsonOrNull<PhoneStateMessage>(payload.decodeToString()) ?: return rejectPhoneState(payload)
        val areSettingsStored = settings.mergeFromPhone(message.heightCm, message.preferences)
        val areGamesStored = games.mergeGames(message.recentGames, message.deletedGameIds.toSet() - outbox.pendingGameIds.value)
        files.delete(REJECTED_FILE_NAME)
        mutableProblem.value = null
        return areSettingsStored && areGamesStored
    }

    private fun rejectPhoneState(payload: ByteArray): Boolean {
        val version = decodeJsonOrNull<Versioned>(payload.decodeToString())?.version
        val isNewer = version != null && version > MESSAGE_VERSION
        mutableProblem.value = if (isNewer) PhoneMessageProblem.NEWER_VERSION else PhoneMessageProblem.INVALID
        return files.tryWrite(REJECTED_FILE_NAME, payload)
    }
}
