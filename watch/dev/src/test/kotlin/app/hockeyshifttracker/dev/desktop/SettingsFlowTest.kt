package app.hockeyshifttracker.dev.desktop

import androidx.compose.ui.test.assertIsOff
import app.hockeyshifttracker.engine.settings.Units
import app.hockeyshifttracker.testing.generator.GameScript
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse

class SettingsFlowTest {
    private val WatchDriver.settings get() = watch.engine.settings.state.value

    private fun runSettingsTest(block: WatchDriver.() -> Unit) =
        runWatchTest {
            tap("Settings")
            block()
        }

    /** Opens Settings after a game that ended out of the phone's range. */
    private fun runPendingGameTest(block: WatchDriver.() -> Unit) =
        runWatchTest {
            watch.phone.isInRange = false
            tap("Start")
            play(GameScript().sit(10).skate(40).sit(60))
            endGame()
            assertShows("Waiting for phone")
            tap("Done")
            assertShows("1 game to sync")
            tap("Settings")
            block()
        }

    @Test
    fun `selecting a target stores it and returns to Settings`() =
        runSettingsTest {
            tap("Target shift")

            tap("90 s")

            assertShows("Settings", "90 s")
            assertEquals(90, settings.targetShiftSec)
        }

    @Test
    fun `the vibration switch turns haptics off`() =
        runSettingsTest {
            tap("Vibration")

            findNode("Vibration").assertIsOff()
            assertFalse(settings.hapticOn)
        }

    @Test
    fun `the units row switches to imperial`() =
        runSettingsTest {
            tap("Units")

            assertShows("Imperial")
            assertEquals(Units.IMPERIAL, settings.units)
        }

    @Test
    fun `Force Sync sends the waiting game when the phone is back in range`() =
        runPendingGameTest {
            watch.phone.isInRange = true

            tap("Force Sync")

            assertShows("Sent 1 game")
            assertEquals(1, watch.phone.games.size)
        }

    @Test
    fun `Force Sync shows its progress`() =
        runPendingGameTest {
            watch.phone.isInRange = true
            watch.phone.latencyMs = 2_000

            tap("Force Sync")

            assertShows("Sending…\n0 of 1 sent")
        }

    @Test
    fun `Force Sync fails after 5 minutes out of range`() =
        runPendingGameTest {
            tap("Force Sync")
            assertShows("Looking for your phone")

            watch.advanceBy(300_000)

            assertShows("Failed — phone not reachable", "Retry")
        }

    @Test
    fun `Cancel stops Force Sync and releases its wake lock`() =
        runPendingGameTest {
            tap("Force Sync")

            tap("Cancel")

            assertShows("Settings", "1 game to sync")
            assertFalse(watch.syncWakeLock.isHeld)
        }
}
