import type { ChatMessage } from '@/api/schema.gen'
import { CHAT_LINE_LIMITS } from '../settings'

const MAX_RELEASED_COUNT = Math.max(...CHAT_LINE_LIMITS)
export const MAX_PENDING_COUNT = 8000

export type ChatEntry = ChatMessage & { isDeleted?: boolean }

type MessagePredicate = (message: Pick<ChatMessage, 'id' | 'userId'>) => boolean

/**
 * Holds each message until the video reaches its time, then keeps the newest ones. Both buffers
 * are bounded and in arrival order. The caller chooses the unit of time.
 */
export class ChatLog {
  private readonly pending = new Map<string, { entry: ChatEntry; time: number }>()
  private readonly released = new Map<string, ChatEntry>()
  private snapshot: readonly ChatEntry[] | null = null

  /** Returns the released messages, oldest first. The array stays the same until they change. */
  getEntries(): readonly ChatEntry[] {
    this.snapshot ??= [...this.released.values()]
    return this.snapshot
  }

  /** Returns both the released and the pending messages. */
  listMessages(): ChatMessage[] {
    return [...this.released.values(), ...[...this.pending.values()].map(({ entry }) => entry)]
  }

  enqueueMessage(message: ChatMessage, time: number): void {
    if (this.hasMessage(message.id)) return
    if (this.pending.size >= MAX_PENDING_COUNT) this.downsamplePending()
    this.pending.set(message.id, { entry: message, time })
  }

  /** Releases `message` ahead of the pending ones. */
  appendMessage(message: ChatMessage): void {
    if (this.hasMessage(message.id)) return
    this.storeEntry(message)
    this.trimReleased()
  }

  /** Releases the messages that are due at `time`, and returns their count. */
  releaseMessages(time: number): number {
    const previousCount = this.pending.size
    for (const [id, queued] of this.pending) {
      if (queued.time > time) break
      this.pending.delete(id)
      this.storeEntry(queued.entry)
    }
    this.trimReleased()
    return previousCount - this.pending.size
  }

  /** Removes the text of each matching message, also where a reply quotes it. */
  markDeleted(isMatch: MessagePredicate): void {
    for (const queued of this.pending.values()) queued.entry = redactEntry(queued.entry, isMatch)
    for (const entry of this.released.values()) {
      const redactedEntry = redactEntry(entry, isMatch)
      if (redactedEntry !== entry) this.storeEntry(redactedEntry)
    }
  }

  clearMessages(): void {
    this.pending.clear()
    this.released.clear()
    this.snapshot = null
  }

  private hasMessage(id: string): boolean {
    return this.pending.has(id) || this.released.has(id)
  }

  private storeEntry(entry: ChatEntry): void {
    this.released.set(entry.id, entry)
    this.snapshot = null
  }

  private trimReleased(): void {
    for (const id of this.released.keys()) {
      if (this.released.size <= MAX_RELEASED_COUNT) break
      this.released.delete(id)
    }
  }

  // Dropping the oldest instead would discard every message just before it is due.
  private downsamplePending(): void {
    let index = 0
    for (const id of this.pending.keys()) {
      if (index++ % 2 === 1) this.pending.delete(id)
    }
  }
}

/** Returns `entry` itself when nothing in it matches. */
function redactEntry(entry: ChatEntry, isMatch: MessagePredicate): ChatEntry {
  if (!entry.isDeleted && isMatch(entry)) {
    return { ...entry, text: '', emotes: [], replyParent: undefined, isDeleted: true }
  }
  const quotesMatch = entry.replyParent !== undefined && isMatch(entry.replyParent)
  return quotesMatch ? { ...entry, replyParent: undefined } : entry
}
