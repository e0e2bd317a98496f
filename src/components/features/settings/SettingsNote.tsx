import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

type Props = { text: string }

/** Small print below a section's rows. */
export function SettingsNote({ text }: Props) {
  const styles = useStyles()
  return (
    <Text variant="caption" tone="subtle" style={styles.note}>
      {text}
    </Text>
  )
}

const useStyles = createStyles({ note: { marginTop: spacing.md, paddingHorizontal: spacing.lg } })
