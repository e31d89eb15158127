package app.hockeyshifttracker.engine.settings

import app.hockeyshifttracker.engine.model.IsoInstant
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable
import java.time.Instant

/** Null turns the target off. */
val TARGET_SHIFT_OPTIONS_SEC: List<Int?> = listOf(null, 30, 45, 60, 75, 90)

@Serializable
enum class Units {
    @SerialName("metric")
    METRIC,

    @SerialName("imperial")
    IMPERIAL,
}

@Serializable
data class Preference<T>(
    val value: T,
    val updatedAt: IsoInstant = Instant.EPOCH,
) {
    /** The result is later than this preference even when the watch's clock is behind the phone's. */
    fun changeTo(
        newValue: T,
        now: Instant,
    ): Preference<T> = Preference(newValue, maxOf(now, updatedAt.plusMillis(1)))

    fun mergeWith(other: Preference<T>): Preference<T> = if (other.updatedAt > updatedAt) other else this
}

/** The settings that both the watch and the phone can change. */
@Serializable
data class Preferences(
    val units: Preference<Units>,
    val targetShiftSec: Preference<Int?>,
    val hapticOn: Preference<Boolean>,
) {
    init {
        require(targetShiftSec.value in TARGET_SHIFT_OPTIONS_SEC) {
            "targetShiftSec must be one of $TARGET_SHIFT_OPTIONS_SEC, received ${targetShiftSec.value}"
        }
    }

    fun mergeWith(other: Preferences): Preferences =
        Preferences(units.mergeWith(other.units), targetShiftSec.mergeWith(other.targetShiftSec), hapticOn.mergeWith(other.hapticOn))

    companion object {
        val DEFAULT: Preferences = Preferences(Preference(Units.METRIC), Preference(45), Preference(true))
    }
}
