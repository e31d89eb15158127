package app.hockeyshifttracker.ui.components

import androidx.compose.foundation.Canvas
import androidx.compose.foundation.background
import androidx.compose.foundation.clickable
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.padding
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.layout.width
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.draw.clip
import androidx.compose.ui.geometry.CornerRadius
import androidx.compose.ui.geometry.Offset
import androidx.compose.ui.geometry.Size
import androidx.compose.ui.semantics.Role
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.engine.presentation.GameCardState
import app.hockeyshifttracker.engine.presentation.StripSegment
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.ui.WatchColors

@Composable
internal fun GameCard(
    state: GameCardState,
    onAction: (WatchAction) -> Unit,
    modifier: Modifier,
) {
    Column(
        modifier
            .width(156.dp)
            .clip(CardShape)
            .background(WatchColors.surface)
            .clickable(role = Role.Button) { onAction(WatchAction.OpenGame(state.gameId)) }
            .describedAs(state.description)
            .padding(top = 4.dp, bottom = 7.dp),
        Arrangement.spacedBy(4.dp),
        Alignment.CenterHorizontally,
    ) {
        Label(state.title, LabelStyle.CAPTION, WatchColors.textSecondary)
        Row(horizontalArrangement = Arrangement.spacedBy(8.dp)) {
            Numerals(state.timeOnIce, 22.dp, WatchColors.primary)
            MeasurementText(state.shiftCount, 22.dp)
        }
        ShiftStrip(state.strip, Modifier.padding(top = 1.dp).size(108.dp, 6.dp))
    }
}

/** The game from left to right: a thin line for the bench, and a block for each shift. */
@Composable
internal fun ShiftStrip(
    segments: List<StripSegment>,
    modifier: Modifier,
) {
    Canvas(modifier) {
        val cornerRadius = CornerRadius(1.5.dp.toPx())
        val lineSize = Size(size.width, size.height / 3)
        drawRoundRect(WatchColors.benchSegment, Offset(0f, lineSize.height), lineSize, cornerRadius)
        for (segment in segments) {
            val segmentWidth = maxOf((segment.endFraction - segment.startFraction) * size.width, 1.dp.toPx())
            val topLeft = Offset(segment.startFraction * size.width, 0f)
            drawRoundRect(WatchColors.primary, topLeft, Size(segmentWidth, size.height), cornerRadius)
        }
    }
}
