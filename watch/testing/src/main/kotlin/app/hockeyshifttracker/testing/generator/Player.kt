package app.hockeyshifttracker.testing.generator

import kotlin.random.Random

/**
 * How one simulated player moves and responds.
 *
 * @property strideAmplitudeMg peak wrist acceleration of an ordinary stride
 * @property fidgetFraction share of bench time spent moving the hands
 * @property recoveryTimeConstantSec time constant of the heart rate's fall on the bench
 */
data class Player(
    val strideAmplitudeMg: Double = 380.0,
    val cadenceSpm: Double = 112.0,
    val meanShiftSec: Int = 52,
    val meanBenchSec: Int = 130,
    val fidgetFraction: Double = 0.3,
    val benchHeartRateBpm: Double = 112.0,
    val skatingHeartRateBpm: Double = 184.0,
    val recoveryTimeConstantSec: Double = 70.0,
)

fun generatePlayer(random: Random): Player =
    Player(
        strideAmplitudeMg = random.nextDouble(280.0, 520.0),
        cadenceSpm = random.nextDouble(104.0, 122.0),
        meanShiftSec = random.nextInt(42, 64),
        meanBenchSec = random.nextInt(105, 165),
        fidgetFraction = random.nextDouble(0.15, 0.5),
        benchHeartRateBpm = random.nextDouble(100.0, 122.0),
        skatingHeartRateBpm = random.nextDouble(174.0, 192.0),
        recoveryTimeConstantSec = random.nextDouble(55.0, 110.0),
    )
