import AsyncStorage from '@react-native-async-storage/async-storage'
import * as Network from 'expo-network'
import { createExpoConnectivity } from '@/services/connectivity/expoConnectivity'
import type { Services } from '@/services/services'
import packageJson from '../../package.json'
import { createFakeNotifier } from './fakeNotifier'
import { hlsVideo } from './hlsVideo'
import { createKeyboardRemote } from './keyboardRemote'
import { createPreviewImageCache } from './previewImageCache'

const DEFAULT_API_URL = 'http://127.0.0.1:8080'

/**
 * Builds the browser's stand-ins. The page's `api` parameter selects another server, and
 * `notifications=denied` refuses the notification permission.
 */
export function createPreviewServices(parameters: URLSearchParams): Services {
  const network = {
    apiUrl: parameters.get('api') ?? DEFAULT_API_URL,
    httpAdapter: 'xhr',
    WebSocket,
  }
  return {
    network,
    connectivity: createExpoConnectivity(Network),
    remote: createKeyboardRemote(),
    video: hlsVideo,
    notifier: createFakeNotifier(network, parameters.get('notifications') !== 'denied'),
    storage: AsyncStorage,
    secureStorage: {
      getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
      removeItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
    },
    imageCache: createPreviewImageCache(),
    appVersion: packageJson.version,
    getDeviceLanguages: () => navigator.languages.map((tag) => tag.slice(0, 2)),
  }
}
