package app.hockeyshifttracker.engine.ports

/** A flat directory. [read], [write] and [append] throw IOException on failure; written data is on disk on return. */
interface FileStore {
    fun listNames(): List<String>

    /** Returns null when the file does not exist. */
    fun read(name: String): ByteArray?

    /** Replaces the file atomically: a failure leaves the previous content. */
    fun write(
        name: String,
        content: ByteArray,
    )

    /** A failure may leave a prefix of [content] in the file. */
    fun append(
        name: String,
        content: ByteArray,
    )

    fun delete(name: String)
}
