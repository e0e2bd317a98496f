import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { applyOpacity, colors } from '@/tokens/theme'

const AXES = {
  top: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } },
  bottom: { start: { x: 0, y: 1 }, end: { x: 0, y: 0 } },
  left: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
}

type Props = {
  /** The opaque edge. */
  from: keyof typeof AXES
  color?: string
  /** Its position and size. */
  style: StyleProp<ViewStyle>
}

/** Fades from `color` to transparent, so that text stays readable over a picture. */
export function Gradient({ from, color = colors.canvas, style }: Props) {
  return (
    <LinearGradient
      {...AXES[from]}
      colors={[color, applyOpacity(color, 0.82), applyOpacity(color, 0.3), applyOpacity(color, 0)]}
      style={[styles.gradient, style]}
    />
  )
}

const styles = StyleSheet.create({ gradient: { position: 'absolute', pointerEvents: 'none' } })
