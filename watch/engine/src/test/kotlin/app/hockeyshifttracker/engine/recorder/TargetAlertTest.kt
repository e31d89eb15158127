package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.assertNear
import app.hockeyshifttracker.engine.liveGame
import app.hockeyshifttracker.engine.playScript
import app.hockeyshifttracker.engine.ports.VibrationPattern
import app.hockeyshifttracker.engine.startGame
import app.hockeyshifttracker.testing.generator.GameScript
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotNull

class TargetAlertTest {
    private val watch = startGame().apply { engine.settings.setTargetShiftSec(30) }
    private val startMonotonicMs = watch.clock.monotonicMs
    private val patterns get() = watch.vibrator.vibrations.map { it.pattern }
    private val vibrationSeconds get() = watch.vibrator.vibrations.map { ((it.monotonicMs - startMonotonicMs) / 1_000).toInt() }

    @Test
    fun `acceptance 3 - with a target of 30 s, a 40 s shift vibrates at 30 s and the ring fills`() {
        watch.load(GameScript().sit(10).skate(40).sit(60).build().recording)
        watch.advanceBy(25_000)
        assertEquals(0.5, assertNotNull(watch.liveGame.targetProgress), absoluteTolerance = 0.04)
        watch.advanceBy(25_000)
        assertEquals(1.0, watch.liveGame.targetProgress)
        watch.advanceBy(60_000)
        assertEquals(listOf(VibrationPattern.TARGET_REACHED), patterns)
        assertNear(10 + 30, vibrationSeconds.single(), tolerance = 1)
    }

    @Test
    fun `pulses once every 15 s after the target`() {
        watch.playScript { sit(10).skate(70).sit(60) }
        assertEquals(listOf(VibrationPattern.TARGET_REACHED, VibrationPattern.REMINDER, VibrationPattern.REMINDER), patterns)
        assertEquals(listOf(15, 15), vibrationSeconds.zipWithNext { previous, next -> next - previous })
    }

    @Test
    fun `alerts again in the next shift`() {
        watch.playScript { sit(10).skate(40).sit(90).skate(40).sit(30) }
        assertEquals(List(2) { VibrationPattern.TARGET_REACHED }, patterns)
    }

    @Test
    fun `does not vibrate for a shift below the target`() {
        watch.playScript { sit(10).skate(20).sit(120) }
        assertEquals(emptyList(), patterns)
    }

    @Test
    fun `plays the two pulses once when play resumes after a stoppage in which the target passed`() {
        watch.playScript { sit(10).skate(20).whistle(24).skate(14).sit(60) }
        assertEquals(listOf(VibrationPattern.TARGET_REACHED), patterns)
        assertNear(10 + 20 + 24 + 4, vibrationSeconds.single())
    }

    @Test
    fun `drops a reminder that falls in a stoppage`() {
        watch.playScript { sit(10).skate(33).whistle(15).skate(8).sit(60) }
        assertEquals(listOf(VibrationPattern.TARGET_REACHED), patterns)
    }

    @Test
    fun `plays a reminder that falls in a short glide`() {
        watch.playScript { sit(10).skate(43).glide(4).skate(8).sit(60) }
        assertEquals(listOf(VibrationPattern.TARGET_REACHED, VibrationPattern.REMINDER), patterns)
    }

    @Test
    fun `does not vibrate for 8 s of clapping in a 3-minute bench period`() {
        watch.playScript { sit(10).skate(20).sit(86).clap(8).sit(86) }
        assertEquals(emptyList(), patterns)
    }

    @Test
    fun `does not vibrate with the target off`() {
        watch.engine.settings.setTargetShiftSec(null)
        watch.playScript { sit(10).skate(100) }
        assertEquals(emptyList(), patterns)
    }

    @Test
    fun `does not vibrate with haptics off`() {
        watch.engine.settings.setHapticOn(false)
        watch.playScript { sit(10).skate(100) }
        assertEquals(emptyList(), patterns)
    }

    @Test
    fun `does not vibrate while paused`() {
        watch.playScript { sit(10).skate(25) }
        watch.engine.recorder.pause()
        watch.playScript { skate(60) }
        assertEquals(emptyList(), patterns)
    }

    @Test
    fun `does not repeat the two pulses after a restart in the same shift`() {
        watch.playScript { sit(10).skate(36) }
        watch.restartProcess()
        watch.playScript { skate(6).sit(60) }
        assertEquals(listOf(VibrationPattern.TARGET_REACHED), patterns)
    }
}
