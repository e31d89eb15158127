package app.hockeyshifttracker.engine.sync

import app.hockeyshifttracker.engine.messages.PhoneStateMessage
import app.hockeyshifttracker.engine.model.WatchJson
import app.hockeyshifttracker.testing.FakeWatch
import java.io.File
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull

/** The phone's tests write contract/phone-state.json. */
class PhoneStateContractTest {
    private val json = File("../../contract/phone-state.json").readText()

    @Test
    fun `applies the phone's message`() {
        val watch = FakeWatch()
        watch.receivePhoneState(json)
        val message = WatchJson.decodeFromString<PhoneStateMessage>(json)
        assertNull(watch.engine.phoneMessages.problem.value)
        assertEquals(message.heightCm, watch.engine.settings.state.value.heightCm)
        assertEquals(message.preferences, watch.engine.settings.state.value.preferences)
        assertEquals(3, watch.engine.games.recentGames.value.size)
    }
}
