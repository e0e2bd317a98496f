import { focusManager, onlineManager } from '@tanstack/react-query'
import { createTestServices } from '@/testing/testServices'
import { openEventSocket, type EventSocket } from './eventSocket'

let socket: EventSocket<{ type: string }>

afterEach(() => socket.close())

async function connectSocket() {
  const { network, sockets } = createTestServices()
  const handlers = { onOpen: jest.fn(), onEvents: jest.fn(), onDisconnect: jest.fn() }
  socket = openEventSocket({ network, path: '/chat', ...handlers })
  await jest.advanceTimersByTimeAsync(0)
  return { ...handlers, sockets, connection: sockets.getOpenSocket('/chat') }
}

it('uses TLS when the API does', async () => {
  const { connection } = await connectSocket()

  expect(connection.url).toBe('wss://api.test/chat')
})

it('delivers the events of one frame together', async () => {
  const { connection, onEvents } = await connectSocket()

  connection.emitEvents({ type: 'message' }, { type: 'clear' })

  expect(onEvents.mock.calls).toEqual([[[{ type: 'message' }, { type: 'clear' }]]])
})

it('reconnects after the server closes the connection', async () => {
  const { connection, onOpen } = await connectSocket()

  connection.close()
  await jest.advanceTimersByTimeAsync(2000)

  expect(onOpen).toHaveBeenCalledTimes(2)
})

it('refuses to send while disconnected', async () => {
  const { connection } = await connectSocket()

  connection.close()

  expect(socket.send({ type: 'send' })).toBe(false)
})

it('replaces a connection that stops answering pings', async () => {
  const { connection, onOpen } = await connectSocket()

  connection.answersPings = false
  await jest.advanceTimersByTimeAsync(31_000)

  expect(onOpen).toHaveBeenCalledTimes(2)
})

it('keeps an idle connection that answers pings', async () => {
  const { sockets } = await connectSocket()

  await jest.advanceTimersByTimeAsync(600_000)

  expect(sockets.listSockets('/chat')).toHaveLength(1)
})

it('makes no connection attempt while offline', async () => {
  const { sockets } = await connectSocket()

  onlineManager.setOnline(false)
  await jest.advanceTimersByTimeAsync(600_000)

  expect(sockets.listSockets('/chat')).toHaveLength(1)
})

it('reconnects without a delay when the app returns to the foreground', async () => {
  const { onOpen } = await connectSocket()
  focusManager.setFocused(false)

  focusManager.setFocused(true)
  await jest.advanceTimersByTimeAsync(0)

  expect(onOpen).toHaveBeenCalledTimes(2)
})

it('stays disconnected after close', async () => {
  const { sockets } = await connectSocket()

  socket.close()
  await jest.advanceTimersByTimeAsync(600_000)

  expect(sockets.listSockets('/chat')).toHaveLength(1)
})
