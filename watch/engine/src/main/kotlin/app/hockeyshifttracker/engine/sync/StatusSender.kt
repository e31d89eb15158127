package app.hockeyshifttracker.engine.sync

import app.hockeyshifttracker.engine.messages.MESSAGE_VERSION
import app.hockeyshifttracker.engine.messages.STATUS_PATH
import app.hockeyshifttracker.engine.messages.StatusMessage
import app.hockeyshifttracker.engine.model.encodeJson
import app.hockeyshifttracker.engine.ports.PhoneConnection
import app.hockeyshifttracker.engine.recorder.RecorderState
import app.hockeyshifttracker.engine.settings.Settings
import kotlinx.coroutines.channels.Channel
import kotlinx.coroutines.flow.StateFlow
import kotlinx.coroutines.flow.combine
import kotlinx.coroutines.flow.distinctUntilChanged
import kotlinx.coroutines.withTimeoutOrNull

private const val HEARTBEAT_INTERVAL_MS = 60_000L

/** Sends `/status`. An undelivered status is not queued: the next one supersedes it. */
internal class StatusSender(
    private val phone: PhoneConnection,
    private val recorderState: StateFlow<RecorderState>,
    private val settings: StateFlow<Settings>,
    private val pendingGameIds: StateFlow<Set<String>>,
) {
    private val sendRequests = Channel<Unit>(Channel.CONFLATED)

    fun requestSend() {
        sendRequests.trySend(Unit)
    }

    /** Requests a send for each change except the game's running totals, which the heartbeat carries. */
    suspend fun observeChanges(): Unit =
        combine(recorderState, settings, pendingGameIds) { _, _, _ -> createStatus().copy(game = null) }
            .distinctUntilChanged()
            .collect { requestSend() }

    suspend fun runSendLoop(): Nothing {
        while (true) {
            if (recorderState.value is RecorderState.Active) {
                withTimeoutOrNull(HEARTBEAT_INTERVAL_MS) { sendRequests.receive() }
            } else {
                sendRequests.receive()
            }
            phone.deliverMessage(STATUS_PATH, encodeJson(createStatus()))
        }
    }

    private fun createStatus(): StatusMessage {
        val (state, game) =
            when (val current = recorderState.value) {
                RecorderState.Idle -> {
                    StatusMessage.State.IDLE to null
                }

                is RecorderState.Active -> {
                    val state = if (current.game.isPaused) StatusMessage.State.PAUSED else StatusMessage.State.LIVE
                    state to with(current.game) { StatusMessage.Game(id, startedAt, shiftCount, toiSec) }
                }

                is RecorderState.Ended -> {
                    StatusMessage.State.ENDED to
                        with(current.game) { StatusMessage.Game(id, startedAt, summary.shiftCount, summary.toiSec) }
                }
            }
        return StatusMessage(MESSAGE_VERSION, state, game, pendingGameIds.value.size, settings.value.preferences)
    }
}
