import {
  BackHandler,
  TVEventControl,
  TVEventHandler,
  TVFocusGuideView,
  View,
  type HWEvent,
} from 'react-native'
import type { RemoteKey, RemoteKeyEvent, RemoteService, ScrollSnapItemProps } from './types'

const KEY_DOWN = 0
const KEY_UP = 1

const PRESSED_KEYS: Record<string, RemoteKey> = {
  up: 'up',
  down: 'down',
  left: 'left',
  right: 'right',
  swipeUp: 'up',
  swipeDown: 'down',
  swipeLeft: 'left',
  swipeRight: 'right',
  playPause: 'playPause',
  play: 'play',
  pause: 'pause',
  rewind: 'rewind',
  fastForward: 'fastForward',
}

const HELD_KEYS: Record<string, RemoteKey> = {
  longUp: 'up',
  longDown: 'down',
  longLeft: 'left',
  longRight: 'right',
}

function parseKeyEvent({ eventType, eventKeyAction }: HWEvent): RemoteKeyEvent | null {
  const pressedKey = PRESSED_KEYS[eventType]
  const heldKey = HELD_KEYS[eventType]
  if (pressedKey && eventKeyAction !== KEY_DOWN) return { key: pressedKey, phase: 'press' }
  if (heldKey && eventKeyAction === KEY_DOWN) return { key: heldKey, phase: 'holdStart' }
  if (heldKey && eventKeyAction === KEY_UP) return { key: heldKey, phase: 'holdEnd' }
  return null
}

function ScrollSnapItem({ offset, ...viewProps }: ScrollSnapItemProps) {
  // View flattening does not count scrollSnapOffset as a reason to keep a view.
  return <View {...viewProps} scrollSnapOffset={Math.round(offset)} collapsable={false} />
}

export const tvRemote: RemoteService = {
  FocusGuide: TVFocusGuideView,
  ScrollSnapItem,
  requestFocus: (view) => view.requestTVFocus(),
  subscribeToKeys(listener) {
    const subscription = TVEventHandler.addListener((nativeEvent) => {
      const event = parseKeyEvent(nativeEvent)
      if (event) listener(event)
    })
    return () => subscription?.remove()
  },
  subscribeToBack(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener)
    return () => subscription.remove()
  },
  setBackCaptured(isCaptured) {
    if (isCaptured) TVEventControl.enableTVMenuKey()
    else TVEventControl.disableTVMenuKey()
  },
}
