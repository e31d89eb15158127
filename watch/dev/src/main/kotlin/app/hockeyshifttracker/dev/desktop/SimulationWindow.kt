package app.hockeyshifttracker.dev.desktop

import androidx.compose.foundation.background
import androidx.compose.foundation.clickable
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Box
import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.fillMaxSize
import androidx.compose.foundation.layout.fillMaxWidth
import androidx.compose.foundation.layout.padding
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.layout.width
import androidx.compose.foundation.shape.CircleShape
import androidx.compose.runtime.Composable
import androidx.compose.runtime.CompositionLocalProvider
import androidx.compose.runtime.collectAsState
import androidx.compose.runtime.remember
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.draw.clip
import androidx.compose.ui.platform.LocalDensity
import androidx.compose.ui.text.style.TextAlign
import androidx.compose.ui.unit.Density
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.ui.WatchColors
import app.hockeyshifttracker.ui.WatchTheme
import app.hockeyshifttracker.ui.components.Label
import app.hockeyshifttracker.ui.components.LabelStyle

private val SPEEDS = listOf(1, 5, 20, 60)

@Composable
fun SimulationWindow(simulation: Simulation) {
    val containers = remember { DesktopContainers(getTimeText = { "" }, onDismiss = {}) }
    WatchTheme(DESKTOP_FONTS, containers) {
        Column(
            Modifier.fillMaxSize().background(WatchColors.surface).padding(20.dp),
            Arrangement.spacedBy(10.dp),
            Alignment.CenterHorizontally,
        ) {
            val bezelColor = if (simulation.isVibrating) WatchColors.warning else WatchColors.benchSegment
            Box(
                Modifier
                    .background(bezelColor, CircleShape)
                    .padding(6.dp)
                    .background(WatchColors.background, CircleShape)
                    .padding(10.dp)
                    .size(384.dp)
                    .clip(CircleShape),
            ) {
                CompositionLocalProvider(LocalDensity provides Density(LocalDensity.current.density * 2)) { WatchDisplay(simulation) }
            }
            Label("Start replays the game. Drag left for Pause and End, right to go back.", LabelStyle.BODY, WatchColors.textSecondary)
            OptionRow("Speed", (SPEEDS + simulation.speed).toSortedSet(), simulation.speed, { "$it×" }) { simulation.speed = it }
            OptionRow("Phone", listOf(true, false), simulation.isPhoneInRange, { if (it) "In range" else "Out of range" }) {
                simulation.isPhoneInRange = it
            }
            OptionRow("Permissions", listOf(true, false), simulation.arePermissionsGranted, { if (it) "Granted" else "Denied" }) {
                simulation.arePermissionsGranted = it
            }
            OptionRow("Show", WatchView.entries, simulation.view, WatchView::label, simulation::showView)
        }
    }
}

@Composable
private fun WatchDisplay(simulation: Simulation) {
    val surfaces = simulation.surfaces
    when (simulation.view) {
        WatchView.APP, WatchView.AMBIENT ->
            DesktopActivity(
                simulation.presenter,
                simulation::formatTimeOfDay,
                simulation.view == WatchView.AMBIENT,
            )
        WatchView.QUICK_START_TILE ->
            QuickStartTilePreview(surfaces.quickStartTile.collectAsState().value) { simulation.openApp(WatchAction.Start) }
        WatchView.SUMMARY_TILE ->
            SummaryTilePreview(surfaces.summaryTile.collectAsState().value) { simulation.openApp(WatchAction.OpenLastGame) }
        WatchView.WATCH_FACE ->
            ComplicationsPreview(
                surfaces.complication.collectAsState().value,
                simulation.formatTimeOfDay(),
                simulation.now,
            )
    }
}

@Composable
private fun <T> OptionRow(
    title: String,
    options: Collection<T>,
    selected: T,
    formatOption: (T) -> String,
    onSelect: (T) -> Unit,
) {
    Row(Modifier.fillMaxWidth(), Arrangement.spacedBy(6.dp), Alignment.CenterVertically) {
        Label(title, LabelStyle.BODY, WatchColors.textSecondary, Modifier.width(76.dp), TextAlign.Start)
        for (option in options) {
            val isSelected = option == selected
            Label(
                text = formatOption(option),
                style = LabelStyle.BODY,
                color = if (isSelected) WatchColors.onPrimary else WatchColors.textPrimary,
                modifier =
                    Modifier
                        .clip(CircleShape)
                        .background(if (isSelected) WatchColors.primary else WatchColors.surfaceElevated)
                        .clickable { onSelect(option) }
                        .padding(horizontal = 12.dp, vertical = 7.dp),
            )
        }
    }
}
