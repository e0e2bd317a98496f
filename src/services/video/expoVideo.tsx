import type * as ExpoVideo from 'expo-video'
import type { ComponentType } from 'react'
import { StyleSheet, TVFocusGuideView } from 'react-native'
import { ExpoVideoPlayer, type DroppedFramesModule, type NativePlayer } from './ExpoVideoPlayer'
import type { VideoPlayer, VideoService, VideoViewProps } from './types'

/** The part of expo-video in use. It is passed in, because importing it needs the native module. */
export type ExpoVideoLibrary<Native extends NativePlayer> = {
  createVideoPlayer(source: null): Native
  VideoView: ComponentType<Omit<ExpoVideo.VideoViewProps, 'player'> & { player?: Native | null }>
}

/** `droppedFrames` is null in a build without modules/dropped-frames. */
export function createExpoVideoService<Native extends NativePlayer>(
  library: ExpoVideoLibrary<Native>,
  droppedFrames: DroppedFramesModule | null,
): VideoService {
  const adapters = new WeakMap<VideoPlayer, { id: number; adapter: ExpoVideoPlayer<Native> }>()
  let playerCount = 0

  function VideoView({ player, surfaceType, contentFit = 'contain', style }: VideoViewProps) {
    const { id, adapter } = adapters.get(player) ?? {}
    const nativePlayer = adapter?.getNativePlayer() ?? null
    return (
      // On tvOS the native view takes focus unless a guide blocks it.
      <TVFocusGuideView focusable={false} pointerEvents="none" style={style}>
        <library.VideoView
          // On Android, a mounted view whose player changes throws if that player is still attached.
          key={`${surfaceType}:${nativePlayer && id}`}
          player={nativePlayer}
          surfaceType={surfaceType}
          contentFit={contentFit}
          nativeControls={false}
          onFirstFrameRender={() => adapter?.renewKeepScreenOn()}
          style={StyleSheet.absoluteFill}
        />
      </TVFocusGuideView>
    )
  }

  return {
    createPlayer(listener) {
      const adapter = new ExpoVideoPlayer(library.createVideoPlayer(null), droppedFrames, listener)
      adapters.set(adapter, { id: playerCount++, adapter })
      return adapter
    },
    VideoView,
  }
}
