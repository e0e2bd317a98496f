import type { Playback } from '@/api/schema.gen'
import { isInLiveWindow } from '@/lib/playback/latency'
import { buildSourceUrl } from '@/lib/playback/sourceUrl'
import type { VideoPlayer, VideoProgress, VideoService } from '@/services/video/types'
import { LiveClock } from './LiveClock'
import { PlaybackConnection } from './PlaybackConnection'
import { PlaybackMeter } from './PlaybackMeter'
import { SpeedControl } from './SpeedControl'
import { deriveStatus, isFinalPhase, type Interruption, type Phase } from './status'
import type { PlaybackContent, PlaybackState, PlaybackStore } from './types'

/** A player can wait for data forever without an error. A video's segments are five times longer. */
const LIVE_BUFFERING_TIMEOUT_SEC = 10
const RECORDING_BUFFERING_TIMEOUT_SEC = 30

/** The state machine between the server's playback, the player and the store. */
export class PlaybackEngine {
  readonly player: VideoPlayer
  readonly speedControl: SpeedControl
  private readonly clock = new LiveClock()
  private readonly meter = new PlaybackMeter()
  private readonly connection: PlaybackConnection
  private readonly ticker = setInterval(() => this.handleTick(), 1000)
  private readonly isLive: boolean
  private source: { playback: Playback; url: string } | null = null
  private phase: Phase = 'loading'
  private interruption: Interruption | null = 'suspended'
  private isPaused = false
  private bufferingSec = 0

  /** The engine starts suspended. */
  constructor(
    video: VideoService,
    private readonly content: PlaybackContent,
    private readonly store: PlaybackStore,
  ) {
    this.isLive = content.kind === 'live'
    this.player = video.createPlayer({
      onReady: () => this.handleReady(),
      onBuffering: () => this.handleBuffering(),
      onProgress: (progress) => this.handleProgress(progress),
      onExternalPauseChange: (isPaused) => this.setPaused(isPaused),
      onEnd: () => this.handleEnd(),
      onError: (cause) => this.handleError(cause),
    })
    this.speedControl = new SpeedControl(this.player, store, this.clock, this.meter)
    this.connection = new PlaybackConnection(content, this.clock, {
      onConnect: (playback) => this.loadSource(playback),
      onReconnecting: () => this.setPhase('reconnecting'),
      onStreamEnd: () => this.setPhase('ended'),
      onFailure: (failure) => this.setPhase('failed', { failure }),
    })
  }

  setInterruption(interruption: Interruption | null): void {
    if (interruption === this.interruption) return
    this.interruption = interruption
    if (interruption === 'suspended') {
      this.player.unload()
      // A viewer who returns to a stream expects it to play. A returning network ends no pause.
      if (this.isLive) this.isPaused = false
    }
    if (isFinalPhase(this.phase, this.store.getState().failure)) return
    if (this.isLive && this.isPaused) this.enterIdlePhase()
    else this.restart()
  }

  /** Connects now, or after the interruption. A stream restarts at the edge, a video in place. */
  restart(): void {
    this.stopSource()
    if (this.isLive) this.isPaused = false
    this.setPhase('loading')
    if (!this.interruption) this.connection.connect()
  }

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused
    if (isPaused && this.isLive) this.store.setState({ isBehindLive: true })
    if (!isPaused && this.hasLostPosition()) {
      if (this.isLive) this.store.setState({ notice: 'jumpedToLive' })
      return this.restart()
    }
    this.applyPausedState()
    this.publishState()
  }

  seekTo(positionSec: number): void {
    this.meter.expectBuffering()
    this.store.setState({ positionSec })
    if (this.source) this.player.seekTo(positionSec)
    else if (this.phase === 'ended') this.restart()
  }

  applySourceOptions(): void {
    if (!this.source) return
    const { playback, url } = this.source
    if (buildSourceUrl(playback, this.store.getState()) === url) return
    this.speedControl.saveLivePosition()
    this.loadSource(playback)
  }

  release(): void {
    clearInterval(this.ticker)
    this.stopSource()
    this.player.release()
  }

  private loadSource(playback: Playback): void {
    const state = this.store.getState()
    this.source = { playback, url: buildSourceUrl(playback, state) }
    this.meter.resetSource()
    this.player.load({
      url: this.source.url,
      format: this.content.kind === 'clip' ? 'progressive' : 'hls',
      startPositionSec: this.isLive ? null : state.positionSec,
    })
    this.applyPausedState()
    if (this.isLive) this.clock.startPolling(playback.id)
    const phase = this.phase === 'reconnecting' ? 'reconnecting' : 'loading'
    const notice = state.notice === 'droppedFrames' ? null : state.notice
    this.setPhase(phase, { qualities: playback.qualities, notice })
  }

  /** Leaves the last frame on screen. */
  private stopSource(): void {
    this.source = null
    this.player.pause()
    this.connection.cancel()
    this.clock.stopPolling()
    if (this.isLive) this.speedControl.resumeCatchUp()
  }

  private enterIdlePhase(): void {
    this.stopSource()
    this.setPhase('idle', { isBehindLive: this.isLive })
  }

  /** Whether the paused player cannot continue without a reload. */
  private hasLostPosition(): boolean {
    const { status, edgeLatencySec } = this.store.getState()
    return this.phase === 'idle' || (status === 'paused' && !isInLiveWindow(edgeLatencySec ?? 0))
  }

  private applyPausedState(): void {
    this.meter.expectBuffering()
    if (this.source && !this.isPaused) this.player.play()
    else this.player.pause()
  }

  private handleReady(): void {
    if (!this.source) return
    this.meter.endBuffering()
    this.setPhase('ready')
  }

  private handleBuffering(): void {
    if (this.phase !== 'ready') return
    if (!this.isPaused) this.meter.startBuffering()
    this.setPhase('buffering')
    if (this.store.getState().lowLatency && this.meter.hasRepeatedStalls()) this.leaveLowLatency()
  }

  /** Restores the larger buffer and adaptive switching, which a weak network needs. */
  private leaveLowLatency(): void {
    this.store.setState({ lowLatency: false, notice: 'lowLatencyFallback' })
    this.applySourceOptions()
  }

  private handleProgress(progress: VideoProgress): void {
    if (this.phase !== 'ready') return
    const { positionSec, durationSec } = progress
    this.meter.addProgress(progress, this.store.getState().speed)
    if (this.meter.consumeFrameDropWarning()) this.store.setState({ notice: 'droppedFrames' })
    if (this.isLive && !this.isPaused) this.speedControl.correctLatency(progress)
    this.publishState(this.isLive ? {} : { positionSec, durationSec })
  }

  private handleTick(): void {
    if (!this.source || this.store.getState().status === 'playing') return
    this.bufferingSec = this.isPaused ? 0 : this.bufferingSec + 1
    const timeoutSec = this.isLive ? LIVE_BUFFERING_TIMEOUT_SEC : RECORDING_BUFFERING_TIMEOUT_SEC
    if (this.bufferingSec <= timeoutSec) this.publishState()
    else if (this.store.getState().lowLatency) this.leaveLowLatency()
    else this.handleError('source')
  }

  private handleEnd(): void {
    if (!this.source) return
    if (this.isLive) {
      // This playlist is final, but the broadcaster may be about to reconnect.
      this.connection.discardPlayback()
      return this.handleError('source')
    }
    const { positionSec, durationSec } = this.store.getState()
    this.stopSource()
    this.setPhase('ended', { positionSec: durationSec ?? positionSec })
  }

  private handleError(cause: 'decoder' | 'source'): void {
    if (!this.source) return
    this.stopSource()
    if (cause === 'decoder') this.setPhase('failed', { failure: { cause: 'noDecoder' } })
    else if (this.isPaused) this.enterIdlePhase()
    else this.connection.reconnect(this.isLive && this.store.getState().playedSec > 0)
  }

  private setPhase(phase: Phase, changes: Partial<PlaybackState> = {}): void {
    this.phase = phase
    this.bufferingSec = 0
    this.publishState({ failure: null, ...changes })
  }

  private publishState(changes: Partial<PlaybackState> = {}): void {
    const status = deriveStatus(this.phase, this.interruption, this.isPaused)
    const liveProgress = this.isLive && this.source ? this.meter.progress : null
    const latency = this.clock.measureLatency(liveProgress?.frameTimeMs ?? null)
    this.meter.setPlaying(status === 'playing')
    this.store.setState({ status, ...this.meter.getReadouts(), ...latency, ...changes })
  }
}
