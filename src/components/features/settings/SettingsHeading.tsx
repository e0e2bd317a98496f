import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

type Props = { title: string; variant?: 'settings' | 'sheet' }

/** Starts a further group of rows. The first group of a section needs no heading. */
export function SettingsHeading({ title, variant = 'settings' }: Props) {
  const styles = useStyles()
  return (
    <Text variant="label" tone="subtle" role="heading" style={[styles.heading, styles[variant]]}>
      {title}
    </Text>
  )
}

const useStyles = createStyles({
  heading: { marginBottom: spacing.xs },
  settings: { marginTop: 20, paddingHorizontal: spacing.lg },
  sheet: { marginTop: spacing.lg, paddingHorizontal: spacing.md },
})
