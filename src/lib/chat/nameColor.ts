import { colord, extend } from 'colord'
import a11yPlugin from 'colord/plugins/a11y'
import type { ChatMessage } from '@/api/schema.gen'
import { chatNameColors, colors } from '@/tokens/theme'

extend([a11yPlugin])

// Above WCAG's 4.5, since a translucent panel is lighter over a bright picture.
const MIN_CONTRAST = 6
// Pure hues, whose lightness is 50 %, glare on a TV.
const MIN_LIGHTNESS_PCT = 68
const LIGHTNESS_STEP = 0.04
const MAX_CACHE_SIZE = 1000

const readableColors = new Map<string, string>()

/** Returns the sender's colour, or a fixed default for them, lightened until it is readable. */
export function getNameColor({ color, userName }: Pick<ChatMessage, 'color' | 'userName'>): string {
  const baseColor = color || selectDefaultColor(userName)
  const readableColor = readableColors.get(baseColor) ?? lightenUntilReadable(baseColor)
  if (readableColors.size >= MAX_CACHE_SIZE) readableColors.clear()
  readableColors.set(baseColor, readableColor)
  return readableColor
}

function selectDefaultColor(userName: string): string {
  const hash = [...userName].reduce((sum, character) => sum + character.charCodeAt(0), 0)
  return chatNameColors[hash % chatNameColors.length] ?? colors.inverse
}

function lightenUntilReadable(baseColor: string): string {
  const { h, s, l } = colord(baseColor).toHsl()
  let color = colord({ h, s, l: Math.max(l, MIN_LIGHTNESS_PCT) })
  while (color.contrast(colors.panel) < MIN_CONTRAST) color = color.lighten(LIGHTNESS_STEP)
  return color.toHex()
}
