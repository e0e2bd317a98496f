import { BYTES_PER_MB, type CacheEntry } from '@/lib/storageBudget'
import type { ImageCacheService } from '@/services/imageCache/types'

type TestImageCache = ImageCacheService & {
  files: Map<string, CacheEntry>
  /** Stores `fileCount` files of 1 MB, from `image-0`, the oldest, upwards. */
  fillCache: (fileCount: number) => void
}

export function createTestImageCache(): TestImageCache {
  const files = new Map<string, CacheEntry>()
  return {
    files,
    fillCache(fileCount) {
      for (let index = 0; index < fileCount; index++) {
        const id = `image-${index}`
        files.set(id, { id, sizeBytes: BYTES_PER_MB, modifiedAt: index })
      }
    },
    listFiles: async () => [...files.values()],
    deleteFile: async (id) => void files.delete(id),
  }
}
