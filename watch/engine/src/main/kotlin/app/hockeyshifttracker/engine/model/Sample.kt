package app.hockeyshifttracker.engine.model

/**
 * One second of a game. In a list of samples, the index is the second since the start of the game.
 *
 * @property motionMg mean absolute deviation of the acceleration magnitude; null when the second was not recorded
 * @property cadenceSpm strides per minute
 * @property speedMps estimated skating speed, on the bench too
 * @property heartRateBpm 30..230, or null when missing
 * @property smoothnessPercent share of the motion that lies in the frequency band of strides; not in the game message
 * @property regularityPercent how closely the last seconds repeat at a stride's period; not in the game message
 * @property swingPercent mean magnitude above gravity, as a share of the motion; not in the game message
 */
data class Sample(
    val motionMg: Double?,
    val cadenceSpm: Int = 0,
    val speedMps: Double = 0.0,
    val heartRateBpm: Int? = null,
    val smoothnessPercent: Int = 0,
    val regularityPercent: Int = 0,
    val swingPercent: Int = 0,
) {
    val isRecorded: Boolean get() = motionMg != null

    companion object {
        /** A second of a pause, a sensor gap or a reboot: neither ice nor bench. */
        val UNRECORDED = Sample(motionMg = null)
    }
}
