import { useEffect, useLayoutEffect, useState } from 'react'
import type { HomeTab } from '@/navigation/routes'
import { useServices } from '@/services/services'
import { useDebouncedValue } from './useDebouncedValue'
import { useFocusTracker } from './useFocusTracker'

// Between two menu items, blur and focus arrive as separate events.
const COLLAPSE_DELAY_MS = 30

type MenuFocus = {
  hasFocus: boolean
  isExpanded: boolean
  focusHandlers: { onFocus: () => void; onBlur: () => void }
  focusContent: () => void
}

/**
 * The side menu expands when the viewer moves into it. It stays collapsed while it only holds
 * focus for a tab that is loading.
 */
export function useMenuFocus(selectedTab: HomeTab): MenuFocus {
  const { remote } = useServices()
  const tracker = useFocusTracker()
  const [focus, setFocus] = useState<{ tab: HomeTab; isProvisional: boolean } | null>(null)
  const hasFocus = focus !== null
  const isInUse = focus?.tab === selectedTab && !focus.isProvisional
  const wasInUse = useDebouncedValue(isInUse, COLLAPSE_DELAY_MS)

  useLayoutEffect(() => tracker.releaseFocus(), [tracker, selectedTab])
  useEffect(() => remote.setBackCaptured(!hasFocus), [remote, hasFocus])

  return {
    hasFocus,
    isExpanded: isInUse || wasInUse,
    focusHandlers: {
      onFocus: () => setFocus({ tab: selectedTab, isProvisional: tracker.isProvisional }),
      onBlur: () => setFocus(null),
    },
    focusContent: () => tracker.restoreFocus(),
  }
}
