package app.hockeyshifttracker.ui

import androidx.compose.ui.graphics.Color
import androidx.compose.ui.graphics.SolidColor
import androidx.compose.ui.graphics.StrokeCap
import androidx.compose.ui.graphics.StrokeJoin
import androidx.compose.ui.graphics.vector.ImageVector
import androidx.compose.ui.graphics.vector.addPathNodes
import androidx.compose.ui.unit.dp

/** Shapes from Lucide (https://lucide.dev). The licence is in assets/licenses/lucide.txt. */
object WatchIcons {
    val play = createIcon("M5 5a2 2 0 0 1 3.008-1.728l11.997 6.998a2 2 0 0 1 .003 3.458l-12 7A2 2 0 0 1 5 19z")
    val pause = createIcon(createRectanglePath(5, 3, 5, 18, 1), createRectanglePath(14, 3, 5, 18, 1))
    val stop = createIcon(createRectanglePath(3, 3, 18, 18, 2))
    val check = createIcon("M20 6 9 17l-5-5")
    val chevronDown = createIcon("m6 9 6 6 6-6")
    val timer = createIcon("M10 2h4", "M12 14l3-3", createCirclePath(12, 14, 8))
    val phone = createIcon(createRectanglePath(6, 2, 12, 20, 2), "M12 18h.01")
    val history = createIcon("M3 12a9 9 0 1 0 9-9 9.75 9.75 0 0 0-6.74 2.74L3 8", "M3 3v5h5", "M12 7v5l4 2")
    val warning =
        createIcon("m21.73 18-8-14a2 2 0 0 0-3.48 0l-8 14A2 2 0 0 0 4 21h16a2 2 0 0 0 1.73-3", "M12 9v4", "M12 17h.01")
    val sync =
        createIcon(
            "M3 12a9 9 0 0 1 9-9 9.75 9.75 0 0 1 6.74 2.74L21 8",
            "M21 3v5h-5",
            "M21 12a9 9 0 0 1-9 9 9.75 9.75 0 0 1-6.74-2.74L3 16",
            "M8 16H3v5",
        )
    val ruler =
        createIcon(
            "M21.3 15.3a2.4 2.4 0 0 1 0 3.4l-2.6 2.6a2.4 2.4 0 0 1-3.4 0L2.7 8.7a2.41 2.41 0 0 1 0-3.4" +
                "l2.6-2.6a2.41 2.41 0 0 1 3.4 0Z",
            "m14.5 12.5 2-2",
            "m11.5 9.5 2-2",
            "m8.5 6.5 2-2",
            "m17.5 15.5 2-2",
        )
    val heartPulse =
        createIcon(
            "M2 9.5a5.5 5.5 0 0 1 9.591-3.676.56.56 0 0 0 .818 0A5.49 5.49 0 0 1 22 9.5c0 2.29-1.5 4-3 5.5" +
                "l-5.492 5.313a2 2 0 0 1-3 .019L5 15c-1.5-1.5-3-3.2-3-5.5",
            "M3.22 13H9.5l.5-1 2 4.5 2-7 1.5 3.5h5.27",
        )
    val heartOff =
        createIcon(
            "M10.5 4.893a5.5 5.5 0 0 1 1.091.931.56.56 0 0 0 .818 0A5.49 5.49 0 0 1 22 9.5" +
                "c0 1.872-1.002 3.356-2.187 4.655",
            "m16.967 16.967-3.459 3.346a2 2 0 0 1-3 .019L5 15c-1.5-1.5-3-3.2-3-5.5a5.5 5.5 0 0 1 2.747-4.761",
            "m2 2 20 20",
        )
    val settings =
        createIcon(
            "M9.671 4.136a2.34 2.34 0 0 1 4.659 0 2.34 2.34 0 0 0 3.319 1.915 2.34 2.34 0 0 1 2.33 4.033 " +
                "2.34 2.34 0 0 0 0 3.831 2.34 2.34 0 0 1-2.33 4.033 2.34 2.34 0 0 0-3.319 1.915 " +
                "2.34 2.34 0 0 1-4.659 0 2.34 2.34 0 0 0-3.32-1.915 2.34 2.34 0 0 1-2.33-4.033 " +
                "2.34 2.34 0 0 0 0-3.831A2.34 2.34 0 0 1 6.35 6.051a2.34 2.34 0 0 0 3.319-1.915",
            createCirclePath(12, 12, 3),
        )
}

private fun createIcon(vararg paths: String): ImageVector {
    val builder =
        ImageVector.Builder(defaultWidth = 24.dp, defaultHeight = 24.dp, viewportWidth = 24f, viewportHeight = 24f)
    for (path in paths) {
        builder.addPath(
            pathData = addPathNodes(path),
            stroke = SolidColor(Color.White),
            strokeLineWidth = 2f,
            strokeLineCap = StrokeCap.Round,
            strokeLineJoin = StrokeJoin.Round,
        )
    }
    return builder.build()
}

private fun createCirclePath(
    centerX: Int,
    centerY: Int,
    radius: Int,
): String {
    val arc = "A$radius $radius 0 0 1"
    return "M${centerX - radius} $centerY $arc ${centerX + radius} $centerY $arc ${centerX - radius} $centerY z"
}

private fun createRectanglePath(
    left: Int,
    top: Int,
    width: Int,
    height: Int,
    radius: Int,
): String {
    val right = left + width
    val bottom = top + height
    val arc = "A$radius $radius 0 0 1"
    return "M${left + radius} $top H${right - radius} $arc $right ${top + radius} " +
        "V${bottom - radius} $arc ${right - radius} $bottom H${left + radius} $arc $left ${bottom - radius} " +
        "V${top + radius} $arc ${left + radius} $top z"
}
