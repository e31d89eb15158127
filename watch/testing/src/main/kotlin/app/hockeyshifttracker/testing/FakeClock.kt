package app.hockeyshifttracker.testing

import app.hockeyshifttracker.engine.ports.Clock
import java.time.Instant

private const val INITIAL_UPTIME_MS = 5_000_000L

/** A clock that advances with [getVirtualTimeMs], which starts at 0. */
class FakeClock(
    private var initialWallTime: Instant,
    private val getVirtualTimeMs: () -> Long,
) : Clock {
    private var bootVirtualTimeMs = -INITIAL_UPTIME_MS

    override val monotonicMs: Long get() = getVirtualTimeMs() - bootVirtualTimeMs
    override val wallTime: Instant get() = initialWallTime.plusMillis(getVirtualTimeMs())
    override var utcOffsetMin: Int = 60
    override var bootId: Int = 1
        private set

    fun shiftWallTime(offsetMs: Long) {
        initialWallTime = initialWallTime.plusMillis(offsetMs)
    }

    fun reboot() {
        bootId++
        bootVirtualTimeMs = getVirtualTimeMs()
    }
}
