package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.MINUTE_MS
import app.hockeyshifttracker.engine.assertNear
import app.hockeyshifttracker.engine.endGame
import app.hockeyshifttracker.engine.endedState
import app.hockeyshifttracker.engine.liveGame
import app.hockeyshifttracker.engine.playScript
import app.hockeyshifttracker.engine.playShifts
import app.hockeyshifttracker.engine.recentGameIds
import app.hockeyshifttracker.engine.recordShortGames
import app.hockeyshifttracker.engine.startGame
import java.time.Instant
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertIs
import kotlin.test.assertTrue

class GameRecorderTest {
    private val watch = startGame()
    private val recorder get() = watch.engine.recorder

    @Test
    fun `starts the sensors and holds the wake lock while recording`() {
        assertTrue(watch.sensors.isStarted)
        assertTrue(watch.recordingWakeLock.isHeld)
    }

    @Test
    fun `keeps the running game when Start is pressed again`() {
        watch.playShifts(2)
        val game = watch.liveGame
        recorder.start()
        assertEquals(game, watch.liveGame)
    }

    @Test
    fun `stops the sensors and releases the wake lock while paused`() {
        recorder.pause()
        assertFalse(watch.sensors.isStarted)
        assertFalse(watch.recordingWakeLock.isHeld)
    }

    @Test
    fun `restarts the sensors and the wake lock on Resume`() {
        recorder.pause()
        recorder.resume()
        assertTrue(watch.sensors.isStarted)
        assertTrue(watch.recordingWakeLock.isHeld)
    }

    @Test
    fun `stops the sensors and releases the wake lock at End`() {
        recorder.end()
        assertFalse(watch.sensors.isStarted)
        assertFalse(watch.recordingWakeLock.isHeld)
    }

    @Test
    fun `leaves the timer unchanged when the player pauses, leaves the app and returns`() {
        watch.playScript { sit(10).skate(25) }
        recorder.pause()
        val pausedGame = watch.liveGame
        watch.advanceBy(5 * MINUTE_MS)
        assertEquals(pausedGame, watch.liveGame)
    }

    @Test
    fun `counts a pause in the duration but not as bench time`() {
        watch.playShifts(1)
        recorder.pause()
        watch.advanceBy(2 * MINUTE_MS)
        recorder.resume()
        watch.playShifts(1)
        val game = watch.endGame()
        assertEquals(170 + 120 + 170, game.durationSec)
        assertNear(120, game.analyze().summary.benchSec)
    }

    @Test
    fun `continues the shift timer after a short pause on the ice`() {
        watch.playScript { sit(10).skate(25) }
        recorder.pause()
        watch.advanceBy(15_000)
        recorder.resume()
        watch.playScript { skate(15) }
        assertEquals(1, watch.liveGame.shiftCount)
        assertNear(40, watch.liveGame.latestShift?.durationSec)
    }

    @Test
    fun `ends a paused game without the trailing pause`() {
        watch.playShifts(1)
        recorder.pause()
        watch.advanceBy(10 * MINUTE_MS)
        assertEquals(170, watch.endGame().durationSec)
    }

    @Test
    fun `sends one game when End is pressed twice`() {
        watch.playShifts(1)
        recorder.end()
        recorder.end()
        assertEquals(1, watch.phone.games.size)
    }

    @Test
    fun `ends after 2 s when the sensors do not answer the flush`() {
        watch.sensors.flushLatencyMs = MINUTE_MS
        recorder.end()
        watch.advanceBy(2_000)
        assertEquals(EndReason.PLAYER, watch.endedState.reason)
    }

    @Test
    fun `applies Resume after a Pause that is still flushing the sensors`() {
        watch.sensors.flushLatencyMs = 500
        recorder.pause()
        recorder.resume()
        watch.advanceBy(1_000)
        assertFalse(watch.liveGame.isPaused)
        assertTrue(watch.sensors.isStarted)
    }

    @Test
    fun `closes the current shift when the game ends on the ice`() {
        watch.playScript { sit(10).skate(30) }
        assertEquals(40, watch.endGame().shifts.single().endSec)
    }

    @Test
    fun `saves a game that ends in its first second`() {
        assertEquals(0, watch.endGame().durationSec)
    }

    @Test
    fun `stamps the game with its start time, zone offset and target`() {
        watch.playShifts(1)
        val game = watch.endGame()
        assertEquals(Instant.parse("2027-01-09T19:15:00Z"), game.startedAt)
        assertEquals(60, game.utcOffsetMin)
        assertEquals(45, game.targetShiftSec)
    }

    @Test
    fun `leaves durations unchanged when the wall clock jumps an hour`() {
        val control = startGame().apply { repeat(2) { playShifts(1) } }
        watch.playShifts(1)
        watch.clock.shiftWallTime(60 * MINUTE_MS)
        watch.playShifts(1)
        assertEquals(control.endGame(), watch.endGame())
    }

    @Test
    fun `leaves no trace of a discarded game`() {
        watch.playScript { sit(30) }
        recorder.discard()
        assertEquals(RecorderState.Idle, recorder.state.value)
        assertEquals(listOf("reserve.bin"), watch.files.listNames())
        assertEquals(emptyList(), watch.phone.games)
    }

    @Test
    fun `keeps a game that has a shift when asked to discard it`() {
        watch.playShifts(1)
        recorder.discard()
        assertEquals(1, watch.endedState.game.summary.shiftCount)
    }

    @Test
    fun `returns to idle when the ended game is dismissed`() {
        recorder.end()
        recorder.dismissEndedGame()
        assertEquals(RecorderState.Idle, recorder.state.value)
    }

    @Test
    fun `ignores a dismissal during a game`() {
        recorder.dismissEndedGame()
        assertIs<RecorderState.Active>(recorder.state.value)
    }

    @Test
    fun `lists the 3 newest games, newest first, after a restart`() {
        recorder.discard()
        val gameIds = watch.recordShortGames(4)
        watch.restartProcess()
        assertEquals(gameIds.drop(1).reversed(), watch.recentGameIds)
    }
}
