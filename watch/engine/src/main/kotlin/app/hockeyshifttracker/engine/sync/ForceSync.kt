package app.hockeyshifttracker.engine.sync

import app.hockeyshifttracker.engine.CommandQueue
import app.hockeyshifttracker.engine.ports.PhoneConnection
import app.hockeyshifttracker.engine.ports.WakeLock
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.Job
import kotlinx.coroutines.cancelAndJoin
import kotlinx.coroutines.coroutineScope
import kotlinx.coroutines.delay
import kotlinx.coroutines.flow.MutableStateFlow
import kotlinx.coroutines.flow.StateFlow
import kotlinx.coroutines.launch
import kotlinx.coroutines.withTimeoutOrNull

/** Reconnecting to a phone in Doze can take 4 minutes. */
private const val TIMEOUT_MS = 5 * 60_000L
private const val POLL_INTERVAL_MS = 2_000L

/** A nearby phone that keeps refusing a game ends the sync before the timeout. */
private const val MAX_REFUSED_ATTEMPT_COUNT = 3

sealed interface ForceSyncState {
    data object Idle : ForceSyncState

    data object WaitingForPhone : ForceSyncState

    data class Sending(
        val sentCount: Int,
        val totalCount: Int,
    ) : ForceSyncState

    data class Sent(
        val gameCount: Int,
    ) : ForceSyncState

    data object Failed : ForceSyncState
}

/** Keeps the watch awake while it waits for the phone and empties the outbox. */
class ForceSync internal constructor(
    private val scope: CoroutineScope,
    private val outbox: Outbox,
    private val phone: PhoneConnection,
    private val wakeLock: WakeLock,
) {
    private val commands = CommandQueue(scope)
    private var syncJob: Job? = null
    private val mutableState = MutableStateFlow<ForceSyncState>(ForceSyncState.Idle)
    val state: StateFlow<ForceSyncState> = mutableState

    /** Does nothing while a sync is running. */
    fun start(): Unit =
        commands.submitCommand {
            if (syncJob?.isActive != true) syncJob = scope.launch { runSync() }
        }

    /** Cancels a running sync, or clears the result of the last one. */
    fun reset(): Unit =
        commands.submitCommand {
            syncJob?.cancelAndJoin()
            mutableState.value = ForceSyncState.Idle
        }

    private suspend fun runSync() {
        val gameIds = outbox.pendingGameIds.value
        mutableState.value = ForceSyncState.WaitingForPhone
        wakeLock.acquire(TIMEOUT_MS)
        try {
            val isComplete = withTimeoutOrNull(TIMEOUT_MS) { sendWhenNearby(gameIds) } ?: false
            mutableState.value = if (isComplete) ForceSyncState.Sent(gameIds.size) else ForceSyncState.Failed
        } finally {
            wakeLock.release()
        }
    }

    private suspend fun sendWhenNearby(gameIds: Set<String>): Boolean {
        var refusedAttemptCount = 0
        while (refusedAttemptCount < MAX_REFUSED_ATTEMPT_COUNT) {
            if (phone.isNearby() && sendWithProgress(gameIds)) return true
            if (phone.isNearby()) refusedAttemptCount++ else mutableState.value = ForceSyncState.WaitingForPhone
            delay(POLL_INTERVAL_MS)
        }
        return false
    }

    private suspend fun sendWithProgress(gameIds: Set<String>): Boolean =
        coroutineScope {
            val progressJob =
                launch {
                    outbox.pendingGameIds.collect { mutableState.value = ForceSyncState.Sending((gameIds - it).size, gameIds.size) }
                }
            val isComplete = outbox.sendPendingGames()
            progressJob.cancel()
            isComplete
        }
}
