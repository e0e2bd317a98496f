import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'

type Props = { title?: string; children: ReactNode }

/** A raised panel above a section's rows, for a preview, a summary or a notice. */
export function SettingsCard({ title, children }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.card}>
      {title !== undefined && (
        <Text variant="label" tone="subtle" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  )
}

const useStyles = createStyles({
  card: {
    gap: spacing.sm,
    marginBottom: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
})
