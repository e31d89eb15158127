package app.hockeyshifttracker.engine.messages

import app.hockeyshifttracker.engine.model.IsoInstant
import app.hockeyshifttracker.engine.settings.Preferences
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

@Serializable
data class StatusMessage(
    val version: Int,
    val state: State,
    val game: Game?,
    val pendingGameCount: Int,
    val preferences: Preferences,
) {
    @Serializable
    enum class State {
        @SerialName("idle")
        IDLE,

        @SerialName("live")
        LIVE,

        @SerialName("paused")
        PAUSED,

        @SerialName("ended")
        ENDED,
    }

    @Serializable
    data class Game(
        val id: String,
        val startedAt: IsoInstant,
        val shiftCount: Int,
        val toiSec: Int,
    )
}
