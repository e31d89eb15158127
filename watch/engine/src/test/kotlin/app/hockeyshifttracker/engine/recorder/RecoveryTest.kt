package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.MINUTE_MS
import app.hockeyshifttracker.engine.assertNear
import app.hockeyshifttracker.engine.endGame
import app.hockeyshifttracker.engine.endedState
import app.hockeyshifttracker.engine.liveGame
import app.hockeyshifttracker.engine.playScript
import app.hockeyshifttracker.engine.playShifts
import app.hockeyshifttracker.engine.recentGameIds
import app.hockeyshifttracker.engine.startGame
import app.hockeyshifttracker.testing.generator.GameScript
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNotNull
import kotlin.test.assertNull
import kotlin.test.assertTrue

class RecoveryTest {
    private val watch = startGame()

    private fun findJournalName() = watch.files.listNames().single { it.startsWith("journal-") }

    @Test
    fun `resumes with shifts 1 to 9 when the process is killed in shift 9`() {
        watch.playShifts(8)
        watch.playScript { skate(25) }
        val gameId = watch.liveGame.id
        watch.restartProcess(downtimeMs = 3_000)
        assertEquals(gameId, watch.liveGame.id)
        assertEquals(9, watch.liveGame.shiftCount)
        assertTrue(watch.liveGame.isRecovered)
    }

    @Test
    fun `continues the interrupted shift after a restart`() {
        watch.playScript { sit(10).skate(25) }
        watch.restartProcess(downtimeMs = 3_000)
        watch.playScript { skate(25).sit(60) }
        assertEquals(1, watch.endGame().shifts.size)
    }

    @Test
    fun `loses at most 5 s whenever the process is killed`() {
        for (killTimeMs in 20_000L..28_000L step 250) {
            val watch = startGame()
            watch.load(GameScript().sit(30).build().recording)
            watch.advanceBy(killTimeMs)
            watch.restartProcess()
            val game = watch.endGame()
            val recordedMs = 1_000 * game.samples.decode(game.durationSec).count { it.isRecorded }
            assertTrue(killTimeMs - recordedMs <= 5_000, "killTimeMs = $killTimeMs, recordedMs = $recordedMs")
        }
    }

    @Test
    fun `counts the outage of a dead battery as neither ice nor bench`() {
        watch.playScript { sit(10).skate(50).sit(20) }
        watch.reboot(downtimeMs = 9 * MINUTE_MS)
        watch.playScript { sit(20).skate(50).sit(10) }
        val game = watch.endGame()
        assertEquals(80 + 540 + 80, game.durationSec)
        assertNear(100, game.analyze().summary.toiSec)
        assertNear(40, game.analyze().summary.benchSec, tolerance = 5)
    }

    @Test
    fun `ends the shift at the outage when the battery dies on the ice for 10 minutes`() {
        watch.playScript { sit(10).skate(30) }
        watch.reboot(downtimeMs = 10 * MINUTE_MS)
        watch.playScript { skate(30).sit(60) }
        val summary = watch.endGame().analyze().summary
        assertEquals(2, summary.shiftCount)
        assertNear(60, summary.toiSec, tolerance = 5)
    }

    @Test
    fun `measures a reboot correctly after an earlier wall-clock jump`() {
        watch.clock.shiftWallTime(60 * MINUTE_MS)
        watch.playShifts(1)
        watch.reboot(downtimeMs = 2 * MINUTE_MS)
        assertEquals(170 + 120, watch.liveGame.elapsedSec)
    }

    @Test
    fun `keeps recording when a reboot sets the wall clock back`() {
        watch.playShifts(1)
        watch.clock.shiftWallTime(-600 * MINUTE_MS)
        watch.reboot(downtimeMs = MINUTE_MS)
        watch.playShifts(1)
        assertEquals(2, watch.endGame().shifts.size)
    }

    @Test
    fun `recovers a paused game as paused, with the sensors off`() {
        watch.playShifts(1)
        watch.engine.recorder.pause()
        val pausedGame = watch.liveGame
        watch.restartProcess(downtimeMs = 70 * MINUTE_MS)
        assertEquals(pausedGame.copy(isRecovered = true), watch.liveGame)
        assertFalse(watch.sensors.isStarted)
    }

    @Test
    fun `ends and sends a stale game at the next launch`() {
        watch.playShifts(3)
        watch.reboot(downtimeMs = 12 * 60 * MINUTE_MS)
        assertEquals(EndReason.INACTIVITY_TIMEOUT, watch.endedState.reason)
        assertEquals(3, watch.phone.games.single().shifts.size)
    }

    @Test
    fun `recovers heart rates that arrived after their seconds were journaled`() {
        watch.playScript { sit(20) }
        watch.sensors.isHeartRateBuffered = true
        watch.playShifts(1)
        watch.engine.recorder.pause()
        watch.restartProcess()
        assertNotNull(watch.endGame().analyze().summary.maxHr)
    }

    @Test
    fun `does not resume a game that has ended`() {
        watch.playShifts(1)
        watch.engine.recorder.end()
        watch.restartProcess()
        assertEquals(RecorderState.Idle, watch.engine.recorder.state.value)
    }

    @Test
    fun `does not resume a game whose journal outlived End`() {
        watch.playShifts(1)
        val journalName = findJournalName()
        val journal = assertNotNull(watch.files.read(journalName))
        watch.engine.recorder.end()
        watch.files.write(journalName, journal)
        watch.restartProcess()
        assertEquals(listOf(watch.endedState.game.id), watch.recentGameIds)
        assertNull(watch.files.read(journalName))
    }

    @Test
    fun `journals again after a half-written record`() {
        watch.playShifts(1)
        watch.files.append(findJournalName(), "{\"checkpoint\":{\"anch".encodeToByteArray())
        watch.restartProcess()
        watch.playShifts(1)
        watch.restartProcess()
        assertEquals(2, watch.liveGame.shiftCount)
    }
}
