package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.engine.signal.strideMotionMg
import kotlin.math.roundToInt

// Evidence is a score per second, scaled like log odds: positive favours ice and negative favours the bench.

/** The stride motion that is neutral evidence for a typical player: between a glide and a stride. */
private const val DEFAULT_THRESHOLD_MG = 65.0

/** The stride motion of a typical player's hard skating. */
private const val TYPICAL_LEVEL_MG = 200.0

/** A player who has not skated yet has only bench motion, which must not pull the threshold down to itself. */
private const val MIN_LEVEL_MG = 100

/** Nobody sustains more; only collisions exceed it. */
private const val MAX_LEVEL_MG = 1_500

/** Hard skating fills about 5% of a game or more, and collisions far less, so they cannot move this percentile. */
private const val LEVEL_PERCENTILE = 95

/** Below 1, because a player who skates twice as hard does not fidget twice as hard. */
private const val LEVEL_EXPONENT = 0.75

/** Strides are smooth, regular and swing the arm; claps, drinking and fidgeting lack one or more of these. */
private const val SHAPE_WEIGHT = 2.5
private const val NEUTRAL_SHAPE_PERCENT = 150

/** Stick handling and battles are irregular too, so vigorous motion counts as ice whatever its shape. */
private const val MAX_SHAPE_PENALTY = 1.0

/** A skater also glides, so a still second says less than a stride; a collision says no more than a stride. */
private const val MIN_EVIDENCE = -0.8
private const val MAX_EVIDENCE = 2.0

/** The neutral stride motion for the player who produced [samples]. */
internal fun calculateThresholdMg(samples: List<Sample>): Double {
    val histogram = Histogram(MAX_LEVEL_MG)
    for (sample in samples) if (sample.isRecorded) histogram.addValue(sample.strideMotionMg.roundToInt())
    val levelMg = histogram.findPercentile(LEVEL_PERCENTILE) ?: return DEFAULT_THRESHOLD_MG
    return DEFAULT_THRESHOLD_MG * StrictMath.pow(maxOf(levelMg, MIN_LEVEL_MG) / TYPICAL_LEVEL_MG, LEVEL_EXPONENT)
}

/** Scores one second by its stride motion relative to [thresholdMg] and by its shape. An unrecorded second cannot be skated. */
internal fun calculateMotionEvidence(
    sample: Sample,
    thresholdMg: Double,
): Double {
    if (!sample.isRecorded) return Double.NEGATIVE_INFINITY
    val strength = StrictMath.log(sample.strideMotionMg / thresholdMg)
    val shapePercent = sample.smoothnessPercent + sample.regularityPercent + sample.swingPercent
    val shape = maxOf(SHAPE_WEIGHT * (shapePercent - NEUTRAL_SHAPE_PERCENT) / 100, -MAX_SHAPE_PENALTY)
    return (strength + shape).coerceIn(MIN_EVIDENCE, MAX_EVIDENCE)
}
