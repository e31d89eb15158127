package app.hockeyshifttracker.engine.sync

import app.hockeyshifttracker.engine.MINUTE_MS
import app.hockeyshifttracker.engine.recordShortGames
import app.hockeyshifttracker.testing.FakeWatch
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse

class ForceSyncTest {
    private val watch =
        FakeWatch().apply {
            phone.isInRange = false
            recordShortGames(3)
        }
    private val forceSync = watch.engine.forceSync

    @Test
    fun `reports the number of games sent`() {
        watch.phone.isInRange = true
        forceSync.start()
        assertEquals(ForceSyncState.Sent(3), forceSync.state.value)
        assertEquals(3, watch.phone.games.size)
        assertFalse(watch.syncWakeLock.isHeld)
    }

    @Test
    fun `reports progress after each game`() {
        watch.phone.isInRange = true
        watch.phone.latencyMs = 1_000
        forceSync.start()
        val states = List(4) { forceSync.state.value.also { watch.advanceBy(1_000) } }
        assertEquals(List(3) { ForceSyncState.Sending(it, 3) } + ForceSyncState.Sent(3), states)
    }

    @Test
    fun `waits for the phone under a wake lock of 5 minutes`() {
        forceSync.start()
        watch.advanceBy(4 * MINUTE_MS)
        assertEquals(ForceSyncState.WaitingForPhone, forceSync.state.value)
        assertEquals(5 * MINUTE_MS, watch.syncWakeLock.timeoutMs)
    }

    @Test
    fun `sends when the phone reconnects after 4 minutes`() {
        forceSync.start()
        watch.advanceBy(4 * MINUTE_MS)
        watch.phone.isInRange = true
        watch.advanceBy(2_000)
        assertEquals(ForceSyncState.Sent(3), forceSync.state.value)
    }

    @Test
    fun `fails after 5 minutes without the phone and keeps the games`() {
        forceSync.start()
        watch.advanceBy(5 * MINUTE_MS)
        assertEquals(ForceSyncState.Failed, forceSync.state.value)
        assertEquals(3, watch.engine.outbox.pendingGameIds.value.size)
        assertFalse(watch.syncWakeLock.isHeld)
    }

    @Test
    fun `fails within seconds when a nearby phone refuses the games`() {
        watch.phone.isInRange = true
        watch.phone.createReply = { ByteArray(0) }
        forceSync.start()
        watch.advanceBy(10_000)
        assertEquals(ForceSyncState.Failed, forceSync.state.value)
        assertFalse(watch.syncWakeLock.isHeld)
    }

    @Test
    fun `continues after the connection drops during the transfer`() {
        watch.phone.isInRange = true
        watch.phone.latencyMs = 1_000
        forceSync.start()
        watch.advanceBy(1_500)
        watch.phone.isInRange = false
        watch.advanceBy(MINUTE_MS)
        watch.phone.isInRange = true
        watch.advanceBy(10_000)
        assertEquals(ForceSyncState.Sent(3), forceSync.state.value)
    }

    @Test
    fun `reports 0 games when the phone is nearby and nothing is pending`() {
        watch.phone.isInRange = true
        repeat(2) { forceSync.start() }
        assertEquals(ForceSyncState.Sent(0), forceSync.state.value)
    }

    @Test
    fun `does not extend the timeout when started again`() {
        forceSync.start()
        watch.advanceBy(4 * MINUTE_MS)
        forceSync.start()
        watch.advanceBy(MINUTE_MS)
        assertEquals(ForceSyncState.Failed, forceSync.state.value)
    }

    @Test
    fun `releases the wake lock when cancelled`() {
        forceSync.start()
        forceSync.reset()
        assertEquals(ForceSyncState.Idle, forceSync.state.value)
        assertFalse(watch.syncWakeLock.isHeld)
    }
}
