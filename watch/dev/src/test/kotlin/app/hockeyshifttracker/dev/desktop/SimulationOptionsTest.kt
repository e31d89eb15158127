package app.hockeyshifttracker.dev.desktop

import java.io.File
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

class SimulationOptionsTest {
    @Test
    fun `parses every option`() {
        val options = parseSimulationOptions(listOf("--speed", "20", "--seed", "7", "--out-of-range", "game.csv"))

        assertEquals(SimulationOptions(speed = 20, seed = 7, isPhoneInRange = false, recordingFile = File("game.csv")), options)
    }

    @Test
    fun `rejects a speed outside its range`() {
        val error = assertFailsWith<IllegalArgumentException> { parseSimulationOptions(listOf("--speed", "0")) }

        assertEquals("--speed must be an integer in 1..600, received 0", error.message)
    }

    @Test
    fun `rejects an unknown option`() {
        val error = assertFailsWith<IllegalArgumentException> { parseSimulationOptions(listOf("--fast")) }

        assertEquals("unknown option --fast", error.message)
    }
}
