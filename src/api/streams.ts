import { tagPage, type LiveItem, type Page } from '@/lib/catalogItem'
import { sendRequest } from './client'
import type { LivePage, StreamPage } from './schema.gen'

export function fetchLiveOverview(languages: string[]): Promise<LivePage> {
  return sendRequest('/live', { params: { language: languages } })
}

export async function fetchLiveStreams(
  languages: string[],
  cursor?: string,
): Promise<Page<LiveItem>> {
  const params = { language: languages, cursor }
  return tagPage('live', await sendRequest<LivePage>('/live', { params }))
}

export async function fetchGameStreams(
  gameId: string,
  languages: string[],
  cursor?: string,
): Promise<Page<LiveItem>> {
  const path = `/games/${encodeURIComponent(gameId)}/streams`
  const params = { language: languages, cursor }
  return tagPage('live', await sendRequest<StreamPage>(path, { params }))
}

/** Returns null while the channel is offline. */
export async function fetchChannelStream(
  channelId: string,
  signal?: AbortSignal,
): Promise<LiveItem | null> {
  const path = `/channels/${encodeURIComponent(channelId)}/live`
  return tagPage('live', await sendRequest<StreamPage>(path, { signal })).items[0] ?? null
}
