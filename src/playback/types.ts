import type { StoreApi } from 'zustand/vanilla'
import type { ContentKind, Quality } from '@/api/schema.gen'
import type { NetworkHealth } from '@/lib/playback/networkHealth'
import type { SourceOptions } from '@/lib/playback/sourceUrl'
import type { VideoPlayer, VideoTrack } from '@/services/video/types'

export type PlaybackContent = {
  kind: ContentKind
  /** For a live stream, the channel id. */
  contentId: string
  /** Ignored for a live stream. */
  startPositionSec?: number
}

export type PlaybackOptions = SourceOptions & { muted: boolean }

/** A suspended playback is `paused`. A stream is `ended` only once the API confirms it. */
export type PlaybackStatus =
  'loading' | 'playing' | 'paused' | 'buffering' | 'reconnecting' | 'offline' | 'ended' | 'failed'

export type PlaybackFailure =
  | {
      /** `channelOffline` occurs only on opening. `unplayable` means that the media keeps failing. */
      cause:
        | 'channelOffline'
        | 'subscriberOnly'
        | 'regionBlocked'
        | 'refused'
        | 'notFound'
        | 'noDecoder'
        | 'unplayable'
        | 'unreachable'
    }
  /** Retries by itself at `retryAt`, on the scale of `Date.now()`. */
  | { cause: 'rateLimited'; retryAt: number }

type PlaybackNotice = 'droppedFrames' | 'jumpedToLive' | 'lowLatencyFallback' | 'speedReset'

/** A readout that is not known is null. */
export type PlaybackReadouts = {
  /** Resolution, frame rate and bitrate of the playing variant. */
  track: VideoTrack | null
  droppedFrameCount: number | null
  bufferSec: number | null
  networkHealth: NetworkHealth | null
  /** Time spent playing, whatever the speed. Seeks, pauses and stalls add nothing. */
  playedSec: number
}

export type PlaybackLatency = {
  /** The live edge minus the time of the frame on screen. Known a few seconds after the start. */
  edgeLatencySec: number | null
  /** The server's clock minus the time of the frame on screen. */
  broadcasterLatencySec: number | null
}

/** `lowLatency` is false for a video or clip, and turns false after repeated or long stalls. */
export type PlaybackState = PlaybackOptions &
  PlaybackReadouts &
  PlaybackLatency & {
    status: PlaybackStatus
    /** Set while `status` is `failed`. */
    failure: PlaybackFailure | null
    /** Stays until `dismissNotice` or the next notice. A reload also clears `droppedFrames`. */
    notice: PlaybackNotice | null
    /** Zero for a live stream. */
    positionSec: number
    /** Null for a live stream. */
    durationSec: number | null
    /** Highest first. */
    qualities: Quality[]
    /** The chosen speed. Catch-up does not show here. */
    speed: number
    /** The viewer left the live edge by a pause or a speed, so there is no catch-up. */
    isBehindLive: boolean
  }

export type PlaybackStore = StoreApi<PlaybackState>

/**
 * Plays one stream, video or clip. It follows connectivity and the app's foreground state by
 * itself. Every command can be passed as a callback, and does nothing after `release`.
 */
export type PlaybackController = {
  readonly content: PlaybackContent
  /** For `VideoView` only. */
  readonly player: VideoPlayer
  /** Read it with zustand's `useStore(store, selector)`. It changes once a second while playing. */
  readonly store: Omit<PlaybackStore, 'setState'>
  /** Also restarts content that has ended, and retries content that has failed. */
  play: () => void
  pause: () => void
  /** Does nothing in a live stream. */
  seekTo: (positionSec: number) => void
  goLive: () => void
  setSpeed: (speed: number) => void
  setMuted: (muted: boolean) => void
  /** Reloads, at the same position, only when the resulting URL differs. */
  setOptions: (options: Partial<SourceOptions>) => void
  /** Opens the content again after `failed` or `ended`. */
  retry: () => void
  /** Stops sound and downloads, and frees the decoder, while a screen covers the player. */
  suspend: () => void
  /** A live stream continues at the edge, and a video at its position. */
  resume: () => void
  dismissNotice: () => void
  release: () => void
}
