import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AccentDot } from '@/components/primitives/AccentDot'
import { Focusable, useHasFocus, type FocusProps } from '@/components/primitives/Focusable'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { SurfaceContext } from '@/components/primitives/surface'
import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'

type ContentProps = {
  label: string
  icon: IconName
  /** How many streams are live. The expanded item shows it unless it is 0. */
  liveCount?: number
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
  liveCount,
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
        liveCount={liveCount}
        isExpanded={isExpanded}
        isSelected={isSelected}
      />
    </Focusable>
  )
}

function MenuItemContent({ label, icon, liveCount = 0, isExpanded, isSelected }: ContentProps) {
  const { t } = useTranslation()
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
        {isExpanded && liveCount > 0 && (
          <View
            role="img"
            aria-label={t('follows.liveCount', { value: liveCount })}
            style={styles.liveCount}
          >
            <AccentDot />
            <Text variant="figure" tone={tone}>
              {liveCount}
            </Text>
          </View>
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
  liveCount: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
