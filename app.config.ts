import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Shift Tracker',
  slug: 'hockey-shift-tracker',
  scheme: 'hockeyshifttracker',
  version,
  platforms: ['android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: 'app.hockeyshifttracker',
    // Increase for every upload to Play. The watch's version code is derived from it.
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#121C28',
    },
    permissions: [
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_HEART_RATE',
      'android.permission.health.WRITE_TOTAL_CALORIES_BURNED',
    ],
    // Declared by Expo's template and by expo-file-system.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-font',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#EDF3F9',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#080E16' },
      },
    ],
    'expo-iap',
    'react-native-health-connect',
    '@react-native-community/datetimepicker',
    // Health Connect's client library requires API 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['./plugins/with-accent-color.ts', { light: '#0069B4', dark: '#5CCFFF' }],
    './plugins/with-release-signing.ts',
    './plugins/with-watch-app.ts',
  ],
};

export default config;
