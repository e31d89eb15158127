package app.hockeyshifttracker.ui.components

import androidx.compose.foundation.text.BasicText
import androidx.compose.runtime.Composable
import androidx.compose.ui.Modifier
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.layout.FirstBaseline
import androidx.compose.ui.layout.layout
import androidx.compose.ui.platform.LocalDensity
import androidx.compose.ui.semantics.clearAndSetSemantics
import androidx.compose.ui.semantics.contentDescription
import androidx.compose.ui.semantics.heading
import androidx.compose.ui.semantics.semantics
import androidx.compose.ui.text.SpanStyle
import androidx.compose.ui.text.TextStyle
import androidx.compose.ui.text.buildAnnotatedString
import androidx.compose.ui.text.font.FontWeight
import androidx.compose.ui.text.style.TextAlign
import androidx.compose.ui.text.withStyle
import androidx.compose.ui.unit.Constraints
import androidx.compose.ui.unit.Dp
import androidx.compose.ui.unit.TextUnit
import androidx.compose.ui.unit.sp
import app.hockeyshifttracker.engine.presentation.Measurement
import app.hockeyshifttracker.ui.LocalWatchFonts
import app.hockeyshifttracker.ui.WatchColors

/** The height of Barlow's digits as a fraction of the font size. */
private const val DIGIT_HEIGHT_RATIO = 0.7f
private const val TABULAR_DIGITS = "tnum"

enum class LabelStyle(
    val fontSize: TextUnit,
    val fontWeight: FontWeight,
) {
    CAPTION(12.sp, FontWeight.Medium),
    BODY(13.sp, FontWeight.Medium),
    TITLE(15.sp, FontWeight.SemiBold),
    DISPLAY(20.sp, FontWeight.SemiBold),
}

@Composable
fun Label(
    text: String,
    style: LabelStyle,
    color: Color,
    modifier: Modifier = Modifier,
    textAlign: TextAlign = TextAlign.Center,
) {
    val textStyle =
        TextStyle(
            color = color,
            fontSize = style.fontSize,
            fontWeight = style.fontWeight,
            fontFamily = LocalWatchFonts.current.text,
            fontFeatureSettings = TABULAR_DIGITS,
            textAlign = textAlign,
        )
    BasicText(text, modifier, textStyle)
}

@Composable
internal fun Heading(
    text: String,
    modifier: Modifier = Modifier,
) {
    Label(text, LabelStyle.TITLE, WatchColors.textPrimary, modifier.semantics { heading() })
}

/**
 * Scoreboard numerals with a small [unit]. The layout is as tall as the digits, whatever the platform's line
 * metrics. [fontSize] is in dp because, as in Wear OS, display text does not grow with the font scale; the unit does.
 */
@Composable
fun Numerals(
    value: String,
    fontSize: Dp,
    color: Color,
    modifier: Modifier = Modifier,
    unit: String = "",
) {
    val fonts = LocalWatchFonts.current
    val unitStyle =
        SpanStyle(
            color = WatchColors.textSecondary,
            fontSize = LabelStyle.CAPTION.fontSize,
            fontWeight = LabelStyle.CAPTION.fontWeight,
            fontFamily = fonts.text,
        )
    val text =
        buildAnnotatedString {
            append(value)
            if (unit.isNotEmpty()) withStyle(unitStyle) { append(" $unit") }
        }
    val style =
        TextStyle(
            color = color,
            fontSize = with(LocalDensity.current) { fontSize.toSp() },
            fontWeight = FontWeight.SemiBold,
            fontFamily = fonts.numerals,
            fontFeatureSettings = TABULAR_DIGITS,
        )
    BasicText(text, modifier.heightAboveBaseline(fontSize * DIGIT_HEIGHT_RATIO), style, maxLines = 1)
}

@Composable
internal fun MeasurementText(
    measurement: Measurement,
    fontSize: Dp,
    color: Color = WatchColors.textPrimary,
) {
    Numerals(measurement.value, fontSize, color, Modifier.describedAs(measurement.description), measurement.unit)
}

/** Replaces the text of this element and its children with [description] for screen readers. */
internal fun Modifier.describedAs(description: String): Modifier = clearAndSetSemantics { contentDescription = description }

private fun Modifier.heightAboveBaseline(height: Dp): Modifier =
    layout { measurable, constraints ->
        val placeable = measurable.measure(constraints.copy(minHeight = 0, maxHeight = Constraints.Infinity))
        val heightPx = height.roundToPx()
        layout(placeable.width, heightPx) { placeable.place(0, heightPx - placeable[FirstBaseline]) }
    }
