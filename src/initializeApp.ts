import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium'
import { InterTight_400Regular } from '@expo-google-fonts/inter-tight/400Regular'
import { InterTight_500Medium } from '@expo-google-fonts/inter-tight/500Medium'
import Feather from '@expo/vector-icons/Feather'
import { loadAsync as loadFonts } from 'expo-font'
import { configureHttpClient } from '@/api/client'
import { connectQueryManagers } from '@/api/queryClient'
import type { Services } from '@/services/services'
import { loadLaunchProfile } from '@/stores/accountActions'
import { loadAccounts } from '@/stores/accountStore'
import { loadCacheStore, loadDeviceStore } from '@/stores/persistedStore'
import { savedLivePageStore } from '@/stores/savedLivePageStore'
import { useGlobalSettings } from '@/stores/settingsStore'
import { useUpdateInfo } from '@/stores/updateStore'

const FONTS = {
  InterTight_400Regular,
  InterTight_500Medium,
  IBMPlexMono_500Medium,
  ...Feather.font,
}

/** Does everything that must precede the first screen. It sends no request. */
export async function initializeApp(services: Services): Promise<void> {
  configureHttpClient(services.network)
  connectQueryManagers(services.connectivity)
  await Promise.all([
    // Text falls back to the system font, whereas without a profile nothing would be saved.
    Promise.allSettled([loadFonts(FONTS)]),
    loadDeviceStore(services.storage, useGlobalSettings),
    loadDeviceStore(services.storage, useUpdateInfo),
    loadCacheStore(services.storage, savedLivePageStore),
    loadAccounts(services.secureStorage),
  ])
  await loadLaunchProfile(services.storage)
}
