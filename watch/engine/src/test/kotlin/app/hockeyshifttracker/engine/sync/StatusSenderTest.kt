package app.hockeyshifttracker.engine.sync

import app.hockeyshifttracker.engine.MINUTE_MS
import app.hockeyshifttracker.engine.messages.MESSAGE_VERSION
import app.hockeyshifttracker.engine.messages.PhoneStateMessage
import app.hockeyshifttracker.engine.model.WatchJson
import app.hockeyshifttracker.engine.playScript
import app.hockeyshifttracker.engine.recordShortGames
import app.hockeyshifttracker.engine.settings.Preferences
import app.hockeyshifttracker.engine.settings.Units
import app.hockeyshifttracker.testing.FakeWatch
import kotlin.test.Test
import kotlin.test.assertEquals

class StatusSenderTest {
    private val watch = FakeWatch()
    private val recorder = watch.engine.recorder

    @Test
    fun `reports each change of state`() {
        recorder.start()
        recorder.pause()
        recorder.resume()
        recorder.end()
        recorder.dismissEndedGame()
        val expected = listOf("IDLE", "LIVE", "PAUSED", "LIVE", "ENDED", "IDLE")
        assertEquals(expected, watch.phone.statuses.map { it.state.name })
    }

    @Test
    fun `reports the totals once a minute during a game`() {
        recorder.start()
        watch.phone.requests.clear()
        watch.playScript { sit(70).skate(40).sit(75) }
        assertEquals(listOf(0, 1, 1), watch.phone.statuses.map { it.game?.shiftCount })
    }

    @Test
    fun `sends nothing while idle`() {
        watch.phone.requests.clear()
        watch.advanceBy(10 * MINUTE_MS)
        assertEquals(emptyList(), watch.phone.requests)
    }

    @Test
    fun `reports a changed preference`() {
        watch.engine.settings.setUnits(Units.IMPERIAL)
        assertEquals(Units.IMPERIAL, watch.phone.statuses.last().preferences.units.value)
    }

    @Test
    fun `reports the number of pending games`() {
        watch.phone.createReply = { ByteArray(0) }
        watch.recordShortGames(2)
        assertEquals(2, watch.phone.statuses.last().pendingGameCount)
    }

    @Test
    fun `answers a phone state with the change that was made out of range`() {
        watch.phone.isInRange = false
        watch.engine.settings.setTargetShiftSec(90)
        watch.phone.isInRange = true
        watch.receivePhoneState(
            WatchJson.encodeToString(PhoneStateMessage(MESSAGE_VERSION, null, Preferences.DEFAULT, emptyList(), emptyList())),
        )
        assertEquals(90, watch.phone.statuses.last().preferences.targetShiftSec.value)
    }
}
