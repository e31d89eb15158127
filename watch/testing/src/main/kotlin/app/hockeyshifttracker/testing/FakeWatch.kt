package app.hockeyshifttracker.testing

import app.hockeyshifttracker.engine.WatchEngine
import app.hockeyshifttracker.engine.messages.PHONE_STATE_PATH
import app.hockeyshifttracker.engine.ports.FileStore
import app.hockeyshifttracker.engine.ports.WatchPorts
import app.hockeyshifttracker.testing.recording.Recording
import kotlinx.coroutines.CoroutineExceptionHandler
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.ExperimentalCoroutinesApi
import kotlinx.coroutines.async
import kotlinx.coroutines.cancel
import kotlinx.coroutines.test.TestCoroutineScheduler
import kotlinx.coroutines.test.UnconfinedTestDispatcher
import java.time.Instant
import java.util.UUID

/**
 * The real engine on fake ports and virtual time. Commands take effect immediately. Use it from one thread.
 *
 * @param fileStore replaces [files] as the engine's storage
 */
@OptIn(ExperimentalCoroutinesApi::class)
class FakeWatch(
    startedAt: Instant = Instant.parse("2027-01-09T19:15:00Z"),
    fileStore: FileStore? = null,
) {
    private val scheduler = TestCoroutineScheduler()
    private var uncaughtError: Throwable? = null
    private var gameCount = 0

    val clock: FakeClock = FakeClock(startedAt) { scheduler.currentTime }
    val sensors: FakeSensors = FakeSensors(clock) { scheduler.currentTime }
    val vibrator: FakeVibrator = FakeVibrator(clock)
    val phone: FakePhoneConnection = FakePhoneConnection()
    val recordingWakeLock: FakeWakeLock = FakeWakeLock()
    val syncWakeLock: FakeWakeLock = FakeWakeLock()
    val files: FakeFileStore = FakeFileStore()
    private val ports = WatchPorts(clock, sensors, vibrator, phone, recordingWakeLock, syncWakeLock, fileStore ?: files)

    /** The scope and the engine of the current process. */
    var scope: CoroutineScope = createScope()
        private set
    var engine: WatchEngine = WatchEngine(scope, ports, ::generateGameId)
        private set

    /** Advances virtual time and delivers sensor events on the way. Rethrows an exception of any coroutine in [scope]. */
    fun advanceBy(durationMs: Long) {
        val endMs = scheduler.currentTime + durationMs
        while (scheduler.currentTime < endMs) {
            val nextBatchMs = (scheduler.currentTime / sensors.batchIntervalMs + 1) * sensors.batchIntervalMs
            scheduler.advanceTimeBy(minOf(nextBatchMs, endMs) - scheduler.currentTime)
            if (scheduler.currentTime == nextBatchMs) sensors.deliverBatch()
            scheduler.runCurrent()
        }
        uncaughtError?.let { throw it }
    }

    /** Time 0 of [recording] is now. */
    fun load(recording: Recording): Unit = sensors.load(recording)

    fun play(recording: Recording) {
        load(recording)
        advanceBy(recording.durationMs)
    }

    /** Presses Start, plays [recording] and presses End. */
    fun recordGame(recording: Recording) {
        engine.recorder.start()
        play(recording)
        engine.recorder.end()
        uncaughtError?.let { throw it }
    }

    /** Returns the watch's reply. */
    fun receivePhoneState(json: String): String? =
        scope.async { engine.phoneMessages.handleRequest(PHONE_STATE_PATH, json.encodeToByteArray()) }.getCompleted()?.decodeToString()

    fun restartProcess(downtimeMs: Long = 0) {
        killProcess(downtimeMs)
        startProcess()
    }

    fun reboot(downtimeMs: Long) {
        killProcess(downtimeMs)
        clock.reboot()
        startProcess()
    }

    private fun killProcess(downtimeMs: Long) {
        scope.cancel()
        sensors.stop()
        recordingWakeLock.release()
        syncWakeLock.release()
        scheduler.advanceTimeBy(downtimeMs)
    }

    private fun startProcess() {
        scope = createScope()
        engine = WatchEngine(scope, ports, ::generateGameId)
    }

    private fun createScope(): CoroutineScope =
        CoroutineScope(UnconfinedTestDispatcher(scheduler) + CoroutineExceptionHandler { _, error -> uncaughtError = error })

    private fun generateGameId(): String = UUID.nameUUIDFromBytes("${clock.wallTime} ${gameCount++}".encodeToByteArray()).toString()
}
