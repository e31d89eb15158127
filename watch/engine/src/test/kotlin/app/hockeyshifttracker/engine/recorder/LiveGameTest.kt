package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.MINUTE_MS
import app.hockeyshifttracker.engine.assertNear
import app.hockeyshifttracker.engine.endGame
import app.hockeyshifttracker.engine.liveGame
import app.hockeyshifttracker.engine.playScript
import app.hockeyshifttracker.engine.playShifts
import app.hockeyshifttracker.engine.startGame
import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.testing.generator.SensorOptions
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNotNull
import kotlin.test.assertNull
import kotlin.test.assertTrue

class LiveGameTest {
    private val watch = startGame()

    @Test
    fun `has no shift and no rest time before the first shift`() {
        watch.playScript { sit(30) }
        assertNull(watch.liveGame.latestShift)
        assertNull(watch.liveGame.restSec)
    }

    @Test
    fun `backdates the shift timer to the first stride`() {
        watch.playScript { sit(10).skate(20) }
        assertTrue(watch.liveGame.isOnIce)
        assertNear(20, watch.liveGame.latestShift?.durationSec)
    }

    @Test
    fun `shows the last shift and the rest time on the bench`() {
        watch.playScript { sit(10).skate(40).sit(50) }
        assertFalse(watch.liveGame.isOnIce)
        assertNear(40, watch.liveGame.latestShift?.durationSec)
        assertNear(50, watch.liveGame.restSec)
    }

    @Test
    fun `reports a speed on the ice`() {
        watch.playScript { sit(10).skate(20) }
        assertTrue(watch.liveGame.speedKmh in 5.0..40.0)
    }

    @Test
    fun `reports no speed on the bench, even while the hands move`() {
        watch.playScript { sit(60).clap(3) }
        assertEquals(0.0, watch.liveGame.speedKmh)
    }

    @Test
    fun `converges on the summary's totals`() {
        watch.playShifts(5)
        val live = watch.liveGame
        val summary = watch.endGame().analyze().summary
        assertEquals(summary.shiftCount, live.shiftCount)
        assertNear(summary.toiSec, live.toiSec)
        assertEquals(summary.distanceM, live.distanceM, absoluteTolerance = 10.0)
    }

    @Test
    fun `clears the heart rate within 10 s of its last event`() {
        watch.playScript { sit(30) }
        assertNotNull(watch.liveGame.heartRateBpm)
        watch.play(GameScript(sensors = SensorOptions(hasHeartRate = false)).sit(10).build().recording)
        assertNull(watch.liveGame.heartRateBpm)
    }

    @Test
    fun `records shifts without the heart-rate permission`() {
        watch.play(GameScript(sensors = SensorOptions(hasHeartRate = false)).sit(20).skate(50).sit(90).build().recording)
        val summary = watch.endGame().analyze().summary
        assertEquals(1, summary.shiftCount)
        assertNull(summary.recoveryScore)
    }

    @Test
    fun `includes heart rates that are still buffered at End`() {
        val control = startGame().apply { playShifts(2) }
        watch.sensors.isHeartRateBuffered = true
        watch.playShifts(2)
        assertEquals(control.endGame(), watch.endGame())
    }

    @Test
    fun `reports a silent accelerometer after 10 s`() {
        watch.advanceBy(10_000)
        assertFalse(watch.liveGame.isMotionMissing)
        watch.advanceBy(1_000)
        assertTrue(watch.liveGame.isMotionMissing)
    }

    @Test
    fun `clears the report when the accelerometer delivers again`() {
        watch.advanceBy(30_000)
        watch.playScript { sit(2) }
        assertFalse(watch.liveGame.isMotionMissing)
    }

    @Test
    fun `ignores an event whose timestamp is an hour ahead`() {
        watch.sensors.listener?.onAcceleration(watch.clock.monotonicMs + 60 * MINUTE_MS, 9.81)
        watch.playShifts(1)
        assertEquals(1, watch.endGame().shifts.size)
    }
}
