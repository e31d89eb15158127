package app.hockeyshifttracker.engine.sync

import app.hockeyshifttracker.engine.endedState
import app.hockeyshifttracker.engine.games.RecentGame
import app.hockeyshifttracker.engine.messages.MESSAGE_VERSION
import app.hockeyshifttracker.engine.messages.PhoneStateMessage
import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.WatchJson
import app.hockeyshifttracker.engine.recentGameIds
import app.hockeyshifttracker.engine.recordShortGames
import app.hockeyshifttracker.engine.settings.Preference
import app.hockeyshifttracker.engine.settings.Preferences
import app.hockeyshifttracker.engine.settings.Settings
import app.hockeyshifttracker.testing.FakeWatch
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull
import kotlin.test.assertTrue

private const val ACKNOWLEDGEMENT_JSON = """{"version":1,"stored":true}"""

class PhoneMessageHandlerTest {
    private val watch = FakeWatch()
    private val settings get() = watch.engine.settings.state.value
    private val problem get() = watch.engine.phoneMessages.problem.value

    private fun createJson(
        heightCm: Double? = null,
        preferences: Preferences = Preferences.DEFAULT,
        recentGames: List<RecentGame> = emptyList(),
        deletedGameIds: List<String> = emptyList(),
    ) = WatchJson.encodeToString(PhoneStateMessage(MESSAGE_VERSION, heightCm, preferences, recentGames, deletedGameIds))

    @Test
    fun `acknowledges once the height is on disk`() {
        assertEquals(ACKNOWLEDGEMENT_JSON, watch.receivePhoneState(createJson(heightCm = 190.5)))
        watch.restartProcess()
        assertEquals(190.5, settings.heightCm)
    }

    @Test
    fun `does not acknowledge while storage is full`() {
        watch.files.isFull = true
        assertNull(watch.receivePhoneState(createJson(heightCm = 190.0)))
    }

    @Test
    fun `keeps the height when the phone has none`() {
        watch.receivePhoneState(createJson(heightCm = 190.0))
        watch.receivePhoneState(createJson(heightCm = null))
        assertEquals(190.0, settings.heightCm)
    }

    @Test
    fun `estimates distance with the phone's height`() {
        val (shortM, tallM) =
            listOf(150.0, 200.0).map { heightCm ->
                watch.receivePhoneState(createJson(heightCm))
                watch.recordShortGames(1)
                watch.endedState.game.summary.distanceM
            }
        assertEquals(200.0 / 150.0, tallM / shortM, absoluteTolerance = 0.03)
    }

    @Test
    fun `takes the later change of each preference`() {
        watch.engine.settings.setTargetShiftSec(60)
        watch.engine.settings.setHapticOn(false)
        val now = watch.clock.wallTime
        val preferences =
            Preferences.DEFAULT.copy(
                targetShiftSec = Preference(30, now.minusSeconds(1)),
                hapticOn = Preference(true, now.plusSeconds(1)),
            )
        watch.receivePhoneState(createJson(preferences = preferences))
        assertEquals(60, settings.targetShiftSec)
        assertTrue(settings.hapticOn)
    }

    @Test
    fun `shows the 3 newest games of a restored phone and sends none back`() {
        val games = FakeWatch().apply { recordShortGames(3) }.engine.games.recentGames.value
        watch.receivePhoneState(createJson(recentGames = games))
        watch.engine.forceSync.start()
        assertEquals(games, watch.engine.games.recentGames.value)
        assertEquals(emptyList(), watch.phone.games)
    }

    @Test
    fun `replaces a game with the phone's corrected version`() {
        watch.recordShortGames(1)
        val corrected = watch.endedState.game.copy(shifts = listOf(Interval(0, 30)))
        watch.receivePhoneState(createJson(recentGames = listOf(corrected)))
        assertEquals(listOf(corrected), watch.engine.games.recentGames.value)
    }

    @Test
    fun `removes a game that the phone deleted`() {
        val (deletedId, keptId) = watch.recordShortGames(2)
        watch.receivePhoneState(createJson(deletedGameIds = listOf(deletedId)))
        assertEquals(listOf(keptId), watch.recentGameIds)
    }

    @Test
    fun `keeps a deleted game until the phone has acknowledged it`() {
        watch.phone.isInRange = false
        val gameIds = watch.recordShortGames(1)
        watch.receivePhoneState(createJson(deletedGameIds = gameIds))
        assertEquals(gameIds, watch.recentGameIds)
    }

    @Test
    fun `sends pending games when the phone makes contact`() {
        watch.phone.isInRange = false
        watch.recordShortGames(1)
        watch.phone.isInRange = true
        watch.receivePhoneState(createJson())
        assertEquals(1, watch.phone.games.size)
    }

    @Test
    fun `ignores unknown keys`() {
        watch.receivePhoneState(createJson(heightCm = 190.0).replaceFirst("{", """{"weightKg":80,"""))
        assertEquals(190.0, settings.heightCm)
    }

    @Test
    fun `reports an invalid message and changes nothing`() {
        val json = createJson(heightCm = 190.0)
        val invalidMessages =
            listOf("", "[]", json.dropLast(1), json.replace("190.0", "19"), json.replace("45", "44"), json.replace("1970-", ""))
        for (invalidJson in invalidMessages) {
            watch.receivePhoneState(invalidJson)
            assertEquals(PhoneMessageProblem.INVALID, problem, invalidJson)
            assertEquals(Settings(), settings, invalidJson)
        }
    }

    @Test
    fun `keeps a message of a newer version and reports it after a restart`() {
        assertEquals(ACKNOWLEDGEMENT_JSON, watch.receivePhoneState("""{"version":2}"""))
        watch.restartProcess()
        assertEquals(PhoneMessageProblem.NEWER_VERSION, problem)
    }

    @Test
    fun `applies a kept message at launch once it is readable`() {
        watch.files.write("rejected-phone-state.json", createJson(heightCm = 190.0).encodeToByteArray())
        watch.restartProcess()
        assertEquals(190.0, settings.heightCm)
    }

    @Test
    fun `clears the problem when a valid message arrives`() {
        watch.receivePhoneState("{")
        watch.receivePhoneState(createJson())
        watch.restartProcess()
        assertNull(problem)
    }
}
