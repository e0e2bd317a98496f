import * as v from 'valibot'
import { createListSchema } from './storedRecord'
import { countCodePoints, fitsField } from './textField'

const MIN_SEARCH_LENGTH = 2
const MAX_RECENT_SEARCH_COUNT = 8

export const SEARCH_CATEGORIES = ['streams', 'channels', 'games'] as const

export type SearchCategory = (typeof SEARCH_CATEGORIES)[number]

/**
 * Returns the text to send, or null when its length is outside the limits. The server reduces a
 * mention or an address to its name.
 */
export function parseSearchText(text: string): string | null {
  const searchText = text.trim().replace(/\s+/g, ' ')
  const isValid =
    countCodePoints(searchText) >= MIN_SEARCH_LENGTH && fitsField(searchText, 'search')
  return isValid ? searchText : null
}

export const recentSearchesSchema = v.object({
  searchTexts: createListSchema(
    v.pipe(
      v.string(),
      v.check((text) => parseSearchText(text) === text),
    ),
  ),
})

/** Puts `searchText` first, in place of an entry that differs only in letter case. */
export function upsertRecentSearch(searchTexts: string[], searchText: string): string[] {
  const otherTexts = searchTexts.filter((text) => text.toLowerCase() !== searchText.toLowerCase())
  return [searchText, ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT)
}
