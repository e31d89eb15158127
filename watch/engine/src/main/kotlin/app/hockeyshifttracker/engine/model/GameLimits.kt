package app.hockeyshifttracker.engine.model

const val MAX_GAME_DURATION_SEC = 14_400

/** @throws IllegalArgumentException unless [shifts] are non-empty, sorted, not overlapping and within [durationSec] */
internal fun requireValidShifts(
    shifts: List<Interval>,
    durationSec: Int,
) {
    require(durationSec in 0..MAX_GAME_DURATION_SEC) { "durationSec must be between 0 and $MAX_GAME_DURATION_SEC, received $durationSec" }
    var previousEndSec = 0
    for (shift in shifts) {
        require(shift.startSec in previousEndSec until shift.endSec && shift.endSec <= durationSec) {
            "shift must be a non-empty interval between $previousEndSec and $durationSec, received $shift"
        }
        previousEndSec = shift.endSec
    }
}
