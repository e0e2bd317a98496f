import { useTranslation } from 'react-i18next'
import { Text } from '@/components/primitives/Text'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { formatTimeOfDay } from '@/i18n/format'
import { createStyles } from '@/tokens/styles'
import { layout } from '@/tokens/theme'

/** The time of day, in the top right corner of the frame. */
export function Clock() {
  useTranslation()
  const styles = useStyles()
  return (
    <Text variant="figure" style={styles.clock}>
      {formatTimeOfDay(useCurrentTime(60_000))}
    </Text>
  )
}

const useStyles = createStyles({
  clock: {
    position: 'absolute',
    top: layout.overscanY,
    right: layout.overscanX,
    fontSize: 14,
    lineHeight: 24,
  },
})
