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
