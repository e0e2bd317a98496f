import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import type { FocusableView } from '@/services/remote/types'

export type Element = ReturnType<typeof screen.getByRole>

// Jest has no focus engine, so these helpers send the focus and blur events that a TV would.
let focusedElement: Element | null = null

function isMounted(element: Element): boolean {
  return screen.UNSAFE_root.findAll((node) => node === element).length > 0
}

function bubbleEvent(target: Element, handlerName: 'onFocus' | 'onBlur'): void {
  for (let node: Element | null = target; node; node = node.parent) {
    if (typeof node.type === 'string') node.props[handlerName]?.({})
  }
}

function sendFocusEvents(element: Element): void {
  if (element === focusedElement) return
  if (focusedElement && isMounted(focusedElement)) bubbleEvent(focusedElement, 'onBlur')
  focusedElement = element
  bubbleEvent(element, 'onFocus')
}

/** The test implementation of `RemoteService.requestFocus`. */
export function focusView(view: FocusableView): void {
  const [component] = screen.UNSAFE_root.findAll((node) => node.instance === view)
  const [element] = component?.children ?? []
  if (typeof element === 'object') sendFocusEvents(element)
}

/** Returns the accessibility label of the focused control, or null when nothing has focus. */
export function getFocusedLabel(): string | null {
  return focusedElement && isMounted(focusedElement)
    ? focusedElement.props.accessibilityLabel
    : null
}

/** Runs `action`, then the requests, renders and focus changes that it causes at once. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => void (await action()))
  await advanceTime(0)
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Moves focus to `element`, as arrow keys would. */
export function moveFocusTo(element: Element): Promise<void> {
  return runAction(() => sendFocusEvents(element))
}

/** Presses OK on `element`, by default the focused one. */
export function pressOk(element = focusedElement): Promise<void> {
  return sendPress('press', element)
}

export function holdOk(element = focusedElement): Promise<void> {
  return sendPress('longPress', element)
}

async function sendPress(eventName: string, element: Element | null): Promise<void> {
  if (!element) throw new Error(`cannot send ${eventName}: nothing has focus`)
  await moveFocusTo(element)
  await runAction(() => fireEvent(element, eventName))
}

/** Sends a native key event, such as `left` or `longRight`. It moves no focus. */
export function pressKey(eventType: string, action: 'down' | 'up' = 'up'): Promise<void> {
  const eventKeyAction = action === 'down' ? 0 : 1
  return runAction(() => DeviceEventEmitter.emit('onHWKeyEvent', { eventType, eventKeyAction }))
}

export function pressBack(): Promise<void> {
  return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'))
}
