import { createContext, use, useId, useImperativeHandle, type Ref } from 'react'
import type { ViewProps } from 'react-native'
import { FocusTrackerContext } from '@/hooks/useFocusTracker'
import type { Direction } from '@/services/remote/types'
import { useServices } from '@/services/services'
import type { FocusHandle } from './Focusable'

/** A group's id starts with the id of the group around it. */
export const FocusGroupIdContext = createContext('')

type Props = ViewProps & {
  /** Its `requestFocus` focuses the group's first control. */
  ref?: Ref<FocusHandle>
  /** The directions in which arrows cannot leave the group. */
  trap?: readonly Direction[]
}

/** A row or column of focusable views that remembers which of them had focus. */
export function FocusGroup({ ref, trap = [], children, ...viewProps }: Props) {
  const { FocusGuide } = useServices().remote
  const tracker = use(FocusTrackerContext)
  const groupId = `${use(FocusGroupIdContext)}${useId()}/`
  useImperativeHandle(ref, () => ({ requestFocus: () => tracker?.focusGroup(groupId) }))
  return (
    <FocusGuide
      {...viewProps}
      autoFocus
      trapFocusUp={trap.includes('up')}
      trapFocusDown={trap.includes('down')}
      trapFocusLeft={trap.includes('left')}
      trapFocusRight={trap.includes('right')}
    >
      <FocusGroupIdContext value={groupId}>{children}</FocusGroupIdContext>
    </FocusGuide>
  )
}
