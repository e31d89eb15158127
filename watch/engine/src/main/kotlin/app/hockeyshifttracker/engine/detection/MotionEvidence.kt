package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.engine.signal.strideMotionMg
import kotlin.math.sqrt

// Evidence is in log-odds-like units per second: positive favours ice and negative favours the bench.

/** The stride motion that is neutral evidence for a typical player: between a glide and a stride. */
internal const val DEFAULT_THRESHOLD_MG = 55.0

/** A typical player's hard skating. */
private const val TYPICAL_LEVEL_MG = 200.0

/** A player who has not skated yet has only bench motion, which must not pull the threshold down to itself. */
private const val MIN_LEVEL_MG = 100.0

/** Hard skating fills more than 5% of a game, and collisions far less, so they cannot move this percentile. */
private const val LEVEL_PERCENTILE = 95

/** Strides are smooth and regular; claps, drinking and fidgeting are jerky or irregular. */
private const val NEUTRAL_SMOOTHNESS = 0.7
private const val NEUTRAL_REGULARITY = 0.5
private const val RHYTHM_WEIGHT = 2.0

/** A skater also glides, so a still second says less than a stride; a collision says no more than a stride. */
private const val MIN_EVIDENCE = -0.7
private const val MAX_EVIDENCE = 1.7

/** The threshold follows the player's own level halfway (in log terms), because the bench does not scale with it. */
internal fun calculateThresholdMg(samples: List<Sample>): Double {
    val levelMg = calculatePercentile(samples.filter { it.isRecorded }.map { it.strideMotionMg }, LEVEL_PERCENTILE)
    return DEFAULT_THRESHOLD_MG * sqrt(maxOf(levelMg ?: TYPICAL_LEVEL_MG, MIN_LEVEL_MG) / TYPICAL_LEVEL_MG)
}

/** The intensity of one second: its stride motion relative to [thresholdMg], plus its rhythm. */
internal fun calculateMotionEvidence(
    sample: Sample,
    thresholdMg: Double,
): Double {
    val strength = StrictMath.log(sample.strideMotionMg / thresholdMg)
    val rhythm = (sample.smoothnessPercent / 100.0 - NEUTRAL_SMOOTHNESS) + (sample.regularityPercent / 100.0 - NEUTRAL_REGULARITY)
    return (strength + RHYTHM_WEIGHT * rhythm).coerceIn(MIN_EVIDENCE, MAX_EVIDENCE)
}
