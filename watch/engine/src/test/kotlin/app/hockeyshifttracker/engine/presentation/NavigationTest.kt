package app.hockeyshifttracker.engine.presentation

import app.hockeyshifttracker.engine.recorder.RecorderState
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertIs
import kotlin.test.assertNull

class NavigationTest : PresenterFixture() {
    @Test
    fun `Home has no previous screen`() {
        dispatch(WatchAction.Back)

        assertIs<HomeState>(screen)
        assertNull(presenter.state.value.previousScreen)
    }

    @Test
    fun `the previous screen is the one that Back shows`() {
        dispatch(WatchAction.OpenSettings, WatchAction.OpenTargetPicker)
        val previousScreen = presenter.state.value.previousScreen

        dispatch(WatchAction.Back)

        assertIs<SettingsState>(screen)
        assertEquals(previousScreen, screen)
    }

    @Test
    fun `a double tap opens one screen`() {
        dispatch(WatchAction.OpenSettings, WatchAction.OpenSettings, WatchAction.Back)

        assertIs<HomeState>(screen)
    }

    @Test
    fun `ShowActiveGame does nothing without a game`() {
        dispatch(WatchAction.OpenSettings, WatchAction.ShowActiveGame)

        assertIs<SettingsState>(screen)
    }

    @Test
    fun `ShowActiveGame returns to the game from any screen`() {
        dispatch(WatchAction.Start, WatchAction.Back, WatchAction.OpenSettings, WatchAction.ShowActiveGame)

        assertIs<GameState>(screen)
    }

    @Test
    fun `the confirm button is enabled after a delay`() {
        dispatch(WatchAction.Start, WatchAction.RequestEnd)
        assertEquals(ConfirmationState(Confirmation.END_GAME, isConfirmEnabled = false), screen)

        watch.advanceBy(CONFIRM_ENABLE_DELAY_MS)

        assertEquals(ConfirmationState(Confirmation.END_GAME, isConfirmEnabled = true), screen)
    }

    @Test
    fun `an unanswered confirmation times out and returns to the game`() {
        dispatch(WatchAction.Start, WatchAction.RequestEnd)

        watch.advanceBy(CONFIRMATION_TIMEOUT_MS)

        assertIs<GameState>(screen)
    }

    @Test
    fun `a dismissed confirmation does not reopen`() {
        dispatch(WatchAction.Start, WatchAction.RequestEnd, WatchAction.Back)

        watch.advanceBy(CONFIRM_ENABLE_DELAY_MS)

        assertIs<GameState>(screen)
    }

    @Test
    fun `ending a game with a shift opens Summary above Home`() {
        startGame()

        endGame()

        assertIs<SummaryState>(screen)
        assertIs<HomeState>(presenter.state.value.previousScreen)
    }

    @Test
    fun `ending a game without a shift offers a discard`() {
        dispatch(WatchAction.Start)

        endGame()

        assertEquals(Confirmation.DISCARD_EMPTY_GAME, assertIs<ConfirmationState>(screen).confirmation)
    }

    @Test
    fun `closing Summary returns the recorder to idle`() {
        startGame()
        endGame()

        dispatch(WatchAction.Back)

        assertEquals(RecorderState.Idle, watch.engine.recorder.state.value)
    }

    @Test
    fun `a game that times out leaves Live for Home`() {
        startGame()

        watch.advanceBy(3_600_000)

        assertEquals("Ended on its own", assertIs<HomeState>(screen).lastGame?.title)
    }

    @Test
    fun `OpenLastGame shows Home when there is no game`() {
        dispatch(WatchAction.OpenSettings, WatchAction.OpenLastGame)

        assertIs<HomeState>(screen)
    }

    @Test
    fun `OpenLastGame shows the summary of the last game`() {
        startGame()
        endGame()

        dispatch(WatchAction.Back, WatchAction.OpenLastGame)

        assertEquals("1", assertIs<SummaryState>(screen).shiftCount.value)
    }

    @Test
    fun `Force Sync continues after its screen is dismissed`() {
        watch.phone.isInRange = false

        dispatch(WatchAction.OpenSettings, WatchAction.ForceSync, WatchAction.Back)

        assertEquals("Looking for your phone…", assertIs<SettingsState>(screen).syncStatus)
    }

    @Test
    fun `leaving Settings clears the result of Force Sync`() {
        dispatch(WatchAction.OpenSettings, WatchAction.ForceSync, WatchAction.Back, WatchAction.Back, WatchAction.OpenSettings)

        assertEquals("Nothing to sync", assertIs<SettingsState>(screen).syncStatus)
    }

    @Test
    fun `Settings shows a waiting game rather than the result of an earlier Force Sync`() {
        dispatch(WatchAction.OpenSettings, WatchAction.ForceSync)
        watch.phone.isInRange = false
        startGame()
        endGame()

        dispatch(WatchAction.Back, WatchAction.OpenSettings)

        assertEquals("1 game to sync", assertIs<SettingsState>(screen).syncStatus)
    }
}
