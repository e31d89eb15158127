package app.hockeyshifttracker.engine.storage

import org.junit.jupiter.api.io.TempDir
import java.io.File
import java.io.IOException
import kotlin.test.Test
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertNull

class DirectoryFileStoreTest {
    @TempDir
    lateinit var parentDirectory: File

    private val directory get() = File(parentDirectory, "engine")
    private val files get() = DirectoryFileStore(directory)

    @Test
    fun `is empty before its directory exists`() {
        assertEquals(emptyList(), files.listNames())
        assertNull(files.read("a"))
    }

    @Test
    fun `replaces a file on write`() {
        files.write("a", byteArrayOf(1, 2))
        files.write("a", byteArrayOf(3))
        assertContentEquals(byteArrayOf(3), files.read("a"))
    }

    @Test
    fun `extends a file on append`() {
        files.write("a", byteArrayOf(1))
        files.append("a", byteArrayOf(2))
        assertContentEquals(byteArrayOf(1, 2), files.read("a"))
    }

    @Test
    fun `omits a deleted file from the list`() {
        files.write("a", byteArrayOf(1))
        files.write("b", byteArrayOf(1))
        files.delete("a")
        assertEquals(listOf("b"), files.listNames())
    }

    @Test
    fun `keeps the previous content when a write fails`() {
        files.write("a", byteArrayOf(1))
        File(directory, "write.tmp").mkdir()
        assertFailsWith<IOException> { files.write("a", byteArrayOf(2)) }
        assertContentEquals(byteArrayOf(1), files.read("a"))
    }
}
