import AsyncStorage from '@react-native-async-storage/async-storage'
import { requireOptionalNativeModule } from 'expo'
import { nativeApplicationVersion } from 'expo-application'
import * as FileSystem from 'expo-file-system/legacy'
import { getLocales } from 'expo-localization'
import * as Network from 'expo-network'
import * as SecureStore from 'expo-secure-store'
import * as Video from 'expo-video'
import { createExpoConnectivity } from './connectivity/expoConnectivity'
import { createExpoImageCache } from './imageCache/expoImageCache'
import { createDeviceDisplay } from './notifier/deviceDisplay'
import { createServerNotifier } from './notifier/serverNotifier'
import { tvRemote } from './remote/tvRemote'
import type { Services } from './services'
import { createExpoVideoService } from './video/expoVideo'

export function createDeviceServices(apiUrl: string): Services {
  const network = { apiUrl, httpAdapter: 'xhr', WebSocket }
  return {
    network,
    connectivity: createExpoConnectivity(Network),
    remote: tvRemote,
    video: createExpoVideoService(Video, requireOptionalNativeModule('DroppedFrames')),
    notifier: createServerNotifier(
      network,
      createDeviceDisplay(() => import('expo-notifications')),
    ),
    storage: AsyncStorage,
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    imageCache: createExpoImageCache(FileSystem),
    appVersion: nativeApplicationVersion ?? '',
    getDeviceLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  }
}
