import { fetchLiveStreams } from '@/api/streams'
import type { NetworkService } from '@/services/network/types'
import { createServerNotifier } from '@/services/notifier/serverNotifier'
import { toastDisplay } from '@/services/notifier/toastDisplay'
import type { Notifier, NotifierEvent } from '@/services/notifier/types'

const WENT_LIVE_KEY = 'n'

/** Passes on the server's events, and fires a "went live" event on each press of `WENT_LIVE_KEY`. */
export function createFakeNotifier(network: NetworkService, isGranted: boolean): Notifier {
  const serverNotifier = createServerNotifier(network, toastDisplay)
  let eventCount = 0

  async function fireWentLive(handler: (event: NotifierEvent) => void) {
    const { items } = await fetchLiveStreams([])
    const stream = items[eventCount++ % items.length]
    if (!stream) return
    const createdAt = new Date().toISOString()
    handler({ notifications: [{ ...stream, id: eventCount, createdAt }], wasMissed: false })
  }

  return {
    ...serverNotifier,
    requestPermission: () => Promise.resolve(isGranted),
    onEvent(handler) {
      function handleKeyUp({ key, target }: KeyboardEvent) {
        if (key === WENT_LIVE_KEY && !(target instanceof HTMLInputElement))
          void fireWentLive(handler)
      }
      window.addEventListener('keyup', handleKeyUp)
      const unsubscribe = serverNotifier.onEvent(handler)
      return () => {
        window.removeEventListener('keyup', handleKeyUp)
        unsubscribe()
      }
    },
  }
}
