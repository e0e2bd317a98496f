import { skipToken, useInfiniteQuery } from '@tanstack/react-query'
import { useCallback, useEffect, useMemo, useState } from 'react'
import { getRetryDelay } from '@/api/client'
import { getItemKey, type CatalogItem, type PagedList } from '@/lib/catalogItem'
import { removeDuplicates } from '@/lib/itemOrder'
import { useIsScreenVisible } from './useIsScreenVisible'
import { REFRESH_INTERVAL_MS } from './useScreenQuery'
import { useVisibleItems } from './useVisibleItems'

const RETRY_DELAY_MS = 5000

// Without a limit, a list of one hidden game would request every page in search of a card.
const MAX_TRAILING_HIDDEN_COUNT = 200

type PagedItems<Item> = {
  items: Item[]
  /** Whether there are no items and no further pages. */
  isEmpty: boolean
  /** Requests pages until there are `itemCount` items. Call it again when its identity changes. */
  loadUpTo: (itemCount: number) => void
}

export function getLaterPagesKey(listKey: PagedList['key']): unknown[] {
  return ['laterPages', ...listKey]
}

/** Joins a list's first page with the later pages that `loadUpTo` requests, less hidden items. */
export function usePagedItems<Item extends CatalogItem>(
  { key, firstPage, fetchPage }: PagedList<Item>,
  itemsPerLine = 1,
  excludedKeys?: readonly string[],
): PagedItems<Item> {
  const firstCursor = firstPage.nextCursor ?? ''
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: getLaterPagesKey(key),
    queryFn: fetchPage ? ({ pageParam }) => fetchPage(pageParam || firstCursor) : skipToken,
    // A refresh reuses this parameter, and an outdated cursor would leave a gap after the first page.
    initialPageParam: '',
    // A cursor that comes back a second time would page for ever.
    getNextPageParam: ({ nextCursor }, _pages, _cursor, cursors) =>
      nextCursor === null || [firstCursor, ...cursors].includes(nextCursor) ? null : nextCursor,
    // Only fetchNextPage starts the query. From then on it refreshes like the first page.
    enabled: (query) => query.state.data !== undefined && firstPage.nextCursor !== null,
    subscribed: useIsScreenVisible(),
    refetchInterval: REFRESH_INTERVAL_MS,
    // The end of a list has no Retry button.
    retry: true,
    retryDelay: (_failureCount, error) => getRetryDelay(error, RETRY_DELAY_MS),
  })

  const hasLaterPages = firstPage.nextCursor !== null
  const loadedItems = useMemo(() => {
    const pages = hasLaterPages && data ? [firstPage, ...data.pages] : [firstPage]
    return removeDuplicates(pages.flatMap((page) => page.items)).filter(
      (item) => !excludedKeys?.includes(getItemKey(item)),
    )
  }, [firstPage, hasLaterPages, data, excludedKeys])
  const items = useVisibleItems(loadedItems)
  const lastItem = items.at(-1)
  const trailingHiddenCount =
    loadedItems.length - (lastItem ? loadedItems.lastIndexOf(lastItem) + 1 : 0)
  const hasMore =
    hasLaterPages &&
    (data === undefined || hasNextPage) &&
    trailingHiddenCount < MAX_TRAILING_HIDDEN_COUNT

  // A page can be empty or hold only repeats, so paging continues until the list has grown.
  const [minItemCount, setMinItemCount] = useState(1)
  const shouldFetch = hasMore && !isFetching && items.length < minItemCount
  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false })
  }, [shouldFetch, data, fetchNextPage])

  // Each arrow key asks for more items. Until the last count is reached, that must cause no render.
  const loadUpTo = useCallback(
    (itemCount: number) => {
      if (items.length >= minItemCount && items.length < itemCount) setMinItemCount(itemCount)
    },
    [items.length, minItemCount],
  )

  // Down into an incomplete line of a grid would change the column, so it waits for the next page.
  const withheldCount = hasMore && items.length > itemsPerLine ? items.length % itemsPerLine : 0
  const shownItems = useMemo(
    () => items.slice(0, items.length - withheldCount),
    [items, withheldCount],
  )

  return { items: shownItems, isEmpty: items.length === 0 && !hasMore, loadUpTo }
}
