import { focusManager } from '@tanstack/react-query'
import { fireEvent, screen } from '@testing-library/react-native'
import type { ChatMessage, ChatServerEvent } from '@/api/schema.gen'
import type { MediaItem } from '@/lib/catalogItem'
import { openChannel } from '@/navigation/actions'
import { createSignedInServices } from '@/testing/accounts'
import {
  CHAT_DELAY_MS,
  emitChatEvents,
  getChatLines,
  readChatLines,
  renderChat,
  showMessages,
} from '@/testing/chat'
import {
  createEmoteList,
  createEmoteRange,
  createMessage,
  createMessages,
  createReplayPage,
} from '@/testing/chatFixtures'
import { pressButton } from '@/testing/controls'
import { createClipItem, createVideoItem } from '@/testing/fixtures'
import { pressControl, renderPlayer, VIDEO_ITEM } from '@/testing/player'
import {
  advanceTime,
  getFocusedLabel,
  pressBack,
  pressKey,
  pressOk,
  runAction,
} from '@/testing/remote'
import { createTestServices } from '@/testing/testServices'
import { colors } from '@/tokens/theme'

const JOINED: ChatServerEvent = { type: 'joined', channelId: '1', messages: [] }

async function startReading(): Promise<void> {
  await pressControl('More')
  await pressButton('Read chat')
}

describe('messages', () => {
  const replyParent = { id: 'parent', userId: 'ben-id', userName: 'Ben', text: 'why?' }
  const sourceChannel = { id: '2', displayName: 'Guest', avatarUrl: 'https://cdn.test/2.png' }

  it.each<[string, Partial<ChatMessage>, string]>([
    [
      'badges and emotes',
      { badges: ['moderator/1'], text: '😀😀 Kappa ffzHi', emotes: [createEmoteRange(3, 7)] },
      '[moderator] Ada 😀😀 [Kappa] [ffzHi]',
    ],
    ['zero-width emotes', { text: 'Kappa RainFx HatFx' }, 'Ada [Kappa][RainFx][HatFx]'],
    ['markup as text', { text: '<b>{{count}}</b>' }, 'Ada <b>{{count}}</b>'],
    [
      'the login after a name in another script',
      { userName: 'こむぎ', login: 'komugi' },
      'こむぎ (komugi) text 1',
    ],
    ['a reply', { replyParent }, 'Ben: why?Ada text 1'],
    [
      'a raid',
      { notice: { kind: 'raid', text: '5 raiders have joined' }, text: '' },
      '5 raiders have joined',
    ],
    [
      'a subscription',
      { notice: { kind: 'subscription', text: 'Ada subscribed.' } },
      'Ada subscribed.Ada text 1',
    ],
    ['an announcement', { notice: { kind: 'announcement', text: '' } }, 'AnnouncementAda text 1'],
    ['a shared-chat guest’s channel', { sourceChannel }, '[Guest] Ada text 1'],
  ])('shows %s', async (_name, fields, expected) => {
    await showMessages(await renderChat(), createMessage(1, fields))

    expect(readChatLines()).toEqual([expected])
  })

  it('shows a /me message in the name’s colour', async () => {
    await showMessages(await renderChat(), createMessage(1, { isAction: true, color: '#99FFCC' }))

    expect(screen.getByText('text 1')).toHaveStyle({ color: '#99ffcc' })
  })

  it.each(['⬜', '❤️‍🔥'])('shows %s whole in the system font', async (emoji) => {
    await showMessages(await renderChat(), createMessage(1, { text: `nice ${emoji} run` }))

    expect(screen.getByText(emoji)).toHaveStyle({ fontFamily: 'System' })
  })

  it('highlights only a message that mentions the viewer', async () => {
    const services = await renderChat({ services: await createSignedInServices() })

    await showMessages(services, createMessage(1, { text: 'hi @Viewer1' }), createMessage(2))

    expect(getChatLines()[0]).toHaveStyle({ backgroundColor: colors.chatMention })
    expect(getChatLines()[1]).not.toHaveStyle({ backgroundColor: colors.chatMention })
  })

  it.each<[ChatServerEvent, boolean, string[]]>([
    [
      { type: 'delete', id: 'message-1' },
      false,
      ['Ada Message deleted', 'Ada text 2', 'Ben text 3'],
    ],
    [{ type: 'clear', userId: 'ada-id' }, true, ['Ben text 3']],
  ])('applies %j with hideDeletedMessages %s', async (event, hideDeletedMessages, expected) => {
    const services = await renderChat({ settings: { hideDeletedMessages } })
    await showMessages(
      services,
      ...createMessages(2),
      createMessage(3, { userId: 'ben-id', userName: 'Ben' }),
    )

    await emitChatEvents(services, event)
    await advanceTime(250)

    expect(readChatLines()).toEqual(expected)
  })

  it('replaces the messages of a cleared room with a note', async () => {
    const services = await renderChat()
    await showMessages(services, createMessage(1))

    await emitChatEvents(services, { type: 'clear' })
    await showMessages(services, createMessage(2))

    expect(readChatLines()).toEqual(['Ada text 2'])
    expect(screen.getByText('A moderator cleared the chat')).toBeOnTheScreen()
  })
})

describe('states', () => {
  const state = {
    isEmoteOnly: false,
    isSubscribersOnly: false,
    isUniqueOnly: false,
    followersOnlyMinutes: 0,
    slowModeSec: 3,
  }

  it('shows a skeleton until the room is joined', async () => {
    await renderChat()

    expect(screen.getByRole('progressbar', { name: 'Loading chat' })).toBeOnTheScreen()
  })

  it('says that chat is connected while the recent messages wait for the video', async () => {
    await emitChatEvents(await renderChat(), { ...JOINED, messages: createMessages(2) })

    expect(screen.getByText('Chat is connected')).toBeOnTheScreen()
    expect(screen.queryByRole('progressbar', { name: 'Loading chat' })).not.toBeOnTheScreen()
    expect(readChatLines()).toEqual([])
  })

  it('removes "Chat is connected" when the video reaches the first message', async () => {
    await emitChatEvents(await renderChat(), { ...JOINED, messages: createMessages(1) })

    await advanceTime(CHAT_DELAY_MS)

    expect(screen.queryByText('Chat is connected')).not.toBeOnTheScreen()
  })

  it.each<[string, ChatServerEvent]>([
    ['Chat is connected', JOINED],
    ['Followers only · Slow mode', { type: 'roomState', state }],
    ['Reconnecting', { type: 'connection', isConnected: false }],
    ['This channel’s chat is closed', { type: 'joinRefused', channelId: '1', code: 'suspended' }],
  ])('shows "%s"', async (expected, event) => {
    await emitChatEvents(await renderChat(), event)

    expect(screen.getByText(expected)).toBeOnTheScreen()
  })

  it('shows "Reconnecting" from a dropped socket until the next join', async () => {
    const services = await renderChat()

    await runAction(() => services.sockets.getOpenSocket('/chat').close())
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen()
    await advanceTime(5000)
    await emitChatEvents(services, JOINED)

    expect(screen.queryByText('Reconnecting')).not.toBeOnTheScreen()
  })

  it('closes its socket while another screen covers the Player', async () => {
    const socket = (await renderChat()).sockets.getOpenSocket('/chat')

    await runAction(() => openChannel('1'))

    expect(socket.readyState).toBe(3)
  })
})

describe('emote failures', () => {
  it('shows the code while an image fails, and the image again later', async () => {
    await showMessages(await renderChat(), createMessage(1, { text: 'ffzHi bttvHi' }))

    await runAction(() =>
      fireEvent(screen.getByLabelText('ffzHi'), 'error', { nativeEvent: { error: '503' } }),
    )
    expect(readChatLines()).toEqual(['Ada ffzHi [bttvHi]'])
    await advanceTime(15_000)

    expect(readChatLines()).toEqual(['Ada [ffzHi] [bttvHi]'])
  })

  it('shows messages while the list fails, and adds their emotes later', async () => {
    const services = createTestServices()
    services.api.setError('GET /emotes', 500, 'internal')
    await renderPlayer(undefined, { services })

    await showMessages(services, createMessage(1, { text: 'ffzHi' }))
    expect(readChatLines()).toEqual(['Ada ffzHi'])
    services.api.setReply('GET /emotes', createEmoteList())
    await advanceTime(30_000)

    expect(readChatLines()).toEqual(['Ada [ffzHi]'])
  })

  it('skips a failed provider until the app has been in the background', async () => {
    const services = createTestServices()
    services.api.setReply('GET /emotes', createEmoteList({ failedSources: ['ffz'] }))
    await renderPlayer(undefined, { services })

    await advanceTime(180_000)
    expect(services.api.getRequests('GET /emotes')).toHaveLength(1)
    await runAction(() => focusManager.setFocused(false))
    await runAction(() => focusManager.setFocused(true))

    expect(services.api.getRequests('GET /emotes')).toHaveLength(2)
  })
})

describe('reading', () => {
  async function readBusyChat() {
    const services = await renderChat({ settings: { chatLineLimit: 100 } })
    await showMessages(services, ...createMessages(150))
    await startReading()
    return services
  }

  it.each([
    ['Back', pressBack],
    ['OK', () => pressOk()],
  ])('holds new messages until %s', async (_name, resumeChat) => {
    await showMessages(await readBusyChat(), createMessage(151))
    expect(readChatLines().at(-1)).toBe('Ada text 150')

    await pressKey('up')
    await resumeChat()
    await advanceTime(250)

    expect(readChatLines().at(-1)).toBe('Ada text 151')
    expect(getFocusedLabel()).toBe('Video: Channel1')
  })

  it('scrolls with Up and Down', async () => {
    await readBusyChat()

    for (const key of ['down', 'up', 'up', 'down']) await pressKey(key)

    expect(readChatLines().at(-1)).toBe('Ada text 144')
    expect(getFocusedLabel()).toBe('Resume chat')
  })

  it('scrolls by touch', async () => {
    await readBusyChat()

    await runAction(() => fireEvent.press(screen.getByTestId('scroll-up')))

    expect(readChatLines().at(-1)).toBe('Ada text 144')
  })

  it('scrolls back to the line limit while Up is held', async () => {
    await readBusyChat()

    await pressKey('longUp', 'down')
    for (let repeatCount = 0; repeatCount < 20; repeatCount++) await advanceTime(200)

    expect(readChatLines()[0]).toBe('Ada text 51')
  })

  it('loads the recent messages when chat was turned off', async () => {
    const services = await renderChat({ settings: { defaultMode: 'pip' } })
    await startReading()

    await emitChatEvents(services, { type: 'joined', channelId: '1', messages: createMessages(2) })
    await advanceTime(CHAT_DELAY_MS)

    expect(readChatLines()).toEqual(['Ada text 1', 'Ada text 2'])
  })

  it('loads a replay when chat was turned off', async () => {
    const { api } = await renderChat({ items: [VIDEO_ITEM], settings: { defaultMode: 'pip' } })
    api.setReply('GET /chat/video-1', createReplayPage)

    await startReading()

    expect(readChatLines()).toEqual(['Ada text 0'])
  })

  it('still applies a deletion', async () => {
    await emitChatEvents(await readBusyChat(), { type: 'delete', id: 'message-150' })
    await advanceTime(250)

    expect(readChatLines().at(-1)).toBe('Ada Message deleted')
  })
})

describe('replay', () => {
  const clipWithoutSource = createClipItem(1, { source: null })

  it.each<[string, MediaItem, string]>([
    ['past broadcast', VIDEO_ITEM, '0:03 Ada text 3'],
    ['highlight', createVideoItem(1, { type: 'highlight' }), '0:03 Ada text 3'],
    ['clip', createClipItem(1), '10:03 Ada text 603'],
  ])('shows the messages of a %s at their offsets', async (_name, item, expected) => {
    const services = createTestServices()
    services.api.setReply('GET /chat/video-1', createReplayPage)
    await renderChat({ items: [item], services, settings: { showTimestamps: true } })

    await advanceTime(3000)

    expect(readChatLines().at(-1)).toBe(expected)
    expect(services.sockets.listSockets('/chat')).toEqual([])
  })

  it('says that a clip without a source video has no chat', async () => {
    await renderChat({ items: [clipWithoutSource] })

    expect(screen.getByText('This clip has no chat')).toBeOnTheScreen()
  })

  it('leaves the keys to the Player when there is no chat to read', async () => {
    await renderChat({ items: [clipWithoutSource] })

    await startReading()
    await pressKey('down')

    expect(getFocusedLabel()).toBe('Pause')
  })
})
