import { View } from 'react-native'
import { Focusable, useHasFocus, type FocusProps } from '@/components/primitives/Focusable'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { SurfaceContext } from '@/components/primitives/surface'
import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'

type ContentProps = {
  label: string
  icon: IconName
  /** A short figure at the end of the expanded item. */
  detail?: string
  isExpanded: boolean
  isSelected?: boolean
}

type Props = ContentProps & FocusProps & { onPress: () => void }

/**
 * The focusable view keeps the collapsed width while its content expands over the screen, so that
 * the focus engine still finds the screen's content to the right of it.
 */
export function MenuItem({
  label,
  icon,
  detail,
  isExpanded,
  isSelected,
  ...focusableProps
}: Props) {
  const styles = useStyles()
  return (
    <Focusable
      {...focusableProps}
      role="menuitem"
      variant="bare"
      label={label}
      isSelected={isSelected}
      style={styles.item}
    >
      <MenuItemContent
        label={label}
        icon={icon}
        detail={detail}
        isExpanded={isExpanded}
        isSelected={isSelected}
      />
    </Focusable>
  )
}

function MenuItemContent({ label, icon, detail, isExpanded, isSelected }: ContentProps) {
  const styles = useStyles()
  const hasFocus = useHasFocus()
  const tone = hasFocus || isSelected ? 'primary' : 'muted'
  return (
    <View
      style={[
        styles.content,
        isExpanded && styles.expanded,
        isSelected && styles.selected,
        hasFocus && styles.focused,
      ]}
    >
      <SurfaceContext value={hasFocus ? 'inverse' : 'dark'}>
        <Icon name={icon} size={18} tone={tone} />
        {isExpanded && (
          <Text variant="bodyMedium" tone={tone} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
        {isExpanded && detail !== undefined && (
          <Text variant="figure" tone={tone}>
            {detail}
          </Text>
        )}
      </SurfaceContext>
    </View>
  )
}

const useStyles = createStyles({
  item: { width: 44 },
  content: {
    height: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 13,
    borderRadius: radius.sm,
  },
  expanded: { width: 184 },
  selected: { backgroundColor: colors.panel },
  focused: { backgroundColor: colors.inverse },
  label: { flex: 1 },
})
