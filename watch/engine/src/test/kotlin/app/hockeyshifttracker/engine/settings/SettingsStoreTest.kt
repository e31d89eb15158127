package app.hockeyshifttracker.engine.settings

import app.hockeyshifttracker.engine.MINUTE_MS
import app.hockeyshifttracker.testing.FakeWatch
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class SettingsStoreTest {
    private val watch = FakeWatch()
    private val settings get() = watch.engine.settings.state.value

    @Test
    fun `defaults to metric, a 45 s target, haptics on and 178 cm`() {
        assertEquals(listOf(Units.METRIC, 45, true, 178.0), with(settings) { listOf(units, targetShiftSec, hapticOn, heightCm) })
    }

    @Test
    fun `keeps changes across a restart`() {
        watch.engine.settings.setUnits(Units.IMPERIAL)
        watch.engine.settings.setTargetShiftSec(null)
        watch.engine.settings.setHapticOn(false)
        watch.restartProcess()
        assertEquals(listOf(Units.IMPERIAL, null, false), with(settings) { listOf(units, targetShiftSec, hapticOn) })
    }

    @Test
    fun `dates only the changed preference`() {
        watch.engine.settings.setTargetShiftSec(60)
        assertEquals(Preferences.DEFAULT.copy(targetShiftSec = Preference(60, watch.clock.wallTime)), settings.preferences)
    }

    @Test
    fun `dates a change after the previous one when the clock is behind`() {
        watch.engine.settings.setHapticOn(false)
        val previousUpdatedAt = settings.preferences.hapticOn.updatedAt
        watch.clock.shiftWallTime(-MINUTE_MS)
        watch.engine.settings.setHapticOn(true)
        assertTrue(settings.preferences.hapticOn.updatedAt > previousUpdatedAt)
    }

    @Test
    fun `applies a change while storage is full`() {
        watch.files.isFull = true
        watch.engine.settings.setTargetShiftSec(90)
        assertEquals(90, settings.targetShiftSec)
    }

    @Test
    fun `uses the defaults when the file is damaged`() {
        watch.files.write("settings.json", "{\"vers".encodeToByteArray())
        watch.restartProcess()
        assertEquals(Settings(), settings)
    }
}
