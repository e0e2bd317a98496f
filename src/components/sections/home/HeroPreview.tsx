import Animated from 'react-native-reanimated'
import { useStore } from 'zustand'
import { useMotion } from '@/hooks/useMotion'
import { usePreviewController } from '@/hooks/usePreviewController'
import type { PlaybackController } from '@/playback/types'
import { useServices } from '@/services/services'
import { fill, motion } from '@/tokens/theme'

const FADE = {
  transitionProperty: 'opacity',
  transitionDuration: motion.layerMs,
  transitionTimingFunction: 'ease-out',
} as const

type Props = { channelId: string }

/** The channel's muted stream, over its poster. Give it `channelId` as its key. */
export function HeroPreview({ channelId }: Props) {
  const controller = usePreviewController(channelId)
  return controller && <PreviewVideo controller={controller} />
}

function PreviewVideo({ controller }: { controller: PlaybackController }) {
  const { VideoView } = useServices().video
  const hasPicture = useStore(
    controller.store,
    (state) => state.status === 'playing' || state.playedSec > 0,
  )
  return (
    <Animated.View
      testID="preview"
      style={[fill, useMotion(FADE), { opacity: hasPicture ? 1 : 0 }]}
    >
      <VideoView
        player={controller.player}
        surfaceType="textureView"
        contentFit="cover"
        style={fill}
      />
    </Animated.View>
  )
}
