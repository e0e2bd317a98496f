import { EventEmitter } from 'node:events'
import type * as ExpoVideo from 'expo-video'
import type { NativePlayer } from '@/services/video/ExpoVideoPlayer'
import { getLiveEdgeTimeMs } from './playbackReplies'

type Events = ExpoVideo.VideoPlayerEvents

/**
 * expo-video's player, driven by timers, with the quirks of both platforms: an empty player
 * "ends", setting the rate starts playback, and no time update arrives while the video stands.
 */
export class FakeNativePlayer implements NativePlayer {
  audioMixingMode: ExpoVideo.AudioMixingMode = 'doNotMix'
  bufferOptions: ExpoVideo.BufferOptions = {}
  duration = 3600
  muted = false
  playing = false
  preservesPitch = false
  status: ExpoVideo.VideoPlayerStatus = 'idle'
  timeUpdateEventInterval = 0

  /** The current source, and every source so far. */
  url: string | null = null
  readonly loadedUrls: string[] = []
  isReleased = false
  droppedFrameCount = 0
  readonly keepScreenOnWrites: boolean[] = []

  /** Conditions that a test can change. */
  bufferSec = 6
  droppedFramesPerSec = 0
  loadDelayMs = 0
  loadErrorMessage: string | null = null

  private readonly events = new EventEmitter()
  private readonly ticker = setInterval(() => this.emitTimeUpdate(), 1000)
  private statusTimer?: ReturnType<typeof setTimeout>
  private shouldPlay = false
  private rate = 1
  private anchor = { positionSec: 0, timeMs: performance.now() }
  private firstFrameTimeMs = 0

  get keepScreenOnWhilePlaying(): boolean {
    return this.keepScreenOnWrites.at(-1) ?? true
  }

  set keepScreenOnWhilePlaying(isEnabled: boolean) {
    this.assertNotReleased()
    this.keepScreenOnWrites.push(isEnabled)
  }

  get currentTime(): number {
    const elapsedSec = this.playing ? (performance.now() - this.anchor.timeMs) / 1000 : 0
    return this.anchor.positionSec + elapsedSec * this.rate
  }

  set currentTime(positionSec: number) {
    this.assertNotReleased()
    this.anchor = { positionSec, timeMs: performance.now() }
  }

  get playbackRate(): number {
    return this.rate
  }

  set playbackRate(rate: number) {
    this.seekBy(0)
    this.rate = rate
    this.play()
  }

  addListener<Name extends keyof Events>(name: Name, listener: Events[Name]) {
    this.events.on(name, listener)
    return { remove: () => this.events.off(name, listener) }
  }

  replaceAsync(source: ExpoVideo.VideoSource): Promise<void> {
    this.currentTime = 0
    this.url = typeof source === 'object' ? (source?.uri ?? null) : String(source)
    if (this.url === null) {
      this.playToEnd()
    } else {
      const query = new URL(this.url).searchParams
      this.loadedUrls.push(this.url)
      this.setStatus('loading')
      this.statusTimer = setTimeout(() => this.finishLoading(query), this.loadDelayMs)
    }
    return Promise.resolve()
  }

  play(): void {
    this.shouldPlay = true
    this.updatePlaying()
  }

  pause(): void {
    this.shouldPlay = false
    this.updatePlaying()
  }

  seekBy(offsetSec: number): void {
    this.currentTime += offsetSec
  }

  release(): void {
    this.assertNotReleased()
    this.isReleased = true
    clearInterval(this.ticker)
    clearTimeout(this.statusTimer)
  }

  stallFor(durationMs: number): void {
    this.setStatus('loading')
    this.statusTimer = setTimeout(() => this.setStatus('readyToPlay'), durationMs)
  }

  failWith(message: string): void {
    this.setStatus('error', { message })
  }

  playToEnd(): void {
    this.setStatus('idle')
    this.emit('playToEnd')
  }

  private finishLoading(query: URLSearchParams): void {
    if (this.loadErrorMessage !== null) return this.failWith(this.loadErrorMessage)
    const startOffsetMs = query.has('lowLatency') ? 2000 : 6000
    this.firstFrameTimeMs = getLiveEdgeTimeMs() - startOffsetMs
    this.emit('videoTrackChange', { videoTrack: buildTrack(query) })
    this.setStatus('readyToPlay')
  }

  private setStatus(status: ExpoVideo.VideoPlayerStatus, error?: ExpoVideo.PlayerError): void {
    clearTimeout(this.statusTimer)
    if (status === this.status) return
    this.status = status
    this.updatePlaying()
    this.emit('statusChange', { status, error })
  }

  private updatePlaying(): void {
    this.seekBy(0)
    const isPlaying = this.shouldPlay && this.status === 'readyToPlay'
    if (isPlaying === this.playing) return
    this.playing = isPlaying
    this.emit('playingChange', { isPlaying })
  }

  private emitTimeUpdate(): void {
    if (!this.playing || this.timeUpdateEventInterval === 0) return
    const { currentTime } = this
    if (currentTime >= this.duration && this.duration > 0) return this.playToEnd()
    const currentLiveTimestamp = this.firstFrameTimeMs + currentTime * 1000
    this.droppedFrameCount += this.droppedFramesPerSec
    this.emit('timeUpdate', {
      currentTime,
      currentLiveTimestamp,
      currentOffsetFromLive: (Date.now() - currentLiveTimestamp) / 1000,
      bufferedPosition: currentTime + this.bufferSec,
    })
  }

  private emit<Name extends keyof Events>(name: Name, ...args: Parameters<Events[Name]>): void {
    this.events.emit(name, ...args)
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released')
  }
}

function buildTrack(query: URLSearchParams): ExpoVideo.VideoTrack {
  const limits = ['quality', 'maxHeight'].map((name) => parseInt(query.get(name) ?? '', 10) || 1080)
  const height = Math.min(...limits)
  return {
    id: '0',
    url: null,
    size: { width: Math.round((height * 16) / 9), height },
    mimeType: 'video/avc',
    isSupported: true,
    bitrate: 6_000_000,
    averageBitrate: null,
    peakBitrate: 6_000_000,
    frameRate: 60,
    videoRange: 'sdr',
  }
}
