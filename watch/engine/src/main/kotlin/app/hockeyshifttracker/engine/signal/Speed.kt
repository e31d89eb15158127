package app.hockeyshifttracker.engine.signal

import app.hockeyshifttracker.engine.model.Sample

const val DEFAULT_HEIGHT_CM = 178.0

private const val STRIDE_LENGTH_M_PER_CM = 0.009

/** The motion at which the intensity scale is 1. Calibrated to game averages of 8–15 km/h. */
private const val REFERENCE_MOTION_MG = 150.0

/** A skater gains at most this much speed in a second, so one collision is not a sprint. */
private const val MAX_ACCELERATION_MPS2 = 2.0

/** A skater who stops striding glides, and loses at most this much speed in a second. */
private const val GLIDE_DECELERATION_MPS2 = 0.4

private const val MAX_SPEED_MPS = 40 / 3.6

/** Cadence × stride length × intensity scale, carried through glides. Never decreases with cadence or motion. */
internal fun estimateSpeedMps(
    sample: Sample,
    previousSpeedMps: Double,
    heightCm: Double,
): Double {
    // The power needed against air drag grows with the cube of speed, and wrist motion stands in for power.
    val intensityScale = StrictMath.cbrt((sample.motionMg ?: 0.0) / REFERENCE_MOTION_MG)
    val strideSpeedMps = sample.cadenceSpm / 60.0 * heightCm * STRIDE_LENGTH_M_PER_CM * intensityScale
    return strideSpeedMps
        .coerceIn(previousSpeedMps - GLIDE_DECELERATION_MPS2, previousSpeedMps + MAX_ACCELERATION_MPS2)
        .coerceAtMost(MAX_SPEED_MPS)
}
