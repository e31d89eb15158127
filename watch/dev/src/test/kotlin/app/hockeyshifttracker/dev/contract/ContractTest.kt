package app.hockeyshifttracker.dev.contract

import app.hockeyshifttracker.engine.messages.GameMessage
import app.hockeyshifttracker.engine.model.WatchJson
import kotlinx.serialization.json.JsonArray
import kotlinx.serialization.json.JsonElement
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.JsonPrimitive
import kotlinx.serialization.json.doubleOrNull
import java.io.File
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals

class ContractTest {
    private val contractDirectory = File("../../contract")

    /** Numbers are compared by value, because JDK releases print some doubles differently. */
    private fun normalizeJson(element: JsonElement): Any =
        when (element) {
            is JsonObject -> element.mapValues { normalizeJson(it.value) }
            is JsonArray -> element.map(::normalizeJson)
            is JsonPrimitive -> element.takeUnless { it.isString }?.doubleOrNull ?: element
        }

    private fun parseJson(json: String) = normalizeJson(WatchJson.parseToJsonElement(json))

    private fun readGame(name: String) = WatchJson.decodeFromString<GameMessage>(File(contractDirectory, "games/$name.json").readText())

    @Test
    fun `the fixtures equal the engine's output`() {
        val expected = generateContractFixtures().mapValues { parseJson(it.value) }
        val actual =
            GENERATED_DIRECTORY_NAMES
                .flatMap { File(contractDirectory, it).walk().filter { file -> file.extension == "json" } }
                .associate { it.relativeTo(contractDirectory).invariantSeparatorsPath to parseJson(it.readText()) }
        val stalePaths = (expected.keys + actual.keys).filter { expected[it] != actual[it] }
        assertEquals(emptyList(), stalePaths, "stale fixtures; run `npm run contract`")
    }

    @Test
    fun `each season game has the length and shift count of a recreational game`() {
        for (number in 1..12) {
            val game = readGame("season-" + "$number".padStart(2, '0'))
            assertContains(55..75, game.durationSec / 60, "number = $number")
            assertContains(13..19, game.shifts.size, "number = $number")
        }
    }
}
