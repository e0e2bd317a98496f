import type { LiveEdge, Playback, PlaybackRequest } from '@/api/schema.gen'
import type { FakeApi } from './FakeApi'

/** The server's clock is independent of `Date.now()`, as it is on a TV with a wrong date. */
const SERVER_CLOCK_ORIGIN_MS = Date.UTC(2030, 0, 1)
export const EDGE_DELAY_SEC = 3

function getServerTimeMs(): number {
  return SERVER_CLOCK_ORIGIN_MS + performance.now()
}

export function getLiveEdgeTimeMs(): number {
  return getServerTimeMs() - EDGE_DELAY_SEC * 1000
}

/** The id of the playback equals `contentId`. */
export function createPlaybackReply(contentId: string, overrides?: Partial<Playback>): Playback {
  return {
    id: contentId,
    url: `https://api.test/playback/${contentId}/multivariant.m3u8`,
    qualities: [
      { name: '1080p60', height: 1080, frameRate: 60 },
      { name: '720p60', height: 720, frameRate: 60 },
      { name: '480p30', height: 480, frameRate: 30 },
    ],
    serverTime: new Date(getServerTimeMs()).toISOString(),
    ...overrides,
  }
}

export function createLiveEdgeReply(overrides?: Partial<LiveEdge>): LiveEdge {
  return {
    serverTime: new Date(getServerTimeMs()).toISOString(),
    liveEdgeTime: new Date(getLiveEdgeTimeMs()).toISOString(),
    isAdBreak: false,
    ...overrides,
  }
}

/** Makes any content playable. Each `POST /playback` also sets the replies of its playback. */
export function setPlaybackReplies(api: FakeApi, overrides?: Partial<Playback>): void {
  api.setReply('POST /playback', ({ body }: { body: PlaybackRequest }) => {
    const createReply = () => createPlaybackReply(body.contentId, overrides)
    api.setReply(`GET /playback/${body.contentId}`, createReply)
    api.setReply(`GET /playback/${body.contentId}/live-edge`, () => createLiveEdgeReply())
    return createReply()
  })
}

/** Answers each `POST /playback` after `delayMs`. */
export function delayPlaybackReplies(api: FakeApi, delayMs: number): void {
  api.setReply('POST /playback', async ({ body }: { body: PlaybackRequest }) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs))
    return createPlaybackReply(body.contentId)
  })
}
