package app.hockeyshifttracker.testing.recording

import java.io.File
import java.io.IOException
import java.io.InputStream
import java.util.zip.GZIPInputStream

const val BYTE_ORDER_MARK = "\uFEFF"
private const val MAX_QUOTED_LENGTH = 40

/** The message starts with `FILE:LINE:`. */
class RecordingFormatException(
    file: File,
    lineNumber: Int,
    reason: String,
    cause: Throwable? = null,
) : IOException("${file.path}:$lineNumber: $reason", cause)

/** One row of a numeric CSV file. Its functions throw [IllegalArgumentException] for an invalid cell. */
internal class CsvRow(
    private val header: List<String>,
    private val cells: List<String>,
) {
    fun getNumber(column: String): Double = requireNotNull(findNumber(column)) { "$column must not be empty" }

    /** Returns null when the cell is empty or absent. */
    fun findNumber(column: String): Double? {
        val cell = cells.getOrNull(header.indexOf(column))?.ifEmpty { null } ?: return null
        return requireNotNull(cell.toDoubleOrNull()?.takeIf { it.isFinite() }) {
            "$column must be a finite number, received \"${cell.take(MAX_QUOTED_LENGTH)}\""
        }
    }
}

/**
 * Calls [readRow] for each row of [file], which is gzipped when its name ends in `.gz`.
 *
 * @throws RecordingFormatException when reading fails or [readRow] throws [IllegalArgumentException]
 */
internal fun readCsvRows(
    file: File,
    requiredColumns: List<String>,
    readRow: (CsvRow) -> Unit,
) {
    var lineNumber = 1
    try {
        openStream(file).bufferedReader().use { reader ->
            val header = splitCells(reader.readLine().orEmpty().removePrefix(BYTE_ORDER_MARK))
            require(header.containsAll(requiredColumns)) { "header must contain ${requiredColumns.joinToString(",")}" }
            for (line in reader.lineSequence()) {
                lineNumber++
                if (line.isBlank()) continue
                val cells = splitCells(line)
                require(cells.size <= header.size) { "expected ${header.size} cells, received ${cells.size}" }
                readRow(CsvRow(header, cells))
            }
        }
    } catch (error: IllegalArgumentException) {
        throw RecordingFormatException(file, lineNumber, error.message.orEmpty(), error)
    } catch (error: IOException) {
        throw RecordingFormatException(file, lineNumber, "cannot read the file: ${error.message ?: "it is truncated"}", error)
    }
}

private fun openStream(file: File): InputStream = if (file.extension == "gz") GZIPInputStream(file.inputStream()) else file.inputStream()

private fun splitCells(line: String): List<String> = line.split(',').map { it.trim().removeSurrounding("\"") }
