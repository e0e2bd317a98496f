import { View } from 'react-native'
import { createStyles } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'

export function AccentDot() {
  const styles = useStyles()
  return <View style={styles.dot} />
}

const useStyles = createStyles({
  dot: { width: 6, height: 6, borderRadius: radius.full, backgroundColor: colors.accent },
})
