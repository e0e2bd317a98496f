import { getItemKey, type MediaItem } from '@/lib/catalogItem'
import { getMaxHeight, type PlayerSession } from '@/lib/player/session'
import type { PlaybackController } from './types'

export type SlotPlayback = { item: MediaItem; slotIndex: number; controller: PlaybackController }

/** Returns a muted controller that plays `item`. */
export type OpenController = (item: MediaItem, maxHeight: number | null) => PlaybackController

/** Gives each stream of `session` a controller. A stream that stays open keeps its own. */
export function syncPlaybacks(
  playbacks: readonly SlotPlayback[],
  { slots, mode, focusedSlotIndex }: PlayerSession,
  openController: OpenController,
): SlotPlayback[] {
  const controllers = new Map(
    playbacks.map(({ item, controller }) => [getItemKey(item), controller]),
  )
  const openKeys = slots.map((item) => item && getItemKey(item))
  // Releasing comes first, because a new stream may need the decoder.
  controllers.forEach((controller, key) => {
    if (!openKeys.includes(key)) controller.release()
  })

  const synced = slots.flatMap((item, slotIndex) => {
    if (!item) return []
    const maxHeight = getMaxHeight(mode, slotIndex)
    const controller = controllers.get(getItemKey(item)) ?? openController(item, maxHeight)
    controller.setOptions({ maxHeight })
    if (slotIndex !== focusedSlotIndex) controller.setMuted(true)
    return { item, slotIndex, controller }
  })
  // Unmuting comes last, so that two streams are never audible at once.
  findPlayback(synced, focusedSlotIndex)?.controller.setMuted(false)
  return synced
}

export function findPlayback(
  playbacks: readonly SlotPlayback[],
  slotIndex: number,
): SlotPlayback | undefined {
  return playbacks.find((playback) => playback.slotIndex === slotIndex)
}
