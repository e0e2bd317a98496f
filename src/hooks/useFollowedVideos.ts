import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query'
import { useCallback, useEffect } from 'react'
import { fetchFollowedVideos } from '@/api/follows'
import type { VideoType } from '@/api/schema.gen'
import type { CatalogItem, Page, PagedList, VideoItem } from '@/lib/catalogItem'
import { removeHiddenItems, type Subject } from '@/lib/subjects'
import { findItemIndex } from '@/lib/itemOrder'
import { useHiddenStore } from '@/stores/hiddenStore'
import { useProfileStore } from '@/stores/profileStore'
import { getFollowsKey } from './useFollows'
import { useIsScreenVisible } from './useIsScreenVisible'

const STALE_TIME_MS = 10 * 60_000
/** The next page loads when focus is on one of this many last cards of a row. */
const PREFETCH_CARD_COUNT = 8

type VideoPages = InfiniteData<Page<VideoItem>>
type VideoLists = Record<VideoType, PagedList<VideoItem>>

type FollowedVideos = {
  lists: VideoLists | undefined
  isError: boolean
  retryLoad: () => void
  handleItemFocus: (item: CatalogItem) => void
}

function splitByType({ pages }: VideoPages, hiddenSubjects: Subject[]): VideoLists {
  const videos = removeHiddenItems(
    pages.flatMap((page) => page.items),
    hiddenSubjects,
  )
  const createList = (type: VideoType) => ({
    key: ['followedVideos', type],
    firstPage: { items: videos.filter((video) => video.type === type), nextCursor: null },
  })
  return { archive: createList('archive'), highlight: createList('highlight') }
}

/**
 * Splits one paged list into past broadcasts and highlights. A page costs the server 30 requests
 * to Twitch, so focus drives the paging: a short row would otherwise load every page by itself.
 */
export function useFollowedVideos(): FollowedVideos {
  const accountId = useProfileStore((state) => state.profileId)
  const hiddenSubjects = useHiddenStore((state) => state.subjects)
  const {
    data: lists,
    isError,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: [...getFollowsKey(accountId), 'videos'],
    queryFn: ({ pageParam }) => fetchFollowedVideos(accountId, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: useCallback(
      (pages: VideoPages) => splitByType(pages, hiddenSubjects),
      [hiddenSubjects],
    ),
    staleTime: STALE_TIME_MS,
    subscribed: useIsScreenVisible(),
  })

  const hasNoCards =
    lists !== undefined &&
    Object.values(lists).every(({ firstPage }) => firstPage.items.length === 0)
  const shouldFetch = hasNoCards && hasNextPage && !isFetching && !isError
  // No dependencies, because a page without videos changes none of these values.
  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false })
  })

  const handleItemFocus = useCallback(
    (item: CatalogItem) => {
      if (!lists || !hasNextPage || item.kind !== 'vod') return
      const lastItems = lists[item.type].firstPage.items.slice(-PREFETCH_CARD_COUNT)
      if (findItemIndex(lastItems, item) !== -1) void fetchNextPage({ cancelRefetch: false })
    },
    [lists, hasNextPage, fetchNextPage],
  )

  return { lists, isError, retryLoad: () => void refetch(), handleItemFocus }
}
