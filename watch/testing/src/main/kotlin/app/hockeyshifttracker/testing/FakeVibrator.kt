package app.hockeyshifttracker.testing

import app.hockeyshifttracker.engine.ports.Clock
import app.hockeyshifttracker.engine.ports.VibrationPattern
import app.hockeyshifttracker.engine.ports.Vibrator

class FakeVibrator(
    private val clock: Clock,
) : Vibrator {
    data class Vibration(
        val monotonicMs: Long,
        val pattern: VibrationPattern,
    )

    val vibrations: MutableList<Vibration> = mutableListOf()

    override fun vibrate(pattern: VibrationPattern) {
        vibrations += Vibration(clock.monotonicMs, pattern)
    }
}
