import type * as ExpoVideo from 'expo-video'
import type { VideoPlayer, VideoPlayerListener, VideoSource, VideoTrack } from './types'

/** ExoPlayer reads a seek to exactly 0 as "no position", which is the end of a growing video. */
const MIN_START_POSITION_SEC = 0.01
/** Longer than a key press, so that Android's media session and the app do not both toggle. */
const EXTERNAL_PAUSE_DELAY_MS = 1000
/** expo-video passes on only the message of an error, without its code. */
const DECODER_ERROR_PATTERN = /decoder init failed|NO_UNSUPPORTED|decoder required|cannot decode/i

/** The members of expo-video's player that are in use. */
export type NativePlayer = Pick<
  ExpoVideo.VideoPlayer,
  | 'addListener'
  | 'audioMixingMode'
  | 'bufferOptions'
  | 'currentTime'
  | 'duration'
  | 'keepScreenOnWhilePlaying'
  | 'muted'
  | 'pause'
  | 'play'
  | 'playbackRate'
  | 'playing'
  | 'preservesPitch'
  | 'release'
  | 'replaceAsync'
  | 'seekBy'
  | 'status'
  | 'timeUpdateEventInterval'
>

/** The native module in modules/dropped-frames. */
export type DroppedFramesModule = {
  getDroppedFrameCount(player: NativePlayer): Promise<number | null>
}

/** Hides the differences between expo-video's ExoPlayer and AVPlayer implementations. */
export class ExpoVideoPlayer<Native extends NativePlayer> implements VideoPlayer {
  private source: VideoSource | null = null
  /** While false, events belong to the previous source, or to an empty ExoPlayer, which "ends". */
  private isSourceAttached = false
  private isPaused = true
  private isReleased = false
  private rate = 1
  private track: VideoTrack | null = null
  private droppedFrameCount: number | null = null
  private externalPauseTimer?: ReturnType<typeof setTimeout>

  constructor(
    private readonly player: Native,
    private readonly droppedFrames: DroppedFramesModule | null,
    private readonly listener: VideoPlayerListener,
  ) {
    player.timeUpdateEventInterval = 1
    player.preservesPitch = true
    player.audioMixingMode = 'auto'
    // Android's default is more than the whole buffer of a low-latency stream.
    player.bufferOptions = { minBufferForPlayback: 1 }

    player.addListener('statusChange', (event) => this.handleStatusChange(event))
    player.addListener('timeUpdate', (event) => this.handleTimeUpdate(event))
    player.addListener('playingChange', () => this.scheduleExternalPauseCheck())
    player.addListener('videoTrackChange', ({ videoTrack }) => {
      this.track = videoTrack ? convertTrack(videoTrack) : null
    })
    player.addListener('playToEnd', () => {
      if (this.isSourceAttached) listener.onEnd()
    })
  }

  /** Null once released, because a view throws when it is given a released player. */
  getNativePlayer(): Native | null {
    return this.isReleased ? null : this.player
  }

  /**
   * Android sets keep-screen-on only on the views that exist when playback starts, so a view that
   * takes over a playing player would let the screensaver start. Toggling applies it again.
   */
  renewKeepScreenOn(): void {
    if (this.isReleased || this.isPaused) return
    this.player.keepScreenOnWhilePlaying = false
    this.player.keepScreenOnWhilePlaying = true
  }

  load(requestedSource: VideoSource): void {
    const source = { ...requestedSource }
    this.setSource(source)
    this.player.replaceAsync({ uri: source.url, contentType: source.format }).then(
      () => {
        if (this.source !== source) return
        this.isSourceAttached = true
        if (source.startPositionSec !== null) this.seekTo(source.startPositionSec)
        if (!this.isPaused) this.play()
      },
      () => {
        if (this.source === source) this.listener.onError('source')
      },
    )
  }

  unload(): void {
    this.setSource(null)
    void this.player.replaceAsync(null)
  }

  play(): void {
    this.isPaused = false
    this.player.playbackRate = this.rate
    this.player.play()
  }

  pause(): void {
    this.isPaused = true
    this.player.pause()
  }

  seekTo(positionSec: number): void {
    if (this.isSourceAttached) {
      this.player.currentTime = Math.max(positionSec, MIN_START_POSITION_SEC)
    } else if (this.source) {
      this.source.startPositionSec = positionSec
    }
  }

  seekBy(offsetSec: number): void {
    this.player.seekBy(offsetSec)
  }

  setRate(rate: number): void {
    this.rate = rate
    // Setting the rate starts a paused AVPlayer.
    if (!this.isPaused) this.player.playbackRate = rate
  }

  setMuted(isMuted: boolean): void {
    this.player.muted = isMuted
  }

  release(): void {
    this.setSource(null)
    this.isReleased = true
    this.player.pause()
    this.player.release()
  }

  private setSource(source: VideoSource | null): void {
    this.source = source
    this.isSourceAttached = false
    this.droppedFrameCount = null
    clearTimeout(this.externalPauseTimer)
  }

  private handleStatusChange({ status, error }: ExpoVideo.StatusChangeEventPayload): void {
    if (!this.isSourceAttached) return
    if (status === 'readyToPlay') this.listener.onReady()
    if (status === 'loading') this.listener.onBuffering()
    if (status === 'error') {
      this.listener.onError(DECODER_ERROR_PATTERN.test(error?.message ?? '') ? 'decoder' : 'source')
    }
  }

  // Android's getters for the values of this event block until the main thread is free.
  private handleTimeUpdate(event: ExpoVideo.TimeUpdateEventPayload): void {
    const { currentTime, bufferedPosition, currentLiveTimestamp } = event
    if (!this.isSourceAttached || this.player.status !== 'readyToPlay') return
    void this.readDroppedFrameCount()
    this.listener.onProgress({
      positionSec: currentTime,
      durationSec: keepPositive(this.player.duration),
      bufferSec: bufferedPosition < 0 ? null : Math.max(0, bufferedPosition - currentTime),
      frameTimeMs: keepPositive(currentLiveTimestamp),
      droppedFrameCount: this.droppedFrameCount,
      track: this.track,
    })
  }

  private async readDroppedFrameCount(): Promise<void> {
    const source = this.source
    // The call rejects when the player is released meanwhile; the count is then unknown.
    const count = await this.droppedFrames?.getDroppedFrameCount(this.player).catch(() => null)
    if (this.source === source) this.droppedFrameCount = count ?? null
  }

  private scheduleExternalPauseCheck(): void {
    clearTimeout(this.externalPauseTimer)
    if (!this.isSourceAttached) return
    this.externalPauseTimer = setTimeout(() => {
      if (this.player.status === 'readyToPlay' && this.player.playing === this.isPaused) {
        this.listener.onExternalPauseChange(!this.player.playing)
      }
    }, EXTERNAL_PAUSE_DELAY_MS)
  }
}

function convertTrack(track: ExpoVideo.VideoTrack): VideoTrack {
  return {
    ...track.size,
    bitrate: keepPositive(track.peakBitrate) ?? keepPositive(track.averageBitrate),
    frameRate: keepPositive(track.frameRate),
  }
}

/** The native players report an unknown value as null, zero or a negative constant. */
function keepPositive(value: number | null): number | null {
  return value !== null && value > 0 ? value : null
}
