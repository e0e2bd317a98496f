import type { Channel, Clip, Game, LivePage, Stream, Video } from '@/api/schema.gen'
import type { ClipItem, LiveItem, Page, VideoItem } from '@/lib/catalogItem'

function createChannelFields(number: number) {
  return {
    login: `channel${number}`,
    displayName: `Channel${number}`,
    avatarUrl: `https://cdn.test/avatar-${number}.png`,
  }
}

export function createStream(number: number, overrides?: Partial<Stream>): Stream {
  return {
    ...createChannelFields(number),
    id: `stream-${number}`,
    channelId: String(number),
    title: `Stream ${number}`,
    gameId: '1',
    gameName: 'Game 1',
    viewerCount: 48_200,
    startedAt: new Date('2027-01-09T18:28:00').toISOString(),
    language: 'en',
    thumbnailUrl: `https://cdn.test/stream-${number}.jpg`,
    posterUrl: `https://cdn.test/poster-${number}.jpg`,
    ...overrides,
  }
}

export function createVideo(number: number, overrides?: Partial<Video>): Video {
  return {
    ...createChannelFields(1),
    id: `video-${number}`,
    type: 'archive',
    streamId: `stream-${number}`,
    channelId: '1',
    title: `Video ${number}`,
    thumbnailUrl: `https://cdn.test/video-${number}.jpg`,
    durationSec: 3600,
    viewCount: 61_000,
    createdAt: new Date('2027-01-06T18:00:00').toISOString(),
    ...overrides,
  }
}

export function createClip(number: number, overrides?: Partial<Clip>): Clip {
  return {
    ...createChannelFields(1),
    id: `clip-${number}`,
    channelId: '1',
    title: `Clip ${number}`,
    gameId: '1',
    gameName: 'Game 1',
    thumbnailUrl: `https://cdn.test/clip-${number}.jpg`,
    durationSec: 28,
    viewCount: 412_000,
    createdAt: new Date('2027-01-08T18:00:00').toISOString(),
    source: { videoId: 'video-1', offsetSec: 600 },
    ...overrides,
  }
}

export function createLiveItem(number: number, overrides?: Partial<Stream>): LiveItem {
  return { ...createStream(number, overrides), kind: 'live' }
}

export function createVideoItem(number: number, overrides?: Partial<Video>): VideoItem {
  return { ...createVideo(number, overrides), kind: 'vod' }
}

export function createClipItem(number: number, overrides?: Partial<Clip>): ClipItem {
  return { ...createClip(number, overrides), kind: 'clip' }
}

export function createGame(number: number): Game {
  return {
    id: String(number),
    name: `Game ${number}`,
    boxArtUrl: `https://cdn.test/game-${number}.jpg`,
  }
}

export function createChannel(number: number, overrides?: Partial<Channel>): Channel {
  return {
    ...createChannelFields(number),
    id: String(number),
    isLive: true,
    gameName: 'Game 1',
    ...overrides,
  }
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor }
}

export function createLivePage(
  streamNumbers = [1, 2, 3],
  nextCursor: string | null = null,
): LivePage {
  return { items: streamNumbers.map((number) => createStream(number)), nextCursor, gameRows: [] }
}
