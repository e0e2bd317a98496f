import { View } from 'react-native'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'
import { KeyCap, type HintKeys } from './KeyCap'
import { Text } from './Text'

export type KeyHint = { keys: HintKeys; label: string }

type Props = { hints: KeyHint[] }

/** A line that names remote keys and what they do. */
export function KeyHints({ hints }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.line}>
      {hints.map(({ keys, label }) => (
        <View key={label} style={styles.hint}>
          <KeyCap keys={keys} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyles({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
