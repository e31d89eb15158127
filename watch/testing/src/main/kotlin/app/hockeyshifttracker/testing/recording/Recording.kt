package app.hockeyshifttracker.testing.recording

import app.hockeyshifttracker.engine.signal.SensorEventSink

/** One raw sensor event; [timeMs] counts from the start of its recording. */
sealed interface SensorEvent {
    val timeMs: Long

    fun sendTo(sink: SensorEventSink)

    data class Acceleration(
        override val timeMs: Long,
        val magnitudeMps2: Double,
    ) : SensorEvent {
        override fun sendTo(sink: SensorEventSink) = sink.addAcceleration(timeMs, magnitudeMps2)
    }

    data class Step(
        override val timeMs: Long,
    ) : SensorEvent {
        override fun sendTo(sink: SensorEventSink) = sink.addStep(timeMs)
    }

    data class HeartRate(
        override val timeMs: Long,
        val bpm: Int,
    ) : SensorEvent {
        override fun sendTo(sink: SensorEventSink) = sink.addHeartRate(timeMs, bpm)
    }
}

/** The raw events of one game, in time order. By default it lasts until the end of its last event's second. */
class Recording(
    val events: List<SensorEvent>,
    val durationMs: Long = events.lastOrNull()?.let { (it.timeMs / 1000 + 1) * 1000 } ?: 0,
) {
    /** Sends the events whose time is in [fromMs, untilMs) to [sink]. */
    fun replay(
        sink: SensorEventSink,
        fromMs: Long = 0,
        untilMs: Long = Long.MAX_VALUE,
    ) {
        for (index in countEventsBefore(fromMs) until countEventsBefore(untilMs)) events[index].sendTo(sink)
    }

    // The comparison never reports a match, so the search returns the inverted insertion point.
    private fun countEventsBefore(timeMs: Long): Int = events.binarySearch { if (it.timeMs < timeMs) -1 else 1 }.inv()
}
