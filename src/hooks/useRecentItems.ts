import { useQueries, type UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import { fetchChannelStream } from '@/api/streams'
import type { LiveItem, MediaItem } from '@/lib/catalogItem'
import { sortNewestFirst } from '@/lib/history'
import { useHistoryEntries } from '@/stores/historyStore'

/** Each channel costs one request. */
const MAX_CHANNEL_COUNT = 8
const MAX_RECORDINGS_PER_KIND = 12

function listStreams(results: UseQueryResult<LiveItem | null>[]) {
  return results.map((result) => result.data)
}

/** Returns what was watched lately, newest first, without the channels that are now offline. */
export function useRecentItems(): MediaItem[] {
  const liveEntries = useHistoryEntries('live')
  const videoEntries = useHistoryEntries('vod')
  const clipEntries = useHistoryEntries('clip')
  const streams = useQueries({
    queries: liveEntries.slice(0, MAX_CHANNEL_COUNT).map(({ item: { channelId } }) => ({
      queryKey: ['channelStream', channelId],
      queryFn: () => fetchChannelStream(channelId),
    })),
    combine: listStreams,
  })

  return useMemo(() => {
    const stillLiveEntries = liveEntries.slice(0, MAX_CHANNEL_COUNT).flatMap((entry, index) => {
      // The saved card stands in until the reply arrives.
      const item = streams[index] === undefined ? entry.item : streams[index]
      return item ? { ...entry, item } : []
    })
    return sortNewestFirst([
      ...stillLiveEntries,
      ...videoEntries.slice(0, MAX_RECORDINGS_PER_KIND),
      ...clipEntries.slice(0, MAX_RECORDINGS_PER_KIND),
    ]).map((entry) => entry.item)
  }, [liveEntries, videoEntries, clipEntries, streams])
}
