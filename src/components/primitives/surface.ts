import { createContext, use } from 'react'
import { textColors, type Surface, type Tone } from '@/tokens/theme'

/** The surface behind the enclosed content. A focused control and a dialog invert it. */
export const SurfaceContext = createContext<Surface>('dark')

export function useToneColor(tone: Tone): string {
  return textColors[use(SurfaceContext)][tone]
}
