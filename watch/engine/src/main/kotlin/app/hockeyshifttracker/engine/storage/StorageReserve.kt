package app.hockeyshifttracker.engine.storage

import app.hockeyshifttracker.engine.ports.FileStore

internal const val RESERVE_FILE_NAME = "reserve.bin"

/** More than the message of a 4-hour game. */
private const val RESERVE_BYTE_COUNT = 128_000

/** Occupies enough space for one game message, so that a game that ends while storage is full still reaches the disk. */
internal class StorageReserve(
    private val files: FileStore,
) {
    fun allocateIfMissing() {
        if (RESERVE_FILE_NAME !in files.listNames()) files.tryWrite(RESERVE_FILE_NAME, ByteArray(RESERVE_BYTE_COUNT))
    }

    /** Gives up the reserve if the write fails without it. Returns whether [content] is on disk. */
    fun tryWrite(
        name: String,
        content: ByteArray,
    ): Boolean {
        if (files.tryWrite(name, content)) return true
        files.delete(RESERVE_FILE_NAME)
        return files.tryWrite(name, content)
    }
}
