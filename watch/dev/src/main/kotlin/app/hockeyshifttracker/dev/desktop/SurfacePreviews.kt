package app.hockeyshifttracker.dev.desktop

import androidx.compose.foundation.background
import androidx.compose.foundation.clickable
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Box
import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.fillMaxSize
import androidx.compose.foundation.layout.offset
import androidx.compose.foundation.layout.padding
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.shape.CircleShape
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.draw.clip
import androidx.compose.ui.semantics.contentDescription
import androidx.compose.ui.semantics.semantics
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.engine.presentation.ComplicationContent
import app.hockeyshifttracker.engine.presentation.QuickStartTileContent
import app.hockeyshifttracker.engine.presentation.SummaryTileContent
import app.hockeyshifttracker.engine.presentation.formatDuration
import app.hockeyshifttracker.ui.WatchColors
import app.hockeyshifttracker.ui.WatchIcons
import app.hockeyshifttracker.ui.components.FixedLayout
import app.hockeyshifttracker.ui.components.Icon
import app.hockeyshifttracker.ui.components.Label
import app.hockeyshifttracker.ui.components.LabelStyle
import app.hockeyshifttracker.ui.components.Numerals
import app.hockeyshifttracker.ui.components.ProgressRing
import java.time.Instant

// Wear OS draws the real tiles and complications. These previews show the same content.

@Composable
fun QuickStartTilePreview(
    content: QuickStartTileContent,
    onClick: () -> Unit = {},
) {
    FixedLayout(showsTime = false) {
        Label(content.title, LabelStyle.TITLE, WatchColors.textPrimary, Modifier.offset(y = (-57).dp))
        val button =
            Modifier
                .size(80.dp)
                .clip(CircleShape)
                .background(WatchColors.primary)
                .clickable(onClick = onClick)
        Box(button.semantics { contentDescription = content.contentDescription }, Alignment.Center) {
            Icon(if (content.isGameActive) WatchIcons.timer else WatchIcons.play, WatchColors.onPrimary, 36.dp)
        }
        Label(content.caption, LabelStyle.BODY, WatchColors.textSecondary, Modifier.offset(y = 56.dp))
    }
}

@Composable
fun SummaryTilePreview(
    content: SummaryTileContent,
    onClick: () -> Unit = {},
) {
    FixedLayout(showsTime = false) {
        Column(
            Modifier.fillMaxSize().clickable(onClick = onClick),
            Arrangement.spacedBy(12.dp, Alignment.CenterVertically),
            Alignment.CenterHorizontally,
        ) {
            Label(content.title, LabelStyle.BODY, WatchColors.textSecondary)
            content.headline?.let { Numerals(it, 56.dp, WatchColors.primary) }
            Label(content.caption, LabelStyle.TITLE, WatchColors.textPrimary)
        }
    }
}

/** A watch face with the short-text complication on the left and the ranged-value one on the right. */
@Composable
fun ComplicationsPreview(
    content: ComplicationContent,
    timeOfDay: String,
    now: Instant,
) {
    val timerSec = content.timerStartEpochMs?.let { ((now.toEpochMilli() - it) / 1000).toInt() }
    val text = if (timerSec == null) content.text else formatDuration(timerSec)
    val progressSec = if (content.isProgressRunning && timerSec != null) timerSec.toFloat() else content.progressSec
    FixedLayout(showsTime = false) {
        Numerals(timeOfDay, 52.dp, WatchColors.textPrimary, Modifier.offset(y = (-38).dp))
        Row(Modifier.offset(y = 30.dp), Arrangement.spacedBy(6.dp)) {
            Box(Modifier.size(68.dp).background(WatchColors.surface, CircleShape), Alignment.Center) {
                ComplicationText(text, content.title)
            }
            Box(Modifier.size(68.dp), Alignment.Center) {
                ProgressRing(minOf(progressSec / content.progressMaxSec, 1f), WatchColors.primary, 4.dp, Modifier.fillMaxSize())
                ComplicationText(text, content.title)
            }
        }
    }
}

@Composable
private fun ComplicationText(
    text: String,
    title: String,
) {
    Column(Modifier.padding(top = 3.dp), Arrangement.spacedBy(2.dp), Alignment.CenterHorizontally) {
        Numerals(text, 21.dp, WatchColors.textPrimary)
        Label(title, LabelStyle.CAPTION, WatchColors.textSecondary)
    }
}
