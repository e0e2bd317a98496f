import type {
  ChatMessage,
  ChatServerEvent,
  Emote,
  EmoteList,
  EmoteRange,
  EmoteSource,
  ReplayPage,
} from '@/api/schema.gen'
import type { RecordedRequest } from './FakeApi'

const REPLAY_PAGE_SEC = 20

export function createMessage(number: number, overrides?: Partial<ChatMessage>): ChatMessage {
  return {
    id: `message-${number}`,
    userId: 'ada-id',
    userName: 'Ada',
    color: '',
    badges: [],
    text: `text ${number}`,
    emotes: [],
    sentAt: new Date().toISOString(),
    offsetSec: null,
    ...overrides,
  }
}

/** Creates `count` messages, numbered from `firstNumber`. */
export function createMessages(count: number, firstNumber = 1): ChatMessage[] {
  return Array.from({ length: count }, (_, index) => createMessage(firstNumber + index))
}

export function createMessageEvents(messages: ChatMessage[]): ChatServerEvent[] {
  return messages.map((message) => ({ type: 'message', message }))
}

export function createEmote(code: string, source: EmoteSource, overrides?: Partial<Emote>): Emote {
  const imageUrl = `https://cdn.test/${source}/${code}/2x.webp`
  return { source, scope: 'global', code, imageUrl, ...overrides }
}

export function createEmoteRange(start: number, end: number): EmoteRange {
  return { code: 'Kappa', url: 'https://cdn.test/platform/Kappa/2x.webp', start, end }
}

export function createEmoteList(overrides?: Partial<EmoteList>): EmoteList {
  return {
    items: [
      createEmote('Kappa', 'platform'),
      createEmote('catJam', 'seventv', { scope: '1', staticPath: '2x_static.webp' }),
      createEmote('sevenHi', 'seventv', { aspectRatio: 2 }),
      createEmote('RainFx', 'seventv', { isZeroWidth: true }),
      createEmote('HatFx', 'seventv', { isZeroWidth: true }),
      createEmote('ffzHi', 'ffz'),
      createEmote('bttvLocal', 'bttv', { scope: '1' }),
      createEmote('bttvHi', 'bttv'),
    ],
    badges: { baseUrl: 'https://cdn.test/badges/', paths: { 'moderator/1': 'moderator.png' } },
    failedSources: [],
    ...overrides,
  }
}

/** Answers a replay request for a video with one message a second, numbered by its offset. */
export function createReplayPage({ params }: RecordedRequest): ReplayPage {
  const fromSec = Number(params.from)
  const items = createMessages(REPLAY_PAGE_SEC, fromSec).map((message, index) => ({
    ...message,
    offsetSec: fromSec + index,
  }))
  return { items, nextOffsetSec: fromSec + REPLAY_PAGE_SEC }
}
