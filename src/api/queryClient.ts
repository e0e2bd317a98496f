import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'
import type { ConnectivityService } from '@/services/connectivity/types'
import { getRetryAt, getRetryDelay } from './client'

const STALE_TIME_MS = 60_000

/** Only a rate limit retries by itself. Any other failure waits for the viewer's Retry. */
export const RATE_LIMIT_RETRY = {
  retry: (_failureCount: number, error: Error) => getRetryAt(error) !== undefined,
  retryDelay: (_failureCount: number, error: Error) => getRetryDelay(error),
}

export const queryClient = new QueryClient({
  defaultOptions: { queries: { staleTime: STALE_TIME_MS, ...RATE_LIMIT_RETRY } },
})

/** Makes `onlineManager` and `focusManager` the app's source of connectivity and foreground state. */
export function connectQueryManagers(connectivity: ConnectivityService): void {
  onlineManager.setEventListener((setOnline) => {
    void connectivity.checkIsOnline().then(setOnline)
    return connectivity.subscribe(setOnline)
  })
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    )
    return () => subscription.remove()
  })
}
