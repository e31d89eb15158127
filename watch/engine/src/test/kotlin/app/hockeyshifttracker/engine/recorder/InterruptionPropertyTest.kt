package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.MINUTE_MS
import app.hockeyshifttracker.engine.endGame
import app.hockeyshifttracker.engine.liveGame
import app.hockeyshifttracker.engine.playShifts
import app.hockeyshifttracker.engine.startGame
import app.hockeyshifttracker.testing.FakeWatch
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertEquals

class InterruptionPropertyTest {
    private fun FakeWatch.interruptRandomly(random: Random) {
        when (random.nextInt(5)) {
            0 -> engine.recorder.pause()
            1 -> engine.recorder.resume()
            2 -> restartProcess(downtimeMs = random.nextLong(2 * MINUTE_MS))
            3 -> reboot(downtimeMs = random.nextLong(2 * MINUTE_MS))
            4 -> clock.shiftWallTime(random.nextLong(-5 * MINUTE_MS, 5 * MINUTE_MS))
        }
    }

    @Test
    fun `keeps every unpaused shift through pauses, restarts, reboots and clock changes`() {
        for (seed in 1..20) {
            val random = Random(seed)
            val watch = startGame()
            var expectedShiftCount = 0
            repeat(5) {
                if (!watch.liveGame.isPaused) expectedShiftCount++
                watch.playShifts(1)
                repeat(3) { watch.interruptRandomly(random) }
            }
            assertEquals(expectedShiftCount, watch.endGame().shifts.size, "seed = $seed")
        }
    }
}
