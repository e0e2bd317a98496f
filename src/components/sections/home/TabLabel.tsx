import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { layout } from '@/tokens/theme'

type Props = { title: string }

/** Names a Home tab whose header shows the focused card instead of a title. */
export function TabLabel({ title }: Props) {
  const styles = useStyles()
  return (
    <Text variant="label" tone="muted" style={styles.label}>
      {title}
    </Text>
  )
}

const useStyles = createStyles({
  label: { position: 'absolute', top: 32, left: layout.focusInset },
})
