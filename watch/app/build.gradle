// The `:watch` module of the Android project that `expo prebuild` generates; see plugins/with-watch-app.ts.
buildscript {
    repositories {
        mavenCentral()
    }
    dependencies {
        classpath "org.jetbrains.kotlin.plugin.compose:org.jetbrains.kotlin.plugin.compose.gradle.plugin:$kotlinVersion"
        classpath "org.jetbrains.kotlin.plugin.serialization:org.jetbrains.kotlin.plugin.serialization.gradle.plugin:$kotlinVersion"
    }
}

apply plugin: 'com.android.application'
apply plugin: 'org.jetbrains.kotlin.android'
apply plugin: 'org.jetbrains.kotlin.plugin.compose'
apply plugin: 'org.jetbrains.kotlin.plugin.serialization'

def phone = evaluationDependsOn(':app').android

android {
    namespace = 'app.hockeyshifttracker.wear'
    compileSdk = rootProject.ext.compileSdkVersion
    buildToolsVersion = rootProject.ext.buildToolsVersion

    defaultConfig {
        applicationId = project.property('watch.applicationId')
        versionCode = project.property('watch.versionCode').toInteger()
        versionName = phone.defaultConfig.versionName
        minSdk = 30 // Wear OS 3
        targetSdk = rootProject.ext.targetSdkVersion
    }

    sourceSets {
        main {
            java.srcDirs 'src/main/kotlin', 'heart-rate/src/main/kotlin', '../engine/src/main/kotlin', '../ui/src/main/kotlin'
            res.srcDir '../ui/src/main/res'
            assets.srcDir '../ui/src/main/assets'
        }
    }

    buildFeatures {
        compose = true
    }

    buildTypes {
        release {
            minifyEnabled = true
            shrinkResources = true
            proguardFiles getDefaultProguardFile('proguard-android-optimize.txt'), 'proguard-rules.pro'
        }
    }
}

// The Data Layer connects only apps that have the same application id and signing certificate.
['debug', 'release'].each { buildType ->
    def phoneSigning = phone.buildTypes.getByName(buildType).signingConfig
    def watchSigning = android.signingConfigs.maybeCreate(buildType)
    watchSigning.storeFile = phoneSigning.storeFile
    watchSigning.storePassword = phoneSigning.storePassword
    watchSigning.keyAlias = phoneSigning.keyAlias
    watchSigning.keyPassword = phoneSigning.keyPassword
    android.buildTypes.getByName(buildType).signingConfig = watchSigning
}

// Every version must accept Expo's toolchain: compile SDK 36, Android Gradle Plugin 8.12 and Kotlin 2.1.
dependencies {
    implementation 'androidx.activity:activity-compose:1.13.0'
    implementation 'androidx.compose.foundation:foundation:1.9.0'
    implementation 'androidx.core:core-ktx:1.17.0'
    implementation 'androidx.core:core-splashscreen:1.0.1'
    // Play services brings Fragment 1.1, with which release lint rejects registerForActivityResult.
    implementation 'androidx.fragment:fragment:1.8.9'
    implementation 'androidx.health:health-services-client:1.0.0'
    implementation 'androidx.lifecycle:lifecycle-runtime-compose:2.10.0'
    implementation 'androidx.lifecycle:lifecycle-service:2.10.0'
    implementation 'androidx.wear:wear:1.3.0'
    implementation 'androidx.wear:wear-ongoing:1.1.0'
    implementation 'androidx.wear.compose:compose-foundation:1.6.1'
    implementation 'androidx.wear.compose:compose-material3:1.6.1'
    implementation 'androidx.wear.protolayout:protolayout:1.3.0'
    implementation 'androidx.wear.protolayout:protolayout-expression:1.3.0'
    implementation 'androidx.wear.tiles:tiles:1.5.0'
    implementation 'androidx.wear.watchface:watchface-complications-data-source-ktx:1.3.0'
    implementation 'androidx.work:work-runtime:2.11.2'
    implementation 'com.google.android.gms:play-services-wearable:20.0.1'
    implementation 'com.google.guava:guava:33.3.1-android'
    implementation 'org.jetbrains.kotlinx:kotlinx-coroutines-android:1.10.2'
    implementation 'org.jetbrains.kotlinx:kotlinx-coroutines-play-services:1.10.2'
    implementation 'org.jetbrains.kotlinx:kotlinx-serialization-json:1.8.1'
}
