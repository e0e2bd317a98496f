import type { ReactNode } from 'react'
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native'
import { ScaleContext } from '@/tokens/styles'
import { colors, layout } from '@/tokens/theme'

type Props = { children: ReactNode }

/** Centres the 16:9 frame on the display and provides its scale. */
export function Frame({ children }: Props) {
  const { width, height } = useWindowDimensions()
  const scale = Math.min(width / layout.frameWidth, height / layout.frameHeight)
  const size = { width: layout.frameWidth * scale, height: layout.frameHeight * scale }
  return (
    <View style={styles.display}>
      <StatusBar hidden />
      <View style={[styles.frame, size]}>
        <ScaleContext value={scale}>{children}</ScaleContext>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  display: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.videoBackground,
  },
  frame: { overflow: 'hidden', backgroundColor: colors.canvas },
})
