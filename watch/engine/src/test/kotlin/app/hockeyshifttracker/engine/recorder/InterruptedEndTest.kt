package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.playShifts
import app.hockeyshifttracker.engine.ports.FileStore
import app.hockeyshifttracker.engine.recentGameIds
import app.hockeyshifttracker.testing.FakeFileStore
import app.hockeyshifttracker.testing.FakeWatch
import kotlin.test.Test
import kotlin.test.assertEquals

/** More file changes than End, the delivery and the acknowledgement make together. */
private const val MAX_CHANGE_COUNT = 8

/** Drops every change after the first [remainingChangeCount], which leaves the files as a process killed then would. */
private class InterruptibleFileStore(
    val files: FakeFileStore = FakeFileStore(),
) : FileStore by files {
    var remainingChangeCount = Int.MAX_VALUE

    override fun write(
        name: String,
        content: ByteArray,
    ) = applyChange { files.write(name, content) }

    override fun append(
        name: String,
        content: ByteArray,
    ) = applyChange { files.append(name, content) }

    override fun delete(name: String) = applyChange { files.delete(name) }

    private fun applyChange(change: () -> Unit) {
        if (remainingChangeCount == 0) return
        change()
        remainingChangeCount--
    }
}

class InterruptedEndTest {
    private fun startGame(store: FileStore) = FakeWatch(fileStore = store).apply { engine.recorder.start() }

    /** The player presses End again if the next launch shows the game as still in progress. */
    private fun FakeWatch.interruptEnd(
        store: InterruptibleFileStore,
        changeCount: Int,
    ) {
        store.remainingChangeCount = changeCount
        engine.recorder.end()
        store.remainingChangeCount = Int.MAX_VALUE
        restartProcess()
        engine.recorder.end()
    }

    @Test
    fun `lists and delivers the whole game when the process is killed at any step of End`() {
        for (changeCount in 0..MAX_CHANGE_COUNT) {
            val store = InterruptibleFileStore()
            val watch = startGame(store).apply { playShifts(2) }
            watch.phone.isInRange = false
            watch.interruptEnd(store, changeCount)
            watch.phone.isInRange = true
            watch.restartProcess()
            val game = watch.phone.games.single()
            assertEquals(2, game.shifts.size, "changeCount = $changeCount")
            assertEquals(listOf(game.id), watch.recentGameIds, "changeCount = $changeCount")
        }
    }

    @Test
    fun `leaves no journal or queued game when the process is killed at any step of the delivery`() {
        for (changeCount in 0..MAX_CHANGE_COUNT) {
            val store = InterruptibleFileStore()
            startGame(store).apply { playShifts(2) }.interruptEnd(store, changeCount)
            assertEquals(listOf("recent-games.json", "reserve.bin"), store.listNames(), "changeCount = $changeCount")
        }
    }

    @Test
    fun `does not replace a queued game with its incomplete journal`() {
        val store = InterruptibleFileStore()
        val watch = startGame(store).apply { playShifts(1) }
        store.files.isFull = true
        watch.playShifts(2)
        watch.phone.isInRange = false
        // The two changes delete the reserve and write the game message.
        watch.interruptEnd(store, changeCount = 2)
        watch.phone.isInRange = true
        watch.restartProcess()
        assertEquals(listOf(3), watch.phone.games.map { it.shifts.size })
    }

    @Test
    fun `lists a game that ended while storage was full after a restart`() {
        val store = FakeFileStore()
        val watch = startGame(store).apply { playShifts(1) }
        store.isFull = true
        watch.engine.recorder.end()
        watch.restartProcess()
        assertEquals(watch.phone.games.map { it.id }, watch.recentGameIds)
    }
}
