package app.hockeyshifttracker.engine.model

import kotlinx.serialization.KSerializer
import kotlinx.serialization.Serializable
import kotlinx.serialization.SerializationException
import kotlinx.serialization.descriptors.PrimitiveKind
import kotlinx.serialization.descriptors.PrimitiveSerialDescriptor
import kotlinx.serialization.descriptors.SerialDescriptor
import kotlinx.serialization.encoding.Decoder
import kotlinx.serialization.encoding.Encoder
import kotlinx.serialization.json.Json
import java.time.Instant
import java.time.format.DateTimeParseException

/** The JSON dialect of every message and file: writers emit every key, and readers ignore unknown keys. */
val WatchJson: Json =
    Json {
        encodeDefaults = true
        ignoreUnknownKeys = true
    }

inline fun <reified T> encodeJson(value: T): ByteArray = WatchJson.encodeToString(value).encodeToByteArray()

/** @throws IllegalArgumentException when [json] is malformed or fails the validation in [T]'s constructor */
inline fun <reified T> decodeJson(json: String): T =
    try {
        WatchJson.decodeFromString<T>(json)
    } catch (error: IndexOutOfBoundsException) {
        // kotlinx.serialization 1.8 throws this when the input ends inside a quoted number, such as a map key.
        throw SerializationException("unexpected end of the JSON input", error)
    }

inline fun <reified T> decodeJsonOrNull(json: String): T? =
    try {
        decodeJson<T>(json)
    } catch (_: IllegalArgumentException) {
        null
    }

/** Reads only the version of a message or file, whose other keys depend on it. */
@Serializable
class Versioned(
    val version: Int,
)

typealias IsoInstant =
    @Serializable(InstantSerializer::class)
    Instant

object InstantSerializer : KSerializer<Instant> {
    override val descriptor: SerialDescriptor = PrimitiveSerialDescriptor("java.time.Instant", PrimitiveKind.STRING)

    override fun serialize(
        encoder: Encoder,
        value: Instant,
    ): Unit = encoder.encodeString(Instant.ofEpochMilli(value.toEpochMilli()).toString())

    override fun deserialize(decoder: Decoder): Instant =
        try {
            Instant.parse(decoder.decodeString())
        } catch (error: DateTimeParseException) {
            throw SerializationException("expected an ISO 8601 instant, received ${error.parsedString}", error)
        }
}
