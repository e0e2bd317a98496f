import { Image } from 'expo-image'
import { memo } from 'react'
import { View } from 'react-native'
import { Gradient } from '@/components/primitives/Gradient'
import { useMotion } from '@/hooks/useMotion'
import type { MediaItem } from '@/lib/catalogItem'
import { createStyles } from '@/tokens/styles'
import { fill, motion } from '@/tokens/theme'
import { HeroPreview } from './HeroPreview'

type Props = { item: MediaItem; previewChannelId: string | null }

/** It renders on every arrow key, so the layers around the preview are memoized. */
export function HeroBackdrop({ item, previewChannelId }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.backdrop}>
      <Poster url={item.kind === 'live' ? item.posterUrl : item.thumbnailUrl} />
      {previewChannelId !== null && (
        <HeroPreview key={previewChannelId} channelId={previewChannelId} />
      )}
      <EdgeGradients />
    </View>
  )
}

const Poster = memo(function Poster({ url }: { url: string }) {
  const transitionMs = useMotion(motion.layerMs)
  return <Image source={url} cachePolicy="memory" transition={transitionMs} style={fill} />
})

const EdgeGradients = memo(function EdgeGradients() {
  const styles = useStyles()
  return (
    <>
      <Gradient from="left" style={styles.left} />
      <Gradient from="top" style={styles.top} />
      <Gradient from="bottom" style={styles.bottom} />
    </>
  )
})

const useStyles = createStyles({
  backdrop: { position: 'absolute', top: 0, right: 0, width: 560, height: 315 },
  left: { top: 0, bottom: 0, left: -1, width: 260 },
  top: { top: 0, left: 0, right: 0, height: 110, opacity: 0.9 },
  bottom: { bottom: -1, left: 0, right: 0, height: 130 },
})
