import { screen } from '@testing-library/react-native'
import type { ChatSendRefusedEvent } from '@/api/schema.gen'
import type { ProfileSettings } from '@/lib/settings'
import { useComposerStore } from '@/stores/composerStore'
import { GUEST_PROFILE_ID, loadProfile } from '@/stores/profileStore'
import { createSignedInServices } from '@/testing/accounts'
import { emitChatEvents, INCLUDE_HIDDEN, readContent, renderChat } from '@/testing/chat'
import { connectPhone, pressKeyboardKeys, typeText } from '@/testing/keyboard'
import { openStream, pressControl } from '@/testing/player'
import { advanceTime, getFocusedLabel, pressBack, pressOk, runAction } from '@/testing/remote'
import type { TestServices } from '@/testing/testServices'

async function openComposer(settings?: Partial<ProfileSettings>) {
  const services = await renderChat({ services: await createSignedInServices(), settings })
  await pressControl('Write')
  return { services, socket: services.sockets.getOpenSocket('/chat') }
}

async function sendGreeting(settings?: Partial<ProfileSettings>) {
  const composer = await openComposer(settings)
  await typeText('hi')
  await pressKeyboardKeys('Send')
  return composer
}

function acceptSend(services: TestServices, nonce = '1'): Promise<void> {
  return emitChatEvents(services, { type: 'sendAccepted', nonce, messageId: `message-${nonce}` })
}

function refuseSend(services: TestServices, fields: Partial<ChatSendRefusedEvent>): Promise<void> {
  return emitChatEvents(services, {
    type: 'sendRefused',
    nonce: '1',
    code: 'rejected',
    detail: '',
    ...fields,
  })
}

function readDraft(): string {
  return readContent(screen.getByLabelText('Message', INCLUDE_HIDDEN)).replace(
    /(Say something)?\d+\/500$/,
    '',
  )
}

describe('sending', () => {
  it('sends the draft as the active account', async () => {
    const { socket } = await sendGreeting()

    expect(socket.receivedEvents).toEqual([
      { type: 'join', channelId: '1' },
      { type: 'authenticate', accessToken: 'access-1' },
      { type: 'send', text: 'hi', nonce: '1' },
    ])
  })

  it('clears the draft and confirms while the chat panel is off', async () => {
    const { services } = await sendGreeting({ defaultMode: 'pip' })

    await acceptSend(services)

    expect(readDraft()).toBe('')
    expect(screen.getByText('Message sent')).toBeOnTheScreen()
  })

  it('keeps what was typed while the message was in flight', async () => {
    const { services } = await sendGreeting()

    await typeText('yo')
    await acceptSend(services)

    expect(readDraft()).toBe('yo')
  })

  it('sends once when Send is pressed twice', async () => {
    const { services, socket } = await sendGreeting()

    await pressOk()
    await acceptSend(services)

    expect(socket.receivedEvents.filter(({ type }) => type === 'send')).toHaveLength(1)
  })

  it('does not send a blank draft', async () => {
    const { socket } = await openComposer()

    await pressKeyboardKeys('Space', 'Send')

    expect(screen.getByText('Type a message first.')).toBeOnTheScreen()
    expect(socket.receivedEvents).toHaveLength(1)
  })

  it('refreshes a refused token and sends again', async () => {
    const { services, socket } = await sendGreeting()

    await refuseSend(services, { code: 'unauthorized' })

    expect(socket.receivedEvents.slice(3)).toEqual([
      { type: 'authenticate', accessToken: 'refreshed-access-1' },
      { type: 'send', text: 'hi', nonce: '2' },
    ])
  })

  it('sends each message that a phone submits, in order', async () => {
    const { services, socket } = await openComposer()
    const phone = await connectPhone(services)

    await runAction(() =>
      phone.emitEvents({ type: 'submit', text: 'one' }, { type: 'submit', text: 'two 👋🏽' }),
    )
    await acceptSend(services)

    expect(socket.receivedEvents.filter(({ type }) => type === 'send')).toMatchObject([
      { text: 'one' },
      { text: 'two 👋🏽' },
    ])
  })
})

describe('refusals', () => {
  it.each<[Partial<ChatSendRefusedEvent>, string]>([
    [{ code: 'subscribers_only' }, 'Only subscribers can chat right now.'],
    [
      { code: 'rate_limited', retryAfterSec: 4 },
      'You’re sending too fast. Try again in 4 seconds.',
    ],
    [
      { code: 'timed_out', detail: 'You are timed out for 60 more seconds.' },
      'You are timed out for 60 more seconds.',
    ],
  ])('explains %j and keeps the draft', async (fields, expected) => {
    const { services } = await sendGreeting()

    await refuseSend(services, fields)

    expect(screen.getByText(expected)).toBeOnTheScreen()
    expect(readDraft()).toBe('hi')
  })

  it('says that a message without an answer may have been delivered', async () => {
    await sendGreeting()

    await advanceTime(10_000)

    expect(
      screen.getByText('No answer came. Check the chat before you send it again.'),
    ).toBeOnTheScreen()
  })

  it('does not queue a message while the socket is disconnected', async () => {
    const { services, socket } = await openComposer()
    await runAction(() => socket.close())

    await pressKeyboardKeys('h', 'Send')
    await advanceTime(5000)

    expect(screen.getByText('Chat isn’t connected. Try again in a moment.')).toBeOnTheScreen()
    expect(services.sockets.getOpenSocket('/chat').receivedEvents).toEqual([
      { type: 'join', channelId: '1' },
    ])
  })

  it('shows a refusal that arrives after Back as a toast, then closes the socket', async () => {
    const { services, socket } = await sendGreeting()

    await pressBack()
    await refuseSend(services, { code: 'banned' })

    expect(screen.getByText('You’re banned from this chat.')).toBeOnTheScreen()
    expect(socket.readyState).toBe(3)
  })
})

describe('draft', () => {
  it('survives closing the composer', async () => {
    await openComposer()
    await typeText('hi')

    await pressBack()
    await pressControl('Write')

    expect(readDraft()).toBe('hi')
  })

  it('survives typing in another channel', async () => {
    await openComposer()
    await typeText('hi')

    await openStream(2)
    await pressControl('Write')
    await typeText('yo')
    await openStream(1)
    await pressControl('Write')

    expect(readDraft()).toBe('hi')
  })

  it('is not shared with another profile, nor are sent messages', async () => {
    const { services } = await sendGreeting()
    await acceptSend(services)
    await typeText('yo')

    await runAction(() => loadProfile(services.storage, GUEST_PROFILE_ID))

    expect(useComposerStore.getState()).toMatchObject({ drafts: [], recentMessages: [] })
  })

  it('takes a suggested emote in place of the word that it completes', async () => {
    await openComposer()

    await pressKeyboardKeys('c', 'a', 'catJam')

    expect(readDraft()).toBe('[catJam] ')
  })
})

describe('picker', () => {
  it('adds channel and global emotes', async () => {
    await openComposer()

    await pressKeyboardKeys('All emotes', 'bttvLocal', 'Global', 'ffzHi')

    expect(readDraft()).toBe('[bttvLocal] [ffzHi] ')
  })

  it('returns to its button with Back', async () => {
    await openComposer()
    await pressKeyboardKeys('All emotes', 'bttvLocal')

    await pressBack()

    expect(getFocusedLabel()).toBe('All emotes')
  })

  it('adds an emoji in the chosen skin tone', async () => {
    await openComposer()

    await pressKeyboardKeys('All emotes', 'Emoji', 'Skin tone', 'Skin tone', '👍🏼')

    expect(readDraft()).toBe('👍🏼 ')
  })

  it('offers a sent message again', async () => {
    const { services } = await sendGreeting()
    await acceptSend(services)

    await pressKeyboardKeys('All emotes', 'Recent', 'hi')

    expect(readDraft()).toBe('hi ')
  })

  it.each([
    ['Channel', 'No emotes here'],
    ['Recent', 'Nothing sent yet'],
  ])('explains an empty %s tab', async (tabName, expected) => {
    await openComposer({ emoteSources: { seventv: false, ffz: true, bttv: false } })

    await pressKeyboardKeys('All emotes', tabName)

    expect(screen.getByText(expected)).toBeOnTheScreen()
  })
})
