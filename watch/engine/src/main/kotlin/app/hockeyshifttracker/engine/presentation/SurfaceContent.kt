package app.hockeyshifttracker.engine.presentation

data class QuickStartTileContent(
    val title: String,
    val caption: String,
    val isGameActive: Boolean,
    val contentDescription: String,
)

data class SummaryTileContent(
    val title: String,
    /** The time on ice; null when there is no game yet. */
    val headline: String?,
    val caption: String,
    val contentDescription: String,
)

/** The content of both the short-text and the ranged-value complication. */
data class ComplicationContent(
    val title: String,
    /** Shown when [timerStartEpochMs] is null. */
    val text: String,
    /** The instant from which the watch face counts up without further updates. */
    val timerStartEpochMs: Long?,
    /** The static value, within 0..[progressMaxSec]. */
    val progressSec: Float,
    val progressMaxSec: Float,
    /** Whether the value follows the timer, on a watch that supports dynamic values. */
    val isProgressRunning: Boolean,
    val contentDescription: String,
) {
    companion object {
        /** The example in the watch face editor. */
        val PREVIEW = ComplicationContent("Ice", "0:32", null, 32f, 45f, false, "Shift time")
    }
}

data class OngoingActivityContent(
    val title: String,
    val text: String,
    val timerStartEpochMs: Long?,
)
