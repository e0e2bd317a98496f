import type { UseQueryResult } from '@tanstack/react-query'
import { fetchChannelClips, fetchChannelDetail, fetchChannelVideos } from '@/api/catalog'
import type { ChannelDetail, VideoPage, VideoType } from '@/api/schema.gen'
import {
  tagPage,
  type ChannelItem,
  type ClipItem,
  type LiveItem,
  type PagedList,
  type VideoItem,
} from '@/lib/catalogItem'
import { useMultipartQuery } from './useMultipartQuery'

/** A part that failed to load is null. */
export type ChannelOverview = Pick<ChannelDetail, 'description' | 'bannerUrl' | 'followerCount'> & {
  channel: ChannelItem
  /** The channel's stream, or no item while it is offline. */
  live: LiveItem[] | null
  broadcasts: PagedList<VideoItem> | null
  highlights: PagedList<VideoItem> | null
  clips: PagedList<ClipItem> | null
}

function createOverview(detail: ChannelDetail): ChannelOverview {
  const { channel, live, broadcasts, highlights, clips } = detail
  const createVideoList = (type: VideoType, page: VideoPage): PagedList<VideoItem> => ({
    key: ['channel', channel.id, type],
    firstPage: tagPage('vod', page),
    fetchPage: (cursor) => fetchChannelVideos(channel.id, type, cursor),
  })
  return {
    ...detail,
    channel: { ...channel, kind: 'channel' },
    live: live && tagPage('live', live).items,
    broadcasts: broadcasts && createVideoList('archive', broadcasts),
    highlights: highlights && createVideoList('highlight', highlights),
    clips: clips && {
      key: ['channel', channel.id, 'clips'],
      firstPage: tagPage('clip', clips),
      fetchPage: (cursor) => fetchChannelClips(channel.id, cursor),
    },
  }
}

export function useChannelOverview(channelId: string): UseQueryResult<ChannelOverview> {
  return useMultipartQuery({
    queryKey: ['channel', channelId],
    queryFn: () => fetchChannelDetail(channelId),
    select: createOverview,
    // A stream that has just ended leads here, so every visit checks the live state again.
    staleTime: 0,
  })
}
