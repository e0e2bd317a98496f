const PING_INTERVAL_MS = 5000
const MIN_RECONNECT_DELAY_MS = 500
const MAX_RECONNECT_DELAY_MS = 5000

/**
 * Keeps a WebSocket to url open until close is called.
 *
 * @param {string} url
 * @param {{ onEvent: (event: { type: string }) => void, onDisconnect: () => void }} handlers
 * @returns {{ send: (event: object) => void, close: () => void }}
 */
export function openConnection(url, { onEvent, onDisconnect }) {
  let socket
  let pingTimer
  let isAwaitingFrame = false
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS

  function connect() {
    socket = new WebSocket(url)
    socket.onmessage = receiveFrame
    socket.onclose = reconnect
    isAwaitingFrame = true
    pingTimer = setInterval(checkLiveness, PING_INTERVAL_MS)
  }

  function receiveFrame(frame) {
    isAwaitingFrame = false
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS
    JSON.parse(frame.data).forEach(onEvent)
  }

  // The socket of a suspended phone can be lost without a close event.
  function checkLiveness() {
    if (isAwaitingFrame) {
      reconnect()
      return
    }
    isAwaitingFrame = true
    send({ type: 'ping' })
  }

  function reconnect() {
    close()
    onDisconnect()
    setTimeout(connect, reconnectDelayMs)
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS)
  }

  function send(event) {
    socket.send(JSON.stringify(event))
  }

  function close() {
    clearInterval(pingTimer)
    socket.onmessage = null
    socket.onclose = null
    socket.close()
  }

  connect()
  return { send, close }
}
