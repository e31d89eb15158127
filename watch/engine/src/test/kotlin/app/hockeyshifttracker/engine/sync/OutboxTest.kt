package app.hockeyshifttracker.engine.sync

import app.hockeyshifttracker.engine.MINUTE_MS
import app.hockeyshifttracker.engine.messages.Acknowledgement
import app.hockeyshifttracker.engine.model.encodeJson
import app.hockeyshifttracker.engine.recordShortGames
import app.hockeyshifttracker.testing.FakeWatch
import kotlinx.coroutines.awaitCancellation
import java.io.IOException
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals

class OutboxTest {
    private val watch = FakeWatch()
    private val pendingGameIds get() = watch.engine.outbox.pendingGameIds.value
    private val receivedGameIds get() = watch.phone.games.map { it.id }
    private val acknowledgement = encodeJson(Acknowledgement.STORED)

    private fun queueGames(gameCount: Int): List<String> {
        watch.phone.isInRange = false
        return watch.recordShortGames(gameCount).also { watch.phone.isInRange = true }
    }

    @Test
    fun `sends a game on its own path at End`() {
        val gameId = watch.recordShortGames(1).single()
        assertContains(watch.phone.requests.map { it.path }, "/game/$gameId")
    }

    @Test
    fun `deletes the message and the journal once the phone acknowledges`() {
        watch.recordShortGames(1)
        assertEquals(emptySet(), pendingGameIds)
        assertEquals(listOf("recent-games.json", "reserve.bin"), watch.files.listNames())
    }

    @Test
    fun `sends a game that ended out of range exactly once when the phone returns`() {
        val gameIds = queueGames(1)
        watch.advanceBy(60 * MINUTE_MS)
        assertEquals(gameIds, receivedGameIds)
    }

    @Test
    fun `retries within 15 minutes after hours out of range`() {
        val gameIds = queueGames(1)
        watch.phone.isInRange = false
        watch.advanceBy(300 * MINUTE_MS)
        watch.phone.isInRange = true
        watch.advanceBy(15 * MINUTE_MS)
        assertEquals(gameIds, receivedGameIds)
    }

    @Test
    fun `keeps more than 3 unacknowledged games across a reboot`() {
        val gameIds = queueGames(5)
        watch.reboot(downtimeMs = MINUTE_MS)
        assertEquals(gameIds.toSet(), receivedGameIds.toSet())
    }

    @Test
    fun `resends the identical message when the acknowledgement is lost`() {
        watch.phone.createReply = { throw IOException("connection lost") }
        watch.recordShortGames(1)
        watch.phone.createReply = { acknowledgement }
        watch.advanceBy(MINUTE_MS)
        assertEquals(List(2) { watch.phone.games.first() }, watch.phone.games)
    }

    @Test
    fun `keeps a game after any reply other than the acknowledgement`() {
        for (reply in listOf("", "{}", """{"version":1,"stored":false}""", """{"version":2,"stored":true}""")) {
            watch.phone.createReply = { reply.encodeToByteArray() }
            val gameId = watch.recordShortGames(1).single()
            assertContains(pendingGameIds, gameId, "reply = $reply")
        }
    }

    @Test
    fun `delivers seven of eight games when the phone refuses the third`() {
        val refusedId = queueGames(8)[2]
        watch.phone.createReply = { if (it.path.endsWith(refusedId)) ByteArray(0) else acknowledgement }
        watch.advanceBy(MINUTE_MS)
        assertEquals(setOf(refusedId), pendingGameIds)
    }

    @Test
    fun `delivers the next game when a request never completes`() {
        val unansweredId = queueGames(2).first()
        watch.phone.createReply = { if (it.path.endsWith(unansweredId)) awaitCancellation() else acknowledgement }
        watch.advanceBy(2 * MINUTE_MS)
        assertEquals(setOf(unansweredId), pendingGameIds)
    }
}
