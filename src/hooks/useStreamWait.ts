import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Action } from '@/components/primitives/Button'
import type { LiveItem, MediaItem } from '@/lib/catalogItem'
import { useStreamPolling } from './useStreamPolling'

const POLL_INTERVAL_MS = 20_000

type StreamWait = { isWaiting: boolean; waitAction: Action }

/** Provides an ended stream's Wait button, which polls until the channel is live again. */
export function useStreamWait(item: MediaItem, onStream: (stream: LiveItem) => void): StreamWait {
  const { t } = useTranslation()
  const [isWaiting, setIsWaiting] = useState(false)
  useStreamPolling(item, { intervalMs: isWaiting ? POLL_INTERVAL_MS : null, onStream })
  return {
    isWaiting,
    waitAction: {
      label: t(isWaiting ? 'player.waiting.stop' : 'player.waiting.start'),
      icon: isWaiting ? 'x' : 'clock',
      onPress: () => setIsWaiting(!isWaiting),
    },
  }
}
