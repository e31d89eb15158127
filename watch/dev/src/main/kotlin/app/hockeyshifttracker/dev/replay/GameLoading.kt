package app.hockeyshifttracker.dev.replay

import app.hockeyshifttracker.engine.messages.GameMessage
import app.hockeyshifttracker.engine.model.decodeJson
import app.hockeyshifttracker.engine.recorder.EndReason
import app.hockeyshifttracker.engine.recorder.RecorderState
import app.hockeyshifttracker.testing.FakeWatch
import app.hockeyshifttracker.testing.recording.BYTE_ORDER_MARK
import app.hockeyshifttracker.testing.recording.RecordingFormatException
import app.hockeyshifttracker.testing.recording.readRecording
import java.io.File
import java.io.FileNotFoundException
import java.util.UUID

private val JSON_ERROR_OFFSET = Regex("at offset (\\d+)")

/** The file's name without `.gz`, `.csv` and `.json`. */
internal fun getRecordingName(file: File): String = file.name.removeSuffix(".gz").removeSuffix(".csv").removeSuffix(".json")

/**
 * Reads a `.json` file as a game message, and runs any other through the recorder.
 *
 * @param onAutomaticEnd called when the recorder ends the game before the player would
 * @throws java.io.IOException when the file is missing or invalid
 */
internal fun loadGame(
    file: File,
    onAutomaticEnd: (EndReason) -> Unit,
): GameMessage {
    if (file.isDirectory) throw FileNotFoundException("${file.path}: expected a file, received a directory")
    if (!file.exists()) throw FileNotFoundException("${file.path}: no such file")
    return if (file.extension == "json") readGameMessage(file) else recordGame(file, onAutomaticEnd)
}

private fun recordGame(
    file: File,
    onAutomaticEnd: (EndReason) -> Unit,
): GameMessage {
    val watch = FakeWatch()
    watch.recordGame(readRecording(file))
    val endReason = (watch.engine.recorder.state.value as RecorderState.Ended).reason
    if (endReason != EndReason.PLAYER) onAutomaticEnd(endReason)
    // The phone stores one game per id, so each recording needs its own.
    val id = UUID.nameUUIDFromBytes(getRecordingName(file).encodeToByteArray())
    return watch.phone.games.single().copy(id = id.toString())
}

private fun readGameMessage(file: File): GameMessage {
    val json = file.readText().removePrefix(BYTE_ORDER_MARK)
    try {
        return decodeJson<GameMessage>(json).also { it.samples.decode(it.durationSec) }
    } catch (error: IllegalArgumentException) {
        val reason = error.message.orEmpty().lineSequence().first()
        val offset = JSON_ERROR_OFFSET.find(reason)?.groupValues?.last()?.toInt() ?: 0
        throw RecordingFormatException(file, lineNumber = json.take(offset).lines().size, reason, error)
    }
}
