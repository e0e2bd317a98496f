import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const APPLICATION_ID = 'tv.tallylight.app'
const CANVAS_COLOR = '#14110e'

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
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: CANVAS_COLOR },
  },
  ios: { bundleIdentifier: APPLICATION_ID },
  plugins: [
    [
      '@react-native-tvos/config-tv',
      { isTV: true, androidTVBanner: './assets/android-tv-banner.png' },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: CANVAS_COLOR },
    ],
  ],
}

export default config
