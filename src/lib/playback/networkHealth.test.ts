import { classifyNetworkHealth } from './networkHealth'

it.each([
  [4.1, Infinity, 'good'],
  [4, Infinity, 'fair'],
  [1, Infinity, 'fair'],
  [0.9, Infinity, 'poor'],
  [20, 30, 'poor'],
  [2, 5, 'poor'],
  [20, 31, 'good'],
  [null, 5, 'poor'],
  [null, Infinity, null],
])('rates a buffer of %s s, %s s after a stall, as %s', (bufferSec, stallAgeSec, expected) => {
  expect(classifyNetworkHealth(bufferSec, stallAgeSec)).toBe(expected)
})
