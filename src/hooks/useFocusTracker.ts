import { createContext, use } from 'react'
import type { FocusTracker } from '@/lib/FocusTracker'

export const FocusTrackerContext = createContext<FocusTracker | null>(null)

/** Returns the tracker of the enclosing screen or layer. */
export function useFocusTracker(): FocusTracker {
  const tracker = use(FocusTrackerContext)
  if (!tracker) throw new Error('useFocusTracker was called outside a Screen or Layer')
  return tracker
}
