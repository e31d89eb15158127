package app.hockeyshifttracker.engine.signal

import kotlin.math.PI
import kotlin.math.sin
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class MotionMeterTest {
    private val meter = MotionMeter()

    private fun createSineWindow(
        frequencyHz: Double,
        amplitudeMg: Double = 300.0,
        offsetMg: Double = 0.0,
    ) = DoubleArray(WINDOW_SEC * RESAMPLING_RATE_HZ) { offsetMg + amplitudeMg * sin(2 * PI * frequencyHz * it / RESAMPLING_RATE_HZ) }

    @Test
    fun `measures motion as the mean absolute deviation`() {
        assertEquals(300 * 2 / PI, meter.measureLastSecond(createSineWindow(frequencyHz = 1.0)).motionMg!!, absoluteTolerance = 3.0)
    }

    @Test
    fun `measures cadences from 60 to 200 per minute`() {
        for (cadenceSpm in 60..200 step 10) {
            val sample = meter.measureLastSecond(createSineWindow(frequencyHz = cadenceSpm / 60.0))

            assertEquals(cadenceSpm.toDouble(), sample.cadenceSpm.toDouble(), absoluteTolerance = 5.0)
        }
    }

    @Test
    fun `rates a stride as smooth and a vibration as not`() {
        assertTrue(meter.measureLastSecond(createSineWindow(frequencyHz = 1.8)).smoothnessPercent > 70)
        assertTrue(meter.measureLastSecond(createSineWindow(frequencyHz = 6.0)).smoothnessPercent < 10)
    }

    @Test
    fun `rates strides as regular and one impact as not`() {
        val impactWindow = createSineWindow(frequencyHz = 0.0).apply { this[45] = 2000.0 }

        assertTrue(meter.measureLastSecond(createSineWindow(frequencyHz = 1.8)).regularityPercent > 95)
        assertTrue(meter.measureLastSecond(impactWindow).regularityPercent < 20)
    }

    @Test
    fun `measures swing as the mean above gravity relative to the motion`() {
        assertEquals(50, meter.measureLastSecond(createSineWindow(frequencyHz = 1.0, offsetMg = 95.0)).swingPercent)
    }

    @Test
    fun `does not mistake the sensor's bias for swing`() {
        repeat(60) { meter.measureLastSecond(createSineWindow(frequencyHz = 0.0, offsetMg = 30.0)) }

        assertEquals(0, meter.measureLastSecond(createSineWindow(frequencyHz = 1.0, amplitudeMg = 60.0, offsetMg = 30.0)).swingPercent)
    }
}
