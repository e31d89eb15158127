package app.hockeyshifttracker.engine.messages

import app.hockeyshifttracker.engine.analysis.GameAnalysis
import app.hockeyshifttracker.engine.analysis.analyzeGame
import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.IsoInstant
import app.hockeyshifttracker.engine.model.requireValidShifts
import kotlinx.serialization.Serializable

@Serializable
data class GameMessage(
    val version: Int,
    val id: String,
    val startedAt: IsoInstant,
    val utcOffsetMin: Int,
    val durationSec: Int,
    val targetShiftSec: Int?,
    val detectorVersion: Int,
    val shifts: List<Interval>,
    val samples: SampleColumns,
) {
    init {
        require(version == MESSAGE_VERSION) { "version must be $MESSAGE_VERSION, received $version" }
        requireValidShifts(shifts, durationSec)
    }

    /** @throws IllegalArgumentException when a column of [samples] is not Base64 of [durationSec] bytes */
    fun analyze(): GameAnalysis = analyzeGame(shifts, samples.decode(durationSec), targetShiftSec)
}
