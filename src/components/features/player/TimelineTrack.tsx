import { View } from 'react-native'
import { createStyles } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'

const THUMB_SIZE = 26

type Props = {
  /** From 0 to 1. */
  fraction: number
  hasThumb: boolean
}

export function TimelineTrack({ fraction, hasThumb }: Props) {
  const styles = useStyles()
  const percent = `${Math.min(1, Math.max(0, fraction)) * 100}%` as const
  return (
    <View style={styles.container}>
      <View style={[styles.track, hasThumb && styles.thickTrack]}>
        <View style={[styles.value, { width: percent }]} />
      </View>
      {hasThumb && (
        <View style={[styles.thumb, { left: percent }]}>
          <View style={styles.thumbCenter} />
        </View>
      )}
    </View>
  )
}

const useStyles = createStyles({
  container: { height: 36, justifyContent: 'center' },
  track: {
    height: 3,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  thickTrack: { height: 5 },
  value: { height: '100%', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    padding: 2,
    borderWidth: 3,
    borderRadius: radius.full,
    borderColor: colors.accent,
    backgroundColor: colors.videoBackground,
  },
  thumbCenter: { flex: 1, borderRadius: radius.full, backgroundColor: colors.inverse },
})
