import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { useMotion } from '@/hooks/useMotion'
import { createStyles } from '@/tokens/styles'
import { colors, fadeIn, fill, layout, spacing } from '@/tokens/theme'
import { KeyHints, type KeyHint } from './KeyHints'
import { Layer } from './Layer'
import { Text } from './Text'

function createSlideIn(translateX: number) {
  return { ...fadeIn, animationName: { from: { opacity: 0, transform: [{ translateX }] } } }
}

const SLIDE_IN = { left: createSlideIn(-48), right: createSlideIn(48) }

type Props = {
  title: string
  subtitle?: string
  side?: 'left' | 'right'
  /** The default names Back alone. */
  hints?: KeyHint[]
  dimsScreen?: boolean
  onClose: () => void
  children: ReactNode
}

/** A panel of options along one side, which leaves the rest of the screen visible. */
export function Sheet({
  title,
  subtitle,
  side = 'right',
  hints,
  dimsScreen = false,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Layer onClose={onClose}>
      {dimsScreen && <View style={styles.scrim} />}
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, styles[side], useMotion(SLIDE_IN[side])]}
      >
        <View style={styles.inset}>
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <ScrollView snapToAlignment="item" showsVerticalScrollIndicator={false}>
          {children}
        </ScrollView>
        <View style={styles.inset}>
          <KeyHints hints={hints ?? [{ keys: 'back', label: t('common.close') }]} />
        </View>
      </Animated.View>
    </Layer>
  )
}

const OUTER_PADDING = layout.overscanX - spacing.md

const useStyles = createStyles({
  scrim: { ...fill, backgroundColor: colors.lightScrim, pointerEvents: 'none' },
  sheet: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: layout.sheetWidth,
    gap: spacing.lg,
    paddingVertical: layout.overscanY,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  left: { left: 0, paddingLeft: OUTER_PADDING, paddingRight: spacing.lg, borderRightWidth: 1 },
  right: { right: 0, paddingLeft: spacing.lg, paddingRight: OUTER_PADDING, borderLeftWidth: 1 },
  inset: { gap: spacing.xs, paddingHorizontal: spacing.md },
})
