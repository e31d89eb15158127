<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-25">
        <path
            android:pathData="@string/logo_sticks_path"
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
        <path
            android:pathData="@string/logo_bench_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
        <path
            android:pathData="@string/logo_shifts_path"
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2.5" />
    </group>
</vector>
