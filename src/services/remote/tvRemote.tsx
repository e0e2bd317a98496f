import {
  BackHandler,
  Platform,
  TVEventControl,
  TVEventHandler,
  TVFocusGuideView,
  View,
  type GestureResponderEvent,
  type HWEvent,
} from 'react-native'
import type {
  FocusableView,
  FocusGuideProps,
  RemoteKey,
  RemoteKeyEvent,
  RemoteService,
  ScrollSnapItemProps,
} from './types'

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

// Android sends OK as a press and also as a click. Pressable drops the click only if `Platform.isTV`,
// so a remote on a phone, or on a box with the phone's system, would press every control twice.
const CLICK_FILTER = { onClickCapture: (event: GestureResponderEvent) => event.stopPropagation() }

function FocusGuide(props: FocusGuideProps) {
  return <TVFocusGuideView {...props} {...CLICK_FILTER} />
}

function ScrollSnapItem({ offset, ...viewProps }: ScrollSnapItemProps) {
  // View flattening does not count scrollSnapOffset as a reason to keep a view.
  return <View {...viewProps} scrollSnapOffset={Math.round(offset)} collapsable={false} />
}

let focusFrameId = 0

// Android runs a frame's view commands before its mount operations. A view that takes focus before
// it is mounted is not scrolled to, and under a blocked guide it reports focus but receives no keys.
function requestFocus(view: FocusableView, isMountPending: boolean): void {
  cancelAnimationFrame(focusFrameId)
  if (!isMountPending || Platform.OS !== 'android') return view.requestTVFocus()
  // The first frame can begin before the render's mount operations are queued.
  focusFrameId = requestAnimationFrame(() => {
    focusFrameId = requestAnimationFrame(() => view.requestTVFocus())
  })
}

export const tvRemote: RemoteService = {
  FocusGuide,
  ScrollSnapItem,
  requestFocus,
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
