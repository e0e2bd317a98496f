import { getItemKey, type MediaItem } from '@/lib/catalogItem'
import { removeDuplicates } from '@/lib/itemOrder'
import type { PlayerMode } from '@/lib/settings'

export const MAIN_SLOT_INDEX = 0
export const SMALL_SLOT_INDEX = 1

export const SLOT_COUNTS: Record<PlayerMode, number> = { single: 1, chatSide: 1, pip: 2, multi: 4 }
const GRID_MAX_HEIGHT = 720
const SMALL_SLOT_MAX_HEIGHT = 480

type SingleStreamMode = 'single' | 'chatSide'

export type PlayerSession = {
  mode: PlayerMode
  /** One entry for each position of `mode`. An empty position is null. */
  slots: readonly (MediaItem | null)[]
  /** The only audible slot. It is never empty, and outside multistream it is the main slot. */
  focusedSlotIndex: number
  /** The mode that follows picture-in-picture or multistream. */
  singleStreamMode: SingleStreamMode
}

export function isSingleStreamMode(mode: PlayerMode): mode is SingleStreamMode {
  return SLOT_COUNTS[mode] === 1
}

export function createSession(items: MediaItem[], defaultMode: PlayerMode): PlayerSession {
  const uniqueItems = removeDuplicates(items)
  const mode = uniqueItems.length > 1 ? 'multi' : defaultMode
  return {
    mode,
    slots: fillSlots(uniqueItems, mode),
    focusedSlotIndex: MAIN_SLOT_INDEX,
    singleStreamMode: isSingleStreamMode(defaultMode) ? defaultMode : 'chatSide',
  }
}

/** The focused stream becomes the first. Streams for which `mode` has no slot are closed. */
export function changeMode(session: PlayerSession, mode: PlayerMode): PlayerSession {
  if (mode === session.mode) return session
  const slots = moveToFront(session.slots, session.focusedSlotIndex)
  return {
    mode,
    slots: fillSlots(
      slots.filter((item) => item !== null),
      mode,
    ),
    focusedSlotIndex: MAIN_SLOT_INDEX,
    singleStreamMode: isSingleStreamMode(mode) ? mode : session.singleStreamMode,
  }
}

/** In picture-in-picture, focusing the small stream swaps the two. An empty slot is ignored. */
export function focusSlot(session: PlayerSession, slotIndex: number): PlayerSession {
  if (!session.slots[slotIndex] || slotIndex === session.focusedSlotIndex) return session
  if (session.mode === 'multi') return { ...session, focusedSlotIndex: slotIndex }
  return { ...session, slots: moveToFront(session.slots, slotIndex) }
}

/**
 * Puts `item` into a slot, by default the first empty one or else the main one. An item that is
 * already open is focused instead. Returns null when the grid is full and no slot is named.
 */
export function openItem(
  session: PlayerSession,
  item: MediaItem,
  slotIndex = findDefaultSlotIndex(session),
): PlayerSession | null {
  const openIndex = findSlotIndex(session, item)
  if (openIndex !== -1) return focusSlot(session, openIndex)
  if (slotIndex === null) return null
  const changed = { ...session, slots: setSlot(session.slots, slotIndex, item) }
  return session.mode === 'multi' ? focusSlot(changed, slotIndex) : changed
}

export function openSmallItem(session: PlayerSession, item: MediaItem): PlayerSession {
  if (findSlotIndex(session, item) !== -1) return session
  const pipSession = changeMode(session, 'pip')
  return { ...pipSession, slots: setSlot(pipSession.slots, SMALL_SLOT_INDEX, item) }
}

/** Replaces the details of an open item, such as a stream's title. */
export function updateItem(session: PlayerSession, item: MediaItem): PlayerSession {
  return { ...session, slots: setSlot(session.slots, findSlotIndex(session, item), item) }
}

/** In the grid, the other streams keep their positions. Returns null when no stream remains. */
export function removeSlot(session: PlayerSession, slotIndex: number): PlayerSession | null {
  const slots = setSlot(session.slots, slotIndex, null)
  const focusedSlotIndex = slots[session.focusedSlotIndex]
    ? session.focusedSlotIndex
    : slots.findIndex((item) => item !== null)
  if (focusedSlotIndex === -1) return null
  const changed = { ...session, slots, focusedSlotIndex }
  return session.mode === 'pip' ? changeMode(changed, session.singleStreamMode) : changed
}

export function findDefaultSlotIndex({ slots, mode }: PlayerSession): number | null {
  const emptyIndex = slots.indexOf(null)
  if (emptyIndex !== -1) return emptyIndex
  return mode === 'multi' ? null : MAIN_SLOT_INDEX
}

export function isSmallSlot(mode: PlayerMode, slotIndex: number): boolean {
  return mode === 'pip' && slotIndex === SMALL_SLOT_INDEX
}

export function getMaxHeight(mode: PlayerMode, slotIndex: number): number | null {
  if (mode === 'multi') return GRID_MAX_HEIGHT
  return isSmallSlot(mode, slotIndex) ? SMALL_SLOT_MAX_HEIGHT : null
}

function findSlotIndex({ slots }: PlayerSession, item: MediaItem): number {
  return slots.findIndex((slot) => slot !== null && getItemKey(slot) === getItemKey(item))
}

function fillSlots(items: MediaItem[], mode: PlayerMode): PlayerSession['slots'] {
  return Array.from({ length: SLOT_COUNTS[mode] }, (_, index) => items[index] ?? null)
}

function setSlot(slots: PlayerSession['slots'], slotIndex: number, item: MediaItem | null) {
  return slots.map((slot, index) => (index === slotIndex ? item : slot))
}

function moveToFront(slots: PlayerSession['slots'], slotIndex: number) {
  return [slots[slotIndex] ?? null, ...slots.filter((_, index) => index !== slotIndex)]
}
