import { Focusable, type FocusProps } from '@/components/primitives/Focusable'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

type Props = FocusProps & {
  label: string
  icon: IconName
  isSelected: boolean
  onPress: () => void
}

export function SectionTab({ icon, ...focusableProps }: Props) {
  const styles = useStyles()
  const tone = focusableProps.isSelected ? 'primary' : 'muted'
  return (
    <Focusable {...focusableProps} role="tab" style={styles.tab}>
      <Icon name={icon} tone={tone} />
      <Text variant="bodyMedium" tone={tone} numberOfLines={1} style={styles.label}>
        {focusableProps.label}
      </Text>
    </Focusable>
  )
}

const useStyles = createStyles({
  tab: {
    height: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  label: { flex: 1 },
})
