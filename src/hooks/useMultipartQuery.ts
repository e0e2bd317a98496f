import type { QueryKey, UseQueryResult } from '@tanstack/react-query'
import { fillFailedParts } from '@/lib/replyParts'
import { useScreenQuery } from './useScreenQuery'

type Options<Reply, Data> = {
  queryKey: QueryKey
  staleTime?: number
  fetchReply: () => Promise<Reply>
  /** Must keep its identity between renders. */
  select: (reply: Reply) => Data
}

/** A screen query whose rows can fail singly. A row that fails in a refresh keeps its cards. */
export function useMultipartQuery<Reply extends object, Data>({
  queryKey,
  fetchReply,
  ...options
}: Options<Reply, Data>): UseQueryResult<Data> {
  return useScreenQuery<Reply, Data>({
    ...options,
    queryKey,
    queryFn: async ({ client }) =>
      fillFailedParts<Reply>(await fetchReply(), client.getQueryData<Reply>(queryKey)),
  })
}
