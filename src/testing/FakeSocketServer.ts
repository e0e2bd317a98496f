import { EventEmitter } from 'node:events'

type Listener = (event: object) => void

/** Both ends of one connection: the WebSocket that the app holds, and the server's controls. */
export class FakeSocket {
  static readonly CLOSING = 2
  readyState = 0
  /** The events that the app sent, without its pings. */
  readonly receivedEvents: { type: string }[] = []
  /** When false, the socket behaves like a connection that died without a close frame. */
  answersPings = true
  private readonly emitter = new EventEmitter()

  constructor(readonly url: string) {
    void Promise.resolve().then(() => {
      if (this.readyState !== 0) return
      this.readyState = 1
      this.emitter.emit('open', {})
    })
  }

  addEventListener(type: string, listener: Listener): void {
    this.emitter.on(type, listener)
  }

  removeEventListener(type: string, listener: Listener): void {
    this.emitter.off(type, listener)
  }

  send(message: string): void {
    const event = JSON.parse(message)
    if (event.type !== 'ping') this.receivedEvents.push(event)
    else if (this.answersPings) void Promise.resolve().then(() => this.emitEvents({ type: 'pong' }))
  }

  close(): void {
    this.readyState = 3
    this.emitter.emit('close', {})
  }

  /** Sends one frame to the app. */
  emitEvents(...events: object[]): void {
    this.emitter.emit('message', { data: JSON.stringify(events) })
  }
}

/** Accepts every WebSocket that the app opens. */
export class FakeSocketServer {
  readonly WebSocket: new (url: string) => FakeSocket
  private readonly sockets: FakeSocket[] = []

  constructor() {
    const { sockets } = this
    this.WebSocket = class extends FakeSocket {
      constructor(url: string) {
        super(url)
        sockets.push(this)
      }
    }
  }

  /** Returns every connection made to `path`, oldest first. */
  listSockets(path: string): FakeSocket[] {
    return this.sockets.filter((socket) => new URL(socket.url).pathname === path)
  }

  getOpenSocket(path: string): FakeSocket {
    const socket = this.listSockets(path).findLast(({ readyState }) => readyState === 1)
    if (!socket) throw new Error(`no open socket has the path ${path}`)
    return socket
  }
}
