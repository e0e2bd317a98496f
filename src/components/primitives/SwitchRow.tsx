import { View } from 'react-native'
import { createStyles } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'
import { OptionRow, type OptionRowProps } from './OptionRow'

type Props = OptionRowProps & { value: boolean; onChange: (value: boolean) => void }

export function SwitchRow({ value, onChange, ...rowProps }: Props) {
  const styles = useStyles()
  return (
    <OptionRow {...rowProps} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </OptionRow>
  )
}

const useStyles = createStyles({
  track: { width: 36, padding: 3, borderRadius: radius.full, backgroundColor: colors.switchTrack },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 14, height: 14, borderRadius: radius.full, backgroundColor: colors.inverse },
})
