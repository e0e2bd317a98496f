import { millisecondsInDay } from 'date-fns/constants'
import { BYTES_PER_MB } from '@/lib/storageBudget'
import { encodeRecord } from '@/lib/storedRecord'
import { createTestServices, type TestServices } from '@/testing/testServices'
import { cleanStorage, measureStorage } from './storageCleaning'

let services: TestServices
beforeEach(() => {
  services = createTestServices()
})

function storeRecord(key: string, { ageDays = 0, sizeMb = 0 }): void {
  const fetchedAt = Date.now() - ageDays * millisecondsInDay
  services.storage.items.set(
    key,
    encodeRecord({ fetchedAt, padding: 'x'.repeat(sizeMb * BYTES_PER_MB) }),
  )
}

it('measures images, and data as UTF-8', async () => {
  services.imageCache.fillCache(3)
  services.storage.items.set('title', '日本語')

  expect(await measureStorage(services)).toEqual({ imageBytes: 3 * BYTES_PER_MB, dataBytes: 9 })
})

it('deletes the oldest images when they exceed 20 MB', async () => {
  services.imageCache.fillCache(21)
  const expectedIds = [...services.imageCache.files.keys()].slice(5)

  const freedBytes = await cleanStorage(services)

  expect([...services.imageCache.files.keys()]).toEqual(expectedIds)
  expect(freedBytes).toBe(5 * BYTES_PER_MB)
})

it('frees nothing within the budgets', async () => {
  services.imageCache.fillCache(20)
  storeRecord('cache.list', { ageDays: 30, sizeMb: 1 })

  expect(await cleanStorage(services)).toBe(0)
})

it('deletes emote lists older than 7 days', async () => {
  storeRecord('cache.emotes.stale', { ageDays: 8 })
  storeRecord('cache.emotes.recent', { ageDays: 6 })
  const expectedBytes = services.storage.items.get('cache.emotes.stale')?.length

  const freedBytes = await cleanStorage(services)

  expect(await services.storage.getAllKeys()).toEqual(['cache.emotes.recent'])
  expect(freedBytes).toBe(expectedBytes)
})

it('deletes the oldest downloaded record when data exceeds 10 MB', async () => {
  storeRecord('profile.guest.history', { ageDays: 9, sizeMb: 3 })
  storeRecord('cache.newer', { ageDays: 1, sizeMb: 4 })
  storeRecord('cache.older', { ageDays: 2, sizeMb: 4 })

  await cleanStorage(services)

  expect(await services.storage.getAllKeys()).toEqual(['profile.guest.history', 'cache.newer'])
})

it('keeps settings and history even when they exceed 10 MB', async () => {
  const keys = ['device.settings', 'profile.guest.settings', 'profile.user-1.history']
  keys.forEach((key) => storeRecord(key, { ageDays: 400, sizeMb: 4 }))

  await cleanStorage(services)

  expect(await services.storage.getAllKeys()).toEqual(keys)
})
