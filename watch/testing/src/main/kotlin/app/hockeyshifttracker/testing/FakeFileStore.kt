package app.hockeyshifttracker.testing

import app.hockeyshifttracker.engine.ports.FileStore
import java.io.ByteArrayOutputStream
import java.io.IOException

class FakeFileStore : FileStore {
    private val contents = sortedMapOf<String, ByteArrayOutputStream>()

    /** While true, [write] fails, and [append] fails after writing half of its content. */
    var isFull: Boolean = false

    override fun listNames(): List<String> = contents.keys.toList()

    override fun read(name: String): ByteArray? = contents[name]?.toByteArray()

    override fun write(
        name: String,
        content: ByteArray,
    ) {
        failIfFull(name)
        contents[name] = ByteArrayOutputStream().apply { write(content) }
    }

    override fun append(
        name: String,
        content: ByteArray,
    ) {
        contents.getOrPut(name, ::ByteArrayOutputStream).write(content, 0, if (isFull) content.size / 2 else content.size)
        failIfFull(name)
    }

    override fun delete(name: String) {
        contents -= name
    }

    private fun failIfFull(name: String) {
        if (isFull) throw IOException("$name: No space left on device")
    }
}
