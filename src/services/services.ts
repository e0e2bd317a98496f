import { createContext, use } from 'react'
import type { ConnectivityService } from './connectivity/types'
import type { ImageCacheService } from './imageCache/types'
import type { NetworkService } from './network/types'
import type { Notifier } from './notifier/types'
import type { RemoteService } from './remote/types'
import type { KeyValueStorage, ListableStorage } from './storage/types'
import type { VideoService } from './video/types'

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export type Services = {
  network: NetworkService
  connectivity: ConnectivityService
  remote: RemoteService
  video: VideoService
  notifier: Notifier
  storage: ListableStorage
  secureStorage: KeyValueStorage
  imageCache: ImageCacheService
  /** The installed version, such as 1.0.0. */
  appVersion: string
  /** Returns the device's preferred languages as ISO 639-1 codes, first choice first. */
  getDeviceLanguages: () => string[]
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = use(ServicesContext)
  if (!services) throw new Error('useServices was called outside ServicesContext')
  return services
}
