import {
  addFrameSample,
  hasSustainedFrameDrops,
  type FrameWindow,
} from '@/lib/playback/droppedFrames'
import { recordStall, shouldLeaveLowLatency } from '@/lib/playback/latency'
import { classifyNetworkHealth } from '@/lib/playback/networkHealth'
import type { VideoProgress } from '@/services/video/types'
import type { PlaybackReadouts } from './types'

/** Buffering that begins this soon after a start or a seek is part of it, and not a stall. */
const EXPECTED_BUFFERING_MS = 1000

/** Turns the player's events into readouts. */
export class PlaybackMeter {
  progress: VideoProgress | null = null
  private previousBufferSec: number | null = null
  private frameWindow: FrameWindow | null = null
  private hasReportedFrameDrops = false
  private playedMs = 0
  private playingSinceMs: number | null = null
  private bufferingExpectedUntilMs = -Infinity
  private isStalled = false
  private stallEndedAtMs = -Infinity
  private stallTimesMs: number[] = []

  /** Forgets what was measured on the previous source. */
  resetSource(): void {
    this.progress = null
    this.frameWindow = null
    this.hasReportedFrameDrops = false
    this.stallTimesMs = []
  }

  setPlaying(isPlaying: boolean): void {
    this.playedMs = this.getPlayedMs()
    this.playingSinceMs = isPlaying ? performance.now() : null
  }

  expectBuffering(): void {
    this.bufferingExpectedUntilMs = performance.now() + EXPECTED_BUFFERING_MS
  }

  startBuffering(): void {
    if (performance.now() < this.bufferingExpectedUntilMs) return
    this.isStalled = true
    this.stallTimesMs = recordStall(this.stallTimesMs, performance.now())
  }

  endBuffering(): void {
    if (this.isStalled) this.stallEndedAtMs = performance.now()
    this.isStalled = false
  }

  hasRepeatedStalls(): boolean {
    return shouldLeaveLowLatency(this.stallTimesMs)
  }

  addProgress(progress: VideoProgress, speed: number): void {
    this.previousBufferSec = this.progress?.bufferSec ?? null
    this.progress = progress

    const { droppedFrameCount, track } = progress
    // Above normal speed, a display that cannot show every frame is not at fault.
    if (droppedFrameCount === null || !track?.frameRate || speed > 1) {
      this.frameWindow = null
      return
    }
    const sample = { timeMs: performance.now(), droppedFrameCount }
    this.frameWindow = addFrameSample(this.frameWindow, sample, track.frameRate * speed)
  }

  /** Returns true at most once for each source. */
  consumeFrameDropWarning(): boolean {
    if (this.hasReportedFrameDrops || !this.frameWindow) return false
    this.hasReportedFrameDrops = hasSustainedFrameDrops(this.frameWindow)
    return this.hasReportedFrameDrops
  }

  getReadouts(): PlaybackReadouts {
    const bufferSec = this.getBufferSec()
    const stallAgeSec = this.isStalled ? 0 : (performance.now() - this.stallEndedAtMs) / 1000
    return {
      track: this.progress?.track ?? null,
      droppedFrameCount: this.progress?.droppedFrameCount ?? null,
      bufferSec,
      networkHealth: classifyNetworkHealth(bufferSec, stallAgeSec),
      playedSec: this.getPlayedMs() / 1000,
    }
  }

  /** A live buffer rises and falls with each 2 s segment, so two samples are averaged. */
  private getBufferSec(): number | null {
    const bufferSec = this.progress?.bufferSec ?? null
    if (bufferSec === null) return null
    return this.isStalled ? 0 : (bufferSec + (this.previousBufferSec ?? bufferSec)) / 2
  }

  private getPlayedMs(): number {
    if (this.playingSinceMs === null) return this.playedMs
    return this.playedMs + performance.now() - this.playingSinceMs
  }
}
