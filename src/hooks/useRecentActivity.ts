import { useCallback, useState } from 'react'
import { useIdleTimeout } from './useIdleTimeout'

type RecentActivity = { isActive: boolean; recordActivity: () => void }

/** `isActive` lasts from `recordActivity` until `timeoutMs` pass without a key. */
export function useRecentActivity(timeoutMs: number, isInitiallyActive: boolean): RecentActivity {
  const [isActive, setIsActive] = useState(isInitiallyActive)
  const endActivity = useCallback(() => setIsActive(false), [])
  const restartTimeout = useIdleTimeout(isActive ? endActivity : undefined, timeoutMs)
  return {
    isActive,
    recordActivity() {
      setIsActive(true)
      restartTimeout()
    },
  }
}
