package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.endGame
import app.hockeyshifttracker.engine.playShifts
import app.hockeyshifttracker.engine.startGame
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotNull

class DamagedJournalTest {
    private val watch = startGame().apply { playShifts(3) }

    private fun restartWithJournal(changeText: (String) -> String) {
        val name = watch.files.listNames().single { it.startsWith("journal-") }
        watch.files.write(name, changeText(assertNotNull(watch.files.read(name)).decodeToString()).encodeToByteArray())
        watch.restartProcess()
    }

    private fun restartWithRow(row: String) = restartWithJournal { it.replace(Regex(""""20":\[.*?]"""), row) }

    @Test
    fun `keeps every shift at its time when a block in the middle is zeroed`() {
        restartWithJournal { it.replaceRange(1_000, 1_512, "\u0000".repeat(512)) }
        assertEquals(startGame().apply { playShifts(3) }.endGame().shifts, watch.endGame().shifts)
    }

    @Test
    fun `recovers the game when a row has too few values`() {
        restartWithRow(""""20":[80,11,0]""")
        assertEquals(3, watch.endGame().shifts.size)
    }

    @Test
    fun `recovers the game when a value is not a byte`() {
        restartWithRow(""""20":[-80,11,0,0,36,43,2]""")
        assertEquals(3, watch.endGame().shifts.size)
    }

    @Test
    fun `recovers the game when a second is beyond the duration limit`() {
        restartWithRow(""""20000":[80,11,0,0,36,43,2]""")
        assertEquals(3 * 170, watch.endGame().durationSec, "durationSec")
    }
}
