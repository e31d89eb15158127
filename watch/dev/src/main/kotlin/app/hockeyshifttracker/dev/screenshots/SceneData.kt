package app.hockeyshifttracker.dev.screenshots

import app.hockeyshifttracker.engine.analysis.ShiftStats
import app.hockeyshifttracker.engine.games.RecentGame
import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.presentation.EngineSnapshot
import app.hockeyshifttracker.engine.recorder.LiveGame
import app.hockeyshifttracker.engine.recorder.RecorderState
import app.hockeyshifttracker.engine.settings.Preference
import app.hockeyshifttracker.engine.settings.Preferences
import app.hockeyshifttracker.engine.settings.Settings
import app.hockeyshifttracker.engine.settings.Units
import app.hockeyshifttracker.engine.sync.ForceSyncState
import app.hockeyshifttracker.testing.FakeWatch
import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.testing.generator.generateGame
import java.time.Instant

/** Three generated games as the real engine records them, newest first. */
internal val RECENT_GAMES: List<RecentGame> =
    with(FakeWatch(startedAt = Instant.parse("2027-01-02T19:15:00Z"))) {
        for (seed in 1..3) {
            recordGame(generateGame(seed).recording)
            restartProcess(downtimeMs = 3 * 24 * 3_600_000L)
        }
        engine.games.recentGames.value
    }

internal val LAST_GAME = RECENT_GAMES.first()

internal val EMPTY_GAME =
    with(FakeWatch()) {
        recordGame(GameScript().sit(30).build().recording)
        engine.games.recentGames.value.single()
    }

internal val NO_GAMES = EngineSnapshot(RecorderState.Idle, Settings(), emptyList(), emptySet(), ForceSyncState.Idle, null)
internal val IDLE = NO_GAMES.copy(recentGames = RECENT_GAMES)
internal val TWO_GAMES_PENDING = IDLE.copy(pendingGameIds = RECENT_GAMES.take(2).map { it.id }.toSet())

internal fun createSettings(
    units: Units = Units.METRIC,
    targetShiftSec: Int? = 45,
    hapticOn: Boolean = true,
): Settings = Settings(preferences = Preferences(Preference(units), Preference(targetShiftSec), Preference(hapticOn)))

/** Creates a game on the ice, or on the bench when [restSec] is given. */
internal fun createLiveGame(
    shiftSec: Int,
    restSec: Int? = null,
    shiftCount: Int = 7,
): LiveGame =
    LiveGame(
        id = "live",
        startedAt = LAST_GAME.startedAt,
        elapsedSec = 1_500,
        isPaused = false,
        isOnIce = restSec == null,
        shifts = List(shiftCount) { Interval(it * 200, it * 200 + 50) },
        latestShift = ShiftStats(0, shiftSec, shiftSec, 0.0, null, null, null, null, false),
        restSec = restSec,
        toiSec = 411,
        distanceM = 1_640.0,
        speedKmh = 18.4,
        heartRateBpm = if (restSec == null) 171 else 146,
        targetShiftSec = 45,
    )

internal fun LiveGame.toSnapshot(units: Units = Units.METRIC): EngineSnapshot =
    IDLE.copy(recorderState = RecorderState.Active(this), settings = createSettings(units))
