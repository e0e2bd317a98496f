import { useEffect, useEffectEvent } from 'react'
import type { RemoteKeyEvent } from '@/services/remote/types'
import { useServices } from '@/services/services'
import { useFocusTracker } from './useFocusTracker'

/** Calls `onKey` while the enclosing screen or layer is on top. */
export function useRemoteKeys(onKey: (event: RemoteKeyEvent) => void): void {
  const { remote } = useServices()
  const tracker = useFocusTracker()
  const handleKey = useEffectEvent((event: RemoteKeyEvent) => {
    if (tracker.isActive) onKey(event)
  })
  useEffect(() => remote.subscribeToKeys(handleKey), [remote])
}

/**
 * Handles Back while `onBack` is defined and the enclosing screen or layer is on top. Among
 * several handlers, the one that became defined last wins.
 */
export function useBackKey(onBack: (() => void) | undefined): void {
  const { remote } = useServices()
  const tracker = useFocusTracker()
  const isEnabled = onBack !== undefined
  const handleBack = useEffectEvent(() => {
    if (!tracker.isActive) return false
    onBack?.()
    return true
  })
  useEffect(() => (isEnabled ? remote.subscribeToBack(handleBack) : undefined), [remote, isEnabled])
}
