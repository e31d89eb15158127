package app.hockeyshifttracker.dev.desktop

import androidx.compose.runtime.getValue
import androidx.compose.runtime.mutableStateOf
import androidx.compose.runtime.setValue
import app.hockeyshifttracker.engine.presentation.PermissionChecker
import app.hockeyshifttracker.engine.presentation.SurfacePresenter
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.engine.presentation.WatchPresenter
import app.hockeyshifttracker.engine.recorder.RecorderState
import app.hockeyshifttracker.testing.FakeWatch
import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.testing.recording.Recording
import app.hockeyshifttracker.testing.recording.SensorEvent
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.delay
import kotlinx.coroutines.launch
import java.time.Instant
import java.time.ZoneOffset
import java.time.format.DateTimeFormatter

private const val API_LEVEL = 36
private const val FRAME_INTERVAL_MS = 100L
private const val VIBRATION_INDICATOR_DURATION_MS = 600L

enum class WatchView(
    val label: String,
) {
    APP("App"),
    AMBIENT("Ambient"),
    QUICK_START_TILE("Start tile"),
    SUMMARY_TILE("Summary tile"),
    WATCH_FACE("Watch face"),
}

/**
 * Runs the real engine on fakes, and replays [recording] from the start of each game. The presenters run in [scope],
 * in real time, so that [speed] does not shorten the timeout of a confirmation.
 */
class Simulation(
    private val recording: Recording,
    initialSpeed: Int,
    isPhoneInRange: Boolean,
    private val scope: CoroutineScope,
) {
    private val watch = FakeWatch()
    var speed by mutableStateOf(initialSpeed)
    var view by mutableStateOf(WatchView.APP)
        private set
    var isPhoneInRange by mutableStateOf(isPhoneInRange)
    var arePermissionsGranted by mutableStateOf(true)
    var isVibrating by mutableStateOf(false)
        private set
    var now: Instant by mutableStateOf(watch.clock.wallTime)
        private set

    val presenter = WatchPresenter(watch.engine, PermissionChecker(API_LEVEL) { arePermissionsGranted }, scope)
    val surfaces = SurfacePresenter(watch.engine, scope)

    private val benchRecording = GameScript().sit(60).build().recording
    private var replayedGameId: String? = null
    private var remainingRecordingMs = 0L

    init {
        watch.phone.latencyMs = 1_000
        scope.launch { presenter.platformRequests.collect { presenter.dispatch(WatchAction.PermissionRequestFinished) } }
    }

    suspend fun runClock() {
        while (true) {
            advanceBy(FRAME_INTERVAL_MS * speed)
            delay(FRAME_INTERVAL_MS)
        }
    }

    fun formatTimeOfDay(): String =
        DateTimeFormatter.ofPattern("HH:mm").format(
            now.atOffset(
                ZoneOffset.ofTotalSeconds(
                    watch.clock.utcOffsetMin * 60,
                ),
            ),
        )

    fun showView(newView: WatchView) {
        view = newView
        if (newView == WatchView.AMBIENT) presenter.dispatch(WatchAction.ShowActiveGame)
    }

    fun openApp(action: WatchAction) {
        presenter.dispatch(action)
        view = WatchView.APP
    }

    private fun advanceBy(durationMs: Long) {
        val gameId = (watch.engine.recorder.state.value as? RecorderState.Active)?.game?.id
        if (gameId != null && gameId != replayedGameId) loadRecording(recording)
        // After the recording, the player stays on the bench.
        if (remainingRecordingMs <= 0) loadRecording(benchRecording)
        replayedGameId = gameId
        remainingRecordingMs -= durationMs

        val vibrationCount = watch.vibrator.vibrations.size
        watch.phone.isInRange = isPhoneInRange
        watch.advanceBy(durationMs)
        now = watch.clock.wallTime
        if (watch.vibrator.vibrations.size > vibrationCount) indicateVibration()
    }

    private fun loadRecording(newRecording: Recording) {
        val permittedEvents = newRecording.events.filter { arePermissionsGranted || it is SensorEvent.Acceleration }
        watch.load(Recording(permittedEvents))
        remainingRecordingMs = newRecording.durationMs
    }

    private fun indicateVibration() {
        scope.launch {
            isVibrating = true
            delay(VIBRATION_INDICATOR_DURATION_MS)
            isVibrating = false
        }
    }
}
