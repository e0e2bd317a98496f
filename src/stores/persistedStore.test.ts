import * as v from 'valibot'
import { encodeRecord } from '@/lib/storedRecord'
import { createMemoryStorage } from '@/testing/testServices'
import { createPersistedStore, loadDeviceStore } from './persistedStore'
import { useToastStore } from './toastStore'

const KEY = 'device.sample'
const SAVED = { volume: 3, isMuted: true }

const schema = v.object({
  volume: v.fallback(v.number(), 10),
  isMuted: v.fallback(v.boolean(), false),
})

const listToastTitles = () => useToastStore.getState().queue.map((toast) => toast.title)

function createSavedStore() {
  const storage = createMemoryStorage()
  storage.items.set(KEY, encodeRecord(SAVED))
  return { storage, store: createPersistedStore('sample', schema) }
}

it('loads the record without writing it back', async () => {
  const { storage, store } = createSavedStore()
  const setItem = jest.spyOn(storage, 'setItem')

  await loadDeviceStore(storage, store)

  expect(store.getState()).toEqual(SAVED)
  expect(setItem).not.toHaveBeenCalled()
})

it('saves each change', async () => {
  const { storage, store } = createSavedStore()
  await loadDeviceStore(storage, store)

  store.setState({ volume: 4 })

  expect(storage.items.get(KEY)).toBe(encodeRecord({ volume: 4, isMuted: true }))
})

it('leaves the previous record alone after switching to another', async () => {
  const { storage, store } = createSavedStore()
  await loadDeviceStore(storage, store)
  const applyRecord = await store.readRecord(storage, 'other.')

  applyRecord()
  store.setState({ volume: 4 })

  expect(storage.items.get(KEY)).toBe(encodeRecord(SAVED))
  expect(storage.items.get('other.sample')).toBe(encodeRecord({ volume: 4, isMuted: false }))
})

it('reports a failed read, and does not overwrite the record', async () => {
  const { storage, store } = createSavedStore()
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('database is locked'))

  await loadDeviceStore(storage, store)
  store.setState({ volume: 4 })

  expect(listToastTitles()).toEqual(['Some saved data didn’t load'])
  expect(storage.items.get(KEY)).toBe(encodeRecord(SAVED))
})

it('reports a failed write, and saves its change with the next one', async () => {
  const { storage, store } = createSavedStore()
  await loadDeviceStore(storage, store)
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'))

  store.setState({ volume: 4 })
  await jest.advanceTimersByTimeAsync(0)
  store.setState({ isMuted: false })

  expect(listToastTitles()).toEqual(['Your last change wasn’t saved'])
  expect(storage.items.get(KEY)).toBe(encodeRecord({ volume: 4, isMuted: false }))
})
