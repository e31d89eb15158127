package app.hockeyshifttracker.testing.generator

import kotlin.math.roundToInt
import kotlin.random.Random

private const val GLIDE_PROBABILITY = 0.6
private const val WHISTLE_PROBABILITY = 0.04
private const val COLLISION_PROBABILITY = 0.03
private const val CLAP_PROBABILITY = 0.1
private const val MIN_SHIFT_SEC = 20

/** Longer than any stoppage, so that consecutive shifts are distinct. */
private const val MIN_BENCH_SEC = 45

/** The share of a player's effort that is lost between the start and the end of a game. */
private const val FATIGUE_FRACTION = 0.15

/**
 * A game lasts [periodCount] periods, the intermissions between them, and any warm-up with one intermission after it.
 *
 * @property warmUpSec gentle skating before the game; it is the first of the true shifts
 * @property player null to derive one from the seed
 */
data class GameOptions(
    val periodCount: Int = 3,
    val periodSec: Int = 1200,
    val intermissionSec: Int = 120,
    val warmUpSec: Int = 0,
    val sensors: SensorOptions = SensorOptions(),
    val player: Player? = null,
)

/** Generates a game with strides, glides, whistles, collisions and a restless bench. Equal arguments give equal games. */
fun generateGame(
    seed: Int,
    options: GameOptions = GameOptions(),
): SyntheticGame = GameGenerator(seed, options).generateGame()

private class GameGenerator(
    seed: Int,
    private val options: GameOptions,
) {
    private val random = Random(seed)
    private val player = options.player ?: generatePlayer(random)
    private val script = GameScript(seed, options.sensors, player)

    fun generateGame(): SyntheticGame {
        if (options.warmUpSec > 0) {
            addShift(options.warmUpSec, effort = 0.75)
            addBench(options.intermissionSec)
        }
        repeat(options.periodCount) { periodIndex ->
            if (periodIndex > 0) addBench(options.intermissionSec)
            addPeriod(effort = 1.05 - FATIGUE_FRACTION * periodIndex / options.periodCount)
        }
        return script.build()
    }

    private fun addPeriod(effort: Double) {
        val endSec = script.elapsedSec + options.periodSec
        var benchSec = random.nextInt(10, maxOf(player.meanBenchSec, MIN_BENCH_SEC))
        while (true) {
            val shiftSec = maxOf(drawDurationSec(player.meanShiftSec), MIN_SHIFT_SEC)
            if (script.elapsedSec + benchSec + shiftSec + MIN_BENCH_SEC > endSec) break
            addBench(benchSec)
            addShift(shiftSec, effort * random.nextDouble(0.8, 1.2))
            benchSec = maxOf(drawDurationSec(player.meanBenchSec), MIN_BENCH_SEC)
        }
        addBench(endSec - script.elapsedSec)
    }

    /** A shift starts and ends with strides: the player leaves the bench and returns to it. */
    private fun addShift(
        durationSec: Int,
        effort: Double,
    ) {
        val endSec = script.elapsedSec + durationSec
        while (script.elapsedSec < endSec) {
            script.skate(minOf(random.nextInt(4, 10), endSec - script.elapsedSec), effort * random.nextDouble(0.65, 1.45))
            val remainingSec = endSec - script.elapsedSec
            when {
                remainingSec > 30 && occurs(WHISTLE_PROBABILITY) -> script.whistle(random.nextInt(8, 21))
                remainingSec > 8 && occurs(COLLISION_PROBABILITY) -> script.collide()
                remainingSec > 8 && occurs(GLIDE_PROBABILITY) -> script.glide(random.nextInt(1, 5))
            }
        }
    }

    /** Claps are short and isolated, and come in the middle of a bench period. */
    private fun addBench(durationSec: Int) {
        val startSec = script.elapsedSec
        val endSec = startSec + durationSec
        while (script.elapsedSec < endSec) {
            val remainingSec = endSec - script.elapsedSec
            val boutSec = minOf(random.nextInt(3, 15), remainingSec)
            val isMidBench = minOf(script.elapsedSec - startSec, remainingSec) > MIN_BENCH_SEC
            when {
                isMidBench && occurs(CLAP_PROBABILITY) -> script.clap(random.nextInt(2, 7)).sit(MIN_BENCH_SEC - 10)
                occurs(player.fidgetFraction) -> script.fidget(boutSec)
                else -> script.sit(boutSec)
            }
        }
    }

    /** A triangular distribution from 0.4 to 1.6 times [meanSec]. */
    private fun drawDurationSec(meanSec: Int): Int = (meanSec * (random.nextDouble(0.2, 0.8) + random.nextDouble(0.2, 0.8))).roundToInt()

    private fun occurs(probability: Double): Boolean = random.nextDouble() < probability
}
