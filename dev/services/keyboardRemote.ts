import { goBack } from '@/navigation/actions'
import type { Direction, RemoteKey, RemoteKeyEvent, RemoteService } from '@/services/remote/types'
import { moveFocus, rememberFocus } from './focusEngine'
import { scrollToFocus } from './focusScroll'
import { FocusGuide, ScrollSnapItem } from './focusViews'

const ARROW_KEYS: Record<string, Direction> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
}
const MEDIA_KEYS: Record<string, RemoteKey> = { p: 'playPause', ',': 'rewind', '.': 'fastForward' }

/**
 * Holds `element` down as a mouse would, because react-native-web detects no long press of a key.
 * Returns the function that releases it, which clicks it if it still has focus.
 */
function startPress(element: HTMLElement): () => void {
  let isDown = false
  function sendMouseDown() {
    isDown = true
    element.dispatchEvent(new MouseEvent('mousedown', { bubbles: true }))
  }
  // The scroll event of the last arrow key, which precedes the frame, would cancel the press.
  const frameId = requestAnimationFrame(sendMouseDown)

  return () => {
    cancelAnimationFrame(frameId)
    if (!isDown) sendMouseDown()
    document.body.dispatchEvent(new MouseEvent('mouseup', { bubbles: true }))
    if (element === document.activeElement) element.click()
  }
}

/** Stands in for the remote: arrows, Enter for OK, Escape for Back, and the `MEDIA_KEYS`. */
export function createKeyboardRemote(): RemoteService {
  const keyListeners = new Set<(event: RemoteKeyEvent) => void>()
  const backListeners = new Set<() => boolean>()
  const heldKeys = new Set<RemoteKey>()
  let endPress: (() => void) | undefined

  function emitKey(event: RemoteKeyEvent) {
    for (const listener of [...keyListeners]) listener(event)
  }

  function handleKeyDown(event: KeyboardEvent) {
    const direction = ARROW_KEYS[event.key]
    if (event.target instanceof HTMLInputElement && !direction) return
    if (direction || event.key === 'Enter' || event.key === 'Tab') event.preventDefault()

    if (direction) {
      moveFocus(direction)
      if (event.repeat && !heldKeys.has(direction)) {
        heldKeys.add(direction)
        emitKey({ key: direction, phase: 'holdStart' })
      }
    } else if (event.key === 'Enter') {
      event.stopPropagation()
      // A held OK must not also press the control that takes focus in the meantime.
      if (!event.repeat && event.target instanceof HTMLElement) endPress = startPress(event.target)
    }
  }

  function handleKeyUp(event: KeyboardEvent) {
    const key = ARROW_KEYS[event.key] ?? MEDIA_KEYS[event.key]
    if (event.key === 'Escape') {
      const isHandled = [...backListeners].reverse().some((listener) => listener())
      if (!isHandled) goBack()
    } else if (event.key === 'Enter') {
      endPress?.()
      endPress = undefined
    } else if (key && !(event.target instanceof HTMLInputElement)) {
      emitKey({ key, phase: heldKeys.delete(key) ? 'holdEnd' : 'press' })
    }
  }

  window.addEventListener('keydown', handleKeyDown, { capture: true })
  window.addEventListener('keyup', handleKeyUp, { capture: true })
  // On a TV, a tap outside any control leaves the focus where it is.
  window.addEventListener('mousedown', (event) => event.preventDefault())
  window.addEventListener('focusin', ({ target }) => {
    if (!(target instanceof HTMLElement)) return
    rememberFocus(target)
    scrollToFocus(target)
  })
  document.head.insertAdjacentHTML('beforeend', '<style>* { outline: none }</style>')

  return {
    FocusGuide,
    ScrollSnapItem,
    requestFocus(view) {
      if (view instanceof HTMLElement)
        HTMLElement.prototype.focus.call(view, { preventScroll: true })
    },
    subscribeToKeys(listener) {
      keyListeners.add(listener)
      return () => keyListeners.delete(listener)
    },
    subscribeToBack(listener) {
      backListeners.add(listener)
      return () => backListeners.delete(listener)
    },
    // A browser has no system screen that Back could leave to.
    setBackCaptured: () => undefined,
  }
}
