import * as v from 'valibot'
import { queryClient } from '@/api/queryClient'
import { removeStaleEmoteCaches } from '@/chat/emoteCache'
import {
  DATA_BUDGET_BYTES,
  IMAGE_BUDGET_BYTES,
  selectEvictions,
  sumSizes,
  type CacheEntry,
} from '@/lib/storageBudget'
import { decodeRecord } from '@/lib/storedRecord'
import type { ImageCacheService } from '@/services/imageCache/types'
import type { Services } from '@/services/services'
import type { ListableStorage } from '@/services/storage/types'
import { CACHE_KEY_PREFIX } from '@/stores/persistedStore'

/** The query key of `measureStorage`'s result, which each cleaning invalidates. */
export const STORAGE_USAGE_KEY = ['storageUsage']

const cacheAgeSchema = v.object({ fetchedAt: v.fallback(v.number(), 0) })

type StorageServices = Pick<Services, 'imageCache' | 'storage'>
type RecordSize = Pick<CacheEntry, 'id' | 'sizeBytes'>

type StorageUsage = { imageBytes: number; dataBytes: number }

export async function measureStorage({
  imageCache,
  storage,
}: StorageServices): Promise<StorageUsage> {
  const [files, records] = await Promise.all([imageCache.listFiles(), measureRecords(storage)])
  return { imageBytes: sumSizes(files), dataBytes: sumSizes(records) }
}

/** Brings images and data within their budgets, and returns the number of bytes freed. */
export async function cleanStorage({ imageCache, storage }: StorageServices): Promise<number> {
  try {
    const [imageBytes, dataBytes] = await Promise.all([cleanImages(imageCache), cleanData(storage)])
    return imageBytes + dataBytes
  } finally {
    // Invalidation alone would keep a first measurement that started before the deletions.
    await queryClient.cancelQueries({ queryKey: STORAGE_USAGE_KEY })
    await queryClient.invalidateQueries({ queryKey: STORAGE_USAGE_KEY })
  }
}

async function cleanImages(imageCache: ImageCacheService): Promise<number> {
  const files = await imageCache.listFiles()
  const evictions = selectEvictions(files, sumSizes(files), IMAGE_BUDGET_BYTES)
  for (const { id } of evictions) await imageCache.deleteFile(id)
  return sumSizes(evictions)
}

async function cleanData(storage: ListableStorage): Promise<number> {
  const initialRecords = await measureRecords(storage)
  await removeStaleEmoteCaches(storage)
  const keys = new Set(await storage.getAllKeys())
  const records = initialRecords.filter(({ id }) => keys.has(id))
  const usedBytes = sumSizes(records)

  const caches = usedBytes > DATA_BUDGET_BYTES ? await readCacheEntries(storage, records) : []
  const evictions = selectEvictions(caches, usedBytes, DATA_BUDGET_BYTES)
  for (const { id } of evictions) await storage.removeItem(id)
  return sumSizes(initialRecords) - usedBytes + sumSizes(evictions)
}

// Records are read one at a time, so that key events are handled between them.
async function measureRecords(storage: ListableStorage): Promise<RecordSize[]> {
  const encoder = new TextEncoder()
  const records: RecordSize[] = []
  for (const key of await storage.getAllKeys()) {
    const text = await storage.getItem(key)
    records.push({ id: key, sizeBytes: encoder.encode(text ?? '').length })
  }
  return records
}

async function readCacheEntries(
  storage: ListableStorage,
  records: RecordSize[],
): Promise<CacheEntry[]> {
  const entries: CacheEntry[] = []
  for (const record of records.filter(({ id }) => id.startsWith(CACHE_KEY_PREFIX))) {
    const { fetchedAt } = decodeRecord(cacheAgeSchema, await storage.getItem(record.id))
    entries.push({ ...record, modifiedAt: fetchedAt })
  }
  return entries
}
