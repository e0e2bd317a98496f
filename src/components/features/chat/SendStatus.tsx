import { View } from 'react-native'
import { Icon } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'

type Props = {
  variant: 'sent' | 'refused'
  text: string
  /** Twitch's own explanation. */
  detail?: string
}

/** The outcome of the last send. */
export function SendStatus({ variant, text, detail }: Props) {
  const styles = useStyles()
  return (
    <View accessible role="alert" aria-live="polite" style={styles.status}>
      {variant === 'sent' ? <Icon name="check" /> : <Icon name="alert-triangle" tone="warning" />}
      <View style={styles.texts}>
        <Text variant="bodyMedium">{text}</Text>
        {detail ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  )
}

const useStyles = createStyles({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.md,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  texts: { flexShrink: 1 },
})
