package app.hockeyshifttracker.engine

import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.Job
import kotlinx.coroutines.launch
import kotlinx.coroutines.sync.Mutex
import kotlinx.coroutines.sync.withLock
import kotlinx.coroutines.withContext

/** Runs commands on the thread of [scope], in order. A command that suspends delays the following ones. */
internal class CommandQueue(
    private val scope: CoroutineScope,
) {
    private val mutex = Mutex()

    fun submitCommand(command: suspend () -> Unit) {
        scope.launch { runCommand(command) }
    }

    /** Returns the result of [command]. Cancelling the caller cancels the command. */
    suspend fun <T> runCommand(command: suspend () -> T): T =
        withContext(scope.coroutineContext.minusKey(Job)) { mutex.withLock { command() } }
}
