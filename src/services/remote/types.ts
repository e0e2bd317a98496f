import type { ComponentType } from 'react'
import type { View, ViewProps } from 'react-native'

export type Direction = 'up' | 'down' | 'left' | 'right'

/** OK is absent: it reaches the focused `Focusable` as a press. */
export type RemoteKey = Direction | 'playPause' | 'play' | 'pause' | 'rewind' | 'fastForward'

/**
 * A press arrives on key release, after focus has moved. A held arrow gives `holdStart` and
 * `holdEnd` instead, with no repeats between them.
 */
export type RemoteKeyEvent = { key: RemoteKey; phase: 'press' | 'holdStart' | 'holdEnd' }

export type FocusableView = Pick<View, 'requestTVFocus'>

export type FocusGuideProps = ViewProps & {
  /** Focus that enters the guide goes to the descendant that had it last, else to the first. */
  autoFocus?: boolean
  trapFocusUp?: boolean
  trapFocusDown?: boolean
  trapFocusLeft?: boolean
  trapFocusRight?: boolean
}

export type ScrollSnapItemProps = Pick<ViewProps, 'children' | 'style'> & {
  /** Where the item's leading edge lands in its scroll view while it holds focus, in points. */
  offset: number
}

/** The remote control and the platform's focus engine. */
export type RemoteService = {
  FocusGuide: ComponentType<FocusGuideProps>
  ScrollSnapItem: ComponentType<ScrollSnapItemProps>
  /** `isMountPending` is true when the current render created or unblocked `view`. */
  requestFocus: (view: FocusableView, isMountPending: boolean) => void
  subscribeToKeys: (listener: (event: RemoteKeyEvent) => void) => () => void
  /** Listeners run newest first, until one returns true. */
  subscribeToBack: (listener: () => boolean) => () => void
  /** On tvOS, Back leaves the app only while it is not captured. */
  setBackCaptured: (isCaptured: boolean) => void
}
