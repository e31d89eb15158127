package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.journal.ClockAnchor
import app.hockeyshifttracker.engine.ports.Clock

/** Time since the start of a game. It follows the monotonic clock, so a change of the wall clock has no effect. */
internal class GameClock(
    private val clock: Clock,
    anchor: ClockAnchor,
) {
    private val startMonotonicMs = clock.monotonicMs - anchor.elapsedMs - calculateMsSince(anchor)

    val elapsedMs: Long get() = toElapsedMs(clock.monotonicMs)

    fun toElapsedMs(monotonicMs: Long): Long = monotonicMs - startMonotonicMs

    fun createAnchor(): ClockAnchor = clock.createAnchor(elapsedMs)

    private fun calculateMsSince(anchor: ClockAnchor): Long {
        val isSameBoot = clock.bootId == anchor.bootId && clock.monotonicMs >= anchor.monotonicMs
        if (isSameBoot) return clock.monotonicMs - anchor.monotonicMs
        // Only the wall clock spans a reboot. The uptime is a lower bound, in case the wall clock was reset.
        return maxOf(clock.wallTime.toEpochMilli() - anchor.wallTimeMs, clock.monotonicMs)
    }
}

internal fun Clock.createAnchor(elapsedMs: Long): ClockAnchor = ClockAnchor(bootId, monotonicMs, wallTime.toEpochMilli(), elapsedMs)
