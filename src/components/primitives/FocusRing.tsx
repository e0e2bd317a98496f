import type { ReactNode } from 'react'
import { View } from 'react-native'
import Animated from 'react-native-reanimated'
import { useMotion } from '@/hooks/useMotion'
import { createStyles } from '@/tokens/styles'
import { colors, motion, radius } from '@/tokens/theme'
import { useHasFocus } from './Focusable'

const RING_WIDTH = 3
const RING_OUTSET = RING_WIDTH + 2

const TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: motion.focusMs,
  transitionTimingFunction: 'ease-out',
} as const

type Props = {
  shape?: 'rectangle' | 'circle'
  focusedScale?: number
  /** For artwork that stands for a control elsewhere. */
  isShown?: boolean
  children: ReactNode
}

/** Rings and enlarges artwork while the enclosing `Focusable` has focus. */
export function FocusRing({
  shape = 'rectangle',
  focusedScale = 1.04,
  isShown = false,
  children,
}: Props) {
  const styles = useStyles()
  const hasFocus = useHasFocus() || isShown
  const transition = useMotion(TRANSITION)
  // Reanimated copies each view that keeps a transition on every commit, so a blur removes it.
  return (
    <Animated.View style={hasFocus && [transition, { transform: [{ scale: focusedScale }] }]}>
      {children}
      {hasFocus && <View testID="focus-ring" style={[styles.ring, styles[shape]]} />}
    </Animated.View>
  )
}

const useStyles = createStyles({
  ring: {
    position: 'absolute',
    inset: -RING_OUTSET,
    borderWidth: RING_WIDTH,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  rectangle: { borderRadius: radius.sm + RING_OUTSET },
  circle: { borderRadius: radius.full },
})
