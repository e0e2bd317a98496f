import { createContext, use, useId, useLayoutEffect, useRef, useState, type RefObject } from 'react'
import type { View } from 'react-native'
import type { FocusPriority, RowPosition } from '@/lib/FocusTracker'
import { useServices } from '@/services/services'
import { useFocusTracker } from './useFocusTracker'

export const RowPositionContext = createContext<RowPosition | undefined>(undefined)

type Options = { priority?: FocusPriority; groupId: string; listIndex?: number }

type FocusTargetState = {
  viewRef: RefObject<View | null>
  isFocused: boolean
  /** Takes the platform's focus and blur events. */
  recordFocusChange: (isFocused: boolean) => void
  requestFocus: () => void
}

/** Registers a view with the focus tracker of its screen or layer. */
export function useFocusTarget({ priority, groupId, listIndex }: Options): FocusTargetState {
  const id = useId()
  const { remote } = useServices()
  const tracker = useFocusTracker()
  const rowPosition = use(RowPositionContext)
  const viewRef = useRef<View>(null)
  const [isFocused, setIsFocused] = useState(false)

  useLayoutEffect(() => {
    tracker.setTarget(id, {
      priority,
      groupId,
      listIndex,
      rowPosition,
      requestFocus(isMountPending) {
        if (viewRef.current) remote.requestFocus(viewRef.current, isMountPending)
        // The platform sends no event for a view that already has focus.
        if (isFocused) tracker.recordFocus(id)
      },
    })
  }, [tracker, remote, id, priority, groupId, listIndex, rowPosition, isFocused])
  useLayoutEffect(() => () => tracker.removeTarget(id), [tracker, id])

  return {
    viewRef,
    isFocused,
    recordFocusChange(hasFocus) {
      if (hasFocus) tracker.recordFocus(id)
      setIsFocused(hasFocus)
    },
    requestFocus: () => tracker.focusTarget(id),
  }
}
