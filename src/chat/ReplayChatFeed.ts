import { fetchReplayPage } from '@/api/chat'
import { getRetryDelay, hasErrorCode } from '@/api/client'
import type { ReplayPage } from '@/api/schema.gen'
import type { PlaybackController } from '@/playback/types'
import { ChatFeed } from './ChatFeed'

/** After a seek the panel starts with the messages of this many earlier seconds. */
const LOOKBACK_SEC = 15
const PREFETCH_SEC = 5
/** Between two updates, playback at any speed moves the position by less than these. */
const MAX_FORWARD_STEP_SEC = 5
const MAX_BACKWARD_STEP_SEC = 1
const RETRY_DELAY_MS = 5000

type Options = {
  videoId: string
  /** The offset in the video at which playback position 0 lies. Above zero for a clip. */
  offsetSec: number
  playbackStore: PlaybackController['store']
}

/** A video's recorded chat, which follows the playback position. */
export class ReplayChatFeed extends ChatFeed {
  private isStarted = false
  private isFetching = false
  private retryTimer: ReturnType<typeof setTimeout> | undefined
  private positionSec = 0
  /** Every message before this offset is loaded or skipped. Null after the last page. */
  private nextOffsetSec: number | null = 0
  private seekCount = 0

  constructor(private readonly options: Options) {
    super()
  }

  start(): () => void {
    const unsubscribe = this.options.playbackStore.subscribe(() => this.followPosition())
    this.isStarted = true
    this.followPosition()
    return () => {
      this.isStarted = false
      unsubscribe()
    }
  }

  override setPaused(isPaused: boolean): void {
    super.setPaused(isPaused)
    this.followPosition()
  }

  private followPosition(): void {
    if (!this.isStarted || this.isPaused) return
    const positionSec = this.options.offsetSec + this.options.playbackStore.getState().positionSec
    if (this.isOutsideLoadedRange(positionSec)) this.resetMessages()
    this.positionSec = positionSec
    this.log.releaseMessages(positionSec)
    this.publishEntries()

    if (this.isFetching || this.retryTimer || this.nextOffsetSec === null) return
    if (this.nextOffsetSec <= positionSec + PREFETCH_SEC) {
      void this.loadPage(Math.max(this.nextOffsetSec, Math.floor(positionSec) - LOOKBACK_SEC))
    }
  }

  private isOutsideLoadedRange(positionSec: number): boolean {
    const stepSec = positionSec - this.positionSec
    const isLoaded = this.nextOffsetSec === null || positionSec < this.nextOffsetSec + LOOKBACK_SEC
    return stepSec < -MAX_BACKWARD_STEP_SEC || (stepSec > MAX_FORWARD_STEP_SEC && !isLoaded)
  }

  private resetMessages(): void {
    this.seekCount++
    this.nextOffsetSec = 0
    this.log.clearMessages()
    if (!this.retryTimer) this.store.setState({ status: 'connecting' })
  }

  private async loadPage(fromSec: number): Promise<void> {
    const { seekCount } = this
    this.isFetching = true
    try {
      const page = await fetchReplayPage(this.options.videoId, fromSec)
      if (seekCount === this.seekCount) this.addPage(page, fromSec)
    } catch (error) {
      this.handleError(error)
    }
    this.isFetching = false
    this.followPosition()
  }

  private addPage({ items, nextOffsetSec, retryAfterSec }: ReplayPage, fromSec: number): void {
    this.store.setState({ status: 'connected' })
    if (retryAfterSec) return this.scheduleRetry(retryAfterSec * 1000)
    for (const message of items) this.log.enqueueMessage(message, message.offsetSec ?? fromSec)
    this.nextOffsetSec = nextOffsetSec
  }

  private handleError(error: unknown): void {
    if (hasErrorCode(error, 'not_found')) {
      this.nextOffsetSec = null
      this.store.setState({ status: 'closed' })
    } else {
      this.store.setState({ status: 'reconnecting' })
      this.scheduleRetry(getRetryDelay(error, RETRY_DELAY_MS))
    }
  }

  private scheduleRetry(delayMs: number): void {
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined
      this.nextOffsetSec = Math.max(this.nextOffsetSec ?? 0, Math.floor(this.positionSec))
      this.followPosition()
    }, delayMs)
  }
}
