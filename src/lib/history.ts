import * as v from 'valibot'
import { getContentId, type MediaItem } from './catalogItem'
import { mediaItemSchema, secondsSchema, timestampSchema } from './mediaSchemas'
import { createListSchema } from './storedRecord'

export const HISTORY_KINDS = ['live', 'vod', 'clip'] as const
export const MAX_ENTRIES_PER_KIND = 500

const MIN_PLAYED_SEC = 30
const END_MARGIN = { fraction: 0.05, minSec: 1, maxSec: 30 }

const entrySchema = v.object({
  /** A copy of the card, so that History needs no connection. */
  item: mediaItemSchema,
  /** In a live stream, the time since the broadcast started. */
  positionSec: secondsSchema,
  /** Null for a live stream. */
  durationSec: v.nullable(secondsSchema),
  watchedAt: timestampSchema,
})

/** `entries` is ordered newest first. */
export const historyListSchema = v.object({ entries: createListSchema(entrySchema) })

export type HistoryKind = (typeof HISTORY_KINDS)[number]
export type HistoryEntry = v.InferOutput<typeof entrySchema>

type PlaybackProgress = {
  playedSec: number
  hasEnded: boolean
  /** Whether playback started from the position of an existing entry. */
  isResumed: boolean
}

export function shouldRecordPlayback(item: MediaItem, progress: PlaybackProgress): boolean {
  if (progress.playedSec >= MIN_PLAYED_SEC) return true
  if (item.kind === 'live' || progress.playedSec === 0) return false
  const isShort = item.kind === 'clip' || item.durationSec <= MIN_PLAYED_SEC
  return progress.isResumed || (isShort && progress.hasEnded)
}

function isEntryOf(entry: HistoryEntry, item: MediaItem): boolean {
  return entry.item.kind === item.kind && getContentId(entry.item) === getContentId(item)
}

export function findEntry(entries: HistoryEntry[], item: MediaItem): HistoryEntry | undefined {
  return entries.find((entry) => isEntryOf(entry, item))
}

export function removeEntry(entries: HistoryEntry[], item: MediaItem): HistoryEntry[] {
  return entries.filter((entry) => !isEntryOf(entry, item))
}

/** Puts `entry` first, in place of an entry of the same content, and drops the oldest overflow. */
export function upsertEntry(
  entries: HistoryEntry[],
  entry: HistoryEntry,
  maxCount = MAX_ENTRIES_PER_KIND,
): HistoryEntry[] {
  return [entry, ...removeEntry(entries, entry.item)].slice(0, maxCount)
}

export function sortNewestFirst(entries: HistoryEntry[]): HistoryEntry[] {
  return [...entries].sort(
    (first, second) => Date.parse(second.watchedAt) - Date.parse(first.watchedAt),
  )
}

/**
 * Returns the watched part of a video or clip, from 0 to 1, where 1 means finished. `item` can be
 * longer than the entry, because the video of a running broadcast grows.
 */
export function getWatchedFraction(entry: HistoryEntry, item = entry.item): number {
  if (item.kind === 'live') return 0
  const durationSec = Math.max(entry.durationSec ?? 0, item.durationSec)
  const { fraction, minSec, maxSec } = END_MARGIN
  const marginSec = Math.min(maxSec, Math.max(minSec, durationSec * fraction))
  return entry.positionSec >= durationSec - marginSec ? 1 : entry.positionSec / durationSec
}

export function isResumable(entry: HistoryEntry, item = entry.item): boolean {
  return item.kind !== 'live' && getWatchedFraction(entry, item) < 1
}
