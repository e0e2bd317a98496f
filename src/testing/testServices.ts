import type { ConnectivityService } from '@/services/connectivity/types'
import { createServerNotifier } from '@/services/notifier/serverNotifier'
import { toastDisplay } from '@/services/notifier/toastDisplay'
import { tvRemote } from '@/services/remote/tvRemote'
import type { Services } from '@/services/services'
import type { ListableStorage } from '@/services/storage/types'
import { FakeApi } from './FakeApi'
import { FakeSocketServer } from './FakeSocketServer'
import { createLivePage } from './fixtures'
import { setPlaybackReplies } from './playbackReplies'
import { focusView } from './remote'
import { createTestImageCache } from './testImageCache'
import { createTestVideoService } from './testVideo'

export function createMemoryStorage(): ListableStorage & { items: Map<string, string> } {
  const items = new Map<string, string>()
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  }
}

function createFakeConnectivity(): ConnectivityService & {
  setOnline: (isOnline: boolean) => void
} {
  const listeners = new Set<(isOnline: boolean) => void>()
  let isOnline = true
  return {
    checkIsOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    setOnline(value) {
      isOnline = value
      listeners.forEach((listener) => listener(value))
    },
  }
}

/** Builds in-memory services, with `api` and `sockets` as the server's side of the network. */
export function createTestServices() {
  const api = new FakeApi()
  const sockets = new FakeSocketServer()
  api.setReply('GET /live', createLivePage())
  api.setReply('GET /app/version', { latestVersion: '', downloadUrl: '', releaseNotes: '' })
  setPlaybackReplies(api)
  const network = {
    apiUrl: 'https://api.test',
    httpAdapter: api.adapter,
    WebSocket: sockets.WebSocket,
  }
  const services = {
    network,
    connectivity: createFakeConnectivity(),
    remote: { ...tvRemote, requestFocus: focusView, setBackCaptured: jest.fn() },
    video: createTestVideoService(),
    notifier: createServerNotifier(network, toastDisplay),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    imageCache: createTestImageCache(),
    appVersion: '1.0.0',
    getDeviceLanguages: (): string[] => ['en'],
  } satisfies Services
  return { ...services, api, sockets }
}

export type TestServices = ReturnType<typeof createTestServices>
