package app.hockeyshifttracker.engine.model

import kotlin.math.roundToInt
import kotlin.math.sqrt

// Conversions between a sample's values and the unsigned bytes of docs/messages.md.

const val SPEED_UNITS_PER_MPS = 20.0
private const val MAX_SPEED_BYTE = 222
private const val MAX_BYTE = 255
private const val UNRECORDED_ACCELERATION_BYTE = 255

// The square root keeps resolution near a still wrist (8 mg) and range for a collision (4,000 mg).
private const val ACCELERATION_UNITS_PER_ROOT_MG = 4.0

val Sample.heartRateByte: Int get() = heartRateBpm ?: 0

val Sample.accelerationByte: Int
    get() =
        if (motionMg == null) {
            UNRECORDED_ACCELERATION_BYTE
        } else {
            (ACCELERATION_UNITS_PER_ROOT_MG * sqrt(motionMg)).roundToInt().coerceAtMost(UNRECORDED_ACCELERATION_BYTE - 1)
        }

val Sample.cadenceByte: Int get() = cadenceSpm.coerceAtMost(MAX_BYTE)

val Sample.speedByte: Int get() = (speedMps * SPEED_UNITS_PER_MPS).roundToInt().coerceAtMost(MAX_SPEED_BYTE)

fun decodeSample(
    heartRateByte: Int,
    accelerationByte: Int,
    cadenceByte: Int,
    speedByte: Int,
): Sample =
    Sample(
        motionMg = decodeMotionMg(accelerationByte),
        cadenceSpm = cadenceByte,
        speedMps = speedByte / SPEED_UNITS_PER_MPS,
        heartRateBpm = heartRateByte.takeIf { it != 0 },
    )

/** Rounds each value to its byte, so that the journal and the game message reproduce the result exactly. */
fun Sample.quantize(): Sample =
    copy(motionMg = decodeMotionMg(accelerationByte), cadenceSpm = cadenceByte, speedMps = speedByte / SPEED_UNITS_PER_MPS)

private fun decodeMotionMg(accelerationByte: Int): Double? {
    if (accelerationByte == UNRECORDED_ACCELERATION_BYTE) return null
    val rootMg = accelerationByte / ACCELERATION_UNITS_PER_ROOT_MG
    return rootMg * rootMg
}
