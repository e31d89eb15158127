package app.hockeyshifttracker.engine.presentation

import app.hockeyshifttracker.engine.settings.TARGET_SHIFT_OPTIONS_SEC
import app.hockeyshifttracker.engine.settings.Units
import app.hockeyshifttracker.engine.sync.ForceSyncState

private const val NO_TARGET_LABEL = "Off"

internal fun createSettingsState(snapshot: EngineSnapshot): SettingsState =
    SettingsState(
        target = formatTarget(snapshot.settings.targetShiftSec),
        isHapticOn = snapshot.settings.hapticOn,
        units =
            when (snapshot.settings.units) {
                Units.METRIC -> "Metric"
                Units.IMPERIAL -> "Imperial"
            },
        syncStatus = describeSyncStatus(snapshot.forceSyncState, snapshot.pendingGameIds.size),
    )

/** A game that ended after a successful sync replaces that sync's result. */
private fun describeSyncStatus(
    state: ForceSyncState,
    pendingGameCount: Int,
): String =
    when (state) {
        ForceSyncState.Idle -> describePendingGames(pendingGameCount) ?: "Nothing to sync"
        is ForceSyncState.Sent -> describePendingGames(pendingGameCount) ?: createSyncState(state).message
        else -> createSyncState(state).message
    }

internal fun createTargetPickerState(selectedTargetSec: Int?): TargetPickerState =
    TargetPickerState(
        TARGET_SHIFT_OPTIONS_SEC.map { targetSec ->
            TargetOption(
                targetShiftSec = targetSec,
                label = targetSec?.toString() ?: NO_TARGET_LABEL,
                description = targetSec?.let { formatCount(it, "second") } ?: NO_TARGET_LABEL,
                isSelected = targetSec == selectedTargetSec,
            )
        },
    )

internal fun createSyncState(state: ForceSyncState): SyncState =
    when (state) {
        // The engine runs on another thread, so it can still be idle when the screen opens.
        ForceSyncState.Idle, ForceSyncState.WaitingForPhone -> SyncState(SyncPhase.RUNNING, "Looking for your phone…", 0f)
        is ForceSyncState.Sending ->
            SyncState(
                phase = SyncPhase.RUNNING,
                message = "Sending…\n${state.sentCount} of ${state.totalCount} sent",
                progress = state.sentCount.toFloat() / state.totalCount.coerceAtLeast(1),
            )
        is ForceSyncState.Sent -> SyncState(SyncPhase.SUCCEEDED, "Sent ${formatCount(state.gameCount, "game")}", 1f)
        ForceSyncState.Failed -> SyncState(SyncPhase.FAILED, "Failed — phone not reachable", 0f)
    }

internal fun formatTarget(targetShiftSec: Int?): String = if (targetShiftSec == null) NO_TARGET_LABEL else "$targetShiftSec s"
