import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

type Props = { title: string }

/** Starts a further group of rows. The first group of a section needs no heading. */
export function SettingsHeading({ title }: Props) {
  const styles = useStyles()
  return (
    <Text variant="label" tone="subtle" role="heading" style={styles.heading}>
      {title}
    </Text>
  )
}

const useStyles = createStyles({
  heading: { marginTop: 20, marginBottom: spacing.xs, paddingHorizontal: spacing.lg },
})
