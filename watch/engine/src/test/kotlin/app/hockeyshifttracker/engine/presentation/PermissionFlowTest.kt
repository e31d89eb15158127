package app.hockeyshifttracker.engine.presentation

import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertIs

private const val BODY_SENSORS = "android.permission.BODY_SENSORS"
private const val POST_NOTIFICATIONS = "android.permission.POST_NOTIFICATIONS"

class PermissionFlowTest : PresenterFixture() {
    init {
        deniedPermissions += BODY_SENSORS
    }

    @Test
    fun `Start shows the rationale when heart rate is not granted`() {
        dispatch(WatchAction.Start)

        assertEquals(PermissionState(isDenied = false), screen)
    }

    @Test
    fun `continuing requests the missing permissions`() {
        dispatch(WatchAction.Start, WatchAction.RequestPermissions)

        assertEquals(listOf<PlatformRequest>(PlatformRequest.RequestPermissions(listOf(BODY_SENSORS))), platformRequests)
    }

    @Test
    fun `a grant starts the game`() {
        dispatch(WatchAction.Start, WatchAction.RequestPermissions)
        deniedPermissions.clear()

        dispatch(WatchAction.PermissionRequestFinished)

        assertIs<GameState>(screen)
    }

    @Test
    fun `a denial shows the denied screen`() {
        dispatch(WatchAction.Start, WatchAction.RequestPermissions, WatchAction.PermissionRequestFinished)

        assertEquals(PermissionState(isDenied = true), screen)
    }

    @Test
    fun `a game starts without the heart rate permission`() {
        dispatch(WatchAction.Start, WatchAction.StartWithoutHeartRate)

        assertIs<GameState>(screen)
    }

    @Test
    fun `another permission is requested without a rationale, and its denial starts the game`() {
        deniedPermissions.clear()
        deniedPermissions += POST_NOTIFICATIONS

        dispatch(WatchAction.Start, WatchAction.PermissionRequestFinished)

        assertEquals(listOf<PlatformRequest>(PlatformRequest.RequestPermissions(listOf(POST_NOTIFICATIONS))), platformRequests)
        assertIs<GameState>(screen)
    }

    @Test
    fun `Start during a game asks for no permission`() {
        dispatch(WatchAction.StartWithoutHeartRate, WatchAction.Back, WatchAction.Start)

        assertIs<GameState>(screen)
    }

    @Test
    fun `the denied screen opens the system settings`() {
        dispatch(WatchAction.OpenAppSettings)

        assertEquals(listOf<PlatformRequest>(PlatformRequest.OpenAppSettings), platformRequests)
    }

    @Test
    fun `Start skips the rationale once the player has played without heart rate`() {
        playWithoutHeartRate()

        dispatch(WatchAction.Start)

        assertEquals(listOf<PlatformRequest>(PlatformRequest.RequestPermissions(listOf(BODY_SENSORS))), platformRequests)
    }

    @Test
    fun `a denial starts the game once the player has played without heart rate`() {
        playWithoutHeartRate()

        dispatch(WatchAction.Start, WatchAction.PermissionRequestFinished)

        assertIs<GameState>(screen)
    }

    private fun playWithoutHeartRate() {
        dispatch(WatchAction.Start, WatchAction.StartWithoutHeartRate, WatchAction.DiscardEmptyGame)
        watch.restartProcess()
        presenter = createPresenter()
    }
}
