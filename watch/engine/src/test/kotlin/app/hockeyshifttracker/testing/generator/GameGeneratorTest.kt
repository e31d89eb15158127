package app.hockeyshifttracker.testing.generator

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.testing.recording.SensorEvent
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotEquals
import kotlin.test.assertTrue

class GameGeneratorTest {
    private val options = GameOptions(periodCount = 2, periodSec = 300, intermissionSec = 60)

    @Test
    fun `generates equal events for equal seeds`() {
        assertEquals(generateGame(seed = 1, options).recording.events, generateGame(seed = 1, options).recording.events)
    }

    @Test
    fun `generates different shifts for different seeds`() {
        assertNotEquals(generateGame(seed = 1, options).shifts, generateGame(seed = 2, options).shifts)
    }

    @Test
    fun `lasts exactly its periods and intermissions`() {
        for (seed in 1..20) assertEquals(660_000, generateGame(seed, options).recording.durationMs, "seed $seed")
    }

    @Test
    fun `makes the warm-up the first shift`() {
        assertEquals(Interval(0, 300), generateGame(seed = 1, options.copy(warmUpSec = 300)).shifts.first())
    }

    @Test
    fun `emits only acceleration without the other sensors`() {
        val game = generateGame(seed = 1, options.copy(sensors = SensorOptions(hasHeartRate = false, hasStepSensor = false)))

        assertTrue(game.recording.events.all { it is SensorEvent.Acceleration })
    }
}
