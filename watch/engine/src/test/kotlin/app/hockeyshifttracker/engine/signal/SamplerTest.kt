package app.hockeyshifttracker.engine.signal

import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.testing.recording.toSamples
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class SamplerTest {
    private val changedSeconds = mutableListOf<Int>()
    private val sampler = Sampler(DEFAULT_HEIGHT_CM) { second, _ -> changedSeconds += second }
    private val heartRatesBpm get() = sampler.samples.map { it.heartRateBpm }

    private fun Sampler.addStillSeconds(seconds: IntRange) {
        for (timeMs in seconds.first * 1000L..seconds.last * 1000L + 999 step 50) addAcceleration(timeMs, GRAVITY_MPS2)
        advanceTo((seconds.last + 1) * 1000L)
    }

    @Test
    fun `reports each new second once, in order`() {
        sampler.addStillSeconds(0..2)

        assertEquals(listOf(0, 1, 2), changedSeconds)
    }

    @Test
    fun `holds the motion for 3 s of a gap and leaves the rest unrecorded`() {
        val samples = GameScript().skate(5).dropOut(6).build().recording.toSamples()

        assertEquals(List(4) { samples[4].motionMg } + List(3) { null }, samples.drop(4).map { it.motionMg })
    }

    @Test
    fun `leaves the seconds before the first event unrecorded`() {
        sampler.addStillSeconds(2..2)

        assertEquals(listOf(false, false, true), sampler.samples.map { it.isRecorded })
    }

    @Test
    fun `holds no second of a skipped span`() {
        sampler.addStillSeconds(0..0)

        sampler.skipTo(3000)

        assertEquals(listOf(true, false, false), sampler.samples.map { it.isRecorded })
    }

    @Test
    fun `appends to the restored samples`() {
        val restored = listOf(Sample(motionMg = 100.0), Sample(motionMg = 400.0))
        val resumed = Sampler(DEFAULT_HEIGHT_CM, restored)

        resumed.addStillSeconds(2..2)

        assertEquals(listOf(100.0, 400.0, 0.0), resumed.samples.map { it.motionMg })
    }

    @Test
    fun `ignores acceleration that is not finite or belongs to a closed second`() {
        sampler.addStillSeconds(0..0)

        sampler.addAcceleration(500, 50.0)
        sampler.addAcceleration(1000, Double.POSITIVE_INFINITY)
        sampler.addStillSeconds(1..1)

        assertEquals(listOf(0.0, 0.0), sampler.samples.map { it.motionMg })
    }

    @Test
    fun `treats 0 and 255 as missing in the heart rates 165, 0, 0, 255, 168`() {
        listOf(165, 0, 0, 255, 168).forEachIndexed { second, bpm -> sampler.addHeartRate(second * 1000L, bpm) }

        sampler.addStillSeconds(0..4)

        assertEquals(listOf(165, null, null, null, 168), heartRatesBpm)
    }

    @Test
    fun `expires a heart rate after 5 s`() {
        sampler.addHeartRate(0, 172)

        sampler.addStillSeconds(0..6)

        assertEquals(List(5) { 172 } + List(2) { null }, heartRatesBpm)
    }

    @Test
    fun `stores a heart rate that is a minute late in its own second`() {
        sampler.addStillSeconds(0..61)

        sampler.addHeartRate(1500, 140)

        assertEquals(listOf(null, 140), heartRatesBpm.take(2))
    }

    @Test
    fun `reports the seconds that a late heart rate changes`() {
        sampler.addStillSeconds(0..9)
        changedSeconds.clear()

        sampler.addHeartRate(7000, 140)

        assertEquals(listOf(7, 8, 9), changedSeconds)
    }

    @Test
    fun `leaves an unrecorded second unchanged by a late heart rate or step`() {
        sampler.skipTo(1000)

        sampler.addHeartRate(0, 140)
        sampler.addStep(0)

        assertEquals(listOf(Sample.UNRECORDED), sampler.samples)
    }

    @Test
    fun `takes the cadence from the step sensor while the wrist is quiet`() {
        for (timeMs in 0L until 5000 step 500) sampler.addStep(timeMs)

        sampler.addStillSeconds(0..4)

        assertEquals(120, sampler.samples.last().cadenceSpm)
    }

    @Test
    fun `gives no cadence and no speed for a sitting player`() {
        val samples = GameScript().sit(30).build().recording.toSamples()

        assertTrue(samples.all { it.cadenceSpm == 0 && it.speedMps == 0.0 })
    }
}
