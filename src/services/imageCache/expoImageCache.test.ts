import { createExpoImageCache, type FileSystemModule } from './expoImageCache'

const GLIDE_DIRECTORY = 'file:///cache/image_manager_disk_cache/'
const SD_WEB_IMAGE_DIRECTORY = 'file:///cache/com.hackemist.SDImageCache/default/'

/** Like the library, it rejects a missing directory, and a missing file unless `idempotent`. */
function createFileSystem(fileUris: string[]): FileSystemModule {
  const files = new Set(fileUris)
  const listUnder = (uri: string) => [...files].filter((fileUri) => fileUri.startsWith(uri))
  return {
    cacheDirectory: 'file:///cache/',
    getInfoAsync: async (uri) =>
      listUnder(uri).length > 0
        ? { exists: true, uri, isDirectory: !files.has(uri), size: 2048, modificationTime: 1.5 }
        : { exists: false, uri, isDirectory: false },
    async readDirectoryAsync(uri) {
      if (listUnder(uri).length === 0) throw new Error(`directory ${uri} could not be read`)
      return listUnder(uri).map((fileUri) => fileUri.slice(uri.length).replace(/\/.*/, ''))
    },
    async deleteAsync(uri, options) {
      if (!files.delete(uri) && !options?.idempotent) throw new Error(`file ${uri} not found`)
    },
  }
}

it('lists the images of Glide without its journal and temporary files', async () => {
  const fileSystem = createFileSystem(
    ['a1.0', 'journal', 'b2.0.tmp'].map((name) => GLIDE_DIRECTORY + name),
  )

  const actual = await createExpoImageCache(fileSystem).listFiles()

  expect(actual).toEqual([{ id: `${GLIDE_DIRECTORY}a1.0`, sizeBytes: 2048, modifiedAt: 1500 }])
})

it('lists the images of SDWebImage without subdirectories', async () => {
  const imageUri = `${SD_WEB_IMAGE_DIRECTORY}a1.webp`
  const fileSystem = createFileSystem([imageUri, `${SD_WEB_IMAGE_DIRECTORY}nested/b2`])

  const actual = await createExpoImageCache(fileSystem).listFiles()

  expect(actual.map((file) => file.id)).toEqual([imageUri])
})

it('lists nothing else in the cache directory, where tvOS keeps settings and history', async () => {
  const fileSystem = createFileSystem(['file:///cache/RCTAsyncLocalStorage_V1/manifest.json'])

  expect(await createExpoImageCache(fileSystem).listFiles()).toEqual([])
})

it('skips a file that is removed during the listing', async () => {
  const fileSystem = createFileSystem([`${GLIDE_DIRECTORY}a1.0`])
  jest.spyOn(fileSystem, 'readDirectoryAsync').mockResolvedValue(['removed.0', 'a1.0'])

  expect(await createExpoImageCache(fileSystem).listFiles()).toHaveLength(1)
})

it('deletes a file, and accepts one that is already gone', async () => {
  const imageUri = `${GLIDE_DIRECTORY}a1.0`
  const imageCache = createExpoImageCache(createFileSystem([imageUri]))

  await imageCache.deleteFile(imageUri)
  await imageCache.deleteFile(imageUri)

  expect(await imageCache.listFiles()).toEqual([])
})
