import { createContext, useId } from 'react'
import type { ViewProps } from 'react-native'
import type { Direction } from '@/services/remote/types'
import { useServices } from '@/services/services'

export const FocusGroupIdContext = createContext('')

type Props = ViewProps & {
  /** The directions in which arrows cannot leave the group. */
  trap?: readonly Direction[]
}

/** A row or column of focusable views that remembers which of them had focus. */
export function FocusGroup({ trap = [], children, ...viewProps }: Props) {
  const { FocusGuide } = useServices().remote
  return (
    <FocusGuide
      {...viewProps}
      autoFocus
      trapFocusUp={trap.includes('up')}
      trapFocusDown={trap.includes('down')}
      trapFocusLeft={trap.includes('left')}
      trapFocusRight={trap.includes('right')}
    >
      <FocusGroupIdContext value={useId()}>{children}</FocusGroupIdContext>
    </FocusGuide>
  )
}
