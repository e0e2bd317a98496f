import type { ReactElement } from 'react'
import { createStyles } from '@/tokens/styles'
import { layout, spacing } from '@/tokens/theme'
import { Focusable, type FocusProps } from './Focusable'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

export type Action = { label: string; icon?: IconName | ReactElement; onPress: () => void }

type Props = Action &
  FocusProps & {
    variant?: 'outline' | 'ghost'
    /** Omits the icon and narrows the padding, which leaves their width to the label. */
    isCompact?: boolean
  }

export function Button({
  label,
  icon,
  variant = 'outline',
  isCompact = false,
  ...focusableProps
}: Props) {
  const styles = useStyles()
  return (
    <Focusable
      {...focusableProps}
      label={label}
      variant={variant}
      style={[styles.button, isCompact && styles.compact]}
    >
      {!isCompact && (typeof icon === 'string' ? <Icon name={icon} /> : icon)}
      <Text variant="bodyMedium" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Focusable>
  )
}

const useStyles = createStyles({
  button: {
    height: layout.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  compact: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, maxWidth: 220 },
})
