import type { UseQueryResult } from '@tanstack/react-query'
import { fetchGames } from '@/api/catalog'
import type { GameItem, Page, PagedList } from '@/lib/catalogItem'
import { useScreenQuery } from './useScreenQuery'

const QUERY_KEY = ['games']

function createGameList(firstPage: Page<GameItem>): PagedList<GameItem> {
  return { key: QUERY_KEY, firstPage, fetchPage: fetchGames }
}

export function useGames(): UseQueryResult<PagedList<GameItem>> {
  return useScreenQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchGames(),
    select: createGameList,
  })
}
