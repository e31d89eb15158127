<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launcher_background">#121C28</color>

    <style name="Theme.ShiftTracker" parent="@android:style/Theme.DeviceDefault">
        <item name="android:windowBackground">@android:color/black</item>
    </style>

    <style name="Theme.ShiftTracker.Splash" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@android:color/black</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="postSplashScreenTheme">@style/Theme.ShiftTracker</item>
    </style>
</resources>
