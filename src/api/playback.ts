import { sendRequest } from './client'
import type { LiveEdge, Playback, PlaybackRequest } from './schema.gen'
import { fetchChannelStream } from './streams'

export function createPlayback(request: PlaybackRequest, signal: AbortSignal): Promise<Playback> {
  return sendRequest('/playback', { method: 'POST', data: request, signal })
}

export function fetchPlayback(playbackId: string, signal: AbortSignal): Promise<Playback> {
  return sendRequest(`/playback/${playbackId}`, { signal })
}

export function fetchLiveEdge(playbackId: string, signal: AbortSignal): Promise<LiveEdge> {
  return sendRequest(`/playback/${playbackId}/live-edge`, { signal })
}

export async function isChannelLive(channelId: string, signal: AbortSignal): Promise<boolean> {
  return (await fetchChannelStream(channelId, signal)) !== null
}
