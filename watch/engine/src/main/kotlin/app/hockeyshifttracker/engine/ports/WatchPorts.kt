package app.hockeyshifttracker.engine.ports

import java.io.IOException
import java.time.Instant

/** Everything that the engine needs from the device. */
class WatchPorts(
    val clock: Clock,
    val sensors: Sensors,
    val vibrator: Vibrator,
    val phone: PhoneConnection,
    val recordingWakeLock: WakeLock,
    val syncWakeLock: WakeLock,
    val files: FileStore,
)

interface Clock {
    /** Time since boot, deep sleep included. Sensor timestamps use the same base. */
    val monotonicMs: Long
    val wallTime: Instant
    val utcOffsetMin: Int

    /** Differs after each reboot. [monotonicMs] values are comparable only under one [bootId]. */
    val bootId: Int
}

interface Sensors {
    /** Starts the sensors that exist and are permitted. Calls [listener] on the engine's thread. Never throws. */
    fun start(listener: SensorListener)

    /** Returns once the events that are buffered in hardware have been delivered. */
    suspend fun flush()

    fun stop()
}

interface SensorListener {
    /** [magnitudeMps2] includes gravity. */
    fun onAcceleration(
        monotonicMs: Long,
        magnitudeMps2: Double,
    )

    fun onStep(monotonicMs: Long)

    fun onHeartRate(
        monotonicMs: Long,
        bpm: Int,
    )
}

fun interface Vibrator {
    fun vibrate(pattern: VibrationPattern)
}

/** [timingsMs] alternates between off and on, starting with off. */
enum class VibrationPattern(
    val timingsMs: List<Long>,
) {
    TARGET_REACHED(listOf(0, 250, 150, 250)),
    REMINDER(listOf(0, 250)),
}

/** Not reference counted: one [release] undoes any number of [acquire] calls, and is a no-op when not held. */
interface WakeLock {
    fun acquire(timeoutMs: Long)

    fun release()
}

interface PhoneConnection {
    /** Whether a phone with the app is directly connected. Never throws. */
    suspend fun isNearby(): Boolean

    /**
     * Returns the nearby phone's reply.
     *
     * @throws IOException on any failure, also when no phone is nearby
     */
    suspend fun sendRequest(
        path: String,
        payload: ByteArray,
    ): ByteArray
}
