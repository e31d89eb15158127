package app.hockeyshifttracker.dev.replay

import app.hockeyshifttracker.engine.recorder.EndReason
import java.io.File
import java.io.IOException
import kotlin.system.exitProcess

private const val USAGE = "usage: npm run replay -- [--format text|csv|message] FILE..."
private const val FORMAT_OPTION = "--format"
private const val EXIT_BAD_FILE = 1
private const val EXIT_BAD_USAGE = 2

fun main(arguments: Array<String>) {
    exitProcess(runReplay(arguments.toList(), System.out, System.err))
}

/** Prints the game of each readable file to [output] and an error for each other to [errors]. Returns the exit code. */
internal fun runReplay(
    arguments: List<String>,
    output: Appendable,
    errors: Appendable,
): Int {
    val options =
        try {
            parseArguments(arguments)
        } catch (error: IllegalArgumentException) {
            errors.append("${error.message}\n$USAGE\n")
            return EXIT_BAD_USAGE
        }
    var exitCode = 0
    output.append(options.format.header)
    for (file in options.files) {
        try {
            val game = loadGame(file) { reason -> errors.append("${file.path}: ${describeAutomaticEnd(reason)}\n") }
            output.append(options.format.formatGame(getRecordingName(file), game))
        } catch (error: IOException) {
            errors.append("${error.message}\n")
            exitCode = EXIT_BAD_FILE
        }
    }
    return exitCode
}

private fun describeAutomaticEnd(reason: EndReason): String =
    "the game ended at the ${reason.name.lowercase().replace('_', ' ')}; any later row is ignored"

private class ReplayOptions(
    val format: ReplayFormat,
    val files: List<File>,
)

private fun parseArguments(arguments: List<String>): ReplayOptions {
    var format = ReplayFormat.TEXT
    val files = mutableListOf<File>()
    val remaining = ArrayDeque(arguments)
    while (remaining.isNotEmpty()) {
        val argument = remaining.removeFirst()
        when {
            argument == FORMAT_OPTION -> format = parseFormat(remaining.removeFirstOrNull().orEmpty())
            argument.startsWith("$FORMAT_OPTION=") -> format = parseFormat(argument.substringAfter('='))
            argument.startsWith("--") -> throw IllegalArgumentException("unknown option $argument")
            else -> files += File(argument)
        }
    }
    require(files.isNotEmpty()) { "expected at least one FILE" }
    return ReplayOptions(format, files)
}

private fun parseFormat(name: String): ReplayFormat =
    requireNotNull(ReplayFormat.entries.find { it.name.lowercase() == name }) {
        "$FORMAT_OPTION must be text, csv or message, received \"$name\""
    }
