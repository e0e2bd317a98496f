import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Action } from '@/components/primitives/Button'
import type { SlotPlayback } from '@/playback/syncPlaybacks'
import type { Player } from '@/stores/playerStore'
import { useStreamPolling } from './useStreamPolling'

const POLL_INTERVAL_MS = 20_000

type StreamWait = { isWaiting: boolean; waitAction: Action }

/** Provides an ended stream's Wait button, which plays the channel once it is live again. */
export function useStreamWait(player: Player, { item, controller }: SlotPlayback): StreamWait {
  const { t } = useTranslation()
  const [isWaiting, setIsWaiting] = useState(false)
  useStreamPolling(item, {
    intervalMs: isWaiting ? POLL_INTERVAL_MS : null,
    onStream(stream) {
      player.updateItem(stream)
      controller.retry()
    },
  })
  return {
    isWaiting,
    waitAction: {
      label: t(isWaiting ? 'player.waiting.stop' : 'player.waiting.start'),
      icon: isWaiting ? 'x' : 'clock',
      onPress: () => setIsWaiting(!isWaiting),
    },
  }
}
