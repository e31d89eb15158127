package app.hockeyshifttracker.engine.sync

import app.hockeyshifttracker.engine.messages.Acknowledgement
import app.hockeyshifttracker.engine.model.decodeJsonOrNull
import app.hockeyshifttracker.engine.ports.PhoneConnection
import kotlinx.coroutines.withTimeoutOrNull
import java.io.IOException

private const val REQUEST_TIMEOUT_MS = 30_000L

/** Returns whether the phone acknowledged that [payload] is on its disk. */
internal suspend fun PhoneConnection.deliverMessage(
    path: String,
    payload: ByteArray,
): Boolean {
    val reply =
        try {
            withTimeoutOrNull(REQUEST_TIMEOUT_MS) { sendRequest(path, payload) }
        } catch (_: IOException) {
            null
        }
    return reply != null && decodeJsonOrNull<Acknowledgement>(reply.decodeToString()) == Acknowledgement.STORED
}
