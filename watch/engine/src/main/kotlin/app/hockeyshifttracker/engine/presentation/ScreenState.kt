package app.hockeyshifttracker.engine.presentation

data class WatchUiState(
    val screen: ScreenState,
    /** The screen below [screen] on the back stack; null on Home, where back closes the activity. */
    val previousScreen: ScreenState?,
    val ambient: AmbientState,
)

sealed interface ScreenState {
    /** Identifies the screen across updates of its content, so that it keeps its scroll position. */
    val key: String
}

/** A formatted number with its unit, and the phrase that a screen reader says for both. */
data class Measurement(
    val value: String,
    val unit: String,
    val description: String,
)

/** A shift's position on the shift strip, as fractions of the strip's width. */
data class StripSegment(
    val startFraction: Float,
    val endFraction: Float,
)

data class GameCardState(
    val gameId: String,
    val title: String,
    val timeOnIce: String,
    val shiftCount: Measurement,
    val strip: List<StripSegment>,
    val description: String,
)

data class HomeState(
    /** Describes the game in progress; null when there is none. */
    val activeGameText: String?,
    val lastGame: GameCardState?,
    val pendingGamesText: String?,
    val notices: List<Notice>,
) : ScreenState {
    override val key = "home"
}

enum class Notice(
    val title: String,
    val message: String,
) {
    STORAGE_FULL("Storage full", "Still recording, but not saving. Free up space."),
    MOTION_MISSING("No motion", "The sensor is silent. Try Pause, then Resume."),
    INVALID_PHONE_MESSAGE("Sync problem", "Can’t read phone data. Reopen the phone app."),
    NEWER_PHONE_APP("Update app", "Update the watch app to sync with your phone."),
}

data class NoticeState(
    val notice: Notice,
) : ScreenState {
    override val key = "notice"
}

data class PermissionState(
    val isDenied: Boolean,
) : ScreenState {
    override val key = if (isDenied) "permission-denied" else "permission-rationale"
}

/** The two pages of a game in progress. */
data class GameState(
    val live: LiveState,
    val controls: ControlsState,
) : ScreenState {
    override val key = "game"
}

enum class LivePhase { BEFORE_FIRST_SHIFT, ON_ICE, PAST_TARGET, BENCH, PAUSED }

data class LiveState(
    val phase: LivePhase,
    val badge: String,
    val timer: Measurement,
    /** The shift's progress toward the target, from 0 to 1; null without a target. */
    val targetProgress: Float?,
    val heartRate: Measurement,
    /** The speed on the ice, and the last shift's length on the bench. */
    val detail: Measurement,
    val distance: Measurement,
    val timeOverTarget: Measurement?,
    val notice: Notice?,
)

data class ControlsState(
    val timeOnIce: Measurement,
    val isPaused: Boolean,
)

enum class Confirmation { END_GAME, DISCARD_EMPTY_GAME }

data class ConfirmationState(
    val confirmation: Confirmation,
    val isConfirmEnabled: Boolean,
) : ScreenState {
    override val key = "confirmation-$confirmation"
}

/** [value] is null when the score cannot be calculated, and [missingReason] then says why. */
data class ScoreState(
    val label: String,
    val value: Int?,
    val missingReason: String?,
)

data class SummaryState(
    val date: String,
    val timeOnIce: Measurement,
    val strip: List<StripSegment>,
    val shiftCount: Measurement,
    val averageShift: Measurement,
    val distance: Measurement,
    val averageSpeed: Measurement,
    val recovery: ScoreState,
    val pace: ScoreState,
    val isSynced: Boolean,
) : ScreenState {
    override val key = "summary"
}

data class RecentGamesState(
    val games: List<GameCardState>,
) : ScreenState {
    override val key = "recent-games"
}

data class SettingsState(
    val target: String,
    val isHapticOn: Boolean,
    val units: String,
    val syncStatus: String,
) : ScreenState {
    override val key = "settings"
}

data class TargetOption(
    val targetShiftSec: Int?,
    val label: String,
    val description: String,
    val isSelected: Boolean,
)

data class TargetPickerState(
    val options: List<TargetOption>,
) : ScreenState {
    override val key = "target-picker"
}

enum class SyncPhase { RUNNING, SUCCEEDED, FAILED }

data class SyncState(
    val phase: SyncPhase,
    val message: String,
    val progress: Float,
) : ScreenState {
    override val key = "sync"
}

/** Ambient mode refreshes once a minute, so it shows no timer and no heart rate. */
data class AmbientState(
    val title: String,
    val minutesOnIce: Measurement?,
    val shiftCount: String?,
)
