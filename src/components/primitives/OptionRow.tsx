import type { ReactElement, ReactNode } from 'react'
import { View, type AccessibilityProps } from 'react-native'
import { useServices } from '@/services/services'
import { createStyles, useScale } from '@/tokens/styles'
import { colors, spacing } from '@/tokens/theme'
import { Focusable, type FocusProps } from './Focusable'
import { Icon, type IconName } from './Icon'
import { KeyHints, type KeyHint } from './KeyHints'
import { Text } from './Text'

// A list scrolls the focused row to this height, so that the rows around it stay in view.
const SCROLL_OFFSET = 220

export type OptionRowProps = FocusProps & {
  label: string
  /** With a description the row is tall and ruled, as in Settings. Without, it fits a sheet. */
  description?: string
  icon?: IconName | ReactElement
}

type Props = OptionRowProps &
  AccessibilityProps & {
    isSelected?: boolean
    /** Shown after the label. */
    keyHint?: KeyHint
    onPress?: () => void
    /** The value or control at the end of the row. */
    children?: ReactNode
  }

export function OptionRow({
  label,
  description,
  icon,
  keyHint,
  children,
  ...focusableProps
}: Props) {
  const { ScrollSnapItem } = useServices().remote
  const styles = useStyles()
  const hasDescription = description !== undefined
  return (
    <ScrollSnapItem offset={SCROLL_OFFSET * useScale()}>
      <Focusable
        {...focusableProps}
        label={label}
        accessibilityHint={description}
        style={[styles.row, hasDescription && styles.tall]}
      >
        {typeof icon === 'string' ? <Icon name={icon} /> : icon}
        <View style={styles.text}>
          <View style={styles.labelLine}>
            <Text variant="bodyMedium" numberOfLines={1} style={styles.label}>
              {label}
            </Text>
            {keyHint && <KeyHints hints={[keyHint]} />}
          </View>
          {hasDescription && (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {description}
            </Text>
          )}
        </View>
        {children}
        {hasDescription && <View style={styles.divider} />}
      </Focusable>
    </ScrollSnapItem>
  )
}

const useStyles = createStyles({
  row: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  tall: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  text: { flex: 1 },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
  divider: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.hairline,
  },
})
