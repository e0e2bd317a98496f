import type { CacheEntry } from '@/lib/storageBudget'
import type { ImageCacheService } from '@/services/imageCache/types'

declare global {
  interface Window {
    /** The stand-in's files by id. A test adds entries to fill the cache. */
    previewImageFiles: Map<string, CacheEntry>
  }
}

/** A page cannot reach the browser's cache, so this is a list in memory that starts empty. */
export function createPreviewImageCache(): ImageCacheService {
  const files = new Map<string, CacheEntry>()
  window.previewImageFiles = files
  return {
    listFiles: () => Promise.resolve([...files.values()]),
    deleteFile: (id) => Promise.resolve(void files.delete(id)),
  }
}
