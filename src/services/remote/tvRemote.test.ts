import { DeviceEventEmitter, TVEventControl } from 'react-native'
import { tvRemote } from './tvRemote'

function collectKeyEvents(eventType: string, eventKeyAction?: number) {
  const listener = jest.fn()
  const unsubscribe = tvRemote.subscribeToKeys(listener)
  DeviceEventEmitter.emit('onHWKeyEvent', { eventType, eventKeyAction })
  unsubscribe()
  return listener.mock.calls.flat()
}

it.each([
  ['an arrow’s release', 'left', 1, { key: 'left', phase: 'press' }],
  ['a Siri Remote swipe', 'swipeUp', undefined, { key: 'up', phase: 'press' }],
  ['a media key', 'playPause', 1, { key: 'playPause', phase: 'press' }],
  ['the start of a hold', 'longRight', 0, { key: 'right', phase: 'holdStart' }],
  ['the end of a hold', 'longRight', 1, { key: 'right', phase: 'holdEnd' }],
])('reports %s', (_description, eventType, eventKeyAction, expected) => {
  expect(collectKeyEvents(eventType, eventKeyAction)).toEqual([expected])
})

it.each([
  ['an arrow going down', 'left', 0],
  ['OK, which the focused control receives', 'select', 1],
  ['a focus change', 'focus', -1],
])('ignores %s', (_description, eventType, eventKeyAction) => {
  expect(collectKeyEvents(eventType, eventKeyAction)).toEqual([])
})

it.each([
  [true, 'enableTVMenuKey'],
  [false, 'disableTVMenuKey'],
] as const)('setBackCaptured(%s) calls %s', (isCaptured, method) => {
  const nativeMethod = jest.spyOn(TVEventControl, method).mockImplementation()

  tvRemote.setBackCaptured(isCaptured)

  expect(nativeMethod).toHaveBeenCalledTimes(1)
})

describe('requestFocus on Android', () => {
  it('focuses a mounted view at once', () => {
    const view = { requestTVFocus: jest.fn() }

    tvRemote.requestFocus(view, false)

    expect(view.requestTVFocus).toHaveBeenCalledTimes(1)
  })

  it('focuses a view whose mount is pending in a later frame', () => {
    const view = { requestTVFocus: jest.fn() }
    tvRemote.requestFocus(view, true)
    expect(view.requestTVFocus).not.toHaveBeenCalled()

    jest.runAllTimers()

    expect(view.requestTVFocus).toHaveBeenCalledTimes(1)
  })

  it('drops a deferred request when a newer one arrives', () => {
    const view = { requestTVFocus: jest.fn() }
    tvRemote.requestFocus(view, true)

    tvRemote.requestFocus({ requestTVFocus: jest.fn() }, false)
    jest.runAllTimers()

    expect(view.requestTVFocus).not.toHaveBeenCalled()
  })
})
