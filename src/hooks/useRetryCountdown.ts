import { useCurrentTime } from './useCurrentTime'

/** Returns the whole seconds until `retryAt`, and 1 while the retry is under way. */
export function useRetryCountdown(retryAt: number): number {
  return Math.max(1, Math.ceil((retryAt - useCurrentTime(1000)) / 1000))
}
