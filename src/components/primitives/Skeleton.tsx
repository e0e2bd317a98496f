import { use } from 'react'
import { View } from 'react-native'
import { createStyles, useScale } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'
import { SurfaceContext } from './surface'

type Props = { width: number; height: number; marginTop?: number }

export function Skeleton({ width, height, marginTop = 0 }: Props) {
  const styles = useStyles()
  const scale = useScale()
  return (
    <View
      style={[
        styles.block,
        styles[use(SurfaceContext)],
        { width: width * scale, height: height * scale, marginTop: marginTop * scale },
      ]}
    />
  )
}

const useStyles = createStyles({
  block: { borderRadius: radius.sm },
  dark: { backgroundColor: colors.raised },
  inverse: { backgroundColor: colors.inverseOutline, opacity: 0.4 },
})
