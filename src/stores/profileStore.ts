import { create } from 'zustand'
import type { KeyValueStorage } from '@/services/storage/types'
import { HISTORY_STORES } from './historyStore'
import type { Persistence } from './persistedStore'
import { useSettings } from './settingsStore'
import { clearToasts } from './toastStore'

export const GUEST_PROFILE_ID = 'guest'

/** The stores of which each profile has its own copy. */
const PROFILE_STORES: Persistence[] = [useSettings, ...HISTORY_STORES]

/** `profileId` is the active account's id, or `GUEST_PROFILE_ID`. */
export const useProfileStore = create(() => ({ profileId: GUEST_PROFILE_ID }))

function getKeyPrefix(profileId: string): string {
  return `profile.${profileId}.`
}

/** Switches every profile store at once, so that no render mixes two profiles. */
export async function loadProfile(storage: KeyValueStorage, profileId: string): Promise<void> {
  const records = await Promise.all(
    PROFILE_STORES.map((store) => store.readRecord(storage, getKeyPrefix(profileId))),
  )
  clearToasts()
  records.forEach((applyRecord) => applyRecord())
  useProfileStore.setState({ profileId })
}
