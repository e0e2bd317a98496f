import type { ReactNode } from 'react'
import { View } from 'react-native'
import Animated from 'react-native-reanimated'
import { useMotion } from '@/hooks/useMotion'
import { createStyles } from '@/tokens/styles'
import { colors, fadeIn, fill, layout } from '@/tokens/theme'

type Props = { isOpaque?: boolean; children: ReactNode }

/** Darkens what is behind it and centres `children`. A tap outside them passes through. */
export function Scrim({ isOpaque = false, children }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.container}>
      <Animated.View style={[styles.background, isOpaque && styles.opaque, useMotion(fadeIn)]} />
      {children}
    </View>
  )
}

const useStyles = createStyles({
  container: {
    ...fill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: layout.overscanX,
    pointerEvents: 'box-none',
  },
  background: { ...fill, backgroundColor: colors.scrim, pointerEvents: 'none' },
  opaque: { backgroundColor: colors.canvas },
})
