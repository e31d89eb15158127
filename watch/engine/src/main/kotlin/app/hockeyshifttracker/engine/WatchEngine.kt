package app.hockeyshifttracker.engine

import app.hockeyshifttracker.engine.games.GameStore
import app.hockeyshifttracker.engine.ports.Clock
import app.hockeyshifttracker.engine.ports.WatchPorts
import app.hockeyshifttracker.engine.recorder.GameRecorder
import app.hockeyshifttracker.engine.settings.SettingsStore
import app.hockeyshifttracker.engine.sync.ForceSync
import app.hockeyshifttracker.engine.sync.Outbox
import app.hockeyshifttracker.engine.sync.PhoneMessageHandler
import app.hockeyshifttracker.engine.sync.StatusSender
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.launch
import java.util.UUID

/**
 * The composition root; one per process. The constructor reads the stored files, so that every state is correct at
 * once, and resumes an interrupted game.
 *
 * [scope] must have a single thread. The services may be called from any thread: their commands run on that one.
 */
class WatchEngine(
    scope: CoroutineScope,
    ports: WatchPorts,
    generateGameId: () -> String = { UUID.randomUUID().toString() },
) {
    val clock: Clock = ports.clock
    val settings: SettingsStore = SettingsStore(scope, ports.clock, ports.files)
    val games: GameStore = GameStore(ports.files)
    val outbox: Outbox = Outbox(scope, ports.files, ports.phone)
    val forceSync: ForceSync = ForceSync(scope, outbox, ports.phone, ports.syncWakeLock)
    val recorder: GameRecorder = GameRecorder(scope, ports, settings.state, games, outbox, generateGameId)
    private val statusSender = StatusSender(ports.phone, recorder.state, settings.state, outbox.pendingGameIds)
    val phoneMessages: PhoneMessageHandler = PhoneMessageHandler(scope, ports.files, settings, games, outbox, statusSender)

    init {
        // Last, because until here the constructor's thread is the only one that accesses the services.
        recorder.continueRecoveredGame()
        scope.launch { outbox.runSendLoop() }
        scope.launch { statusSender.observeChanges() }
        scope.launch { statusSender.runSendLoop() }
    }
}
