import Feather from '@expo/vector-icons/Feather'
import { useScale } from '@/tokens/styles'
import type { Tone } from '@/tokens/theme'
import { useToneColor } from './surface'

export type IconName = keyof typeof Feather.glyphMap

type Props = { name: IconName; size?: number; tone?: Tone }

export function Icon({ name, size = 16, tone = 'primary' }: Props) {
  return <Feather name={name} size={size * useScale()} color={useToneColor(tone)} aria-hidden />
}
