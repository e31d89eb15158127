package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.testing.recording.toSamples
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull
import kotlin.test.assertTrue

class ShiftDetectorTest {
    private fun createSamples(script: GameScript.() -> Unit) = GameScript().sit(20).apply(script).build().recording.toSamples()

    /** The detection after 20 s of sitting and then [script]. */
    private fun detect(script: GameScript.() -> Unit) = ShiftDetector().update(createSamples(script))

    @Test
    fun `has no shift after 3 s of skating`() {
        assertNull(detect { skate(3) }.currentShift)
    }

    @Test
    fun `starts a backdated shift after 4 s of skating`() {
        assertEquals(CurrentShift(Interval(20, 24), isOnIce = true, isAlertAllowed = false), detect { skate(4) }.currentShift)
    }

    @Test
    fun `enters the provisional bench state after 6 s, with a backdated end`() {
        assertEquals(CurrentShift(Interval(20, 50), isOnIce = false, isAlertAllowed = false), detect { skate(30).sit(6) }.currentShift)
    }

    @Test
    fun `continues the same shift after a 20 s whistle`() {
        assertEquals(listOf(Interval(20, 75)), detect { skate(30).whistle(20).skate(5) }.shifts)
    }

    @Test
    fun `continues the same shift when skating resumes exactly at the stoppage threshold`() {
        assertEquals(listOf(Interval(20, 100)), detect { skate(30).sit(STOPPAGE_MERGE_THRESHOLD_SEC).skate(20) }.shifts)
    }

    @Test
    fun `completes the shift once the stoppage threshold has passed`() {
        assertEquals(Detection(listOf(Interval(20, 50)), currentShift = null), detect { skate(30).sit(STOPPAGE_MERGE_THRESHOLD_SEC + 1) })
    }

    @Test
    fun `withdraws an isolated shift under 10 s`() {
        assertEquals(emptyList(), detect { skate(7).sit(40) }.shifts)
    }

    @Test
    fun `moves the start past a burst that preceded the shift`() {
        assertEquals(listOf(Interval(49, 69)), detect { skate(4).sit(25).skate(20) }.shifts)
    }

    @Test
    fun `moves the start back over strides that were too short for the live rule`() {
        assertEquals(
            listOf(Interval(20, 50)),
            detect {
                skate(2)
                    .sit(2)
                    .skate(2)
                    .sit(2)
                    .skate(22)
            }.shifts,
        )
    }

    @Test
    fun `allows alerts during sustained skating`() {
        assertTrue(detect { skate(15) }.currentShift!!.isAlertAllowed)
    }

    @Test
    fun `allows no alert in the first seconds on the bench`() {
        assertFalse(detect { skate(40).sit(4) }.currentShift!!.isAlertAllowed)
    }

    @Test
    fun `allows no alert for a burst 25 s after a shift`() {
        assertFalse(detect { skate(40).sit(25).skate(4) }.currentShift!!.isAlertAllowed)
    }

    @Test
    fun `keeps the state through unrecorded seconds`() {
        val detection = ShiftDetector().update(createSamples { skate(30) } + List(600) { Sample.UNRECORDED })

        assertEquals(CurrentShift(Interval(20, 50), isOnIce = true, isAlertAllowed = false), detection.currentShift)
    }

    @Test
    fun `starts a new shift after a long sensor gap`() {
        assertShiftsMatch(listOf(Interval(20, 53), Interval(650, 655)), detect { skate(30).dropOut(600).skate(5) }.shifts)
    }
}
