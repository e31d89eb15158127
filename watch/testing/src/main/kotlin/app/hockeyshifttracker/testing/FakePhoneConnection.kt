package app.hockeyshifttracker.testing

import app.hockeyshifttracker.engine.messages.Acknowledgement
import app.hockeyshifttracker.engine.messages.GAME_PATH_PREFIX
import app.hockeyshifttracker.engine.messages.GameMessage
import app.hockeyshifttracker.engine.messages.STATUS_PATH
import app.hockeyshifttracker.engine.messages.StatusMessage
import app.hockeyshifttracker.engine.model.decodeJson
import app.hockeyshifttracker.engine.model.encodeJson
import app.hockeyshifttracker.engine.ports.PhoneConnection
import kotlinx.coroutines.delay
import java.io.IOException

class FakePhoneConnection : PhoneConnection {
    data class Request(
        val path: String,
        val json: String,
    )

    var isInRange: Boolean = true
    var latencyMs: Long = 0

    /** Creates the reply to a request that reached the phone. */
    var createReply: suspend (Request) -> ByteArray = { encodeJson(Acknowledgement.STORED) }

    /** Every request that reached the phone, in order. */
    val requests: MutableList<Request> = mutableListOf()

    val games: List<GameMessage> get() = requests.filter { it.path.startsWith(GAME_PATH_PREFIX) }.map { decodeJson(it.json) }
    val statuses: List<StatusMessage> get() = requests.filter { it.path == STATUS_PATH }.map { decodeJson(it.json) }

    override suspend fun isNearby(): Boolean = isInRange

    override suspend fun sendRequest(
        path: String,
        payload: ByteArray,
    ): ByteArray {
        if (isInRange) delay(latencyMs)
        if (!isInRange) throw IOException("no nearby node for $path")
        val request = Request(path, payload.decodeToString())
        requests += request
        return createReply(request)
    }
}
