import type { LivePage } from '@/api/schema.gen'
import { removeCursors, savedLivePageSchema, selectUsablePage } from '@/lib/savedLivePage'
import { createPersistedStore } from './persistedStore'

/** The last reply for Home's Live tab, which the next launch draws until a new one arrives. */
export const savedLivePageStore = createPersistedStore('livePage', savedLivePageSchema)

export function saveLivePage(page: LivePage, languages: string[]): void {
  savedLivePageStore.setState({ page: removeCursors(page), languages, fetchedAt: Date.now() })
}

export function getSavedLivePage(languages: string[]): LivePage | undefined {
  return selectUsablePage(savedLivePageStore.getState(), languages, Date.now())
}
