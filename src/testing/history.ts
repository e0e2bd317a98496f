import type { MediaItem } from '@/lib/catalogItem'
import { HISTORY_KINDS, type HistoryEntry } from '@/lib/history'
import { encodeRecord } from '@/lib/storedRecord'
import type { TestServices } from './testServices'

export function createHistoryEntry(item: MediaItem, positionSec = 900, ageSec = 0): HistoryEntry {
  return {
    item,
    positionSec,
    durationSec: item.kind === 'live' ? null : item.durationSec,
    watchedAt: new Date(Date.now() - ageSec * 1000).toISOString(),
  }
}

/** Stores `entries`, newest first, as the guest's history for the next launch. */
export function seedHistory(storage: TestServices['storage'], entries: HistoryEntry[]): void {
  for (const kind of HISTORY_KINDS) {
    const record = { entries: entries.filter(({ item }) => item.kind === kind) }
    storage.items.set(`profile.guest.history.${kind}`, encodeRecord(record))
  }
}
