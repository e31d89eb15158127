package app.hockeyshifttracker.dev.desktop

import androidx.compose.runtime.LaunchedEffect
import androidx.compose.runtime.remember
import androidx.compose.runtime.rememberCoroutineScope
import androidx.compose.ui.unit.DpSize
import androidx.compose.ui.unit.dp
import androidx.compose.ui.window.WindowState
import androidx.compose.ui.window.singleWindowApplication
import app.hockeyshifttracker.testing.generator.generateGame
import app.hockeyshifttracker.testing.recording.readRecording
import java.awt.GraphicsEnvironment
import java.io.File
import java.io.IOException
import kotlin.system.exitProcess

private const val USAGE = "usage: npm run dev:watch -- [--speed N] [--seed N] [--out-of-range] [RECORDING]"
private val SPEED_RANGE = 1..600

internal data class SimulationOptions(
    val speed: Int = 5,
    val seed: Int = 1,
    val isPhoneInRange: Boolean = true,
    val recordingFile: File? = null,
)

fun main(arguments: Array<String>) {
    val options =
        try {
            parseSimulationOptions(arguments.toList())
        } catch (error: IllegalArgumentException) {
            exitWithError("${error.message}\n$USAGE")
        }
    val recording =
        try {
            options.recordingFile?.let(::readRecording) ?: generateGame(options.seed).recording
        } catch (error: IOException) {
            exitWithError("${error.message}")
        }
    if (GraphicsEnvironment.isHeadless()) exitWithError("dev:watch needs a display and a JDK that is not headless")
    singleWindowApplication(WindowState(size = DpSize(580.dp, 690.dp)), title = "Hockey Shift Tracker watch", resizable = false) {
        val scope = rememberCoroutineScope()
        val simulation = remember { Simulation(recording, options.speed, options.isPhoneInRange, scope) }
        LaunchedEffect(simulation) { simulation.runClock() }
        SimulationWindow(simulation)
    }
}

internal fun parseSimulationOptions(arguments: List<String>): SimulationOptions {
    var options = SimulationOptions()
    val remaining = ArrayDeque(arguments)
    while (remaining.isNotEmpty()) {
        options =
            when (val argument = remaining.removeFirst()) {
                "--speed" -> options.copy(speed = parseInteger(argument, remaining.removeFirstOrNull(), SPEED_RANGE))
                "--seed" -> options.copy(seed = parseInteger(argument, remaining.removeFirstOrNull(), 0..Int.MAX_VALUE))
                "--out-of-range" -> options.copy(isPhoneInRange = false)
                else -> {
                    require(!argument.startsWith("--")) { "unknown option $argument" }
                    require(options.recordingFile == null) { "expected one RECORDING, received a second: $argument" }
                    options.copy(recordingFile = File(argument))
                }
            }
    }
    return options
}

private fun parseInteger(
    option: String,
    value: String?,
    range: IntRange,
): Int =
    requireNotNull(value?.toIntOrNull()?.takeIf { it in range }) { "$option must be an integer in $range, received ${value ?: "nothing"}" }

private fun exitWithError(message: String): Nothing {
    System.err.println(message)
    exitProcess(1)
}
