package app.hockeyshifttracker.testing

import app.hockeyshifttracker.engine.ports.WakeLock

/** Never times out by itself, so that a test detects a missing [release]. */
class FakeWakeLock : WakeLock {
    /** Null when not held. */
    var timeoutMs: Long? = null
        private set

    val isHeld: Boolean get() = timeoutMs != null

    override fun acquire(timeoutMs: Long) {
        this.timeoutMs = timeoutMs
    }

    override fun release() {
        timeoutMs = null
    }
}
