package app.hockeyshifttracker.engine.storage

import app.hockeyshifttracker.engine.model.decodeJsonOrNull
import app.hockeyshifttracker.engine.ports.FileStore
import java.io.IOException

/** Returns null when the file is missing or unreadable. */
internal fun FileStore.readOrNull(name: String): ByteArray? =
    try {
        read(name)
    } catch (_: IOException) {
        null
    }

/** Returns null when the file is missing, unreadable or invalid. */
internal inline fun <reified T> FileStore.readJsonOrNull(name: String): T? =
    readOrNull(name)?.let { decodeJsonOrNull<T>(it.decodeToString()) }

/** Returns false when the write fails, typically because storage is full. */
internal fun FileStore.tryWrite(
    name: String,
    content: ByteArray,
): Boolean = tryFileOperation { write(name, content) }

/** Returns false when the write fails, typically because storage is full. */
internal fun FileStore.tryAppend(
    name: String,
    content: ByteArray,
): Boolean = tryFileOperation { append(name, content) }

private inline fun tryFileOperation(operation: () -> Unit): Boolean =
    try {
        operation()
        true
    } catch (_: IOException) {
        false
    }
