import { focusManager, onlineManager } from '@tanstack/react-query'
import { secondsInHour } from 'date-fns/constants'
import { createStore } from 'zustand/vanilla'
import type { ChatMessage, ChatServerEvent } from '@/api/schema.gen'
import { createMessage, createMessageEvents, createMessages } from '@/testing/chatFixtures'
import { advanceSeconds, openPlayback, STREAM } from '@/testing/openPlayback'
import { createTestServices } from '@/testing/testServices'
import { LiveChatFeed } from './LiveChatFeed'

const JOIN_EVENT = { type: 'join', channelId: '1' }

let stopFeed: () => void
afterEach(() => stopFeed())

async function startFeed(broadcasterLatencySec: number | null = 0) {
  const { network, sockets } = createTestServices()
  const { controller, getState } = await openPlayback(STREAM)
  controller.release()
  const playbackStore = createStore(() => ({ ...getState(), broadcasterLatencySec }))
  const feed = new LiveChatFeed({ network, channelId: '1', playbackStore, viewerId: 'viewer-id' })
  stopFeed = feed.start()
  await advanceSeconds(0.1)

  const emitEvents = (...events: ChatServerEvent[]) =>
    sockets.getOpenSocket('/chat').emitEvents(...events)
  return {
    feed,
    sockets,
    playbackStore,
    emitEvents,
    emitJoined: (...messages: ChatMessage[]) =>
      emitEvents({ type: 'joined', channelId: '1', messages }),
    emitMessages: (...messages: ChatMessage[]) => emitEvents(...createMessageEvents(messages)),
    listTexts: () => feed.store.getState().entries.map(({ text }) => text),
    getStatus: () => feed.store.getState().status,
  }
}

describe('delay', () => {
  it.each([
    [5.9, []],
    [6.3, ['text 1']],
  ])('at a latency of 6 s, after %d s shows %j', async (elapsedSec, expected) => {
    const { emitMessages, listTexts } = await startFeed(6)

    emitMessages(createMessage(1))
    await advanceSeconds(elapsedSec)

    expect(listTexts()).toEqual(expected)
  })

  it('shows the viewer’s own message ahead of delayed ones', async () => {
    const { emitMessages, listTexts } = await startFeed(6)

    emitMessages(createMessage(1), createMessage(2, { userId: 'viewer-id' }))
    await advanceSeconds(0.25)

    expect(listTexts()).toEqual(['text 2'])
  })

  it.each([
    [2, ['text 1']],
    [null, []],
  ])(
    'when the latency changes from 20 s to %s, shows %j after 3 s',
    async (broadcasterLatencySec, expected) => {
      const { emitMessages, listTexts, playbackStore } = await startFeed(20)
      emitMessages(createMessage(1))

      playbackStore.setState({ broadcasterLatencySec })
      await advanceSeconds(3)

      expect(listTexts()).toEqual(expected)
    },
  )

  it.each(['failed', 'ended'] as const)('does not apply once the video has %s', async (status) => {
    const { emitMessages, listTexts, playbackStore } = await startFeed(300)
    playbackStore.setState({ status, broadcasterLatencySec: null })

    emitMessages(createMessage(1))
    await advanceSeconds(0.25)

    expect(listTexts()).toEqual(['text 1'])
  })

  it('shows at once the recent messages that the video has passed', async () => {
    const { emitJoined, listTexts } = await startFeed(6)

    emitJoined(
      createMessage(1, { sentAt: '2020-01-01T00:00:00Z' }),
      createMessage(2, { sentAt: '2020-01-01T00:00:07Z' }),
    )

    expect(listTexts()).toEqual(['text 1'])
  })

  it.each([
    [9.5, []],
    [10.5, ['text 1']],
  ])('before the latency is known, after %d s shows %j', async (elapsedSec, expected) => {
    const { emitJoined, listTexts } = await startFeed(null)

    emitJoined(createMessage(1))
    await advanceSeconds(elapsedSec)

    expect(listTexts()).toEqual(expected)
  })

  it.each<[ChatServerEvent, string[]]>([
    [{ type: 'delete', id: 'message-1' }, ['', 'text 2', 'text 3']],
    [{ type: 'clear', userId: 'ada-id' }, ['', 'text 2', '']],
    [{ type: 'clear' }, []],
  ])('applies %j to delayed messages', async (event, expected) => {
    const { emitEvents, emitMessages, listTexts } = await startFeed(6)
    emitMessages(createMessage(1), createMessage(2, { userId: 'ben-id' }), createMessage(3))

    emitEvents(event)
    await advanceSeconds(7)

    expect(listTexts()).toEqual(expected)
  })
})

describe('connection', () => {
  it('leaves the room when it stops', async () => {
    const socket = (await startFeed()).sockets.getOpenSocket('/chat')

    stopFeed()

    expect(socket.receivedEvents).toEqual([JOIN_EVENT, { type: 'leave' }])
  })

  it('applies the deletions that it missed while disconnected', async () => {
    const createTimedMessage = (number: number) =>
      createMessage(number, { sentAt: new Date(number * 1000).toISOString() })
    const { emitJoined, listTexts } = await startFeed()
    emitJoined(...[1, 2, 3, 4].map(createTimedMessage))

    emitJoined(...[2, 4, 5].map(createTimedMessage))

    expect(listTexts()).toEqual(['text 1', 'text 2', '', 'text 4', 'text 5'])
  })

  it('joins again after a temporary refusal', async () => {
    const { emitEvents, sockets } = await startFeed()

    emitEvents({ type: 'joinRefused', channelId: '1', code: 'rate_limited' })
    await advanceSeconds(10)

    expect(sockets.getOpenSocket('/chat').receivedEvents).toEqual([JOIN_EVENT, JOIN_EVENT])
  })

  it('does not join a suspended channel again', async () => {
    const { emitEvents, sockets } = await startFeed()

    emitEvents({ type: 'joinRefused', channelId: '1', code: 'suspended' })
    await advanceSeconds(60)

    expect(sockets.getOpenSocket('/chat').receivedEvents).toEqual([JOIN_EVENT])
  })

  it('replaces a socket that stops answering heartbeats', async () => {
    const { emitJoined, getStatus, sockets } = await startFeed()
    emitJoined()

    sockets.getOpenSocket('/chat').answersPings = false
    await advanceSeconds(31)

    expect(getStatus()).toBe('reconnecting')
    expect(sockets.listSockets('/chat').map(({ receivedEvents }) => receivedEvents)).toEqual([
      [JOIN_EVENT],
      [JOIN_EVENT],
    ])
  })

  it('after 8 hours of standby reconnects once and repeats no message', async () => {
    const { emitJoined, getStatus, listTexts, sockets } = await startFeed()
    const earlierMessages = createMessages(2)
    emitJoined(...earlierMessages)
    sockets.getOpenSocket('/chat').answersPings = false
    focusManager.setFocused(false)
    onlineManager.setOnline(false)
    jest.advanceTimersByTime(8 * secondsInHour * 1000)

    focusManager.setFocused(true)
    await advanceSeconds(5)
    onlineManager.setOnline(true)
    await advanceSeconds(1)
    emitJoined(...earlierMessages, createMessage(3))
    await advanceSeconds(60)

    expect(sockets.listSockets('/chat')).toHaveLength(2)
    expect(listTexts()).toEqual(['text 1', 'text 2', 'text 3'])
    expect(getStatus()).toBe('connected')
  })
})

describe('cost', () => {
  it('over 10 minutes at 100 messages a second, publishes twice a second and keeps 500', async () => {
    const { emitMessages, feed, listTexts } = await startFeed(6)
    const listener = jest.fn()
    feed.store.subscribe(() => listener())

    for (let frameIndex = 0; frameIndex < 6000; frameIndex++) {
      emitMessages(...createMessages(10, frameIndex * 10))
      jest.advanceTimersByTime(100)
    }

    expect(listener.mock.calls.length).toBeLessThanOrEqual(1200)
    expect(listTexts()).toHaveLength(500)
  })

  it('publishes nothing while the chat is idle', async () => {
    const { emitJoined, feed } = await startFeed()
    emitJoined(createMessage(1))
    const expected = feed.store.getState()

    await advanceSeconds(60)

    expect(feed.store.getState()).toBe(expected)
  })
})
