package app.hockeyshifttracker.ui.screens

import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.padding
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.layout.widthIn
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.engine.presentation.HomeState
import app.hockeyshifttracker.engine.presentation.RecentGamesState
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.ui.WatchColors
import app.hockeyshifttracker.ui.WatchIcons
import app.hockeyshifttracker.ui.components.ButtonStyle
import app.hockeyshifttracker.ui.components.CARD_RADIUS
import app.hockeyshifttracker.ui.components.GameCard
import app.hockeyshifttracker.ui.components.Heading
import app.hockeyshifttracker.ui.components.ICON_BUTTON_MARGIN
import app.hockeyshifttracker.ui.components.IconButton
import app.hockeyshifttracker.ui.components.Label
import app.hockeyshifttracker.ui.components.LabelStyle
import app.hockeyshifttracker.ui.components.PillButton
import app.hockeyshifttracker.ui.components.ScrollingLayout
import app.hockeyshifttracker.ui.components.StatusLine

@Composable
internal fun HomeScreen(
    state: HomeState,
    onAction: (WatchAction) -> Unit,
) {
    val isGameActive = state.activeGameText != null
    ScrollingLayout(bottomPadding = 0.dp) {
        PillButton(
            text = if (isGameActive) "Open" else "Start",
            style = ButtonStyle.PRIMARY,
            onClick = { onAction(WatchAction.Start) },
            modifier = listItem(CARD_RADIUS).size(144.dp, 50.dp),
            icon = if (isGameActive) WatchIcons.timer else WatchIcons.play,
            labelStyle = LabelStyle.DISPLAY,
        )
        state.activeGameText?.let { Label(it, LabelStyle.BODY, WatchColors.primary, listItem()) }
        for (notice in state.notices) {
            PillButton(
                text = notice.title,
                style = ButtonStyle.WARNING,
                onClick = { onAction(WatchAction.OpenNotice(notice)) },
                modifier = listItem(CARD_RADIUS).widthIn(min = 156.dp),
                icon = WatchIcons.warning,
            )
        }
        val lastGame = state.lastGame
        if (lastGame != null) {
            GameCard(lastGame, onAction, listItem(CARD_RADIUS))
        } else if (!isGameActive) {
            FirstGameHint(listItem())
        }
        state.pendingGamesText?.let { StatusLine(WatchIcons.phone, WatchColors.textSecondary, it, listItem()) }
        Row(listItem(cornerRadius = 8.dp, blankMargin = ICON_BUTTON_MARGIN)) {
            if (lastGame != null) IconButton(WatchIcons.history, "Recent games") { onAction(WatchAction.OpenRecentGames) }
            IconButton(WatchIcons.settings, "Settings") { onAction(WatchAction.OpenSettings) }
        }
    }
}

@Composable
private fun FirstGameHint(modifier: Modifier) {
    Column(modifier.padding(top = 6.dp), horizontalAlignment = Alignment.CenterHorizontally) {
        Label("No games yet", LabelStyle.TITLE, WatchColors.textPrimary)
        Label("Press Start and play.\nShifts log themselves.", LabelStyle.CAPTION, WatchColors.textSecondary)
    }
}

@Composable
internal fun RecentGamesScreen(
    state: RecentGamesState,
    onAction: (WatchAction) -> Unit,
) {
    ScrollingLayout(showsScrollHint = state.games.size > 2) {
        Heading("Recent games", listItem())
        for (game in state.games) GameCard(game, onAction, listItem(CARD_RADIUS))
    }
}
