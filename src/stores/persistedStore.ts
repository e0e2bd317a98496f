import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { i18n } from '@/i18n'
import { decodeRecord, encodeRecord, type RecordSchema } from '@/lib/storedRecord'
import type { KeyValueStorage } from '@/services/storage/types'
import { showToast } from './toastStore'

/** Marks a record that can be downloaded again. Cleaning deletes no other record. */
export const CACHE_KEY_PREFIX = 'cache.'

export type Persistence = {
  recordName: string
  /**
   * Reads the record under `keyPrefix`. The returned function puts it into the store and saves
   * every later change, so several stores can be read first and then switched in one render.
   */
  readRecord: (storage: KeyValueStorage, keyPrefix: string) => Promise<() => void>
}

type PersistedStore<State> = UseBoundStore<StoreApi<State>> & Persistence

export function showStorageFailure(kind: 'readFailed' | 'saveFailed'): void {
  showToast({
    icon: 'alert-triangle',
    title: i18n.t(`common.${kind}.title`),
    body: i18n.t(`common.${kind}.body`),
  })
}

/** Creates a store whose state is one validated record in device storage. */
export function createPersistedStore<State extends object>(
  recordName: string,
  schema: RecordSchema<State>,
): PersistedStore<State> {
  const store = create(() => decodeRecord(schema, null))
  let stopSaving: (() => void) | undefined

  function replaceState(text: string | null) {
    stopSaving?.()
    store.setState(decodeRecord(schema, text), true)
  }

  async function readRecord(storage: KeyValueStorage, keyPrefix: string) {
    const key = keyPrefix + recordName
    try {
      const text = await storage.getItem(key)
      return () => {
        replaceState(text)
        stopSaving = store.subscribe((state) => {
          storage.setItem(key, encodeRecord(state)).catch(() => showStorageFailure('saveFailed'))
        })
      }
    } catch {
      // Nothing is saved, so that the defaults cannot overwrite a record that is still intact.
      return () => {
        replaceState(null)
        showStorageFailure('readFailed')
      }
    }
  }

  return Object.assign(store, { recordName, readRecord })
}

/** Loads a store that belongs to the device rather than to a profile. */
export async function loadDeviceStore(storage: KeyValueStorage, store: Persistence): Promise<void> {
  const applyRecord = await store.readRecord(storage, 'device.')
  applyRecord()
}

/** Loads a store of downloaded data. A storage failure loses nothing of the viewer's, so it is silent. */
export async function loadCacheStore(storage: KeyValueStorage, store: Persistence): Promise<void> {
  const silentStorage: KeyValueStorage = {
    ...storage,
    getItem: (key) => storage.getItem(key).catch(() => null),
    setItem: (key, value) => storage.setItem(key, value).catch(() => undefined),
  }
  const applyRecord = await store.readRecord(silentStorage, CACHE_KEY_PREFIX)
  applyRecord()
}
