import type { LiveItem, VideoItem } from '@/lib/catalogItem'
import { fetchChannelVideos } from './catalog'

/** Returns the video that recorded `stream`, or null when the channel keeps none. */
export async function findPastBroadcast(
  stream: LiveItem,
  cursor?: string,
): Promise<VideoItem | null> {
  const { items, nextCursor } = await fetchChannelVideos(stream.channelId, 'archive', cursor)
  const broadcast = items.find((video) => video.streamId === stream.id)
  if (broadcast) return broadcast
  const startTime = Date.parse(stream.startedAt)
  const hasOlderVideo = items.some((video) => Date.parse(video.createdAt) < startTime)
  return nextCursor === null || hasOlderVideo ? null : findPastBroadcast(stream, nextCursor)
}
