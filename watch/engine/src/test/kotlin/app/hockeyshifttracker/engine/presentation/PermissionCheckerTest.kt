package app.hockeyshifttracker.engine.presentation

import kotlin.test.Test
import kotlin.test.assertEquals

class PermissionCheckerTest {
    private fun findMissingPermissions(
        apiLevel: Int,
        isGranted: (String) -> Boolean = { false },
    ) = PermissionChecker(apiLevel, isGranted).findMissingPermissions().map { it.removePrefix("android.permission.") }

    @Test
    fun `omits notifications below API 33`() {
        assertEquals(listOf("BODY_SENSORS", "ACTIVITY_RECOGNITION"), findMissingPermissions(apiLevel = 32))
    }

    @Test
    fun `adds notifications from API 33`() {
        for (apiLevel in 33..35) {
            assertEquals(listOf("BODY_SENSORS", "ACTIVITY_RECOGNITION", "POST_NOTIFICATIONS"), findMissingPermissions(apiLevel))
        }
    }

    @Test
    fun `replaces body sensors with the heart rate permission from API 36`() {
        assertEquals(listOf("health.READ_HEART_RATE", "ACTIVITY_RECOGNITION", "POST_NOTIFICATIONS"), findMissingPermissions(apiLevel = 36))
    }

    @Test
    fun `omits granted permissions`() {
        assertEquals(listOf("POST_NOTIFICATIONS"), findMissingPermissions(apiLevel = 34) { "NOTIFICATIONS" !in it })
    }
}
