package app.hockeyshifttracker.engine.storage

import app.hockeyshifttracker.engine.ports.FileStore
import java.io.File
import java.io.FileOutputStream
import java.nio.file.Files
import java.nio.file.StandardCopyOption

private const val TEMPORARY_FILE_NAME = "write.tmp"

/** Not thread-safe: all writes share one temporary file. */
class DirectoryFileStore(
    private val directory: File,
) : FileStore {
    override fun listNames(): List<String> = directory.list().orEmpty().sorted() - TEMPORARY_FILE_NAME

    override fun read(name: String): ByteArray? = File(directory, name).takeIf { it.exists() }?.readBytes()

    override fun write(
        name: String,
        content: ByteArray,
    ) {
        directory.mkdirs()
        val temporaryFile = File(directory, TEMPORARY_FILE_NAME)
        try {
            FileOutputStream(temporaryFile).writeAndSync(content)
            Files.move(temporaryFile.toPath(), File(directory, name).toPath(), StandardCopyOption.ATOMIC_MOVE)
        } finally {
            temporaryFile.delete()
        }
    }

    override fun append(
        name: String,
        content: ByteArray,
    ): Unit = FileOutputStream(File(directory, name), true).writeAndSync(content)

    override fun delete(name: String) {
        File(directory, name).delete()
    }

    private fun FileOutputStream.writeAndSync(content: ByteArray): Unit =
        use {
            write(content)
            fd.sync()
        }
}
