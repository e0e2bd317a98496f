import { useEffect } from 'react'
import { useStore } from 'zustand'
import { replaceWithChannel } from '@/navigation/actions'
import type { SlotPlayback } from '@/playback/syncPlaybacks'
import type { Player } from '@/stores/playerStore'

/** Replaces the Player with the channel's screen when its only stream is offline on opening. */
export function useOfflineChannelRedirect(
  player: Player,
  { item, controller }: SlotPlayback,
): void {
  const isOffline = useStore(controller.store, (state) => state.failure?.cause === 'channelOffline')
  const shouldRedirect = isOffline && player.playbacks.length === 1
  useEffect(() => {
    if (shouldRedirect) replaceWithChannel(item.channelId)
  }, [shouldRedirect, item.channelId])
}
