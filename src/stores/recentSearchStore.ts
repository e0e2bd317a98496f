import { parseSearchText, recentSearchesSchema, upsertRecentSearch } from '@/lib/search'
import { createPersistedStore } from './persistedStore'

/** The active profile's searches, newest first. */
export const useRecentSearches = createPersistedStore('recentSearches', recentSearchesSchema)

/** Ignores a `text` that is not long enough to search for. */
export function addRecentSearch(text: string): void {
  const searchText = parseSearchText(text)
  if (searchText === null) return
  useRecentSearches.setState(({ searchTexts }) => ({
    searchTexts: upsertRecentSearch(searchTexts, searchText),
  }))
}

export function clearRecentSearches(): void {
  useRecentSearches.setState({ searchTexts: [] })
}
