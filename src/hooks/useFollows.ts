import type { UseQueryResult } from '@tanstack/react-query'
import { useCallback } from 'react'
import { fetchFollowedChannels, fetchFollows } from '@/api/follows'
import type { FollowsPage } from '@/api/schema.gen'
import {
  tagPage,
  type ChannelItem,
  type GameItem,
  type LiveItem,
  type PagedList,
} from '@/lib/catalogItem'
import { useProfileStore } from '@/stores/profileStore'
import { useActiveAccount } from './useActiveAccount'
import { useMultipartQuery } from './useMultipartQuery'

/** A list that failed to load is null. */
export type Follows = {
  /** The first page holds every followed live stream. */
  streams: PagedList<LiveItem>
  games: PagedList<GameItem> | null
  channels: PagedList<ChannelItem> | null
}

/** Returns the key prefix of every query that a follow or an unfollow makes stale. */
export function getFollowsKey(accountId: string): string[] {
  return ['follows', accountId]
}

function createFollows(page: FollowsPage, accountId: string): Follows {
  const key = getFollowsKey(accountId)
  return {
    streams: { key: [...key, 'streams'], firstPage: tagPage('live', page) },
    games: page.games && { key: [...key, 'games'], firstPage: tagPage('game', page.games) },
    channels: page.channels && {
      key: [...key, 'channels'],
      firstPage: tagPage('channel', page.channels),
      fetchPage: (cursor) => fetchFollowedChannels(accountId, cursor),
    },
  }
}

/** The query is disabled while nobody is signed in. */
export function useFollows(): UseQueryResult<Follows> {
  const accountId = useProfileStore((state) => state.profileId)
  return useMultipartQuery({
    queryKey: getFollowsKey(accountId),
    queryFn: () => fetchFollows(accountId),
    enabled: useActiveAccount() !== null,
    select: useCallback((page: FollowsPage) => createFollows(page, accountId), [accountId]),
  })
}
