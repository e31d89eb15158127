package app.hockeyshifttracker.engine.storage

import app.hockeyshifttracker.engine.endGame
import app.hockeyshifttracker.engine.settings.Units
import app.hockeyshifttracker.testing.FakeWatch
import java.io.File
import java.time.Instant
import kotlin.test.Test
import kotlin.test.assertEquals

/** The files in files-v1 were written by version 1. Never regenerate them: every later release must open them. */
class Version1FilesTest {
    private val finishedGameId = "a125328f-83ff-30eb-bf74-45e14de40c34"
    private val watch =
        FakeWatch(startedAt = Instant.parse("2027-01-09T19:20:00Z")).apply {
            File("src/test/resources/files-v1").walk().filter { it.isFile }.forEach { files.write(it.name, it.readBytes()) }
            reboot(downtimeMs = 0)
        }

    @Test
    fun `opens the settings`() {
        val settings = watch.engine.settings.state.value
        assertEquals(listOf(185.0, Units.IMPERIAL, 60, true), with(settings) { listOf(heightCm, units, targetShiftSec, hapticOn) })
    }

    @Test
    fun `opens the recent games`() {
        val game = watch.engine.games.recentGames.value.single()
        assertEquals(finishedGameId, game.id)
        assertEquals(20, game.summary.toiSec)
    }

    @Test
    fun `sends the queued game`() {
        assertEquals(listOf(finishedGameId), watch.phone.games.map { it.id })
    }

    @Test
    fun `resumes the journaled game`() {
        val game = watch.endGame()
        assertEquals(160, game.durationSec)
        assertEquals(2, game.shifts.size)
    }
}
