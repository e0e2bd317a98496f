import Hls, { Events } from 'hls.js'
import type {
  VideoPlayer,
  VideoPlayerListener,
  VideoSource,
  VideoTrack,
} from '@/services/video/types'

/** Stands in for the native player, and so makes no latency or quality decision of its own. */
export class HlsVideoPlayer implements VideoPlayer {
  private readonly element = document.createElement('video')
  private readonly progressTimer = setInterval(() => this.reportProgress(), 1000)
  private hls: Hls | null = null
  private sourceEvents = new AbortController()
  private isPaused = true

  constructor(private readonly listener: VideoPlayerListener) {
    this.element.playsInline = true
    this.element.style.cssText = 'position: absolute; width: 100%; height: 100%'
  }

  attachTo(container: HTMLElement, contentFit: 'contain' | 'cover'): void {
    this.element.style.objectFit = contentFit
    container.replaceChildren(this.element)
  }

  load({ url, format, startPositionSec }: VideoSource): void {
    this.unload()
    this.addSourceListeners()
    if (format === 'hls') {
      this.loadHls(url, startPositionSec)
    } else {
      this.element.src = url
      this.element.currentTime = startPositionSec ?? 0
    }
    this.restorePlayback()
  }

  unload(): void {
    this.sourceEvents.abort()
    this.hls?.destroy()
    this.hls = null
    this.element.removeAttribute('src')
    this.element.load()
  }

  play(): void {
    this.isPaused = false
    this.element.play().catch((error: DOMException) => {
      // Any other rejection follows a pause, a load or an error event.
      if (error.name === 'NotAllowedError') this.listener.onExternalPauseChange(true)
    })
  }

  pause(): void {
    this.isPaused = true
    this.element.pause()
  }

  seekTo(positionSec: number): void {
    this.element.currentTime = positionSec
  }

  seekBy(offsetSec: number): void {
    this.element.currentTime += offsetSec
  }

  setRate(rate: number): void {
    // A load resets playbackRate to defaultPlaybackRate.
    this.element.defaultPlaybackRate = rate
    this.element.playbackRate = rate
  }

  setMuted(isMuted: boolean): void {
    this.element.muted = isMuted
  }

  release(): void {
    clearInterval(this.progressTimer)
    this.unload()
    this.element.remove()
  }

  private loadHls(url: string, startPositionSec: number | null): void {
    this.hls = new Hls({
      // At -1, a live stream starts at the playlist's EXT-X-START, as in ExoPlayer.
      startPosition: startPositionSec ?? -1,
      // Twitch omits EXT-X-DISCONTINUITY-SEQUENCE, which the native players accept.
      ignorePlaylistParsingErrors: true,
      backBufferLength: 30,
    })
    this.hls.on(Events.ERROR, (_event, { fatal }) => {
      if (fatal) this.listener.onError('source')
    })
    this.hls.loadSource(url)
    this.hls.attachMedia(this.element)
  }

  private addSourceListeners(): void {
    this.sourceEvents = new AbortController()
    const options = { signal: this.sourceEvents.signal }
    this.element.addEventListener('canplay', () => this.listener.onReady(), options)
    this.element.addEventListener('waiting', () => this.listener.onBuffering(), options)
    this.element.addEventListener('ended', () => this.listener.onEnd(), options)
    this.element.addEventListener('error', () => this.listener.onError('source'), options)
    // A browser pauses a video that leaves the document, while a native player outlives its view.
    this.element.addEventListener('pause', () => this.restorePlayback(), options)
  }

  private restorePlayback(): void {
    if (!this.isPaused && !this.element.ended) this.play()
  }

  private reportProgress(): void {
    const { currentTime, duration, readyState } = this.element
    if (readyState < HTMLMediaElement.HAVE_FUTURE_DATA) return
    this.listener.onProgress({
      positionSec: currentTime,
      durationSec: Number.isFinite(duration) ? duration : null,
      bufferSec: this.getBufferSec(),
      frameTimeMs: this.hls?.playingDate?.getTime() ?? null,
      droppedFrameCount: this.element.getVideoPlaybackQuality().droppedVideoFrames,
      track: this.getTrack(),
    })
  }

  private getBufferSec(): number {
    const { buffered, currentTime } = this.element
    for (let index = 0; index < buffered.length; index += 1) {
      const isCurrent = buffered.start(index) <= currentTime && currentTime <= buffered.end(index)
      if (isCurrent) return buffered.end(index) - currentTime
    }
    return 0
  }

  private getTrack(): VideoTrack {
    const level = this.hls?.levels[this.hls.currentLevel]
    return {
      width: this.element.videoWidth,
      height: this.element.videoHeight,
      bitrate: level?.bitrate ?? null,
      frameRate: level?.frameRate || null,
    }
  }
}
