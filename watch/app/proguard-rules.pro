# Protobuf Lite finds message fields by name. Health Services bundles a copy under its own package.
-keepclassmembers class * extends **.GeneratedMessageLite { <fields>; }

# Ambient mode subclasses a library that the watch provides at run time, so R8 cannot see the overrides.
-keep class androidx.wear.ambient.** { *; }
-dontwarn com.google.android.wearable.**

# The tile, complication and Compose libraries refer to the Wear SDK, which the watch also provides at run time.
-dontwarn com.google.wear.**
