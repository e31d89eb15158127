package app.hockeyshifttracker.engine.messages

import app.hockeyshifttracker.engine.games.RecentGame
import app.hockeyshifttracker.engine.settings.Preferences
import kotlinx.serialization.Serializable

private val HEIGHT_RANGE_CM = 100.0..250.0

@Serializable
data class PhoneStateMessage(
    val version: Int,
    val heightCm: Double?,
    val preferences: Preferences,
    val recentGames: List<RecentGame>,
    val deletedGameIds: List<String>,
) {
    init {
        require(version == MESSAGE_VERSION) { "version must be $MESSAGE_VERSION, received $version" }
        require(heightCm == null || heightCm in HEIGHT_RANGE_CM) { "heightCm must be in $HEIGHT_RANGE_CM, received $heightCm" }
    }
}
