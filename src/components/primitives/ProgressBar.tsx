import { use } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { createStyles } from '@/tokens/styles'
import { colors } from '@/tokens/theme'
import { SurfaceContext } from './surface'

type Props = {
  /** From 0 to 1. */
  fraction: number
  color?: string
  style?: StyleProp<ViewStyle>
}

export function ProgressBar({ fraction, color = colors.accent, style }: Props) {
  const styles = useStyles()
  const percent = Math.min(1, Math.max(0, fraction)) * 100
  return (
    <View testID="progress-bar" style={[styles.track, styles[use(SurfaceContext)], style]}>
      <View style={[styles.value, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  )
}

const useStyles = createStyles({
  track: { height: 3, overflow: 'hidden' },
  dark: { backgroundColor: colors.outline },
  inverse: { backgroundColor: colors.inverseOutline },
  value: { height: '100%' },
})
