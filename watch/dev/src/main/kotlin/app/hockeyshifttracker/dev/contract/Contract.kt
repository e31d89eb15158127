package app.hockeyshifttracker.dev.contract

import app.hockeyshifttracker.engine.analysis.GameAnalysis
import app.hockeyshifttracker.engine.messages.GameMessage
import app.hockeyshifttracker.engine.messages.StatusMessage
import app.hockeyshifttracker.engine.model.WatchJson
import app.hockeyshifttracker.testing.FakeWatch
import app.hockeyshifttracker.testing.generator.generateGame
import kotlinx.serialization.json.Json
import java.io.File

private val PrettyJson = Json(WatchJson) { prettyPrint = true }

/** The subdirectories of contract/ that the watch writes. */
internal val GENERATED_DIRECTORY_NAMES: List<String> = listOf("games", "status")

/** Regenerates contract/games and contract/status. */
fun main() {
    val contractDirectory = File(System.getProperty("project.directory"), "contract")
    val fixtures = generateContractFixtures()
    for (name in GENERATED_DIRECTORY_NAMES) {
        File(contractDirectory, name).apply { deleteRecursively() }.mkdirs()
    }
    fixtures.forEach { (path, json) -> File(contractDirectory, path).writeText(json + "\n") }
    println("Wrote ${fixtures.size} files to $contractDirectory")
}

/** Returns JSON by path relative to contract/. */
internal fun generateContractFixtures(): Map<String, String> =
    buildMap {
        for ((name, game) in recordContractGames()) {
            put("games/$name.json", WatchJson.encodeToString<GameMessage>(game))
            put("games/$name.analysis.json", PrettyJson.encodeToString<GameAnalysis>(game.analyze()))
        }
        for (status in recordStatuses()) {
            put("status/${status.state.name.lowercase()}.json", PrettyJson.encodeToString(status))
        }
    }

/** The last status of each state in one game. */
private fun recordStatuses(): Collection<StatusMessage> {
    val watch = FakeWatch()
    watch.engine.recorder.start()
    watch.load(generateGame(seed = 1).recording)
    watch.advanceBy(25 * 60_000L)
    watch.engine.recorder.pause()
    watch.engine.recorder.end()
    return watch.phone.statuses
        .associateBy { it.state }
        .values
}
