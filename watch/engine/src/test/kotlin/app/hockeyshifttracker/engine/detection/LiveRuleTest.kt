package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Interval
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull

class LiveRuleTest {
    /** Each character is one second: `H` is high and `.` is low. */
    private fun findBout(seconds: String) =
        LiveRule().apply { seconds.forEachIndexed { second, level -> addSecond(second, level == 'H') } }.bout

    @Test
    fun `stays on the bench for runs of 3 high seconds`() {
        assertNull(findBout("HHH.HHH"))
    }

    @Test
    fun `enters the ice after 4 high seconds, backdated to the first`() {
        assertEquals(Interval(2, 6), findBout("..HHHH"))
    }

    @Test
    fun `stays on the ice through runs of 5 low seconds`() {
        assertEquals(Interval(0, 10), findBout("HHHH.....H....."))
    }

    @Test
    fun `leaves the ice after 6 low seconds`() {
        assertNull(findBout("HHHH......"))
    }
}
