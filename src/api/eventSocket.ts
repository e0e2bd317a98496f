import { focusManager, onlineManager } from '@tanstack/react-query'
import ReconnectingWebSocket from 'reconnecting-websocket'
import type { NetworkService } from '@/services/network/types'

const HEARTBEAT_INTERVAL_MS = 15_000

const BACKOFF_OPTIONS = {
  // The random part spreads out the devices that lost the same server.
  minReconnectionDelay: 1000 + Math.random() * 1000,
  maxReconnectionDelay: 30_000,
  reconnectionDelayGrowFactor: 2,
  connectionTimeout: 10_000,
}

type Options<ServerEvent> = {
  network: NetworkService
  path: string
  /** Runs on every connection. The server keeps nothing from the previous one. */
  onOpen: () => void
  onEvents: (events: ServerEvent[]) => void
  onDisconnect?: () => void
}

export type EventSocket<ClientEvent> = {
  /** Returns false, and sends nothing, while the socket is disconnected. */
  send: (event: ClientEvent) => boolean
  close: () => void
}

/** Opens a socket that stays connected while the app is online and in the foreground. */
export function openEventSocket<ClientEvent, ServerEvent>({
  network,
  path,
  onOpen,
  onEvents,
  onDisconnect,
}: Options<ServerEvent>): EventSocket<ClientEvent> {
  const url = network.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '') + path
  let socket: ReconnectingWebSocket | null = null
  let isAwaitingReply = false

  function connect() {
    socket = new ReconnectingWebSocket(url, [], {
      ...BACKOFF_OPTIONS,
      WebSocket: network.WebSocket,
    })
    socket.onopen = () => {
      isAwaitingReply = false
      onOpen()
    }
    socket.onmessage = ({ data }: { data: string }) => {
      isAwaitingReply = false
      onEvents(JSON.parse(data) as ServerEvent[])
    }
    socket.onclose = () => onDisconnect?.()
  }

  function disconnect() {
    if (!socket) return
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
    socket = null
  }

  function updateConnection() {
    const shouldConnect = onlineManager.isOnline() && focusManager.isFocused()
    if (shouldConnect && !socket) connect()
    if (!shouldConnect) {
      disconnect()
      onDisconnect?.()
    }
  }

  function send(event: ClientEvent | { type: 'ping' }): boolean {
    if (socket?.readyState !== ReconnectingWebSocket.OPEN) return false
    socket.send(JSON.stringify(event))
    return true
  }

  function checkHeartbeat() {
    if (isAwaitingReply) {
      disconnect()
      onDisconnect?.()
      updateConnection()
    }
    isAwaitingReply = send({ type: 'ping' })
  }

  const heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS)
  const unsubscribeFromOnline = onlineManager.subscribe(updateConnection)
  const unsubscribeFromFocus = focusManager.subscribe(updateConnection)
  updateConnection()

  return {
    send,
    close() {
      clearInterval(heartbeatTimer)
      unsubscribeFromOnline()
      unsubscribeFromFocus()
      disconnect()
    },
  }
}
