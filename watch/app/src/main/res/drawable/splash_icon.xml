<?xml version="1.0" encoding="utf-8"?>
<!-- The Wear OS quality guidelines require the launcher icon at 48 dp. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item
        android:width="48dp"
        android:height="48dp"
        android:drawable="@mipmap/ic_launcher"
        android:gravity="center" />
</layer-list>
