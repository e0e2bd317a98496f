import { useReducedMotion } from 'react-native-reanimated'

/** Returns the animation or transition `style`, or nothing when the viewer has reduced motion. */
export function useMotion<Style>(style: Style): Style | undefined {
  return useReducedMotion() ? undefined : style
}
