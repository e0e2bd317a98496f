import { sendRequest } from './client'
import type { EmoteList, ReplayPage } from './schema.gen'

export function fetchEmotes(channelId: string): Promise<EmoteList> {
  return sendRequest('/emotes', { params: { channel: channelId } })
}

export function fetchReplayPage(videoId: string, fromSec: number): Promise<ReplayPage> {
  return sendRequest(`/chat/${encodeURIComponent(videoId)}`, { params: { from: fromSec } })
}
