package app.hockeyshifttracker.engine.model

import kotlinx.serialization.Serializable

/** The half-open range [startSec, endSec), in seconds since the start of the game. */
@Serializable
data class Interval(
    val startSec: Int,
    val endSec: Int,
) {
    val lengthSec: Int get() = endSec - startSec

    val seconds: IntRange get() = startSec until endSec
}
