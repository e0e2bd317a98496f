import { SMALL_SLOT_INDEX } from '@/lib/player/session'
import { isFinished } from '@/playback/status'
import type { PlaybackController } from '@/playback/types'
import type { Player } from '@/stores/playerStore'
import { useMediaKeys } from './useMediaKeys'
import { useBackKey, useRemoteKeys } from './useRemote'

/** The remote's keys while the overlay is hidden. In multistream the arrows only move focus. */
export function usePlayerKeys(player: Player, controller: PlaybackController): void {
  const { mode } = player.session

  useMediaKeys(controller)
  useBackKey(mode === 'pip' ? () => player.removeSlot(SMALL_SLOT_INDEX) : undefined)
  useBackKey(mode === 'multi' ? () => player.openPanel('leave') : undefined)
  useRemoteKeys(({ key, phase }) => {
    if (phase !== 'press' || mode === 'multi' || player.panel) return
    if (key === 'up') player.openPicker()
    if (key === 'down') player.openOverlay('playPause')
    // Left and Right move between the buttons of a message.
    const canSwap = mode === 'pip' && !isFinished(controller.store.getState())
    if (canSwap && (key === 'left' || key === 'right')) player.focusSlot(SMALL_SLOT_INDEX)
  })
}
