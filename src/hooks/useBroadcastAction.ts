import { skipToken } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { findPastBroadcast } from '@/api/broadcasts'
import type { Action } from '@/components/primitives/Button'
import type { SlotPlayback } from '@/playback/syncPlaybacks'
import type { Player } from '@/stores/playerStore'
import { useScreenQuery } from './useScreenQuery'

/** Provides the button that plays an ended stream's recording in its slot, or null without one. */
export function useBroadcastAction(
  player: Player,
  { item, slotIndex, controller }: SlotPlayback,
): Action | null {
  const { t } = useTranslation()
  const hasEnded = useStore(controller.store, (state) => state.status === 'ended')
  const stream = hasEnded && item.kind === 'live' ? item : null
  const { data: broadcast } = useScreenQuery({
    queryKey: ['pastBroadcast', stream?.id],
    queryFn: stream ? () => findPastBroadcast(stream) : skipToken,
  })
  if (!broadcast) return null
  return {
    label: t('player.ended.watchBroadcast'),
    icon: 'film',
    onPress: () => player.openItem(broadcast, slotIndex),
  }
}
