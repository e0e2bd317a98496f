import type { ReactNode } from 'react'
import Animated from 'react-native-reanimated'
import { useHasFocus } from '@/components/primitives/Focusable'
import { useMotion } from '@/hooks/useMotion'
import { createStyles } from '@/tokens/styles'
import { colors, fill, layout, motion, spacing } from '@/tokens/theme'

const RING_WIDTH = 4
const TRANSITION = { transitionProperty: 'opacity', transitionDuration: motion.layerMs } as const

type Props = {
  showsFocus: boolean
  isCompact: boolean
  isDimmed: boolean
  side?: 'left' | 'right'
  children?: ReactNode
}

/** The focus ring of a slot, with `children` in the lower corner of `side`. */
export function SlotFrame({ showsFocus, isCompact, isDimmed, side = 'left', children }: Props) {
  const styles = useStyles()
  const hasRing = useHasFocus() && showsFocus
  return (
    <Animated.View
      testID="slot-frame"
      style={[
        styles.frame,
        styles[side],
        isCompact && styles.compact,
        hasRing && styles.ring,
        { opacity: isDimmed ? 0.4 : 1 },
        useMotion(TRANSITION),
      ]}
    >
      {children}
    </Animated.View>
  )
}

const useStyles = createStyles({
  frame: {
    ...fill,
    justifyContent: 'flex-end',
    paddingHorizontal: layout.overscanX - RING_WIDTH,
    paddingBottom: layout.overscanY - RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    pointerEvents: 'none',
  },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  compact: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  ring: { borderColor: colors.accent },
})
