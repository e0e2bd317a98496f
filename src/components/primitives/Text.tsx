import { Text as NativeText, type TextProps } from 'react-native'
import { createStyles } from '@/tokens/styles'
import { typography, type Tone } from '@/tokens/theme'
import { useToneColor } from './surface'

type Props = TextProps & {
  variant?: keyof typeof typography
  tone?: Tone
  align?: 'left' | 'center' | 'right'
}

export function Text({
  variant = 'body',
  tone = 'primary',
  align = 'left',
  style,
  ...textProps
}: Props) {
  const styles = useStyles()
  const color = useToneColor(tone)
  return (
    <NativeText
      {...textProps}
      // Text scales with the frame, whose rows have fixed heights.
      allowFontScaling={false}
      style={[styles[variant], { color, textAlign: align }, style]}
    />
  )
}

const useStyles = createStyles(typography)
