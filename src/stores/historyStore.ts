import { useStore } from 'zustand'
import type { MediaItem } from '@/lib/catalogItem'
import {
  findEntry,
  HISTORY_KINDS,
  historyListSchema,
  isResumable,
  removeEntry,
  sortNewestFirst,
  upsertEntry,
  type HistoryEntry,
  type HistoryKind,
} from '@/lib/history'
import { createPersistedStore, type Persistence } from './persistedStore'

/** One for each slot of the multistream grid. */
const MAX_CHECKPOINT_COUNT = 4

const listStores = {
  live: createPersistedStore('history.live', historyListSchema),
  vod: createPersistedStore('history.vod', historyListSchema),
  clip: createPersistedStore('history.clip', historyListSchema),
}

/**
 * The latest entries again. A full list is about 300 KB, so the periodic save during playback
 * writes only this record. It reaches the lists at the next launch if the app was killed.
 */
const checkpointStore = createPersistedStore('history.checkpoints', historyListSchema)

/** The checkpoints come last, because they are applied to the loaded lists. */
export const HISTORY_STORES: Persistence[] = [
  ...Object.values(listStores),
  {
    recordName: checkpointStore.recordName,
    async readRecord(storage, keyPrefix) {
      const applyRecord = await checkpointStore.readRecord(storage, keyPrefix)
      return () => {
        applyRecord()
        recoverCheckpoints()
      }
    },
  },
]

function recoverCheckpoints(): void {
  for (const checkpoint of [...checkpointStore.getState().entries].reverse()) {
    const entry = findEntry(getHistoryEntries(checkpoint.item.kind), checkpoint.item)
    if (!entry || entry.watchedAt < checkpoint.watchedAt) upsertIntoList(checkpoint)
  }
}

function upsertIntoList(entry: HistoryEntry): void {
  listStores[entry.item.kind].setState(({ entries }) => ({ entries: upsertEntry(entries, entry) }))
}

/** Selects from the active profile's entries of `kind`, which are ordered newest first. */
export function useHistory<Selection>(
  kind: HistoryKind,
  select: (entries: HistoryEntry[]) => Selection,
): Selection {
  return useStore(listStores[kind], ({ entries }) => select(entries))
}

export function useHistoryEntries(kind: HistoryKind): HistoryEntry[] {
  return useHistory(kind, (entries) => entries)
}

export function useHasHistory(): boolean {
  const lists = [useHistoryEntries('live'), useHistoryEntries('vod'), useHistoryEntries('clip')]
  return lists.some((entries) => entries.length > 0)
}

export function getHistoryEntries(kind: HistoryKind): HistoryEntry[] {
  return listStores[kind].getState().entries
}

export function getLastWatchedKind(): HistoryKind {
  const newestEntries = HISTORY_KINDS.flatMap((kind) => getHistoryEntries(kind)[0] ?? [])
  return sortNewestFirst(newestEntries)[0]?.item.kind ?? 'live'
}

/** Returns 0 for a live stream, and for a video or clip that is unwatched or finished. */
export function getResumePositionSec(item: MediaItem): number {
  const entry = findEntry(getHistoryEntries(item.kind), item)
  return entry && isResumable(entry, item) ? entry.positionSec : 0
}

/** Protects `entry` against a crash or a power cut. No screen shows it until `saveHistoryEntry`. */
export function saveHistoryCheckpoint(entry: HistoryEntry): void {
  const { entries } = checkpointStore.getState()
  if (entries.includes(entry)) return
  checkpointStore.setState({ entries: upsertEntry(entries, entry, MAX_CHECKPOINT_COUNT) })
}

export function saveHistoryEntry(entry: HistoryEntry): void {
  saveHistoryCheckpoint(entry)
  upsertIntoList(entry)
}

export function deleteHistoryEntry({ item }: HistoryEntry): void {
  for (const store of [checkpointStore, listStores[item.kind]]) {
    store.setState(({ entries }) => ({ entries: removeEntry(entries, item) }))
  }
}

export function clearHistory(): void {
  for (const store of [checkpointStore, ...Object.values(listStores)]) {
    store.setState({ entries: [] })
  }
}
