import type { CacheEntry } from '@/lib/storageBudget'

/** The files that the image library keeps on disk. */
export type ImageCacheService = {
  listFiles: () => Promise<CacheEntry[]>
  /** A file that is already gone is not an error. */
  deleteFile: (id: string) => Promise<void>
}
