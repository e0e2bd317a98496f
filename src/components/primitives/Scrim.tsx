import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { useMotion } from '@/hooks/useMotion'
import { colors, fadeIn, fill } from '@/tokens/theme'

type Props = { isOpaque?: boolean; children: ReactNode }

/** Darkens what is behind it and centres `children`. A tap outside them passes through. */
export function Scrim({ isOpaque = false, children }: Props) {
  return (
    <View style={styles.container}>
      <Animated.View style={[styles.background, isOpaque && styles.opaque, useMotion(fadeIn)]} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { ...fill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  background: { ...fill, backgroundColor: colors.scrim, pointerEvents: 'none' },
  opaque: { backgroundColor: colors.canvas },
})
