package app.hockeyshifttracker.engine.presentation

import app.hockeyshifttracker.engine.settings.Units
import kotlin.test.Test
import kotlin.test.assertEquals

class FormattingTest {
    private val Measurement.text get() = "$value $unit"

    @Test
    fun `formats a duration as minutes and seconds, also beyond an hour`() {
        assertEquals(listOf("0:00", "0:59", "1:00", "61:05"), listOf(0, 59, 60, 3_665).map(::formatDuration))
    }

    @Test
    fun `describes a duration in words`() {
        assertEquals(listOf("1 second", "1 minute 14 seconds"), listOf(1, 74).map(::describeDuration))
    }

    @Test
    fun `converts speed to the selected units`() {
        assertEquals(listOf("18.4 km/h", "11.4 mph"), Units.entries.map { measureSpeed(18.4, it, "Speed").text })
    }

    @Test
    fun `shows the live distance in meters or miles`() {
        assertEquals(listOf("1640 m", "1.02 mi"), Units.entries.map { measureLiveDistance(1_640.0, it).text })
    }

    @Test
    fun `shows a game distance in kilometers from 1000 m`() {
        assertEquals(listOf("999 m", "1.0 km"), listOf(999.4, 999.6).map { measureGameDistance(it, Units.METRIC).text })
    }

    @Test
    fun `shows a dash for a missing value`() {
        assertEquals(Measurement("—", "bpm", "Heart rate not available"), measureHeartRate(null))
    }

    @Test
    fun `uses the singular for one shift`() {
        assertEquals(listOf("0 shifts", "1 shift", "2 shifts"), (0..2).map { measureShiftCount(it).text })
    }
}
