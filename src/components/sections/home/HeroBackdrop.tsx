import { Image } from 'expo-image'
import { memo } from 'react'
import { View } from 'react-native'
import { Gradient } from '@/components/primitives/Gradient'
import { useMotion } from '@/hooks/useMotion'
import type { MediaItem } from '@/lib/catalogItem'
import { createStyles } from '@/tokens/styles'
import { fill, motion } from '@/tokens/theme'

type Props = { item: MediaItem }

export const HeroBackdrop = memo(function HeroBackdrop({ item }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.backdrop}>
      <Image
        source={item.kind === 'live' ? item.posterUrl : item.thumbnailUrl}
        cachePolicy="memory"
        transition={useMotion(motion.layerMs)}
        style={fill}
      />
      <Gradient from="left" style={styles.left} />
      <Gradient from="top" style={styles.top} />
      <Gradient from="bottom" style={styles.bottom} />
    </View>
  )
})

const useStyles = createStyles({
  backdrop: { position: 'absolute', top: 0, right: 0, width: 560, height: 315 },
  left: { top: 0, bottom: 0, left: -1, width: 260 },
  top: { top: 0, left: 0, right: 0, height: 110, opacity: 0.9 },
  bottom: { bottom: -1, left: 0, right: 0, height: 130 },
})
