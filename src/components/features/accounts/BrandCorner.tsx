import { View } from 'react-native'
import { Logo } from '@/components/primitives/Logo'
import { createStyles } from '@/tokens/styles'
import { layout, spacing } from '@/tokens/theme'

/** The logo and name, in the top left corner of a screen without the side menu. */
export function BrandCorner() {
  const styles = useStyles()
  return (
    <View style={styles.corner}>
      <Logo hasName />
    </View>
  )
}

const useStyles = createStyles({
  corner: { position: 'absolute', top: layout.overscanY, left: spacing.xxxl },
})
