import { ApiError, hasErrorCode, type ApiErrorCode } from '@/api/client'
import { createPlayback, fetchPlayback, isChannelLive } from '@/api/playback'
import type { Playback } from '@/api/schema.gen'
import type { LiveClock } from './LiveClock'
import type { PlaybackContent, PlaybackFailure } from './types'

const FIRST_RETRY_DELAY_MS = 500
const MAX_RETRY_DELAY_MS = 5000
const MAX_MEDIA_FAILURE_COUNT = 3
/** A connection that lasted this long clears the earlier failures. */
const STABLE_CONNECTION_MS = 60_000

const REFUSAL_BY_ERROR_CODE: Partial<Record<ApiErrorCode, PlaybackFailure>> = {
  subscriber_only: { cause: 'subscriberOnly' },
  region_blocked: { cause: 'regionBlocked' },
  playback_refused: { cause: 'refused' },
  not_found: { cause: 'notFound' },
  invalid_request: { cause: 'notFound' },
}

type ConnectionListener = {
  onConnect(playback: Playback): void
  onReconnecting(): void
  onStreamEnd(): void
  onFailure(failure: PlaybackFailure): void
}

/** Obtains a playback from the server, and reuses it until it expires: a new one can replay an ad. */
export class PlaybackConnection {
  private playback: Playback | null = null
  private connectedAtMs: number | null = null
  private rateLimitEndsAtMs = 0
  private retryCount = 0
  private mediaFailureCount = 0
  private abortController: AbortController | null = null
  private retryTimer?: ReturnType<typeof setTimeout>

  constructor(
    private readonly content: PlaybackContent,
    private readonly clock: LiveClock,
    private readonly listener: ConnectionListener,
  ) {}

  connect(): void {
    this.cancel()
    if (Date.now() < this.rateLimitEndsAtMs) return this.waitForRateLimit()
    this.abortController = new AbortController()
    void this.attemptConnection(this.abortController.signal)
  }

  /** Connects again after the player has failed. Unless `isPersistent`, it gives up in the end. */
  reconnect(isPersistent: boolean): void {
    if (performance.now() - (this.connectedAtMs ?? 0) > STABLE_CONNECTION_MS) this.clearFailures()
    this.mediaFailureCount += 1
    if (!isPersistent && this.mediaFailureCount > MAX_MEDIA_FAILURE_COUNT) {
      this.discardPlayback()
      this.clearFailures()
      this.listener.onFailure({ cause: 'unplayable' })
    } else {
      this.scheduleRetry()
    }
  }

  discardPlayback(): void {
    this.playback = null
  }

  cancel(): void {
    this.abortController?.abort()
    clearTimeout(this.retryTimer)
  }

  private async attemptConnection(signal: AbortSignal): Promise<void> {
    try {
      const playback = (await this.renewPlayback(signal)) ?? (await this.openPlayback(signal))
      if (signal.aborted) return
      this.playback = playback
      this.connectedAtMs = performance.now()
      this.listener.onConnect(playback)
    } catch (error) {
      if (signal.aborted) return
      if (!(error instanceof ApiError)) throw error
      await this.handleError(error, signal)
    }
  }

  /** Returns the current playback if the server can still play it. */
  private async renewPlayback(signal: AbortSignal): Promise<Playback | null> {
    if (!this.playback) return null
    try {
      if (this.content.kind === 'live') await this.clock.readLiveEdge(this.playback.id, signal)
      else await fetchPlayback(this.playback.id, signal)
    } catch (error) {
      if (!hasErrorCode(error, 'not_found') && !hasErrorCode(error, 'channel_offline')) throw error
      this.discardPlayback()
    }
    return this.playback
  }

  private async openPlayback(signal: AbortSignal): Promise<Playback> {
    const { kind, contentId } = this.content
    const playback = await createPlayback({ kind, contentId }, signal)
    this.clock.setServerTime(playback.serverTime)
    return playback
  }

  private async handleError(error: ApiError, signal: AbortSignal): Promise<void> {
    const refusal = REFUSAL_BY_ERROR_CODE[error.code]
    if (refusal) {
      this.listener.onFailure(refusal)
    } else if (error.retryAt !== undefined) {
      this.rateLimitEndsAtMs = error.retryAt
      this.waitForRateLimit()
    } else if (this.connectedAtMs === null) {
      const cause = error.code === 'channel_offline' ? 'channelOffline' : 'unreachable'
      this.listener.onFailure({ cause })
    } else {
      const hasStreamEnded = await this.confirmStreamEnd(signal)
      if (signal.aborted) return
      if (hasStreamEnded) this.listener.onStreamEnd()
      else this.scheduleRetry()
    }
  }

  private async confirmStreamEnd(signal: AbortSignal): Promise<boolean> {
    if (this.content.kind !== 'live') return false
    // A request that fails confirms nothing.
    return !(await isChannelLive(this.content.contentId, signal).catch(() => true))
  }

  private waitForRateLimit(): void {
    this.retryTimer = setTimeout(() => this.connect(), this.rateLimitEndsAtMs - Date.now())
    this.listener.onFailure({ cause: 'rateLimited', retryAt: this.rateLimitEndsAtMs })
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.retryCount, MAX_RETRY_DELAY_MS)
    this.retryCount += 1
    this.retryTimer = setTimeout(() => this.connect(), delayMs)
    this.listener.onReconnecting()
  }

  private clearFailures(): void {
    this.retryCount = 0
    this.mediaFailureCount = 0
  }
}
