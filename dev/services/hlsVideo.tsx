import { useCallback } from 'react'
import { View } from 'react-native'
import type { VideoService, VideoViewProps } from '@/services/video/types'
import { HlsVideoPlayer } from './HlsVideoPlayer'

function VideoView({ player, contentFit = 'contain', style }: VideoViewProps) {
  const attachPlayer = useCallback(
    (container: HTMLDivElement | null) => {
      if (container && player instanceof HlsVideoPlayer) player.attachTo(container, contentFit)
    },
    [player, contentFit],
  )
  return (
    <View style={[style, { pointerEvents: 'none' }]}>
      <div ref={attachPlayer} style={{ position: 'absolute', inset: 0 }} />
    </View>
  )
}

export const hlsVideo: VideoService = {
  createPlayer: (listener) => new HlsVideoPlayer(listener),
  VideoView,
}
