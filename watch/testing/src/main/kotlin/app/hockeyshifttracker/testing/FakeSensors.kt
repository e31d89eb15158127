package app.hockeyshifttracker.testing

import app.hockeyshifttracker.engine.ports.Clock
import app.hockeyshifttracker.engine.ports.SensorListener
import app.hockeyshifttracker.engine.ports.Sensors
import app.hockeyshifttracker.engine.signal.SensorEventSink
import app.hockeyshifttracker.testing.recording.Recording
import kotlinx.coroutines.delay

/** Delivers the events of a recording as virtual time passes. Events that occur while it is stopped are lost. */
class FakeSensors(
    private val clock: Clock,
    private val getVirtualTimeMs: () -> Long,
) : Sensors {
    private var recording: Recording? = null
    private var recordingStartMs = 0L
    private var deliveredUntilMs = 0L
    private val bufferedHeartRates = mutableListOf<Pair<Long, Int>>()

    /** Null while stopped. */
    var listener: SensorListener? = null
        private set

    /** The time between two batches of events. */
    var batchIntervalMs: Long = 200

    /** While true, heart rates wait for [flush], as they do on a watch whose screen is off. */
    var isHeartRateBuffered: Boolean = false

    var flushLatencyMs: Long = 0

    val isStarted: Boolean get() = listener != null

    /** Time 0 of [recording] is now. */
    fun load(recording: Recording) {
        this.recording = recording
        recordingStartMs = getVirtualTimeMs()
        deliveredUntilMs = 0
    }

    /** Delivers the events up to and including the current millisecond. */
    fun deliverBatch() {
        val nowMs = getVirtualTimeMs() - recordingStartMs
        val fromMs = deliveredUntilMs
        deliveredUntilMs = nowMs + 1
        listener?.let { recording?.replay(Forwarder(it, clock.monotonicMs - nowMs), fromMs, deliveredUntilMs) }
    }

    override fun start(listener: SensorListener) {
        deliveredUntilMs = getVirtualTimeMs() - recordingStartMs
        this.listener = listener
    }

    override suspend fun flush() {
        delay(flushLatencyMs)
        deliverBatch()
        bufferedHeartRates.forEach { (monotonicMs, bpm) -> listener?.onHeartRate(monotonicMs, bpm) }
        bufferedHeartRates.clear()
    }

    override fun stop() {
        listener = null
        bufferedHeartRates.clear()
    }

    private inner class Forwarder(
        private val listener: SensorListener,
        private val startMonotonicMs: Long,
    ) : SensorEventSink {
        override fun addAcceleration(
            timeMs: Long,
            magnitudeMps2: Double,
        ): Unit = listener.onAcceleration(startMonotonicMs + timeMs, magnitudeMps2)

        override fun addStep(timeMs: Long): Unit = listener.onStep(startMonotonicMs + timeMs)

        override fun addHeartRate(
            timeMs: Long,
            bpm: Int,
        ) {
            val monotonicMs = startMonotonicMs + timeMs
            if (isHeartRateBuffered) bufferedHeartRates += monotonicMs to bpm else listener.onHeartRate(monotonicMs, bpm)
        }
    }
}
