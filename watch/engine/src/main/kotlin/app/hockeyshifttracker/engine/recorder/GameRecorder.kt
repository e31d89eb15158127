package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.CommandQueue
import app.hockeyshifttracker.engine.detection.refineShifts
import app.hockeyshifttracker.engine.games.GameStore
import app.hockeyshifttracker.engine.journal.Checkpoint
import app.hockeyshifttracker.engine.journal.JOURNAL_VERSION
import app.hockeyshifttracker.engine.journal.Journal
import app.hockeyshifttracker.engine.journal.JournalHeader
import app.hockeyshifttracker.engine.journal.readJournals
import app.hockeyshifttracker.engine.model.MAX_GAME_DURATION_SEC
import app.hockeyshifttracker.engine.ports.WatchPorts
import app.hockeyshifttracker.engine.settings.Settings
import app.hockeyshifttracker.engine.sync.Outbox
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.delay
import kotlinx.coroutines.flow.MutableStateFlow
import kotlinx.coroutines.flow.StateFlow
import kotlinx.coroutines.launch
import kotlinx.coroutines.withTimeoutOrNull
import java.time.temporal.ChronoUnit

private const val SENSOR_FLUSH_TIMEOUT_MS = 2_000L

/** Time to save a game that ends at the duration limit. */
private const val WAKE_LOCK_MARGIN_MS = 30_000L

/** The life cycle of a game. A command that does not apply to the current state does nothing. */
class GameRecorder internal constructor(
    private val scope: CoroutineScope,
    private val ports: WatchPorts,
    private val settings: StateFlow<Settings>,
    private val games: GameStore,
    private val outbox: Outbox,
    private val generateGameId: () -> String,
) {
    private val commands = CommandQueue(scope)
    private var activeSession: GameSession? = null
    private val mutableState = MutableStateFlow<RecorderState>(RecorderState.Idle)
    val state: StateFlow<RecorderState> = mutableState

    init {
        recoverJournals()
    }

    fun start(): Unit =
        commands.submitCommand {
            if (activeSession == null) {
                val session = createSession(createEmptyJournal(), isRecovered = false)
                activeSession = session
                startRecording(session)
                launchTicker(session)
            }
        }

    fun pause(): Unit = submitSessionCommand { stopRecording(it) }

    fun resume(): Unit = submitSessionCommand { if (it.isPaused && it.findAutomaticEndReason() == null) startRecording(it) }

    fun end(): Unit = submitSessionCommand { endGame(it, EndReason.PLAYER) }

    /** Deletes a game that has no shift. A game that has one after the final refinement is ended and kept. */
    fun discard(): Unit =
        submitSessionCommand { session ->
            stopRecording(session)
            if (refineShifts(session.samples).isEmpty()) {
                ports.files.delete(session.header.fileName)
                activeSession = null
                mutableState.value = RecorderState.Idle
            } else {
                endGame(session, EndReason.PLAYER)
            }
        }

    fun dismissEndedGame(): Unit = commands.submitCommand { if (activeSession == null) mutableState.value = RecorderState.Idle }

    /** Restarts the sensors for the game that the constructor recovered, if any. */
    internal fun continueRecoveredGame(): Unit =
        submitSessionCommand { session ->
            if (!session.isPaused) startRecording(session)
            launchTicker(session)
        }

    /** Besides the interrupted game, a journal remains for each game whose End was interrupted or found storage full. */
    private fun recoverJournals() {
        val (queuedJournals, journals) = readJournals(ports.files).partition { it.header.id in outbox.pendingGameIds.value }
        // The queued message may hold seconds that its journal lacks, so it must not be created again.
        for (journal in queuedJournals) ports.files.delete(journal.header.fileName)
        val endedGameIds = games.recentGames.value.map { it.id }
        for (journal in journals) {
            val session = createSession(journal, isRecovered = true)
            val hasEnded = journal.header.id in endedGameIds || journal != journals.last()
            val endReason = if (hasEnded) EndReason.PLAYER else session.findAutomaticEndReason()
            if (endReason == null) {
                activeSession = session
                session.targetAlert.markAlerted(publishLiveGame(session))
            } else {
                saveGame(session, endReason)
            }
        }
    }

    /** Publishes the resulting state, and releases the wake lock unless the game is still recording. */
    private fun submitSessionCommand(command: suspend (GameSession) -> Unit): Unit =
        commands.submitCommand {
            activeSession?.let { command(it) }
            activeSession?.let(::publishLiveGame)
            if (activeSession?.isPaused != false) ports.recordingWakeLock.release()
        }

    private fun createEmptyJournal(): Journal {
        val header =
            JournalHeader(JOURNAL_VERSION, generateGameId(), ports.clock.wallTime.truncatedTo(ChronoUnit.MILLIS), ports.clock.utcOffsetMin)
        return Journal(header, Checkpoint(ports.clock.createAnchor(elapsedMs = 0), isPaused = false, resumedAtSec = 0), emptyList())
    }

    private fun createSession(
        journal: Journal,
        isRecovered: Boolean,
    ): GameSession = GameSession(journal, isRecovered, settings.value.heightCm, ports, ::handleSecondsRecorded)

    private fun launchTicker(session: GameSession) {
        scope.launch {
            while (activeSession == session) {
                delay(MS_PER_SEC - session.clock.elapsedMs % MS_PER_SEC)
                submitSessionCommand { if (it == session) handleTick(session) }
            }
        }
    }

    private suspend fun handleTick(session: GameSession) {
        session.handleTick()
        session.findAutomaticEndReason()?.let { endGame(session, it) }
    }

    private fun handleSecondsRecorded(session: GameSession) {
        if (session.isPaused) return
        val pattern = session.targetAlert.takeDuePattern(publishLiveGame(session), session.shifts.isAlertAllowed)
        if (pattern != null && settings.value.hapticOn) ports.vibrator.vibrate(pattern)
    }

    private fun publishLiveGame(session: GameSession): LiveGame =
        session.createLiveGame(settings.value.targetShiftSec).also { mutableState.value = RecorderState.Active(it) }

    private fun startRecording(session: GameSession) {
        ports.recordingWakeLock.acquire(MAX_GAME_DURATION_SEC * MS_PER_SEC - session.clock.elapsedMs + WAKE_LOCK_MARGIN_MS)
        session.startRecording()
        ports.sensors.start(session)
        publishLiveGame(session)
    }

    private suspend fun stopRecording(session: GameSession) {
        if (session.isPaused) return
        withTimeoutOrNull(SENSOR_FLUSH_TIMEOUT_MS) { ports.sensors.flush() }
        ports.sensors.stop()
        session.stopRecording()
    }

    private suspend fun endGame(
        session: GameSession,
        reason: EndReason,
    ) {
        stopRecording(session)
        activeSession = null
        saveGame(session, reason)
    }

    private fun saveGame(
        session: GameSession,
        reason: EndReason,
    ) {
        val message = createGameMessage(session.header, session.samples, settings.value.targetShiftSec, reason)
        val game = message.toRecentGame()
        games.mergeGames(listOf(game))
        val journalFileName = session.header.fileName
        outbox.enqueueGame(message) {
            ports.files.delete(journalFileName)
            games.retryFailedWrite()
        }
        mutableState.value = RecorderState.Ended(game, reason)
    }
}
