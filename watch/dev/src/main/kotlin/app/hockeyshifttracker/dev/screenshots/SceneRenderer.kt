package app.hockeyshifttracker.dev.screenshots

import androidx.compose.runtime.Composable
import androidx.compose.runtime.CompositionLocalProvider
import androidx.compose.ui.platform.LocalDensity
import androidx.compose.ui.semantics.SemanticsActions
import androidx.compose.ui.semantics.SemanticsProperties
import androidx.compose.ui.test.DesktopComposeUiTest
import androidx.compose.ui.test.ExperimentalTestApi
import androidx.compose.ui.test.SemanticsNodeInteraction
import androidx.compose.ui.test.hasScrollAction
import androidx.compose.ui.test.onNodeWithContentDescription
import androidx.compose.ui.test.onRoot
import androidx.compose.ui.test.performSemanticsAction
import androidx.compose.ui.test.performTouchInput
import androidx.compose.ui.test.runDesktopComposeUiTest
import androidx.compose.ui.test.swipeLeft
import androidx.compose.ui.unit.Density
import app.hockeyshifttracker.ui.components.MAX_FONT_SCALE
import app.hockeyshifttracker.ui.screens.PAUSE_HOLD_DURATION_MS

const val PIXELS_PER_DP = 2

data class Display(
    val diameterDp: Int,
    val fontScale: Float,
) {
    val name = "${diameterDp}dp${if (fontScale > 1) "-largest-font" else ""}"
    val diameterPx = diameterDp * PIXELS_PER_DP
}

val DISPLAYS = listOf(192, 227).flatMap { listOf(Display(it, fontScale = 1f), Display(it, MAX_FONT_SCALE)) }

/** Composes [content] on [display], without a window, and runs [block] on it. */
@OptIn(ExperimentalTestApi::class)
fun runOnDisplay(
    display: Display,
    content: @Composable () -> Unit,
    block: DesktopComposeUiTest.() -> Unit,
) {
    runDesktopComposeUiTest(display.diameterPx, display.diameterPx) {
        setContent {
            CompositionLocalProvider(
                LocalDensity provides Density(PIXELS_PER_DP.toFloat(), display.fontScale),
                content = content,
            )
        }
        block()
    }
}

/** Calls [onFrame] at the top of [scene], after each [scrollStepFraction] of the display's height, and at the bottom. */
@OptIn(ExperimentalTestApi::class)
fun renderScene(
    scene: Scene,
    display: Display,
    scrollStepFraction: Float,
    onFrame: DesktopComposeUiTest.() -> Unit,
) {
    runOnDisplay(display, scene.content) {
        if (scene.gesture != SceneGesture.NONE) onRoot().performTouchInput { swipeLeft() }
        if (scene.gesture == SceneGesture.HOLD_PAUSE) pressAndHold(onNodeWithContentDescription("Pause"), PAUSE_HOLD_DURATION_MS * 2 / 3)
        do {
            waitForIdle()
            onFrame()
        } while (scrollDown(display.diameterPx * scrollStepFraction))
    }
}

/** Leaves the pointer down and the clock stopped. */
@OptIn(ExperimentalTestApi::class)
fun DesktopComposeUiTest.pressAndHold(
    node: SemanticsNodeInteraction,
    durationMs: Int,
) {
    node.performTouchInput { down(center) }
    mainClock.autoAdvance = false
    val endMs = mainClock.currentTime + durationMs
    while (mainClock.currentTime < endMs) {
        // On the desktop, advancing the clock renders no frame; waitForIdle does.
        waitForIdle()
        mainClock.advanceTimeByFrame()
    }
}

/** Returns false when there is nothing further down. */
@OptIn(ExperimentalTestApi::class)
private fun DesktopComposeUiTest.scrollDown(distancePx: Float): Boolean {
    val scrollableNode = onAllNodes(hasScrollAction()).fetchSemanticsNodes(atLeastOneRootRequired = false).singleOrNull() ?: return false
    val range = scrollableNode.config[SemanticsProperties.VerticalScrollAxisRange]
    if (range.value() >= range.maxValue()) return false
    onNode(hasScrollAction()).performSemanticsAction(SemanticsActions.ScrollBy) { it(0f, distancePx) }
    return true
}
