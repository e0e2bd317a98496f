import { useLayoutEffect, useState, type ReactNode } from 'react'
import { FocusTrackerContext } from '@/hooks/useFocusTracker'
import { FocusTracker } from '@/lib/FocusTracker'
import { fill } from '@/tokens/theme'
import { FocusGroup } from './FocusGroup'

const ALL_DIRECTIONS = ['up', 'down', 'left', 'right'] as const

type Props = { isActive: boolean; children: ReactNode }

/** The root of a screen or layer. It holds focus while it is active, and refuses it otherwise. */
export function FocusScope({ isActive, children }: Props) {
  const [tracker] = useState(() => new FocusTracker())
  useLayoutEffect(() => {
    tracker.setActive(isActive)
    return () => tracker.setActive(false)
  }, [tracker, isActive])

  return (
    <FocusGroup trap={ALL_DIRECTIONS} focusable={isActive} aria-hidden={!isActive} style={fill}>
      <FocusTrackerContext value={tracker}>{children}</FocusTrackerContext>
    </FocusGroup>
  )
}
