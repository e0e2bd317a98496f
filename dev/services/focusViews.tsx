import { View } from 'react-native'
import type { FocusGuideProps, ScrollSnapItemProps } from '@/services/remote/types'

// react-native-web turns `dataSet` into the data attributes that focusEngine and focusScroll read.

export function FocusGuide({
  autoFocus,
  focusable,
  trapFocusUp,
  trapFocusDown,
  trapFocusLeft,
  trapFocusRight,
  ...viewProps
}: FocusGuideProps) {
  const traps = [
    trapFocusUp && 'up',
    trapFocusDown && 'down',
    trapFocusLeft && 'left',
    trapFocusRight && 'right',
  ]
  const dataSet = {
    guide: autoFocus ? '' : undefined,
    blocked: focusable === false ? '' : undefined,
    trap: traps.filter(Boolean).join(' '),
  }
  return <View {...viewProps} {...{ dataSet }} />
}

export function ScrollSnapItem({ offset, ...viewProps }: ScrollSnapItemProps) {
  const dataSet = { snapOffset: offset }
  return <View {...viewProps} {...{ dataSet }} />
}
