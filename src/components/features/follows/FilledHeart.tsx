import Svg, { Path } from 'react-native-svg'
import { useScale } from '@/tokens/styles'
import { colors } from '@/tokens/theme'

/** The icon font has only an outlined heart. */
export function FilledHeart() {
  const size = 16 * useScale()
  return (
    <Svg width={size} height={size} viewBox="0 0 16 16" aria-hidden>
      <Path
        d="M8 15 1.7 8.7A4.2 4.2 0 0 1 7.6 2.8L8 3.2 8.4 2.8A4.2 4.2 0 0 1 14.3 8.7Z"
        fill={colors.accent}
      />
    </Svg>
  )
}
