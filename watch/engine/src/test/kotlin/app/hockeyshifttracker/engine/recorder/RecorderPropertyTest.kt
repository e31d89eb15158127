package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.MINUTE_MS
import app.hockeyshifttracker.engine.endGame
import app.hockeyshifttracker.engine.liveGame
import app.hockeyshifttracker.engine.messages.GameMessage
import app.hockeyshifttracker.engine.startGame
import app.hockeyshifttracker.testing.FakeWatch
import app.hockeyshifttracker.testing.generator.GameOptions
import app.hockeyshifttracker.testing.generator.generateGame
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertEquals

class RecorderPropertyTest {
    private val seeds = 1..12

    /** A 15-minute game in which pauses, restarts, reboots and full storage strike at random. */
    private fun recordInterruptedGame(seed: Int): GameMessage {
        val random = Random(seed)
        val watch = startGame()
        watch.load(generateGame(seed, GameOptions(periodCount = 1, periodSec = 900)).recording)
        repeat(20) {
            watch.advanceBy(random.nextLong(MINUTE_MS))
            when (random.nextInt(8)) {
                0 -> watch.engine.recorder.pause()
                1 -> watch.restartProcess(downtimeMs = random.nextLong(10_000))
                2 -> watch.reboot(downtimeMs = random.nextLong(MINUTE_MS))
                3 -> watch.files.isFull = !watch.files.isFull
                else -> watch.engine.recorder.resume()
            }
        }
        return watch.endGame()
    }

    @Test
    fun `ice, bench and unrecorded seconds add up to the span of the shifts`() {
        for (seed in seeds) {
            val game = recordInterruptedGame(seed)
            val spanSeconds = (game.shifts.firstOrNull()?.startSec ?: 0) until (game.shifts.lastOrNull()?.endSec ?: 0)
            val span = game.samples.decode(game.durationSec).slice(spanSeconds)
            val summary = game.analyze().summary
            assertEquals(span.size, summary.toiSec + summary.benchSec + span.count { !it.isRecorded }, "seed = $seed")
        }
    }

    @Test
    fun `the live totals equal the sums over the live shifts in every second`() {
        for (seed in seeds) {
            val watch = startGame()
            watch.load(generateGame(seed, GameOptions(periodCount = 1, periodSec = 600)).recording)
            repeat(600) {
                watch.advanceBy(1_000)
                assertEquals(watch.liveGame.shifts.sumOf { it.lengthSec }, watch.liveGame.toiSec, "seed = $seed")
            }
        }
    }

    @Test
    fun `the batch interval does not change the game message`() {
        for (seed in seeds) {
            val recording = generateGame(seed, GameOptions(periodCount = 1, periodSec = 600)).recording
            val watches = listOf(FakeWatch(), FakeWatch().apply { sensors.batchIntervalMs = Random(seed).nextLong(20, 5_001) })
            val (expected, actual) =
                watches.map {
                    it.apply { recordGame(recording) }.phone.games.single()
                }
            assertEquals(expected, actual, "seed = $seed")
        }
    }
}
