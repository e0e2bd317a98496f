import {
  getLatencyTarget,
  hasReachedWindowEnd,
  isInLiveWindow,
  planCatchUp,
} from '@/lib/playback/latency'
import type { VideoPlayer, VideoProgress } from '@/services/video/types'
import type { LiveClock } from './LiveClock'
import type { PlaybackMeter } from './PlaybackMeter'
import type { PlaybackStore } from './types'

/** Lets a seek show in the measured latency before the next correction. */
const SEEK_COOLDOWN_MS = 3000

/** Owns the player's rate, and holds a live stream at its target latency. */
export class SpeedControl {
  private rate = 1
  private cooldownEndsAtMs = -Infinity
  private frameTimeToRestoreMs: number | null = null

  constructor(
    private readonly player: VideoPlayer,
    private readonly store: PlaybackStore,
    private readonly clock: LiveClock,
    private readonly meter: PlaybackMeter,
  ) {}

  setSpeed(speed: number): void {
    this.store.setState({ speed })
    this.setRate(speed)
  }

  resumeCatchUp(): void {
    this.frameTimeToRestoreMs = null
    this.store.setState({ isBehindLive: false })
    this.setSpeed(1)
  }

  /** A reloaded stream starts at the edge, so a viewer who is behind it must be moved back. */
  saveLivePosition(): void {
    if (!this.store.getState().isBehindLive) return
    this.frameTimeToRestoreMs ??= this.meter.progress?.frameTimeMs ?? null
  }

  seekToTarget(edgeLatencySec: number): void {
    this.seekBy(edgeLatencySec - getLatencyTarget(this.store.getState().lowLatency).latencySec)
  }

  /** Call it for each progress event of a live stream that is playing. */
  correctLatency({ frameTimeMs, bufferSec }: VideoProgress): void {
    const { edgeLatencySec } = this.clock.measureLatency(frameTimeMs)
    if (edgeLatencySec === null || performance.now() < this.cooldownEndsAtMs) return
    if (this.frameTimeToRestoreMs !== null) {
      this.restoreLivePosition(edgeLatencySec)
    } else if (this.store.getState().isBehindLive) {
      this.limitSpeed(edgeLatencySec)
    } else if (this.clock.isAdBreak) {
      // An ad is neither hurried nor skipped.
      this.setRate(1)
    } else {
      this.catchUp(edgeLatencySec, bufferSec ?? 0)
    }
  }

  private restoreLivePosition(edgeLatencySec: number): void {
    const savedLatencySec = this.clock.measureLatency(this.frameTimeToRestoreMs).edgeLatencySec
    this.frameTimeToRestoreMs = null
    if (savedLatencySec !== null && isInLiveWindow(savedLatencySec)) {
      this.seekBy(edgeLatencySec - savedLatencySec)
    } else {
      this.resumeCatchUp()
      this.store.setState({ notice: 'jumpedToLive' })
    }
  }

  private limitSpeed(edgeLatencySec: number): void {
    const { speed, lowLatency } = this.store.getState()
    if (!hasReachedWindowEnd(speed, edgeLatencySec, getLatencyTarget(lowLatency))) return
    this.setSpeed(1)
    this.store.setState({ notice: 'speedReset', isBehindLive: speed < 1 })
  }

  private catchUp(edgeLatencySec: number, bufferSec: number): void {
    const target = getLatencyTarget(this.store.getState().lowLatency)
    const plan = planCatchUp({ edgeLatencySec, bufferSec, currentRate: this.rate, target })
    this.setRate(plan.rate)
    if (plan.seekOffsetSec !== 0) this.seekBy(plan.seekOffsetSec)
  }

  private seekBy(offsetSec: number): void {
    this.cooldownEndsAtMs = performance.now() + SEEK_COOLDOWN_MS
    this.meter.expectBuffering()
    this.player.seekBy(offsetSec)
  }

  private setRate(rate: number): void {
    if (rate !== this.rate) this.player.setRate(rate)
    this.rate = rate
  }
}
