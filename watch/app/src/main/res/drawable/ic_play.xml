<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide "play", ISC licence. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M5,5a2,2 0,0 1,3.008 -1.728l11.997,6.998a2,2 0,0 1,0.003 3.458l-12,7A2,2 0,0 1,5 19z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
