import { createContext, use } from 'react'
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native'

type StyleMap = Record<string, ViewStyle | TextStyle | ImageStyle>

const UNITLESS_PROPERTIES = new Set([
  'aspectRatio',
  'flex',
  'flexGrow',
  'flexShrink',
  'opacity',
  'zIndex',
])

export const ScaleContext = createContext(1)

/** Returns the display's points for each unit of the 960x540 frame. */
export function useScale(): number {
  return use(ScaleContext)
}

/** Takes styles in frame units, and returns a hook that gives them scaled to the display. */
export function createStyles<const Styles extends StyleMap>(styles: Styles): () => Styles {
  const stylesByScale = new Map<number, Styles>()

  function getScaledStyles(scale: number): Styles {
    const scaledStyles =
      stylesByScale.get(scale) ??
      StyleSheet.create(mapValues(styles, (style) => scaleStyle(style, scale)))
    stylesByScale.set(scale, scaledStyles)
    return scaledStyles
  }

  return function useStyles() {
    return getScaledStyles(useScale())
  }
}

function scaleStyle(style: object, scale: number): object {
  return mapValues({ ...style }, (value: unknown, property) =>
    typeof value === 'number' && !UNITLESS_PROPERTIES.has(property) ? value * scale : value,
  )
}

function mapValues<Value, Source extends Record<string, Value>>(
  source: Source & Record<string, Value>,
  transform: (value: Value, key: string) => unknown,
): Source {
  const entries = Object.entries<Value>(source).map(
    ([key, value]) => [key, transform(value, key)] as const,
  )
  return { ...source, ...Object.fromEntries(entries) }
}
