import type * as ExpoFileSystem from 'expo-file-system/legacy'
import type { CacheEntry } from '@/lib/storageBudget'
import type { ImageCacheService } from './types'

// The File and Directory classes list, measure and delete synchronously, which would block the
// remote's keys over thousands of files. These functions run on a native thread.
export type FileSystemModule = Pick<
  typeof ExpoFileSystem,
  'cacheDirectory' | 'readDirectoryAsync' | 'getInfoAsync' | 'deleteAsync'
>

// expo-image cannot list or trim its cache, which Glide keeps on Android and SDWebImage on tvOS.
// Glide treats a deleted `.0` file as a miss, but needs its journal and temporary files.
const CACHE_LOCATIONS = [
  { directory: 'image_manager_disk_cache/', fileSuffix: '.0' },
  { directory: 'com.hackemist.SDImageCache/default/', fileSuffix: '' },
]

export function createExpoImageCache(fileSystem: FileSystemModule): ImageCacheService {
  async function listNames(directoryUri: string): Promise<string[]> {
    const { exists } = await fileSystem.getInfoAsync(directoryUri)
    return exists ? fileSystem.readDirectoryAsync(directoryUri) : []
  }

  async function listFiles(): Promise<CacheEntry[]> {
    const files: CacheEntry[] = []
    for (const { directory, fileSuffix } of CACHE_LOCATIONS) {
      const directoryUri = `${fileSystem.cacheDirectory}${directory}`
      const names = (await listNames(directoryUri)).filter((name) => name.endsWith(fileSuffix))
      // One at a time, since every Expo module shares the native queue.
      for (const name of names) {
        const id = directoryUri + name
        const info = await fileSystem.getInfoAsync(id)
        if (info.exists && !info.isDirectory) {
          files.push({ id, sizeBytes: info.size, modifiedAt: info.modificationTime * 1000 })
        }
      }
    }
    return files
  }

  return { listFiles, deleteFile: (id) => fileSystem.deleteAsync(id, { idempotent: true }) }
}
