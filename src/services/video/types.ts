import type { ComponentType } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

export type VideoSource = {
  url: string
  format: 'hls' | 'progressive'
  /** Null starts a live stream at the offset that its playlist names. */
  startPositionSec: number | null
}

/** The playing variant. `bitrate` is the declared one, in bits a second. */
export type VideoTrack = {
  width: number
  height: number
  bitrate: number | null
  frameRate: number | null
}

/** A value that the player cannot supply is null. */
export type VideoProgress = {
  /** Has no fixed origin in a live stream. */
  positionSec: number
  durationSec: number | null
  bufferSec: number | null
  /** The program date-time of the frame on screen, in Unix milliseconds. */
  frameTimeMs: number | null
  /** Restarts with each source, and can restart with a decoder. */
  droppedFrameCount: number | null
  track: VideoTrack | null
}

export type VideoPlayerListener = {
  /** The player has enough data to play. A load starts in the buffering state. */
  onReady(): void
  onBuffering(): void
  /** Arrives about once a second while the video advances, and may not arrive otherwise. */
  onProgress(progress: VideoProgress): void
  /** The system paused or resumed the player: a voice command, or the loss of audio focus. */
  onExternalPauseChange(isPaused: boolean): void
  onEnd(): void
  /** The player has stopped, and needs another `load`. */
  onError(cause: 'decoder' | 'source'): void
}

/** The native players can choose neither quality nor live offset: the source's URL does. */
export type VideoPlayer = {
  /** Keeps the paused state, the rate and the muted state. */
  load(source: VideoSource): void
  /** Stops downloading and frees the decoder. No event arrives until the next `load`. */
  unload(): void
  play(): void
  pause(): void
  seekTo(positionSec: number): void
  seekBy(offsetSec: number): void
  setRate(rate: number): void
  setMuted(isMuted: boolean): void
  /** No other method may be called afterwards. */
  release(): void
}

export type VideoViewProps = {
  player: VideoPlayer
  /** Android: overlapping, faded or rounded video needs `textureView`. A change remounts the view. */
  surfaceType: 'surfaceView' | 'textureView'
  contentFit?: 'contain' | 'cover'
  style?: StyleProp<ViewStyle>
}

export type VideoService = {
  createPlayer(listener: VideoPlayerListener): VideoPlayer
  /** A player shows in one view at a time, and keeps playing while it has none. */
  VideoView: ComponentType<VideoViewProps>
}
