import { ApiError } from '@/api/client'
import { fetchLiveEdge } from '@/api/playback'
import { addEdgeDelayReading, estimateEdgeDelayMs } from '@/lib/playback/edgeDelay'
import type { PlaybackLatency } from './types'

/**
 * The first reading waits, so that it does not compete with the start of the video. The others
 * are no multiple of 2 s apart, so that they fall on different phases of a segment.
 */
const INITIAL_READING_DELAYS_MS = [3000, 1500, 1500, 1500]
const READING_INTERVAL_MS = 10_500

/** Tracks the server's clock and a stream's live edge. The device's date is never used. */
export class LiveClock {
  isAdBreak = false
  private serverOffsetMs: number | null = null
  private edgeDelayReadingsMs: number[] = []
  private abortController: AbortController | null = null
  private timer?: ReturnType<typeof setTimeout>

  setServerTime(serverTime: string): void {
    this.serverOffsetMs = Date.parse(serverTime) - performance.now()
  }

  async readLiveEdge(playbackId: string, signal: AbortSignal): Promise<void> {
    const { serverTime, liveEdgeTime, isAdBreak } = await fetchLiveEdge(playbackId, signal)
    const edgeDelayMs = Date.parse(serverTime) - Date.parse(liveEdgeTime)
    this.setServerTime(serverTime)
    this.edgeDelayReadingsMs = addEdgeDelayReading(this.edgeDelayReadingsMs, edgeDelayMs)
    this.isAdBreak = isAdBreak
  }

  startPolling(playbackId: string): void {
    this.stopPolling()
    this.abortController = new AbortController()
    this.scheduleReading(playbackId, 0, this.abortController.signal)
  }

  stopPolling(): void {
    this.abortController?.abort()
    clearTimeout(this.timer)
  }

  measureLatency(frameTimeMs: number | null): PlaybackLatency {
    if (frameTimeMs === null || this.serverOffsetMs === null) {
      return { edgeLatencySec: null, broadcasterLatencySec: null }
    }
    const latencyMs = performance.now() + this.serverOffsetMs - frameTimeMs
    const edgeDelayMs = estimateEdgeDelayMs(this.edgeDelayReadingsMs)
    return {
      edgeLatencySec: edgeDelayMs === null ? null : Math.max(0, latencyMs - edgeDelayMs) / 1000,
      broadcasterLatencySec: Math.max(0, latencyMs) / 1000,
    }
  }

  private scheduleReading(playbackId: string, readingIndex: number, signal: AbortSignal): void {
    const delayMs = INITIAL_READING_DELAYS_MS[readingIndex] ?? READING_INTERVAL_MS
    this.timer = setTimeout(() => void this.takeReading(playbackId, readingIndex, signal), delayMs)
  }

  private async takeReading(
    playbackId: string,
    readingIndex: number,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await this.readLiveEdge(playbackId, signal)
    } catch (error) {
      // The earlier readings stay in use, and the player itself detects an outage.
      if (!(error instanceof ApiError) && !signal.aborted) throw error
    }
    if (!signal.aborted) this.scheduleReading(playbackId, readingIndex + 1, signal)
  }
}
