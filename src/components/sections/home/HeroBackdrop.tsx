import { Image } from 'expo-image'
import { View } from 'react-native'
import { Gradient } from '@/components/primitives/Gradient'
import { useMotion } from '@/hooks/useMotion'
import type { MediaItem } from '@/lib/catalogItem'
import { createStyles } from '@/tokens/styles'
import { fill, motion } from '@/tokens/theme'
import { HeroPreview } from './HeroPreview'

type Props = { item: MediaItem; canPreview: boolean }

export function HeroBackdrop({ item, canPreview }: Props) {
  const styles = useStyles()
  const transitionMs = useMotion(motion.layerMs)
  const posterUrl = item.kind === 'live' ? item.posterUrl : item.thumbnailUrl
  return (
    <View style={styles.backdrop}>
      <Image source={posterUrl} cachePolicy="memory" transition={transitionMs} style={fill} />
      {canPreview && item.kind === 'live' && (
        <HeroPreview key={item.channelId} channelId={item.channelId} />
      )}
      <Gradient from="left" style={styles.left} />
      <Gradient from="top" style={styles.top} />
      <Gradient from="bottom" style={styles.bottom} />
    </View>
  )
}

const useStyles = createStyles({
  backdrop: { position: 'absolute', top: 0, right: 0, width: 560, height: 315 },
  left: { top: 0, bottom: 0, left: -1, width: 260 },
  top: { top: 0, left: 0, right: 0, height: 110, opacity: 0.9 },
  bottom: { bottom: -1, left: 0, right: 0, height: 130 },
})
