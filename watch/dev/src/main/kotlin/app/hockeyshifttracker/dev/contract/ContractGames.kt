package app.hockeyshifttracker.dev.contract

import app.hockeyshifttracker.engine.messages.GameMessage
import app.hockeyshifttracker.testing.FakeWatch
import app.hockeyshifttracker.testing.generator.GameOptions
import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.testing.generator.Player
import app.hockeyshifttracker.testing.generator.SensorOptions
import app.hockeyshifttracker.testing.generator.SyntheticGame
import app.hockeyshifttracker.testing.generator.generateGame
import app.hockeyshifttracker.testing.recording.Recording
import app.hockeyshifttracker.testing.recording.SensorEvent
import java.time.Duration
import java.time.Instant
import kotlin.math.roundToInt
import kotlin.random.Random

private const val SEASON_GAME_COUNT = 12
private const val SEASON_TARGET_SHIFT_SEC = 60
private val SEASON_START = Instant.parse("2026-10-10T17:00:00Z")
private val SPECIAL_GAMES_START = Instant.parse("2026-08-08T18:30:00Z")

/** Returns the message of each fixture game by name. */
internal fun recordContractGames(): Map<String, GameMessage> {
    val seasonGames = (0 until SEASON_GAME_COUNT).associate { "season-" + "${it + 1}".padStart(2, '0') to recordSeasonGame(it) }
    val specialGames =
        SPECIAL_GAMES.entries.withIndex().associate { (weekIndex, game) ->
            game.key to recordMessage(SPECIAL_GAMES_START + Duration.ofDays(7L * weekIndex), game.value)
        }
    return seasonGames + specialGames
}

/** What happens between Start and End in each game that covers an edge case. */
private val SPECIAL_GAMES: Map<String, FakeWatch.() -> Unit> =
    mapOf(
        "no-heart-rate" to { play(generateGame(seed = 21, createOptions().copy(sensors = SensorOptions(hasHeartRate = false)))) },
        "one-shift" to {
            engine.settings.setTargetShiftSec(null)
            play(GameScript(seed = 22).sit(40).skate(55).sit(120).build())
        },
        "no-shift" to { play(GameScript(seed = 23).sit(300).build()) },
        "warm-up" to { play(generateGame(seed = 24, createOptions().copy(warmUpSec = 300, intermissionSec = 180))) },
        "paused" to { playPausedGame() },
        "two-hours" to { play(generateGame(seed = 27, createOptions().copy(periodCount = 5, periodSec = 1_320, intermissionSec = 150))) },
        "four-hours" to {
            play(generateGame(seed = 28, createOptions().copy(periodCount = 10, periodSec = 1_295, intermissionSec = 150)))
            // A shift in the last 100 s, so that the duration limit trims nothing.
            play(GameScript(seed = 28).sit(10).skate(50).sit(40).build())
        },
    )

/** Three periods, with a 4-minute pause after the first and an 11-minute resurfacing after the second. */
private fun FakeWatch.playPausedGame() {
    val period = createOptions().copy(periodCount = 1, periodSec = 1_080)
    play(generateGame(seed = 25, period))
    engine.recorder.pause()
    advanceBy(240_000)
    engine.recorder.resume()
    play(generateGame(seed = 26, period))
    play(GameScript(seed = 26).sit(660).build())
    play(generateGame(seed = 29, period))
}

/** One recreational player who gets a little faster and fitter, with variation from week to week. */
private fun recordSeasonGame(weekIndex: Int): GameMessage {
    val random = Random(weekIndex)
    val progress = weekIndex / (SEASON_GAME_COUNT - 1.0)
    val player =
        Player(
            strideAmplitudeMg = 340 + 60 * progress + random.nextDouble(-20.0, 20.0),
            cadenceSpm = 108 + 6 * progress + random.nextDouble(-2.0, 2.0),
            meanShiftSec = random.nextInt(57, 68),
            meanBenchSec = random.nextInt(135, 160),
            fidgetFraction = random.nextDouble(0.15, 0.3),
            benchHeartRateBpm = 116 - 6 * progress + random.nextDouble(-3.0, 3.0),
            skatingHeartRateBpm = 186 - 3 * progress + random.nextDouble(-3.0, 3.0),
            recoveryTimeConstantSec = 92 - 28 * progress + random.nextDouble(-8.0, 8.0),
        )
    val options = GameOptions(periodSec = random.nextInt(1_120, 1_340), intermissionSec = random.nextInt(60, 150))
    val recoverySlowdown = if (weekIndex % 4 == 2) 2.5 else 1.1
    val startedAt = SEASON_START + Duration.ofDays(7L * weekIndex).plusMinutes(15L * random.nextInt(12))
    return recordMessage(startedAt) {
        engine.settings.setTargetShiftSec(SEASON_TARGET_SHIFT_SEC)
        play(generateFatiguedGame(seed = weekIndex + 1, options, player, recoverySlowdown))
    }
}

/** The heart rate blends from that of [player] into that of the same player recovering [recoverySlowdown] times slower. */
private fun generateFatiguedGame(
    seed: Int,
    options: GameOptions,
    player: Player,
    recoverySlowdown: Double,
): Recording {
    val fatiguedPlayer = player.copy(recoveryTimeConstantSec = player.recoveryTimeConstantSec * recoverySlowdown)
    val rested = generateGame(seed, options.copy(player = player)).recording
    val fatigued = generateGame(seed, options.copy(player = fatiguedPlayer)).recording
    val events =
        rested.events.zip(fatigued.events) { restedEvent, fatiguedEvent ->
            if (restedEvent is SensorEvent.HeartRate && fatiguedEvent is SensorEvent.HeartRate) {
                val fatigue = restedEvent.timeMs.toDouble() / rested.durationMs
                restedEvent.copy(bpm = (restedEvent.bpm + fatigue * (fatiguedEvent.bpm - restedEvent.bpm)).roundToInt())
            } else {
                restedEvent
            }
        }
    return Recording(events)
}

private fun createOptions(): GameOptions = GameOptions(player = Player(meanShiftSec = 58, meanBenchSec = 140))

private fun FakeWatch.play(game: SyntheticGame): Unit = play(game.recording)

private fun recordMessage(
    startedAt: Instant,
    playGame: FakeWatch.() -> Unit,
): GameMessage {
    val watch = FakeWatch(startedAt)
    watch.engine.recorder.start()
    watch.playGame()
    watch.engine.recorder.end()
    return watch.phone.games.single()
}
