import { openEventSocket, type EventSocket } from '@/api/eventSocket'
import type { ChatClientEvent, ChatJoinRefusalCode, ChatServerEvent } from '@/api/schema.gen'
import type { NetworkService } from '@/services/network/types'
import type { ChatStatus } from './ChatFeed'

// The length of the window in which Twitch counts joins.
const JOIN_RETRY_DELAY_MS = 10_000

type Options = {
  network: NetworkService
  channelId: string
  onEvent: (event: ChatServerEvent) => void
  onStatus?: (status: ChatStatus) => void
}

/** Opens a chat socket that joins the room of `channelId` on every connection. */
export function openChatRoom({
  network,
  channelId,
  onEvent,
  onStatus,
}: Options): EventSocket<ChatClientEvent> {
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function joinRoom() {
    clearTimeout(retryTimer)
    socket.send({ type: 'join', channelId })
  }

  function handleRefusal(code: ChatJoinRefusalCode) {
    const isPermanent = code === 'not_found' || code === 'suspended'
    if (!isPermanent) retryTimer = setTimeout(joinRoom, JOIN_RETRY_DELAY_MS)
    onStatus?.(isPermanent ? 'closed' : 'reconnecting')
  }

  function handleEvent(event: ChatServerEvent) {
    onEvent(event)
    if (event.type === 'joined') onStatus?.('connected')
    if (event.type === 'joinRefused') handleRefusal(event.code)
    if (event.type === 'connection') onStatus?.(event.isConnected ? 'connected' : 'reconnecting')
  }

  const socket = openEventSocket<ChatClientEvent, ChatServerEvent>({
    network,
    path: '/chat',
    onOpen: joinRoom,
    onEvents: (events) => events.forEach(handleEvent),
    onDisconnect: () => onStatus?.('reconnecting'),
  })

  return {
    send: socket.send,
    close() {
      clearTimeout(retryTimer)
      socket.send({ type: 'leave' })
      socket.close()
    },
  }
}
