<?xml version="1.0" encoding="utf-8"?>
<!-- Play services reads the capabilities by name, so resource shrinking would remove them. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@array/android_wear_capabilities" />
