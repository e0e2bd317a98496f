import { createStore } from 'zustand/vanilla'
import type { ChatRoomState } from '@/api/schema.gen'
import { ChatLog, type ChatEntry } from '@/lib/chat/ChatLog'

/** `closed` is final: the channel is suspended, or it or the video no longer exists. */
export type ChatStatus = 'connecting' | 'connected' | 'reconnecting' | 'closed'

type ChatFeedState = {
  /** Oldest first. */
  entries: readonly ChatEntry[]
  status: ChatStatus
  /** Null in a replay, and until the room has sent it. */
  roomState: ChatRoomState | null
  /** Whether a moderator has cleared the room since it was joined. */
  wasCleared: boolean
}

/** Collects messages outside React, and publishes those that the video has reached to `store`. */
export abstract class ChatFeed {
  protected readonly log = new ChatLog()
  protected isPaused = false

  readonly store = createStore<ChatFeedState>(() => ({
    entries: this.log.getEntries(),
    status: 'connecting',
    roomState: null,
    wasCleared: false,
  }))

  /** Starts receiving, and returns the function that stops it. A feed can be started again. */
  abstract start(): () => void

  /** While paused, no message is added. Deletions still apply. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused
  }

  protected publishEntries(): void {
    const entries = this.log.getEntries()
    if (entries !== this.store.getState().entries) this.store.setState({ entries })
  }
}
