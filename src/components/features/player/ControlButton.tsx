import { View } from 'react-native'
import { Focusable, type FocusProps } from '@/components/primitives/Focusable'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

export type ControlButtonProps = FocusProps & {
  icon: IconName
  label: string
  /** The current choice, shown under the label. */
  value?: string
  /** For a label that changes, so that the other buttons do not move. */
  hasFixedWidth?: boolean
  onPress: () => void
}

export function ControlButton({
  icon,
  label,
  value,
  hasFixedWidth = false,
  ...focusableProps
}: ControlButtonProps) {
  const styles = useStyles()
  return (
    <Focusable
      {...focusableProps}
      label={value === undefined ? label : `${label}: ${value}`}
      style={[styles.button, hasFixedWidth && styles.fixedWidth]}
    >
      <Icon name={icon} size={18} />
      <View style={styles.text}>
        {value !== undefined && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {label}
          </Text>
        )}
        <Text variant="bodyMedium" numberOfLines={1}>
          {value ?? label}
        </Text>
      </View>
    </Focusable>
  )
}

const useStyles = createStyles({
  button: {
    height: 48,
    maxWidth: 140,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  fixedWidth: { width: 108, flexGrow: 0, flexShrink: 0 },
  text: { flexShrink: 1 },
})
