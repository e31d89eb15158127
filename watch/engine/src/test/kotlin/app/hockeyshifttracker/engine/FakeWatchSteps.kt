package app.hockeyshifttracker.engine

import app.hockeyshifttracker.engine.messages.GameMessage
import app.hockeyshifttracker.engine.recorder.RecorderState
import app.hockeyshifttracker.testing.FakeWatch
import app.hockeyshifttracker.testing.generator.GameScript
import kotlin.math.abs
import kotlin.test.assertIs
import kotlin.test.assertTrue

const val MINUTE_MS = 60_000L

val FakeWatch.liveGame get() = assertIs<RecorderState.Active>(engine.recorder.state.value).game
val FakeWatch.endedState get() = assertIs<RecorderState.Ended>(engine.recorder.state.value)
val FakeWatch.recentGameIds get() = engine.games.recentGames.value.map { it.id }

fun startGame() = FakeWatch().apply { engine.recorder.start() }

fun FakeWatch.playScript(script: GameScript.() -> Unit) = play(GameScript().apply(script).build().recording)

/** Each shift is 50 s of skating between two 60 s bench periods. */
fun FakeWatch.playShifts(shiftCount: Int) = playScript { repeat(shiftCount) { sit(60).skate(50).sit(60) } }

/** Returns the message that the phone received. */
fun FakeWatch.endGame(): GameMessage {
    engine.recorder.end()
    return phone.games.last()
}

/** Returns the games' ids, oldest first. */
fun FakeWatch.recordShortGames(gameCount: Int) =
    List(gameCount) {
        recordGame(GameScript().sit(5).skate(20).sit(5).build().recording)
        endedState.game.id
    }

fun assertNear(
    expected: Int,
    actual: Int?,
    tolerance: Int = 3,
) = assertTrue(actual != null && abs(actual - expected) <= tolerance, "expected $expected ± $tolerance, received $actual")
