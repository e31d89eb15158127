package app.hockeyshifttracker.engine.messages

import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.engine.model.accelerationByte
import app.hockeyshifttracker.engine.model.cadenceByte
import app.hockeyshifttracker.engine.model.decodeSample
import app.hockeyshifttracker.engine.model.heartRateByte
import app.hockeyshifttracker.engine.model.speedByte
import kotlinx.serialization.Serializable
import java.util.Base64

/** Each column is Base64 of one unsigned byte per second. */
@Serializable
data class SampleColumns(
    val heartRate: String,
    val acceleration: String,
    val cadence: String,
    val speed: String,
) {
    /** @throws IllegalArgumentException when a column is not Base64 of [durationSec] bytes */
    fun decode(durationSec: Int): List<Sample> {
        val heartRateBytes = decodeColumn("heartRate", heartRate, durationSec)
        val accelerationBytes = decodeColumn("acceleration", acceleration, durationSec)
        val cadenceBytes = decodeColumn("cadence", cadence, durationSec)
        val speedBytes = decodeColumn("speed", speed, durationSec)
        return List(durationSec) { decodeSample(heartRateBytes[it], accelerationBytes[it], cadenceBytes[it], speedBytes[it]) }
    }
}

fun encodeSamples(samples: List<Sample>): SampleColumns =
    SampleColumns(
        heartRate = encodeColumn(samples, Sample::heartRateByte),
        acceleration = encodeColumn(samples, Sample::accelerationByte),
        cadence = encodeColumn(samples, Sample::cadenceByte),
        speed = encodeColumn(samples, Sample::speedByte),
    )

private fun encodeColumn(
    samples: List<Sample>,
    getByte: (Sample) -> Int,
): String = Base64.getEncoder().encodeToString(ByteArray(samples.size) { getByte(samples[it]).toByte() })

private fun decodeColumn(
    name: String,
    base64: String,
    durationSec: Int,
): List<Int> {
    val bytes = Base64.getDecoder().decode(base64)
    require(bytes.size == durationSec) { "samples.$name must hold durationSec = $durationSec bytes, received ${bytes.size}" }
    return bytes.map { it.toUByte().toInt() }
}
