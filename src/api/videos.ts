import { tagPage, type Page, type VideoItem } from '@/lib/catalogItem'
import { sendRequest } from './client'
import type { VideoPage, VideoType } from './schema.gen'

export async function fetchChannelVideos(
  channelId: string,
  type: VideoType,
  cursor?: string,
): Promise<Page<VideoItem>> {
  const path = `/channels/${encodeURIComponent(channelId)}/videos`
  return tagPage('vod', await sendRequest<VideoPage>(path, { params: { type, cursor } }))
}
