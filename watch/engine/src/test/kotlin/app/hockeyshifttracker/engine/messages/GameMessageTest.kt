package app.hockeyshifttracker.engine.messages

import app.hockeyshifttracker.engine.assertNear
import app.hockeyshifttracker.engine.endGame
import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.engine.model.encodeJson
import app.hockeyshifttracker.engine.model.quantize
import app.hockeyshifttracker.engine.playShifts
import app.hockeyshifttracker.engine.startGame
import app.hockeyshifttracker.testing.FakeWatch
import app.hockeyshifttracker.testing.generator.GameOptions
import app.hockeyshifttracker.testing.generator.Player
import app.hockeyshifttracker.testing.generator.generateGame
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

class GameMessageTest {
    private fun recordMessageBytes(hourCount: Int): Int {
        val watch = FakeWatch()
        val options = GameOptions(periodCount = 3 * hourCount, intermissionSec = 0, player = Player(meanShiftSec = 30, meanBenchSec = 50))
        watch.recordGame(generateGame(seed = 1, options).recording)
        assertNear(3_600 * hourCount, watch.phone.games.single().durationSec, tolerance = 60)
        return encodeJson(watch.phone.games.single()).size
    }

    @Test
    fun `a 4-hour game of short shifts is under 100 KB`() {
        assertContains(0 until 100_000, recordMessageBytes(hourCount = 4))
    }

    @Test
    fun `a 1-hour game of short shifts is under 25 KB`() {
        assertContains(0 until 25_000, recordMessageBytes(hourCount = 1))
    }

    @Test
    fun `encodes one unsigned byte per second in each column`() {
        val samples = listOf(Sample(motionMg = 100.0, cadenceSpm = 130, speedMps = 3.5, heartRateBpm = 200), Sample.UNRECORDED)
        // The bytes are 200 0, 40 255, 130 0 and 70 0.
        assertEquals(SampleColumns(heartRate = "yAA=", acceleration = "KP8=", cadence = "ggA=", speed = "RgA="), encodeSamples(samples))
    }

    @Test
    fun `saturates extreme values without marking the second as unrecorded`() {
        val decoded = encodeSamples(listOf(Sample(motionMg = 50_000.0, cadenceSpm = 400, speedMps = 30.0))).decode(1)
        assertEquals(listOf(Sample(motionMg = 63.5 * 63.5, cadenceSpm = 255, speedMps = 11.1)), decoded)
    }

    @Test
    fun `decoding reproduces quantized samples`() {
        val random = Random(1)
        val samples =
            List(
                500,
            ) { Sample(random.nextDouble(4_000.0), random.nextInt(240), random.nextDouble(11.0), random.nextInt(30, 231)).quantize() }
        assertEquals(samples, encodeSamples(samples).decode(samples.size))
    }

    @Test
    fun `rejects a column whose length differs from durationSec`() {
        val error = assertFailsWith<IllegalArgumentException> { encodeSamples(listOf(Sample.UNRECORDED)).decode(2) }
        assertEquals("samples.heartRate must hold durationSec = 2 bytes, received 1", error.message)
    }

    @Test
    fun `rejects overlapping shifts`() {
        val game = startGame().apply { playShifts(1) }.endGame()
        assertFailsWith<IllegalArgumentException> { game.copy(shifts = listOf(Interval(0, 50), Interval(49, 90))) }
    }
}
