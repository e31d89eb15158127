package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.MINUTE_MS
import app.hockeyshifttracker.engine.endGame
import app.hockeyshifttracker.engine.liveGame
import app.hockeyshifttracker.engine.playScript
import app.hockeyshifttracker.engine.playShifts
import app.hockeyshifttracker.engine.startGame
import app.hockeyshifttracker.engine.storage.RESERVE_FILE_NAME
import app.hockeyshifttracker.testing.FakeWatch
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertTrue

class StorageFullTest {
    private val watch =
        startGame().apply {
            playShifts(1)
            files.isFull = true
            playShifts(2)
        }

    private fun useUpReserve() {
        watch.files.delete(RESERVE_FILE_NAME)
        watch.files.isFull = true
    }

    @Test
    fun `tells the player and goes on recording in memory`() {
        assertTrue(watch.liveGame.isStorageFull)
        assertEquals(3, watch.liveGame.shiftCount)
    }

    @Test
    fun `keeps the whole game when it ends out of range and the process is killed`() {
        watch.phone.isInRange = false
        watch.engine.recorder.end()
        watch.phone.isInRange = true
        watch.restartProcess()
        assertEquals(3, watch.phone.games.single().shifts.size)
    }

    @Test
    fun `delivers the whole game from memory`() {
        useUpReserve()
        assertEquals(3, watch.endGame().shifts.size)
    }

    @Test
    fun `does not resume the game once the phone has it`() {
        useUpReserve()
        watch.engine.recorder.end()
        watch.restartProcess()
        assertEquals(RecorderState.Idle, watch.engine.recorder.state.value)
    }

    @Test
    fun `journals the whole game within a minute of space becoming free`() {
        watch.files.isFull = false
        watch.playScript { sit(60) }
        assertFalse(watch.liveGame.isStorageFull)
        watch.restartProcess()
        assertEquals(3, watch.liveGame.shiftCount)
    }

    @Test
    fun `writes the queued game when space becomes free`() {
        useUpReserve()
        watch.phone.isInRange = false
        watch.engine.recorder.end()
        watch.files.isFull = false
        watch.advanceBy(MINUTE_MS)
        watch.phone.isInRange = true
        watch.restartProcess()
        assertEquals(3, watch.phone.games.single().shifts.size)
    }

    @Test
    fun `recovers the journaled part of an unsent game beside the next game`() {
        useUpReserve()
        watch.phone.isInRange = false
        watch.engine.recorder.end()
        watch.files.isFull = false
        watch.engine.recorder.start()
        val nextGameId = watch.liveGame.id
        watch.phone.isInRange = true
        watch.restartProcess()
        assertEquals(1, watch.phone.games.single().shifts.size)
        assertEquals(nextGameId, watch.liveGame.id)
    }

    @Test
    fun `starts a game while storage is full`() {
        val fullWatch = FakeWatch().apply { files.isFull = true }
        fullWatch.engine.recorder.start()
        assertTrue(fullWatch.liveGame.isStorageFull)
    }
}
