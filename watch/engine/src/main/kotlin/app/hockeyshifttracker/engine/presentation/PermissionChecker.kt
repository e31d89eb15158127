package app.hockeyshifttracker.engine.presentation

/** Selects the runtime permissions for [apiLevel]. A game records without any of them. */
class PermissionChecker(
    apiLevel: Int,
    private val isGranted: (permission: String) -> Boolean,
) {
    private val heartRatePermission =
        if (apiLevel >= 36) "android.permission.health.READ_HEART_RATE" else "android.permission.BODY_SENSORS"

    private val permissions =
        listOfNotNull(
            heartRatePermission,
            "android.permission.ACTIVITY_RECOGNITION",
            "android.permission.POST_NOTIFICATIONS".takeIf { apiLevel >= 33 },
        )

    fun isHeartRateGranted(): Boolean = isGranted(heartRatePermission)

    fun findMissingPermissions(): List<String> = permissions.filterNot(isGranted)
}
