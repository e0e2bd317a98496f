import type { UseQueryResult } from '@tanstack/react-query'
import { fetchFeatured, fetchGames } from '@/api/catalog'
import type { Featured } from '@/api/schema.gen'
import {
  tagPage,
  type ClipItem,
  type GameItem,
  type LiveItem,
  type PagedList,
} from '@/lib/catalogItem'
import { useSettings } from '@/stores/settingsStore'
import { useMultipartQuery } from './useMultipartQuery'

/** A row that failed to load is null. */
export type FeaturedRows = {
  streams: LiveItem[] | null
  clips: PagedList<ClipItem> | null
  games: PagedList<GameItem> | null
}

function createFeaturedRows({ streams, clips, games }: Featured): FeaturedRows {
  return {
    streams: streams && tagPage('live', streams).items,
    clips: clips && { key: ['featured', 'clips'], firstPage: tagPage('clip', clips) },
    games: games && {
      key: ['featured', 'games'],
      firstPage: tagPage('game', games),
      fetchPage: fetchGames,
    },
  }
}

export function useFeatured(): UseQueryResult<FeaturedRows> {
  const languages = useSettings((settings) => settings.streamLanguages)
  return useMultipartQuery({
    queryKey: ['featured', languages],
    queryFn: () => fetchFeatured(languages),
    select: createFeaturedRows,
  })
}
