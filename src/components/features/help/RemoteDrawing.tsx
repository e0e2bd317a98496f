import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg'
import { useScale } from '@/tokens/styles'
import { colors, fonts } from '@/tokens/theme'

export type RemoteButton = 'up' | 'right' | 'down' | 'left' | 'ok' | 'back' | 'media'

const WIDTH = 112
const HEIGHT = 296
const ARROWS = ['up', 'right', 'down', 'left'] as const

// Each path is drawn around the centre of its button, or of the directional pad.
const PAD_QUARTER_PATH = 'M-31.1 -31.1A44 44 0 0 1 31.1 -31.1L0 0Z'
const CHEVRON_PATH = 'M-5 -30.5l5 -5l5 5'
const ROUND_BUTTONS = [
  { button: 'back', x: 56, y: 152, path: 'M6 0H-6M-1 -5l-5 5l5 5' },
  { button: 'media', x: 24, y: 194, path: 'M-1 -4l-5 4l5 4ZM5 -4l-5 4l5 4Z' },
  { button: 'media', x: 56, y: 194, path: 'M-6 -4l5 4l-5 4ZM2.5 -4v8M6 -4v8' },
  { button: 'media', x: 88, y: 194, path: 'M1 -4l5 4l-5 4ZM-5 -4l5 4l-5 4Z' },
] as const
const GLYPH_STYLE = {
  fill: 'none',
  stroke: colors.inverse,
  strokeWidth: 1.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const

type Props = { highlightedButtons: readonly RemoteButton[] }

export function RemoteDrawing({ highlightedButtons }: Props) {
  const scale = useScale()
  const getButtonProps = (button: RemoteButton) => ({
    testID: `remote-${button}`,
    fill: highlightedButtons.includes(button) ? colors.accent : colors.panel,
    stroke: colors.canvas,
    strokeWidth: 2,
  })

  return (
    <Svg
      width={WIDTH * scale}
      height={HEIGHT * scale}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      aria-hidden
    >
      <Rect
        x={0.5}
        y={0.5}
        width={WIDTH - 1}
        height={HEIGHT - 1}
        rx={30}
        fill={colors.raised}
        stroke={colors.outline}
      />
      <Circle cx={56} cy={17} r={2} fill={colors.switchTrack} />
      <G transform="translate(56 78)">
        {ARROWS.map((arrow, index) => (
          <G key={arrow} transform={`rotate(${index * 90})`}>
            <Path d={PAD_QUARTER_PATH} {...getButtonProps(arrow)} />
            <Path d={CHEVRON_PATH} {...GLYPH_STYLE} />
          </G>
        ))}
        <Circle r={21} {...getButtonProps('ok')} />
        <SvgText
          y={4}
          textAnchor="middle"
          fontFamily={fonts.mono}
          fontSize={12}
          fill={colors.inverse}
        >
          OK
        </SvgText>
      </G>
      {ROUND_BUTTONS.map(({ button, x, y, path }) => (
        <G key={path} transform={`translate(${x} ${y})`}>
          <Circle r={14} {...getButtonProps(button)} />
          <Path d={path} {...GLYPH_STYLE} />
        </G>
      ))}
    </Svg>
  )
}
