import type { UseQueryResult } from '@tanstack/react-query'
import { useCallback } from 'react'
import type { SearchResults } from '@/api/schema.gen'
import { searchCatalog, searchChannels, searchGames, searchStreams } from '@/api/search'
import {
  tagPage,
  type ChannelItem,
  type GameItem,
  type LiveItem,
  type PagedList,
} from '@/lib/catalogItem'
import { parseSearchText } from '@/lib/search'
import { useDebouncedValue } from './useDebouncedValue'
import { useMultipartQuery } from './useMultipartQuery'

const SEARCH_DELAY_MS = 400

/** A list is null when it failed while the others loaded. */
export type SearchLists = {
  streams: PagedList<LiveItem> | null
  channels: PagedList<ChannelItem> | null
  games: PagedList<GameItem> | null
}

export type Search = { searchText: string; query: UseQueryResult<SearchLists> }

function createLists({ streams, channels, games }: SearchResults, searchText: string): SearchLists {
  return {
    streams: streams && {
      key: ['search', searchText, 'streams'],
      firstPage: tagPage('live', streams),
      fetchPage: (cursor) => searchStreams(searchText, cursor),
    },
    channels: channels && {
      key: ['search', searchText, 'channels'],
      firstPage: tagPage('channel', channels),
      fetchPage: (cursor) => searchChannels(searchText, cursor),
    },
    games: games && {
      key: ['search', searchText, 'games'],
      firstPage: tagPage('game', games),
      fetchPage: (cursor) => searchGames(searchText, cursor),
    },
  }
}

/**
 * Searches for `text` once typing stops, or at once when `isSubmitted`. Returns null until there is
 * a text to search for. Each text has its own query, so a late reply cannot replace a newer one.
 */
export function useSearchResults(text: string, isSubmitted = false): Search | null {
  const validText = parseSearchText(text) ?? ''
  const searchText = useDebouncedValue(validText, validText && !isSubmitted ? SEARCH_DELAY_MS : 0)
  const query = useMultipartQuery({
    queryKey: ['search', searchText],
    queryFn: ({ signal }) => searchCatalog(searchText, signal),
    enabled: searchText !== '',
    select: useCallback((results: SearchResults) => createLists(results, searchText), [searchText]),
  })
  return searchText ? { searchText, query } : null
}
