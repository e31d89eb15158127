<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="@string/logo_sticks_path"
        android:fillColor="#F2F7FC"
        android:strokeColor="#F2F7FC"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="@string/logo_bench_path"
        android:strokeColor="#4A607C"
        android:strokeLineCap="round"
        android:strokeWidth="3" />
    <path
        android:pathData="@string/logo_shifts_path"
        android:fillColor="#5CCFFF"
        android:strokeColor="#5CCFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="2.5" />
</vector>
