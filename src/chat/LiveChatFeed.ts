import type { ChatMessage, ChatServerEvent } from '@/api/schema.gen'
import { isFinished } from '@/playback/status'
import type { PlaybackController } from '@/playback/types'
import type { NetworkService } from '@/services/network/types'
import { ChatFeed } from './ChatFeed'
import { openChatRoom } from './chatRoom'

const BATCH_INTERVAL_MS = 250
/** A large batch replaces much of the panel, so it stays longer: easier to read, half the work. */
const LARGE_BATCH_INTERVAL_MS = 500
const LARGE_BATCH_SIZE = 6
/** Applies until the video's latency is known. It is above the usual latency. */
const ASSUMED_LATENCY_SEC = 10

type Options = {
  network: NetworkService
  channelId: string
  playbackStore: PlaybackController['store']
  /** The signed-in user, whose messages are not delayed. */
  viewerId: string | undefined
}

/** A channel's live chat, delayed by the video's latency. */
export class LiveChatFeed extends ChatFeed {
  private latencySec = ASSUMED_LATENCY_SEC
  private batchTimer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly options: Options) {
    super()
  }

  start(): () => void {
    const room = openChatRoom({
      network: this.options.network,
      channelId: this.options.channelId,
      onEvent: (event) => this.handleEvent(event),
      onStatus: (status) => this.store.setState({ status }),
    })
    this.publishBatch()
    return () => {
      clearTimeout(this.batchTimer)
      room.close()
    }
  }

  private handleEvent(event: ChatServerEvent): void {
    switch (event.type) {
      case 'joined':
        this.applyMissedDeletions(event.messages)
        return this.addRecentMessages(event.messages)
      case 'message':
        return this.addMessage(event.message)
      case 'delete':
        return this.log.markDeleted(({ id }) => id === event.id)
      case 'clear':
        return event.userId
          ? this.log.markDeleted(({ userId }) => userId === event.userId)
          : this.clearRoom()
      case 'roomState':
        return this.store.setState({ roomState: event.state })
    }
  }

  private addMessage(message: ChatMessage): void {
    if (message.userId === this.options.viewerId && !this.isPaused) this.log.appendMessage(message)
    else this.log.enqueueMessage(message, performance.now())
  }

  /** The server omits deleted messages, so a gap in `recentMessages` is a deletion. */
  private applyMissedDeletions(recentMessages: ChatMessage[]): void {
    const recentIds = new Set(recentMessages.map(({ id }) => id))
    const oldestTimeMs = Math.min(...recentMessages.map(getSentTimeMs))
    const deletedIds = new Set(
      this.log
        .listMessages()
        .filter((message) => getSentTimeMs(message) > oldestTimeMs && !recentIds.has(message.id))
        .map(({ id }) => id),
    )
    this.log.markDeleted(({ id }) => deletedIds.has(id))
  }

  // The device's date may be wrong, so an age is measured from the newest message.
  private addRecentMessages(messages: ChatMessage[]): void {
    const newestTimeMs = Math.max(...messages.map(getSentTimeMs))
    for (const message of messages) {
      const ageMs = newestTimeMs - getSentTimeMs(message)
      this.log.enqueueMessage(message, performance.now() - ageMs)
    }
    this.publishBatch()
  }

  private clearRoom(): void {
    this.log.clearMessages()
    this.store.setState({ wasCleared: true, entries: this.log.getEntries() })
  }

  private publishBatch(): void {
    const playback = this.options.playbackStore.getState()
    // While the video reloads its latency is unknown, and the last value holds.
    this.latencySec = playback.broadcasterLatencySec ?? this.latencySec
    const delayMs = isFinished(playback) ? 0 : this.latencySec * 1000

    const batchSize = this.isPaused ? 0 : this.log.releaseMessages(performance.now() - delayMs)
    this.publishEntries()

    clearTimeout(this.batchTimer)
    const intervalMs = batchSize < LARGE_BATCH_SIZE ? BATCH_INTERVAL_MS : LARGE_BATCH_INTERVAL_MS
    this.batchTimer = setTimeout(() => this.publishBatch(), intervalMs)
  }
}

function getSentTimeMs({ sentAt }: ChatMessage): number {
  return Date.parse(sentAt)
}
