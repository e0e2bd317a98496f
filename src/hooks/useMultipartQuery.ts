import type { QueryFunctionContext, QueryKey, UseQueryResult } from '@tanstack/react-query'
import { fillFailedParts } from '@/lib/replyParts'
import { useScreenQuery } from './useScreenQuery'

type Options<Reply, Data> = {
  queryKey: QueryKey
  staleTime?: number
  enabled?: boolean
  queryFn: (context: QueryFunctionContext) => Promise<Reply>
  /** Must keep its identity between renders. */
  select: (reply: Reply) => Data
}

/** A screen query whose rows can fail singly. A row that fails in a refresh keeps its cards. */
export function useMultipartQuery<Reply extends object, Data>({
  queryKey,
  queryFn,
  ...options
}: Options<Reply, Data>): UseQueryResult<Data> {
  return useScreenQuery<Reply, Data>({
    ...options,
    queryKey,
    queryFn: async (context) =>
      fillFailedParts<Reply>(await queryFn(context), context.client.getQueryData<Reply>(queryKey)),
  })
}
