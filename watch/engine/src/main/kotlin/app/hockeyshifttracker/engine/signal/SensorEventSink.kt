package app.hockeyshifttracker.engine.signal

/** Receives raw sensor events. `timeMs` counts from the start of the game; each sensor delivers in time order. */
interface SensorEventSink {
    /** [magnitudeMps2] includes gravity. */
    fun addAcceleration(
        timeMs: Long,
        magnitudeMps2: Double,
    )

    fun addStep(timeMs: Long)

    fun addHeartRate(
        timeMs: Long,
        bpm: Int,
    )
}
