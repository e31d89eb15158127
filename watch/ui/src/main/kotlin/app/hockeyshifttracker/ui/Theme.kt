package app.hockeyshifttracker.ui

import androidx.compose.runtime.staticCompositionLocalOf
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.text.font.FontFamily

object WatchColors {
    val background = Color.Black
    val surface = Color(0xFF121C28)
    val surfaceElevated = Color(0xFF1C2938)
    val textPrimary = Color(0xFFF2F7FC)
    val textSecondary = Color(0xFF93A5BA)
    val primary = Color(0xFF5CCFFF)
    val onPrimary = Color(0xFF04202E)
    val benchSegment = Color(0xFF34465C)
    val heartRate = Color(0xFFFF6B81)
    val error = heartRate
    val warning = Color(0xFFFFB84D)
    val success = Color(0xFF4FDDA0)
}

/** [text] is Barlow Medium and SemiBold; [numerals] is Barlow Condensed SemiBold. */
class WatchFonts(
    val text: FontFamily,
    val numerals: FontFamily,
)

internal val LocalWatchFonts = staticCompositionLocalOf<WatchFonts> { error("LocalWatchFonts has no value") }
