package app.hockeyshifttracker.engine.recorder

import app.hockeyshifttracker.engine.analysis.KMH_PER_MPS
import app.hockeyshifttracker.engine.journal.Checkpoint
import app.hockeyshifttracker.engine.journal.Journal
import app.hockeyshifttracker.engine.journal.JournalHeader
import app.hockeyshifttracker.engine.journal.JournalWriter
import app.hockeyshifttracker.engine.model.MAX_GAME_DURATION_SEC
import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.engine.ports.SensorListener
import app.hockeyshifttracker.engine.ports.WatchPorts
import app.hockeyshifttracker.engine.signal.Sampler

internal const val MS_PER_SEC = 1_000L
private const val MAX_GAME_DURATION_MS = MAX_GAME_DURATION_SEC * MS_PER_SEC
private const val INACTIVITY_TIMEOUT_SEC = 3_600

/** Twice the longest accelerometer batch. A second without events by then is a gap. */
private const val SENSOR_TIMEOUT_MS = 10_000L

/** Heart rate arrives in batches of 5 s, so the newest samples may not have theirs yet. */
private const val HEART_RATE_LOOKBACK_SEC = 5

/** One game in progress: its clock, samples, shifts and journal. Calls [onSecondsRecorded] when the samples grow. */
internal class GameSession(
    journal: Journal,
    private val isRecovered: Boolean,
    heightCm: Double,
    ports: WatchPorts,
    private val onSecondsRecorded: (GameSession) -> Unit,
) : SensorListener {
    val header: JournalHeader = journal.header
    val clock: GameClock = GameClock(ports.clock, journal.checkpoint.anchor)
    private val journalWriter = JournalWriter(ports.files, header)
    private val sampler = Sampler(heightCm, journal.samples) { second, _ -> journalWriter.markChanged(second) }
    val samples: List<Sample> = sampler.samples
    val shifts: LiveShifts = LiveShifts(samples)
    val targetAlert: TargetAlert = TargetAlert()
    private var resumedAtSec = journal.checkpoint.resumedAtSec
    private var consumedSampleCount = samples.size
    private var lastAccelerationMs = clock.elapsedMs

    var isPaused: Boolean = journal.checkpoint.isPaused
        private set

    private val elapsedSec: Long get() = clock.elapsedMs / MS_PER_SEC

    override fun onAcceleration(
        monotonicMs: Long,
        magnitudeMps2: Double,
    ) {
        val timeMs = toEventTimeMs(monotonicMs) ?: return
        lastAccelerationMs = timeMs
        sampler.addAcceleration(timeMs, magnitudeMps2)
        consumeNewSamples()
    }

    override fun onStep(monotonicMs: Long) {
        sampler.addStep(toEventTimeMs(monotonicMs) ?: return)
    }

    override fun onHeartRate(
        monotonicMs: Long,
        bpm: Int,
    ) {
        sampler.addHeartRate(toEventTimeMs(monotonicMs) ?: return, bpm)
    }

    /** Marks the time since the last sample, a pause or an outage, as not recorded. */
    fun startRecording() {
        if (isPaused) resumedAtSec = elapsedSec.toInt()
        isPaused = false
        lastAccelerationMs = clock.elapsedMs
        sampler.skipTo(minOf(clock.elapsedMs, MAX_GAME_DURATION_MS))
        consumeNewSamples()
        writeJournal()
    }

    fun stopRecording() {
        isPaused = true
        closeSecondsUntil(clock.elapsedMs)
        writeJournal()
    }

    /** Call once a second. */
    fun handleTick() {
        if (isPaused) return
        closeSecondsUntil(clock.elapsedMs - SENSOR_TIMEOUT_MS)
        if (journalWriter.isWriteDue(clock.elapsedMs)) writeJournal()
    }

    /** Returns why the game must end now, or null. */
    fun findAutomaticEndReason(): EndReason? {
        val lastActivitySec = shifts.lastActiveSec?.let { maxOf(it, resumedAtSec) }
        return when {
            !isPaused && lastActivitySec != null && elapsedSec - lastActivitySec >= INACTIVITY_TIMEOUT_SEC -> EndReason.INACTIVITY_TIMEOUT
            elapsedSec >= MAX_GAME_DURATION_SEC -> EndReason.DURATION_LIMIT
            else -> null
        }
    }

    fun createLiveGame(targetShiftSec: Int?): LiveGame {
        val stats = shifts.analyzeShifts(targetShiftSec)
        val recentSamples = if (isPaused) emptyList() else samples.takeLast(HEART_RATE_LOOKBACK_SEC)
        return LiveGame(
            id = header.id,
            startedAt = header.startedAt,
            elapsedSec = samples.size,
            isPaused = isPaused,
            isOnIce = shifts.isOnIce,
            shifts = shifts.intervals,
            latestShift = stats.lastOrNull(),
            restSec = shifts.restSec,
            toiSec = stats.sumOf { it.durationSec },
            distanceM = stats.sumOf { it.distanceM },
            speedKmh = if (shifts.isOnIce && !isPaused) samples.last().speedMps * KMH_PER_MPS else 0.0,
            heartRateBpm = recentSamples.lastOrNull { it.heartRateBpm != null }?.heartRateBpm,
            targetShiftSec = targetShiftSec,
            isRecovered = isRecovered,
            isStorageFull = journalWriter.hasFailed,
            isMotionMissing = !isPaused && clock.elapsedMs - lastAccelerationMs > SENSOR_TIMEOUT_MS,
        )
    }

    /** Returns null for an event to ignore. One timestamp far in the future would turn the seconds before it into a gap. */
    private fun toEventTimeMs(monotonicMs: Long): Long? {
        val timeMs = clock.toElapsedMs(monotonicMs)
        val latestTimeMs = minOf(clock.elapsedMs + SENSOR_TIMEOUT_MS, MAX_GAME_DURATION_MS)
        return if (!isPaused && timeMs in 0..latestTimeMs) timeMs else null
    }

    private fun closeSecondsUntil(timeMs: Long) {
        sampler.advanceTo(timeMs.coerceIn(0, MAX_GAME_DURATION_MS))
        consumeNewSamples()
    }

    private fun consumeNewSamples() {
        if (samples.size == consumedSampleCount) return
        consumedSampleCount = samples.size
        shifts.consumeNewSamples()
        onSecondsRecorded(this)
    }

    private fun writeJournal(): Unit = journalWriter.writeEntry(Checkpoint(clock.createAnchor(), isPaused, resumedAtSec), samples)
}
