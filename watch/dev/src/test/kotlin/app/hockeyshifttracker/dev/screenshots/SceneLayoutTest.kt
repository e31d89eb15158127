package app.hockeyshifttracker.dev.screenshots

import androidx.compose.foundation.background
import androidx.compose.foundation.layout.Box
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.text.BasicText
import androidx.compose.ui.Modifier
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.graphics.PixelMap
import androidx.compose.ui.graphics.toPixelMap
import androidx.compose.ui.semantics.SemanticsActions
import androidx.compose.ui.semantics.SemanticsNode
import androidx.compose.ui.semantics.SemanticsProperties
import androidx.compose.ui.semantics.getOrNull
import androidx.compose.ui.test.ExperimentalTestApi
import androidx.compose.ui.test.SemanticsMatcher
import androidx.compose.ui.test.hasClickAction
import androidx.compose.ui.text.TextStyle
import androidx.compose.ui.unit.dp
import androidx.compose.ui.unit.sp
import app.hockeyshifttracker.ui.components.EDGE_RING_DEPTH
import org.junit.jupiter.api.DynamicTest
import org.junit.jupiter.api.TestFactory
import kotlin.math.hypot
import kotlin.test.Test
import kotlin.test.assertEquals

private const val SCROLL_STEP_FRACTION = 0.2f
private const val PAGE_RADIUS_DP = 96f
private const val MIN_FONT_SIZE_SP = 12f
private const val MIN_TOUCH_TARGET_DP = 48

/** Distances from the centre of a 192 dp page at which every pixel must be black. */
private val OUTER_MARGIN_DP = 95f..Float.MAX_VALUE
private val RING_MARGIN_DP = (PAGE_RADIUS_DP - EDGE_RING_DEPTH.value).let { it - 2.5f..it - 1f }

/** Checks every scene on every display, at each scroll position. */
@OptIn(ExperimentalTestApi::class)
class SceneLayoutTest {
    @TestFactory
    fun `each scene fits the round display`(): List<DynamicTest> =
        createScenes().map { scene ->
            DynamicTest.dynamicTest(scene.name) {
                val defects = DISPLAYS.flatMap { display -> findDefects(scene, display).map { "${display.name}: $it" } }

                assertEquals(emptyList(), defects, scene.name)
            }
        }

    @Test
    fun `detects content that touches the round edge`() {
        val scene = Scene("square") { Box(Modifier.size(150.dp).background(Color.White)) }

        assertEquals(setOf("content touches the round edge"), findDefects(scene, DISPLAYS.first()))
    }

    @Test
    fun `detects clipped text`() {
        val scene = Scene("clipped") { BasicText("Shift", Modifier.size(8.dp), TextStyle(fontSize = 14.sp)) }

        assertEquals(setOf("\"Shift\" is clipped"), findDefects(scene, DISPLAYS.first()))
    }

    private fun findDefects(
        scene: Scene,
        display: Display,
    ): Set<String> =
        buildSet {
            renderScene(scene, display, SCROLL_STEP_FRACTION) {
                val pixels = captureToImage().toPixelMap()
                if (hasContentWithin(pixels, OUTER_MARGIN_DP)) add("content touches the round edge")
                if (scene.hasEdgeRing && hasContentWithin(pixels, RING_MARGIN_DP)) add("content touches the ring")
                val textMatcher = SemanticsMatcher.keyIsDefined(SemanticsActions.GetTextLayoutResult)
                addAll(onAllNodes(textMatcher, useUnmergedTree = true).fetchSemanticsNodes().mapNotNull(::findTextDefect))
                addAll(onAllNodes(hasClickAction()).fetchSemanticsNodes().mapNotNull(::findTouchTargetDefect))
            }
        }

    private fun hasContentWithin(
        pixels: PixelMap,
        radiusRangeDp: ClosedRange<Float>,
    ): Boolean {
        val radiusPx = pixels.width / 2f
        return (0 until pixels.height).any { y ->
            (0 until pixels.width).any { x ->
                val radiusDp = hypot(x + 0.5f - radiusPx, y + 0.5f - radiusPx) / radiusPx * PAGE_RADIUS_DP
                radiusDp in radiusRangeDp && pixels[x, y].run { red + green + blue > 0 }
            }
        }
    }

    private fun findTextDefect(node: SemanticsNode): String? {
        val layout = buildList { node.config[SemanticsActions.GetTextLayoutResult].action?.invoke(this) }.single()
        val text = layout.layoutInput.text.text
        val lineStarts = (1 until layout.lineCount).map(layout::getLineStart)
        return when {
            layout.didOverflowHeight -> "\"$text\" is clipped"
            lineStarts.any { !text[it - 1].isWhitespace() } -> "\"$text\" wraps inside a word"
            layout.layoutInput.style.fontSize.value < MIN_FONT_SIZE_SP -> "\"$text\" is smaller than $MIN_FONT_SIZE_SP sp"
            else -> null
        }
    }

    private fun findTouchTargetDefect(node: SemanticsNode): String? {
        val label = node.config.getOrNull(SemanticsProperties.ContentDescription) ?: node.config.getOrNull(SemanticsProperties.Text)
        return when {
            label == null -> "a touch target has no label"
            minOf(
                node.size.width,
                node.size.height,
            ) < MIN_TOUCH_TARGET_DP * PIXELS_PER_DP -> "$label is smaller than $MIN_TOUCH_TARGET_DP dp"
            else -> null
        }
    }
}
