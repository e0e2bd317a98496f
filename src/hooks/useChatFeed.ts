import { useEffect, useMemo } from 'react'
import type { ChatFeed } from '@/chat/ChatFeed'
import { LiveChatFeed } from '@/chat/LiveChatFeed'
import { ReplayChatFeed } from '@/chat/ReplayChatFeed'
import type { MediaItem } from '@/lib/catalogItem'
import type { PlaybackController } from '@/playback/types'
import { useServices } from '@/services/services'
import { useIsScreenVisible } from './useIsScreenVisible'

type ChatSource = { channelId?: string; videoId?: string; offsetSec?: number }

function getChatSource(item: MediaItem): ChatSource {
  if (item.kind === 'live') return { channelId: item.channelId }
  return item.kind === 'vod' ? { videoId: item.id } : (item.source ?? {})
}

/** Runs the chat of `item` while its screen is visible. A clip without a source video has none. */
export function useChatFeed(
  item: MediaItem,
  { store: playbackStore }: PlaybackController,
  viewerId: string | undefined,
): ChatFeed | null {
  const { network } = useServices()
  const { channelId, videoId, offsetSec = 0 } = getChatSource(item)
  const feed = useMemo(() => {
    if (channelId) return new LiveChatFeed({ network, channelId, playbackStore, viewerId })
    return videoId ? new ReplayChatFeed({ videoId, offsetSec, playbackStore }) : null
  }, [network, channelId, videoId, offsetSec, playbackStore, viewerId])

  const isVisible = useIsScreenVisible()
  useEffect(() => (isVisible ? feed?.start() : undefined), [feed, isVisible])
  return feed
}
