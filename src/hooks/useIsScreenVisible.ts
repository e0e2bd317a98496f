import { createContext, use } from 'react'

export const ScreenVisibilityContext = createContext(true)

/** Returns false while another screen covers the enclosing one. */
export function useIsScreenVisible(): boolean {
  return use(ScreenVisibilityContext)
}
