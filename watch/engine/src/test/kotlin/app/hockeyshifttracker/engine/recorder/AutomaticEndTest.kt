package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.MINUTE_MS
import app.hockeyshifttracker.engine.endedState
import app.hockeyshifttracker.engine.liveGame
import app.hockeyshifttracker.engine.model.MAX_GAME_DURATION_SEC
import app.hockeyshifttracker.engine.playScript
import app.hockeyshifttracker.engine.playShifts
import app.hockeyshifttracker.engine.startGame
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertIs
import kotlin.test.assertNotNull

class AutomaticEndTest {
    private val watch = startGame()

    @Test
    fun `keeps recording when Start is pressed 70 minutes before the first shift`() {
        watch.playScript { sit(70 * 60).skate(50).sit(60) }
        assertEquals(1, watch.liveGame.shiftCount)
    }

    @Test
    fun `keeps recording 59 minutes after the last shift`() {
        watch.playScript { sit(10).skate(50).sit(59 * 60) }
        assertIs<RecorderState.Active>(watch.engine.recorder.state.value)
    }

    @Test
    fun `ends a forgotten game at its last shift and recovery`() {
        watch.playScript { sit(10).skate(50).sit(61 * 60) }
        val game = watch.phone.games.single()
        assertEquals(EndReason.INACTIVITY_TIMEOUT, watch.endedState.reason)
        assertEquals(game.shifts.single().endSec + 61, game.durationSec)
        assertNotNull(game.analyze().shifts.single().hr60sAfter)
    }

    @Test
    fun `stops the sensors and releases the wake lock at the inactivity timeout`() {
        watch.playShifts(1)
        watch.advanceBy(60 * MINUTE_MS)
        assertFalse(watch.sensors.isStarted)
        assertFalse(watch.recordingWakeLock.isHeld)
    }

    @Test
    fun `times out when the accelerometer stops during a shift`() {
        watch.playScript { sit(10).skate(30) }
        watch.advanceBy(61 * MINUTE_MS)
        assertEquals(EndReason.INACTIVITY_TIMEOUT, watch.endedState.reason)
    }

    @Test
    fun `counts inactivity from Resume after a 90-minute pause`() {
        watch.playShifts(1)
        watch.engine.recorder.pause()
        watch.advanceBy(90 * MINUTE_MS)
        watch.engine.recorder.resume()
        watch.advanceBy(59 * MINUTE_MS)
        assertIs<RecorderState.Active>(watch.engine.recorder.state.value)
    }

    @Test
    fun `ends a paused game at 4 hours`() {
        watch.playShifts(1)
        watch.engine.recorder.pause()
        watch.advanceBy(240 * MINUTE_MS)
        assertEquals(EndReason.DURATION_LIMIT, watch.endedState.reason)
    }

    @Test
    fun `keeps a game without a shift that reaches 4 hours`() {
        watch.advanceBy(241 * MINUTE_MS)
        assertEquals(MAX_GAME_DURATION_SEC, watch.phone.games.single().durationSec)
    }

    @Test
    fun `cuts a shift in progress at 4 hours`() {
        watch.advanceBy(239 * MINUTE_MS)
        watch.playScript { sit(20).skate(90) }
        assertEquals(MAX_GAME_DURATION_SEC, watch.phone.games.single().shifts.single().endSec)
    }
}
