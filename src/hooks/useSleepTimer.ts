import { focusManager } from '@tanstack/react-query'
import { useEffect, useState, useSyncExternalStore } from 'react'
import { i18n } from '@/i18n'
import { setSleepTimer, useSleepTimerStore } from '@/stores/sleepTimerStore'
import { showToast } from '@/stores/toastStore'
import { useIsScreenVisible } from './useIsScreenVisible'

const WARNING_LEAD_MS = 60_000

type SleepTimerState = { hasExpired: boolean; clearExpiry: () => void }

function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(listener)
}

function showWarning(): void {
  showToast({
    icon: 'moon',
    title: i18n.t('player.sleep.warningTitle'),
    body: i18n.t('player.sleep.warningBody'),
  })
}

export function useSleepTimer(): SleepTimerState {
  const endsAtMs = useSleepTimerStore((state) => state.endsAtMs)
  const [hasExpired, setHasExpired] = useState(false)
  const isVisible = useIsScreenVisible()
  // Timers stand still during standby, so they are set again on waking.
  const isInForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused())

  useEffect(() => {
    if (endsAtMs === null || !isVisible || !isInForeground) return
    const remainingMs = endsAtMs - Date.now()
    // The timer ran out while nothing was playing.
    if (remainingMs <= 0) return setSleepTimer(0)
    const warningTimer = setTimeout(showWarning, remainingMs - WARNING_LEAD_MS)
    const expiryTimer = setTimeout(() => {
      setSleepTimer(0)
      setHasExpired(true)
    }, remainingMs)
    return () => {
      clearTimeout(warningTimer)
      clearTimeout(expiryTimer)
    }
  }, [endsAtMs, isVisible, isInForeground])

  return { hasExpired, clearExpiry: () => setHasExpired(false) }
}
