import { create } from 'zustand'
import { encodeRecord } from '@/lib/storedRecord'
import type { KeyValueStorage } from '@/services/storage/types'
import { useComposerStore } from './composerStore'
import { useFollowNoticeRecord } from './followNoticeStore'
import { useHiddenStore } from './hiddenStore'
import { HISTORY_STORES } from './historyStore'
import { useLastNotification } from './notificationStore'
import { showStorageFailure, type Persistence } from './persistedStore'
import { usePlayerPreferences } from './playerPreferencesStore'
import { useRecentSearches } from './recentSearchStore'
import { useSettings } from './settingsStore'

export const GUEST_PROFILE_ID = 'guest'

/** The stores of which each profile has its own copy. */
const PROFILE_STORES: Persistence[] = [
  useSettings,
  usePlayerPreferences,
  useComposerStore,
  useFollowNoticeRecord,
  useLastNotification,
  useHiddenStore,
  useRecentSearches,
  ...HISTORY_STORES,
]

export type InitialRouteName = 'Home' | 'UserSelect'

/** `profileId` is the active account's id, or `GUEST_PROFILE_ID`. */
export const useProfileStore = create<{ profileId: string; initialRouteName: InitialRouteName }>(
  () => ({ profileId: GUEST_PROFILE_ID, initialRouteName: 'Home' }),
)

function getKeyPrefix(profileId: string): string {
  return `profile.${profileId}.`
}

function getRecordKey(profileId: string, store: Persistence): string {
  return getKeyPrefix(profileId) + store.recordName
}

/** The returned function switches every profile store at once, so that no render mixes two profiles. */
export async function readProfile(
  storage: KeyValueStorage,
  profileId: string,
  initialRouteName: InitialRouteName,
): Promise<() => void> {
  const records = await Promise.all(
    PROFILE_STORES.map((store) => store.readRecord(storage, getKeyPrefix(profileId))),
  )
  return () => {
    records.forEach((applyRecord) => applyRecord())
    useProfileStore.setState({ profileId, initialRouteName })
  }
}

export async function loadProfile(
  storage: KeyValueStorage,
  profileId: string,
  initialRouteName: InitialRouteName = 'Home',
): Promise<void> {
  const applyProfile = await readProfile(storage, profileId, initialRouteName)
  applyProfile()
}

/** Gives a new profile a copy of the guest's settings. An existing profile keeps its own. */
export async function createProfile(storage: KeyValueStorage, profileId: string): Promise<void> {
  const key = getRecordKey(profileId, useSettings)
  try {
    if ((await storage.getItem(key)) !== null) return
    const guestRecord = await storage.getItem(getRecordKey(GUEST_PROFILE_ID, useSettings))
    await storage.setItem(key, guestRecord ?? encodeRecord({}))
  } catch {
    showStorageFailure('saveFailed')
  }
}

export async function deleteProfile(storage: KeyValueStorage, profileId: string): Promise<void> {
  const keys = PROFILE_STORES.map((store) => getRecordKey(profileId, store))
  await Promise.all(keys.map((key) => storage.removeItem(key))).catch(() =>
    showStorageFailure('saveFailed'),
  )
}
