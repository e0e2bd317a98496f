import { fireEvent, screen } from '@testing-library/react-native'
import type { ChannelDetail, Featured, GameDetail } from '@/api/schema.gen'
import { getChannelSubject } from '@/lib/subjects'
import { setSubjectHidden } from '@/stores/hiddenStore'
import {
  createChannel,
  createClip,
  createGame,
  createPage,
  createStream,
  createVideo,
} from './fixtures'
import { advanceTime, runAction, type Element } from './remote'
import { createTestServices, type TestServices } from './testServices'

const VIEWPORT = { width: 876, height: 474 }
const LIST_SETTLE_MS = 500

export function createNumbers(count: number, firstNumber = 1): number[] {
  return Array.from({ length: count }, (_, index) => firstNumber + index)
}

export function createStreamPage(numbers: number[], nextCursor: string | null = null) {
  return createPage(
    numbers.map((number) => createStream(number)),
    nextCursor,
  )
}

export function createFeatured(overrides?: Partial<Featured>): Featured {
  return {
    streams: createStreamPage([11, 12, 13]),
    clips: createPage([createClip(1), createClip(2)]),
    games: createPage([createGame(1), createGame(2)]),
    ...overrides,
  }
}

export function createGameDetail(overrides?: Partial<GameDetail>): GameDetail {
  return {
    game: createGame(1),
    streams: createStreamPage([1, 2, 3, 4, 5]),
    clips: createPage([createClip(1), createClip(2)]),
    ...overrides,
  }
}

export function createChannelDetail(overrides?: Partial<ChannelDetail>): ChannelDetail {
  return {
    channel: createChannel(1),
    description: 'Long walks through big games.',
    bannerUrl: 'https://cdn.test/banner-1.jpg',
    followerCount: 412_000,
    live: createStreamPage([1]),
    broadcasts: createPage([createVideo(1), createVideo(2)]),
    highlights: createPage([createVideo(3, { type: 'highlight' })]),
    clips: createPage([createClip(1)]),
    ...overrides,
  }
}

/** Adds the replies of Featured, Games, game 1 and channel 1. */
export function addCatalogReplies(services = createTestServices()): TestServices {
  services.api.setReply('GET /featured', createFeatured())
  services.api.setReply('GET /games', createPage([1, 2, 3].map(createGame)))
  services.api.setReply('GET /games/1', createGameDetail())
  services.api.setReply('GET /channels/1', createChannelDetail())
  return services
}

export function hideChannel(number: number): Promise<void> {
  const subject = getChannelSubject({ ...createChannel(number), kind: 'channel' })
  return runAction(() => setSubjectHidden(subject, true))
}

const matchTitle = (title: string) => ({ name: new RegExp(`^${title}( · |$)`) })

export function getCard(title: string): Element {
  return screen.getByRole('button', matchTitle(title))
}

/** Returns the mounted cards of the top screen whose title is `prefix` and a number. */
export function listCards(prefix: string): Element[] {
  return screen.queryAllByLabelText(matchTitle(`${prefix} \\d+`).name)
}

export function getCardTitle(card: Element): string {
  return card.props.accessibilityLabel.split(' · ')[0]
}

export function listCardTitles(prefix: string): string[] {
  return listCards(prefix).map(getCardTitle)
}

/** Sends the events of a list of `contentLength` that is laid out and scrolled to `offset`. */
export async function scrollList(card: Element, offset: number, contentLength: number) {
  let list = card
  while (list.parent && !list.props.onScroll) list = list.parent
  const nativeEvent = {
    layout: { x: 0, y: 0, ...VIEWPORT },
    layoutMeasurement: VIEWPORT,
    contentOffset: { x: offset, y: offset },
    contentSize: { width: contentLength, height: contentLength },
  }
  await runAction(() => {
    list.props.onLayout({ nativeEvent })
    list.props.onContentSizeChange?.(contentLength, contentLength)
    fireEvent.scroll(list, { nativeEvent, timeStamp: Date.now() })
  })
  // RowList mounts the rows around the viewport in batches.
  await advanceTime(LIST_SETTLE_MS)
  await advanceTime(LIST_SETTLE_MS)
}
