package app.hockeyshifttracker.engine.settings

import app.hockeyshifttracker.engine.model.encodeJson
import app.hockeyshifttracker.engine.ports.Clock
import app.hockeyshifttracker.engine.ports.FileStore
import app.hockeyshifttracker.engine.signal.DEFAULT_HEIGHT_CM
import app.hockeyshifttracker.engine.storage.readJsonOrNull
import app.hockeyshifttracker.engine.storage.tryWrite
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.flow.MutableStateFlow
import kotlinx.coroutines.flow.StateFlow
import kotlinx.coroutines.launch
import kotlinx.serialization.Serializable

private const val FILE_NAME = "settings.json"

/** @property hasDeclinedHeartRate the player has chosen to start a game without the heart-rate permission */
@Serializable
data class Settings(
    val version: Int = 1,
    val heightCm: Double = DEFAULT_HEIGHT_CM,
    val preferences: Preferences = Preferences.DEFAULT,
    val hasDeclinedHeartRate: Boolean = false,
) {
    val units: Units get() = preferences.units.value
    val targetShiftSec: Int? get() = preferences.targetShiftSec.value
    val hapticOn: Boolean get() = preferences.hapticOn.value
}

/** When storage is full, a change applies in memory and is written with the next change. */
class SettingsStore internal constructor(
    private val scope: CoroutineScope,
    private val clock: Clock,
    private val files: FileStore,
) {
    private val mutableState = MutableStateFlow(files.readJsonOrNull<Settings>(FILE_NAME) ?: Settings())
    val state: StateFlow<Settings> = mutableState

    fun setUnits(value: Units): Unit = changePreferences { copy(units = units.changeTo(value, clock.wallTime)) }

    /** [value] must be one of [TARGET_SHIFT_OPTIONS_SEC]. */
    fun setTargetShiftSec(value: Int?): Unit = changePreferences { copy(targetShiftSec = targetShiftSec.changeTo(value, clock.wallTime)) }

    fun setHapticOn(value: Boolean): Unit = changePreferences { copy(hapticOn = hapticOn.changeTo(value, clock.wallTime)) }

    fun markHeartRateDeclined() {
        scope.launch { saveSettings(state.value.copy(hasDeclinedHeartRate = true)) }
    }

    /** Returns whether the result is on disk. */
    internal fun mergeFromPhone(
        heightCm: Double?,
        preferences: Preferences,
    ): Boolean {
        val current = state.value
        return saveSettings(current.copy(heightCm = heightCm ?: current.heightCm, preferences = current.preferences.mergeWith(preferences)))
    }

    private fun changePreferences(change: Preferences.() -> Preferences) {
        scope.launch { saveSettings(state.value.copy(preferences = state.value.preferences.change())) }
    }

    private fun saveSettings(settings: Settings): Boolean {
        mutableState.value = settings
        return files.tryWrite(FILE_NAME, encodeJson(settings))
    }
}
