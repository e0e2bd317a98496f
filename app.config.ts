import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const APPLICATION_ID = 'tv.tallylight.app'
const CANVAS_COLOR = '#14110e'
const ACCENT_COLOR = '#d92e3a'

/** The project template and the libraries declare these for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
]

const config: ExpoConfig = {
  name: 'Tallylight',
  slug: 'tallylight',
  version,
  platforms: ['android', 'ios'],
  orientation: 'landscape',
  userInterfaceStyle: 'dark',
  backgroundColor: CANVAS_COLOR,
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: CANVAS_COLOR },
    // A restored backup cannot decrypt the accounts, whose key stays in this device's keystore.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  plugins: [
    './plugins/withNativeAdjustments',
    [
      '@react-native-tvos/config-tv',
      {
        isTV: true,
        tvosDeploymentTarget: '16.4',
        androidTVBanner: './assets/android-tv-banner.png',
        appleTVImages: {
          icon: './assets/apple-tv-1280x768.png',
          iconSmall: './assets/apple-tv-400x240.png',
          iconSmall2x: './assets/apple-tv-800x480.png',
          topShelf: './assets/apple-tv-1920x720.png',
          topShelf2x: './assets/apple-tv-3840x1440.png',
          topShelfWide: './assets/apple-tv-2320x720.png',
          topShelfWide2x: './assets/apple-tv-4640x1440.png',
        },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          buildArchs: ['armeabi-v7a', 'arm64-v8a'],
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
          usesCleartextTraffic: process.env.EXPO_PUBLIC_API_URL?.startsWith('http://') ?? false,
        },
      },
    ],
    // Every language of the app is left-to-right, whatever the device's language is.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: CANVAS_COLOR },
    ],
  ],
}

export default config
