import { tagPage, type ClipItem, type GameItem, type Page, type VideoItem } from '@/lib/catalogItem'
import { sendRequest } from './client'
import type {
  ChannelDetail,
  ClipPage,
  ClipPeriod,
  Featured,
  GameDetail,
  GamePage,
  VideoPage,
  VideoType,
} from './schema.gen'

export function fetchFeatured(languages: string[]): Promise<Featured> {
  return sendRequest('/featured', { params: { language: languages } })
}

export async function fetchGames(cursor?: string): Promise<Page<GameItem>> {
  return tagPage('game', await sendRequest<GamePage>('/games', { params: { cursor } }))
}

export function fetchGameDetail(gameId: string, languages: string[]): Promise<GameDetail> {
  return sendRequest(`/games/${encodeURIComponent(gameId)}`, { params: { language: languages } })
}

export async function fetchGameClips(
  gameId: string,
  period: ClipPeriod,
  cursor?: string,
): Promise<Page<ClipItem>> {
  const path = `/games/${encodeURIComponent(gameId)}/clips`
  return tagPage('clip', await sendRequest<ClipPage>(path, { params: { period, cursor } }))
}

export function fetchChannelDetail(channelId: string): Promise<ChannelDetail> {
  return sendRequest(`/channels/${encodeURIComponent(channelId)}`)
}

export async function fetchChannelVideos(
  channelId: string,
  type: VideoType,
  cursor?: string,
): Promise<Page<VideoItem>> {
  const path = `/channels/${encodeURIComponent(channelId)}/videos`
  return tagPage('vod', await sendRequest<VideoPage>(path, { params: { type, cursor } }))
}

export async function fetchChannelClips(
  channelId: string,
  cursor?: string,
): Promise<Page<ClipItem>> {
  const path = `/channels/${encodeURIComponent(channelId)}/clips`
  return tagPage('clip', await sendRequest<ClipPage>(path, { params: { cursor } }))
}
