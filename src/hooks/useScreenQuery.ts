import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'
import { useIsScreenVisible } from './useIsScreenVisible'

export const REFRESH_INTERVAL_MS = 120_000

/** A query that refreshes while its screen is visible, and on return to the screen when stale. */
export function useScreenQuery<Reply, Data = Reply>(
  options: UseQueryOptions<Reply, Error, Data>,
): UseQueryResult<Data> {
  const isVisible = useIsScreenVisible()
  return useQuery({ refetchInterval: REFRESH_INTERVAL_MS, ...options, subscribed: isVisible })
}
