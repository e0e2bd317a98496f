import { useCallback, useEffect, useRef } from 'react'
import { useServices } from '@/services/services'

/**
 * Calls `onIdle`, which must keep its identity, after `timeoutMs` without an arrow or media key.
 * The returned function restarts the timeout for other activity. Without `onIdle` it is suspended.
 */
export function useIdleTimeout(onIdle: (() => void) | undefined, timeoutMs: number): () => void {
  const { remote } = useServices()
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined)
  const restartTimeout = useCallback(() => {
    clearTimeout(timerRef.current)
    if (onIdle) timerRef.current = setTimeout(onIdle, timeoutMs)
  }, [onIdle, timeoutMs])

  useEffect(() => {
    restartTimeout()
    const unsubscribe = remote.subscribeToKeys(({ phase }) => {
      if (phase === 'holdStart') clearTimeout(timerRef.current)
      else restartTimeout()
    })
    return () => {
      unsubscribe()
      clearTimeout(timerRef.current)
    }
  }, [remote, restartTimeout])
  return restartTimeout
}
