package app.hockeyshifttracker.ui.screens

import androidx.compose.foundation.layout.offset
import androidx.compose.foundation.layout.width
import androidx.compose.runtime.Composable
import androidx.compose.ui.Modifier
import androidx.compose.ui.semantics.LiveRegionMode
import androidx.compose.ui.semantics.liveRegion
import androidx.compose.ui.semantics.semantics
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.engine.presentation.SyncPhase
import app.hockeyshifttracker.engine.presentation.SyncState
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.ui.WatchColors
import app.hockeyshifttracker.ui.WatchIcons
import app.hockeyshifttracker.ui.components.ButtonStyle
import app.hockeyshifttracker.ui.components.EdgeRing
import app.hockeyshifttracker.ui.components.FixedLayout
import app.hockeyshifttracker.ui.components.Heading
import app.hockeyshifttracker.ui.components.Icon
import app.hockeyshifttracker.ui.components.PillButton

@Composable
internal fun SyncScreen(
    state: SyncState,
    onAction: (WatchAction) -> Unit,
) {
    val (icon, color) =
        when (state.phase) {
            SyncPhase.RUNNING -> WatchIcons.sync to WatchColors.primary
            SyncPhase.SUCCEEDED -> WatchIcons.check to WatchColors.success
            SyncPhase.FAILED -> WatchIcons.warning to WatchColors.error
        }
    FixedLayout(showsTime = false) {
        EdgeRing(state.progress, color)
        Icon(icon, color, 32.dp, Modifier.offset(y = (-52).dp))
        Heading(state.message, Modifier.offset(y = (-7).dp).width(156.dp).semantics { liveRegion = LiveRegionMode.Polite })
        val buttonModifier = Modifier.offset(y = 48.dp).width(96.dp)
        when (state.phase) {
            SyncPhase.RUNNING -> PillButton("Cancel", ButtonStyle.SECONDARY, { onAction(WatchAction.CancelSync) }, buttonModifier)
            SyncPhase.SUCCEEDED -> PillButton("Done", ButtonStyle.SECONDARY, { onAction(WatchAction.Back) }, buttonModifier)
            SyncPhase.FAILED -> PillButton("Retry", ButtonStyle.PRIMARY, { onAction(WatchAction.ForceSync) }, buttonModifier)
        }
    }
}
