package app.hockeyshifttracker.ui.screens

import androidx.compose.animation.core.Animatable
import androidx.compose.animation.core.LinearEasing
import androidx.compose.animation.core.tween
import androidx.compose.foundation.background
import androidx.compose.foundation.clickable
import androidx.compose.foundation.gestures.detectTapGestures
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
import androidx.compose.runtime.LaunchedEffect
import androidx.compose.runtime.getValue
import androidx.compose.runtime.mutableStateOf
import androidx.compose.runtime.remember
import androidx.compose.runtime.setValue
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.draw.clip
import androidx.compose.ui.graphics.vector.ImageVector
import androidx.compose.ui.input.pointer.pointerInput
import androidx.compose.ui.semantics.Role
import androidx.compose.ui.semantics.clearAndSetSemantics
import androidx.compose.ui.semantics.onClick
import androidx.compose.ui.semantics.role
import androidx.compose.ui.semantics.semantics
import androidx.compose.ui.unit.dp
import app.hockeyshifttracker.engine.presentation.ControlsState
import app.hockeyshifttracker.engine.presentation.WatchAction
import app.hockeyshifttracker.ui.WatchColors
import app.hockeyshifttracker.ui.WatchIcons
import app.hockeyshifttracker.ui.components.ButtonStyle
import app.hockeyshifttracker.ui.components.FixedLayout
import app.hockeyshifttracker.ui.components.Heading
import app.hockeyshifttracker.ui.components.Icon
import app.hockeyshifttracker.ui.components.Label
import app.hockeyshifttracker.ui.components.LabelStyle
import app.hockeyshifttracker.ui.components.MeasurementText
import app.hockeyshifttracker.ui.components.ProgressRing
import app.hockeyshifttracker.ui.components.describedAs
import kotlinx.coroutines.delay
import kotlinx.coroutines.launch

const val PAUSE_HOLD_DURATION_MS = 1_000
private const val HOLD_HINT_DURATION_MS = 2_000L
private val CONTROL_SIZE = 64.dp

@Composable
internal fun ControlsPage(
    state: ControlsState,
    onAction: (WatchAction) -> Unit,
) {
    var isPausePressed by remember { mutableStateOf(false) }
    var isHintVisible by remember { mutableStateOf(false) }
    LaunchedEffect(isPausePressed) {
        if (!isPausePressed) delay(HOLD_HINT_DURATION_MS)
        isHintVisible = isPausePressed
    }
    FixedLayout(showsTime = true) {
        Box(Modifier.offset(y = (-52).dp)) {
            when {
                state.isPaused -> Heading("Paused")
                isHintVisible -> Label("Hold to pause", LabelStyle.TITLE, WatchColors.primary)
                else -> MeasurementText(state.timeOnIce, 22.dp)
            }
        }
        Row(Modifier.align(Alignment.TopCenter).padding(top = 62.dp), Arrangement.spacedBy(12.dp)) {
            if (state.isPaused) {
                TapControl("Resume", WatchIcons.play, ButtonStyle.PRIMARY) { onAction(WatchAction.Resume) }
            } else {
                PauseControl(isPausePressed, { isPausePressed = it }) { onAction(WatchAction.Pause) }
            }
            TapControl("End", WatchIcons.stop, ButtonStyle.DESTRUCTIVE) { onAction(WatchAction.RequestEnd) }
        }
    }
}

@Composable
private fun TapControl(
    label: String,
    icon: ImageVector,
    style: ButtonStyle,
    onClick: () -> Unit,
) {
    Control(label, icon, style, Modifier.clickable(role = Role.Button, onClick = onClick))
}

/** Pauses after a hold, since wet gear produces short touches. A screen reader's click pauses at once. */
@Composable
private fun PauseControl(
    isPressed: Boolean,
    onPressedChange: (Boolean) -> Unit,
    onPause: () -> Unit,
) {
    val holdProgress = remember { Animatable(0f) }
    LaunchedEffect(isPressed) {
        holdProgress.snapTo(0f)
        if (isPressed) {
            launch { holdProgress.animateTo(1f, tween(PAUSE_HOLD_DURATION_MS, easing = LinearEasing)) }
            // An animation ends at once when the system disables animations, so it cannot time the hold.
            delay(PAUSE_HOLD_DURATION_MS.toLong())
            onPause()
        }
    }
    val holdGesture =
        Modifier
            .semantics {
                role = Role.Button
                onClick(label = "pause the game") {
                    onPause()
                    true
                }
            }.pointerInput(Unit) {
                detectTapGestures(onPress = {
                    onPressedChange(true)
                    try {
                        tryAwaitRelease()
                    } finally {
                        onPressedChange(false)
                    }
                })
            }
    Control("Pause", WatchIcons.pause, ButtonStyle.SECONDARY, holdGesture) {
        ProgressRing(holdProgress.value, WatchColors.primary, 5.dp, Modifier.fillMaxSize())
    }
}

@Composable
private fun Control(
    label: String,
    icon: ImageVector,
    style: ButtonStyle,
    gesture: Modifier,
    overlay: @Composable () -> Unit = {},
) {
    Column(verticalArrangement = Arrangement.spacedBy(4.dp), horizontalAlignment = Alignment.CenterHorizontally) {
        Box(
            Modifier
                .size(CONTROL_SIZE)
                .clip(CircleShape)
                .background(style.background)
                .then(gesture)
                .describedAs(label),
            Alignment.Center,
        ) {
            overlay()
            Icon(icon, style.foreground, 26.dp)
        }
        Label(label, LabelStyle.BODY, WatchColors.textPrimary, Modifier.clearAndSetSemantics {})
    }
}
