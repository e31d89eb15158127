package app.hockeyshifttracker.engine.analysis

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.Sample
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotNull
import kotlin.test.assertNull

class GameAnalysisTest {
    private val samples = MutableList(1_000) { Sample(motionMg = 100.0, speedMps = 3.0) }

    private fun analyze(
        vararg shifts: Pair<Int, Int>,
        targetShiftSec: Int? = null,
    ) = analyzeGame(shifts.map { Interval(it.first, it.second) }, samples, targetShiftSec)

    private fun setHeartRates(vararg bpmBySecond: Pair<Int, Int>) =
        bpmBySecond.forEach { (second, bpm) -> samples[second] = samples[second].copy(heartRateBpm = bpm) }

    private fun setSamples(
        seconds: IntRange,
        sample: Sample,
    ) = seconds.forEach { samples[it] = sample }

    @Test
    fun `gives null rather than NaN for a game without a shift`() {
        assertEquals(GameSummary(0, 0, 0.0, 0, null, null, null, null, null, null), analyze().summary)
    }

    @Test
    fun `gives no pace score for one shift`() {
        assertNull(analyze(0 to 50).summary.paceScore)
    }

    @Test
    fun `sums distance over the shifts only`() {
        val summary = analyze(0 to 50, 100 to 130).summary
        assertEquals(240.0, summary.distanceM)
        assertEquals(10.8, assertNotNull(summary.avgSpeedKmh), absoluteTolerance = 1e-9)
    }

    @Test
    fun `leaves unrecorded seconds out of a shift's duration`() {
        setSamples(10..19, Sample.UNRECORDED)
        assertEquals(40, analyze(0 to 50).shifts.single().durationSec)
    }

    @Test
    fun `gives no speed for a shift without a recorded second`() {
        setSamples(0..49, Sample.UNRECORDED)
        assertNull(analyze(0 to 50).shifts.single().avgSpeedKmh)
    }

    @Test
    fun `counts a gap of 599 s as bench time and one of 600 s as a break`() {
        assertEquals(599, analyze(0 to 50, 649 to 700).summary.benchSec)
        assertEquals(0, analyze(0 to 50, 650 to 700).summary.benchSec)
    }

    @Test
    fun `hits the target at exactly its duration`() {
        assertEquals(listOf(false, true), analyze(0 to 44, 100 to 145, targetShiftSec = 45).shifts.map { it.targetHit })
    }

    @Test
    fun `searches for the peak until 20 s after the shift`() {
        setHeartRates(49 to 160, 69 to 170, 70 to 180)
        assertEquals(170, analyze(0 to 50).shifts.single().peakHr)
    }

    @Test
    fun `stops the search for the peak at the next shift`() {
        setHeartRates(59 to 170, 60 to 180)
        assertEquals(170, analyze(0 to 50, 60 to 90).shifts.first().peakHr)
    }

    @Test
    fun `reads hrAtEnd from the shift's last second`() {
        setHeartRates(49 to 160, 50 to 170)
        assertEquals(160, analyze(0 to 50).shifts.single().hrAtEnd)
    }

    @Test
    fun `gives hr60sAfter only when the bench period lasts 60 s`() {
        setHeartRates(110 to 140)
        assertEquals(140, analyze(0 to 50, 110 to 150).shifts.first().hr60sAfter)
        assertNull(analyze(0 to 50, 109 to 150).shifts.first().hr60sAfter)
    }

    @Test
    fun `gives no hr60sAfter when the game ends sooner`() {
        assertNull(analyze(900 to 990).shifts.single().hr60sAfter)
    }

    @Test
    fun `scores recovery from the mean drop, with a rise counted as 0`() {
        setHeartRates(40 to 180, 110 to 150, 240 to 160, 310 to 170)
        assertEquals(38, analyze(0 to 50, 200 to 250).summary.recoveryScore)
    }

    @Test
    fun `caps the recovery score at 100`() {
        setHeartRates(40 to 180, 110 to 120)
        assertEquals(100, analyze(0 to 50).summary.recoveryScore)
    }

    @Test
    fun `averages heart rate over ice and bench seconds only`() {
        setHeartRates(5 to 90, 20 to 170, 70 to 141, 200 to 90)
        assertEquals(156, analyze(10 to 50, 100 to 150).summary.avgHr)
    }

    @Test
    fun `scores pace with the population standard deviation`() {
        setSamples(100..149, Sample(motionMg = 100.0, speedMps = 5.0))
        assertEquals(75, analyze(0 to 50, 100 to 150).summary.paceScore)
    }

    @Test
    fun `clamps the pace score at 0`() {
        setSamples(0..199, Sample(motionMg = 100.0))
        assertEquals(0, analyze(0 to 50, 100 to 150, 200 to 250).summary.paceScore)
    }

    @Test
    fun `gives no pace score when every speed is 0`() {
        setSamples(0..199, Sample(motionMg = 100.0))
        assertNull(analyze(0 to 50, 100 to 150).summary.paceScore)
    }
}
