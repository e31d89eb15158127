package app.hockeyshifttracker.engine.signal

import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.testing.recording.toSamples
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class SpeedTest {
    private val stride = Sample(motionMg = 150.0, cadenceSpm = 120)

    @Test
    fun `is cadence times stride length at the reference motion`() {
        assertEquals(2 * 180 * 0.009, estimateSpeedMps(stride, previousSpeedMps = 3.0, heightCm = 180.0), absoluteTolerance = 1e-9)
    }

    @Test
    fun `is higher for harder skating`() {
        val distancesM =
            listOf(0.4, 0.7, 1.0, 1.3, 1.6, 2.0).map { effort ->
                GameScript().skate(40, effort).build().recording.toSamples().sumOf { it.speedMps }
            }

        assertTrue(distancesM.zipWithNext().all { (gentler, harder) -> harder > gentler }, "received $distancesM")
    }

    @Test
    fun `carries through a glide`() {
        assertEquals(3.6, estimateSpeedMps(Sample(motionMg = 10.0), previousSpeedMps = 4.0, heightCm = 180.0), absoluteTolerance = 1e-9)
    }

    @Test
    fun `gains at most 2 m per s in a collision`() {
        assertEquals(5.0, estimateSpeedMps(stride.copy(motionMg = 2450.0), previousSpeedMps = 3.0, heightCm = 180.0))
    }

    @Test
    fun `is capped at 40 km per h`() {
        assertEquals(40 / 3.6, estimateSpeedMps(Sample(motionMg = 2000.0, cadenceSpm = 240), previousSpeedMps = 11.0, heightCm = 200.0))
    }
}
