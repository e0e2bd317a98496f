import * as lineLayout from '@/lib/chat/lineLayout'
import * as nameColor from '@/lib/chat/nameColor'
import {
  CHAT_DELAY_MS,
  emitChatEvents,
  getChatLines,
  renderChat,
  showMessages,
} from '@/testing/chat'
import { createMessage, createMessageEvents, createMessages } from '@/testing/chatFixtures'
import { advanceTime, pressKey } from '@/testing/remote'

/** Before its first layout, the panel assumes the height of the frame. */
const SHORT_LINES_PER_PANEL = 22

// Each of these functions runs once in a render of its component.
function spyOnRenders() {
  return {
    listRenders: jest.spyOn(lineLayout, 'selectVisibleEntries').mock.calls,
    lineRenders: jest.spyOn(nameColor, 'getNameColor').mock.calls,
  }
}

afterEach(() => jest.restoreAllMocks())

it('mounts only the lines that fit the panel', async () => {
  await showMessages(await renderChat(), ...createMessages(500))

  expect(getChatLines()).toHaveLength(SHORT_LINES_PER_PANEL)
})

it('renders one line for one new message', async () => {
  const services = await renderChat()
  await showMessages(services, ...createMessages(50))
  const { listRenders, lineRenders } = spyOnRenders()

  await showMessages(services, createMessage(51))

  expect([listRenders.length, lineRenders.length]).toEqual([1, 1])
})

it('renders no line when the overlay opens', async () => {
  await showMessages(await renderChat(), ...createMessages(50))
  const { lineRenders } = spyOnRenders()

  await pressKey('down')

  expect(lineRenders).toHaveLength(0)
})

it.each([100, 500])(
  'at %i messages a second renders one panel of lines twice a second',
  async (rate) => {
    const services = await renderChat()
    let messageCount = 0
    async function streamMessages(durationMs: number) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 250) {
        await emitChatEvents(
          services,
          ...createMessageEvents(createMessages(rate / 4, messageCount)),
        )
        messageCount += rate / 4
        await advanceTime(250)
      }
    }
    await streamMessages(CHAT_DELAY_MS)
    const { listRenders, lineRenders } = spyOnRenders()

    await streamMessages(4000)

    expect([listRenders.length, lineRenders.length]).toEqual([8, 8 * SHORT_LINES_PER_PANEL])
  },
)

it('draws a line of any number of words with one view and one paragraph', async () => {
  await showMessages(await renderChat(), createMessage(1, { text: 'word '.repeat(50) }))

  const hostTypes = getChatLines()[0]
    ?.findAll(({ type }) => typeof type === 'string')
    .map(({ type }) => type)

  // The two inner texts are spans of the outer one.
  expect(hostTypes).toEqual(['View', 'Text', 'Text', 'Text'])
})

it('opens a chat with one request and one socket', async () => {
  const services = await renderChat()

  await showMessages(services, createMessage(1, { text: 'ffzHi' }))

  expect(
    services.api.requests.map(({ route }) => route).filter((route) => /emotes|chat/.test(route)),
  ).toEqual(['GET /emotes'])
  expect(services.sockets.listSockets('/chat')).toHaveLength(1)
})
