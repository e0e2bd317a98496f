import { screen } from '@testing-library/react-native'
import type { ChatMessage, ChatServerEvent } from '@/api/schema.gen'
import type { MediaItem } from '@/lib/catalogItem'
import type { ProfileSettings } from '@/lib/settings'
import { createEmoteList, createMessageEvents } from './chatFixtures'
import { renderPlayer } from './player'
import { advanceTime, runAction } from './remote'
import { createTestServices, type TestServices } from './testServices'

/** Longer than the fake player's latency plus one batch interval. */
export const CHAT_DELAY_MS = 12_000

/** A sheet hides the chat behind it from screen readers. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true }

type Element = ReturnType<typeof screen.getByRole>

type Options = { items?: MediaItem[]; settings?: Partial<ProfileSettings>; services?: TestServices }

/** Opens the Player, by default on live channel 1, whose emotes are those of `createEmoteList`. */
export function renderChat({
  items,
  settings,
  services = createTestServices(),
}: Options = {}): Promise<TestServices> {
  services.api.setReply('GET /emotes', createEmoteList())
  return renderPlayer(items, { settings, services })
}

export function emitChatEvents(
  { sockets }: TestServices,
  ...events: ChatServerEvent[]
): Promise<void> {
  return runAction(() => sockets.getOpenSocket('/chat').emitEvents(...events))
}

/** Delivers `messages` and waits until the video has reached them. */
export async function showMessages(
  services: TestServices,
  ...messages: ChatMessage[]
): Promise<void> {
  await emitChatEvents(services, ...createMessageEvents(messages))
  await advanceTime(CHAT_DELAY_MS)
}

export function getChatLines(): Element[] {
  return screen.queryAllByTestId('chat-line', INCLUDE_HIDDEN)
}

/** Returns the text of `node` with each image as [label], and without icon glyphs. */
export function readContent(node: Element | string): string {
  if (typeof node === 'string') return node.replace(/\p{Private_Use}/u, '').replace(/\s/g, ' ')
  return node.props.source
    ? `[${node.props.accessibilityLabel}]`
    : node.children.map(readContent).join('')
}

export function readChatLines(): string[] {
  return getChatLines().map(readContent)
}
