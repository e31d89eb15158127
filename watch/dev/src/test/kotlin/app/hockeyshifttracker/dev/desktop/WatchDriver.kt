package app.hockeyshifttracker.dev.desktop

import androidx.compose.runtime.getValue
import androidx.compose.runtime.key
import androidx.compose.runtime.mutableStateOf
import androidx.compose.runtime.setValue
import androidx.compose.ui.geometry.Offset
import androidx.compose.ui.semantics.SemanticsActions
import androidx.compose.ui.semantics.SemanticsProperties
import androidx.compose.ui.semantics.getOrNull
import androidx.compose.ui.test.DesktopComposeUiTest
import androidx.compose.ui.test.ExperimentalTestApi
import androidx.compose.ui.test.SemanticsMatcher
import androidx.compose.ui.test.SemanticsNodeInteraction
import androidx.compose.ui.test.click
import androidx.compose.ui.test.hasClickAction
import androidx.compose.ui.test.hasScrollAction
import androidx.compose.ui.test.onRoot
import androidx.compose.ui.test.performSemanticsAction
import androidx.compose.ui.test.performTouchInput
import androidx.compose.ui.test.swipeLeft
import androidx.compose.ui.test.swipeRight
import app.hockeyshifttracker.dev.screenshots.DISPLAYS
import app.hockeyshifttracker.dev.screenshots.pressAndHold
import app.hockeyshifttracker.dev.screenshots.runOnDisplay
import app.hockeyshifttracker.engine.presentation.CONFIRM_ENABLE_DELAY_MS
import app.hockeyshifttracker.engine.presentation.PermissionChecker
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.engine.presentation.WatchPresenter
import app.hockeyshifttracker.engine.recorder.LiveGame
import app.hockeyshifttracker.engine.recorder.RecorderState
import app.hockeyshifttracker.testing.FakeWatch
import app.hockeyshifttracker.testing.generator.GameScript

/** Operates the watch screens as a player does, on the real engine and virtual time. */
@OptIn(ExperimentalTestApi::class)
class WatchDriver(
    private val ui: DesktopComposeUiTest,
    val watch: FakeWatch,
    private val openActivity: () -> WatchPresenter,
) {
    val activeGame: LiveGame? get() = (watch.engine.recorder.state.value as? RecorderState.Active)?.game

    /** Finds the element whose text or content description starts with [label]. */
    fun findNode(label: String): SemanticsNodeInteraction = ui.onNode(matchLabel(label))

    fun tap(label: String) {
        val matcher = matchLabel(label) and hasClickAction()
        val scrollableNode = ui.onAllNodes(hasScrollAction()).fetchSemanticsNodes().singleOrNull()
        if (scrollableNode != null) {
            val distancePx = ui.onNode(matcher).fetchSemanticsNode().positionInRoot.y - scrollableNode.size.height / 3
            ui.onNode(hasScrollAction()).performSemanticsAction(SemanticsActions.ScrollBy) { it(0f, distancePx) }
        }
        ui.onNode(matcher).performTouchInput { click() }
    }

    fun tapAt(position: Offset) {
        ui.onRoot().performTouchInput { click(position) }
    }

    /** [onRelease] runs before the clock continues, so it sees what is shown only briefly. */
    fun hold(
        label: String,
        durationMs: Int,
        onRelease: () -> Unit = {},
    ) {
        ui.pressAndHold(findNode(label), durationMs)
        ui.onRoot().performTouchInput { up() }
        onRelease()
        ui.mainClock.autoAdvance = true
    }

    fun swipeLeft() {
        ui.onRoot().performTouchInput { swipeLeft() }
    }

    fun swipeRight() {
        ui.onRoot().performTouchInput { swipeRight() }
    }

    fun play(script: GameScript): Unit = watch.play(script.build().recording)

    fun endGame() {
        swipeLeft()
        tap("End")
        watch.advanceBy(CONFIRM_ENABLE_DELAY_MS)
        tap("End game")
    }

    /** Replaces the activity with a new one, as after leaving the app, and dispatches its launch [action]. */
    fun launchApp(action: WatchAction): Unit = openActivity().dispatch(action)

    fun assertShows(vararg labels: String) {
        for (label in labels) findNode(label).assertExists()
    }

    private fun matchLabel(label: String): SemanticsMatcher =
        SemanticsMatcher("text or content description starts with \"$label\"") { node ->
            val texts = node.config.getOrNull(SemanticsProperties.Text).orEmpty().map { it.text }
            val descriptions = node.config.getOrNull(SemanticsProperties.ContentDescription).orEmpty()
            (texts + descriptions).any { it.startsWith(label) }
        }
}

@OptIn(ExperimentalTestApi::class)
fun runWatchTest(block: WatchDriver.() -> Unit) {
    val watch = FakeWatch()

    fun createPresenter() = WatchPresenter(watch.engine, PermissionChecker(apiLevel = 36) { true }, watch.scope)
    var presenter by mutableStateOf(createPresenter())
    runOnDisplay(DISPLAYS.first(), content = { key(presenter) { DesktopActivity(presenter, getTimeText = { "20:15" }) } }) {
        WatchDriver(this, watch, openActivity = { createPresenter().also { presenter = it } }).block()
    }
}

/** Runs [block] after a tap on Start. */
fun runGameTest(block: WatchDriver.() -> Unit): Unit =
    runWatchTest {
        tap("Start")
        block()
    }

fun createTwoShifts(): GameScript = GameScript().sit(10).skate(40).sit(90).skate(50).sit(75)
