package app.hockeyshifttracker.testing

import app.hockeyshifttracker.engine.ports.FileStore
import java.io.ByteArrayOutputStream
import java.io.IOException

class FakeFileStore : FileStore {
    private val contents = sortedMapOf<String, ByteArrayOutputStream>()
    private var freedByteCount = 0

    /** While true, only the space of files deleted since is available. A failed [append] writes half of its content. */
    var isFull: Boolean = false
        set(value) {
            field = value
            freedByteCount = 0
        }

    override fun listNames(): List<String> = contents.keys.toList()

    override fun read(name: String): ByteArray? = contents[name]?.toByteArray()

    override fun write(
        name: String,
        content: ByteArray,
    ) {
        allocateBytes(content.size)
        contents[name] = ByteArrayOutputStream().apply { write(content) }
    }

    override fun append(
        name: String,
        content: ByteArray,
    ) {
        val file = contents.getOrPut(name, ::ByteArrayOutputStream)
        val halfSize = content.size / 2
        file.write(content, 0, halfSize)
        allocateBytes(content.size)
        file.write(content, halfSize, content.size - halfSize)
    }

    override fun delete(name: String) {
        freedByteCount += contents.remove(name)?.size() ?: 0
    }

    private fun allocateBytes(byteCount: Int) {
        if (!isFull) return
        if (byteCount > freedByteCount) throw IOException("no space left on device for $byteCount bytes")
        freedByteCount -= byteCount
    }
}
