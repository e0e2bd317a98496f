import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/primitives/Text'
import { formatDuration } from '@/lib/format'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

const NO_BREAK_SPACE = '\u00a0'

type Props = { positionSec: number; durationSec: number; children: ReactNode }

/** Puts a position and a duration on the two sides of a track. */
export function TimelineTimes({ positionSec, durationSec, children }: Props) {
  const styles = useStyles()
  const duration = formatDuration(durationSec)
  // The padding keeps the track's length constant.
  const position = formatDuration(positionSec).padEnd(duration.length, NO_BREAK_SPACE)
  return (
    <View style={styles.row}>
      <Text variant="figure">{position}</Text>
      <View style={styles.track}>{children}</View>
      <Text variant="figure" tone="muted">
        {duration}
      </Text>
    </View>
  )
}

const useStyles = createStyles({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  track: { flex: 1 },
})
