import { View } from 'react-native'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

type Props = { icon: IconName; title: string; body: string }

/** Explains an empty panel. `StatusMessage` is too wide for one. */
export function ChatPlaceholder({ icon, title, body }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} size={24} tone="muted" />
      <Text variant="bodyMedium" align="center">
        {title}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {body}
      </Text>
    </View>
  )
}

const useStyles = createStyles({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
})
