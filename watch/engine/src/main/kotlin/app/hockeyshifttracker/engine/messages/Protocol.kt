package app.hockeyshifttracker.engine.messages

import kotlinx.serialization.Serializable

// This package implements docs/messages.md.

const val MESSAGE_VERSION = 1
const val PHONE_CAPABILITY = "hockey_shift_tracker_phone"
const val GAME_PATH_PREFIX = "/game/"
const val STATUS_PATH = "/status"
const val PHONE_STATE_PATH = "/phone-state"

/** The reply to every request. */
@Serializable
data class Acknowledgement(
    val version: Int,
    val stored: Boolean,
) {
    companion object {
        val STORED: Acknowledgement = Acknowledgement(MESSAGE_VERSION, stored = true)
    }
}
