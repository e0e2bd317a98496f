import {
  tagPage,
  type ChannelItem,
  type GameItem,
  type LiveItem,
  type Page,
} from '@/lib/catalogItem'
import { sendRequest } from './client'
import type { ChannelPage, GamePage, SearchResults, StreamPage } from './schema.gen'

export function searchCatalog(q: string, signal: AbortSignal): Promise<SearchResults> {
  return sendRequest('/search', { params: { q }, signal })
}

export async function searchStreams(q: string, cursor: string): Promise<Page<LiveItem>> {
  const params = { q, cursor }
  return tagPage('live', await sendRequest<StreamPage>('/search/streams', { params }))
}

export async function searchChannels(q: string, cursor: string): Promise<Page<ChannelItem>> {
  const params = { q, cursor }
  return tagPage('channel', await sendRequest<ChannelPage>('/search/channels', { params }))
}

export async function searchGames(q: string, cursor: string): Promise<Page<GameItem>> {
  const params = { q, cursor }
  return tagPage('game', await sendRequest<GamePage>('/search/games', { params }))
}
