import {
  getLatencyTarget,
  hasReachedWindowEnd,
  planCatchUp,
  recordStall,
  shouldLeaveLowLatency,
} from './latency'

const target = getLatencyTarget(false)

it.each([
  ['does nothing within the tolerance', { edgeLatencySec: 6.9 }, 1, 0],
  ['speeds up outside the tolerance', { edgeLatencySec: 7.1 }, 1.1, 0],
  ['keeps speeding until the target', { edgeLatencySec: 6.2, currentRate: 1.1 }, 1.1, 0],
  ['stops speeding at the target', { edgeLatencySec: 5.9, currentRate: 1.1 }, 1, 0],
  ['slows down too near the edge', { edgeLatencySec: 4.5 }, 0.95, 0],
  ['seeks over a large excess', { edgeLatencySec: 12 }, 1, 6],
  ['does not seek past the buffer', { edgeLatencySec: 12, bufferSec: 3 }, 1.1, 0],
  ['does not drain a nearly empty buffer', { edgeLatencySec: 12, bufferSec: 0.5 }, 1, 0],
  ['seeks before the window is lost', { edgeLatencySec: 27, bufferSec: 0.5 }, 1, 21],
])('catch-up %s', (_name, input, rate, seekOffsetSec) => {
  const actual = planCatchUp({ bufferSec: 10, currentRate: 1, target, ...input })

  expect(actual).toEqual({ rate, seekOffsetSec })
})

it.each([
  [2, 15, false],
  [2, 7, true],
  [0.5, 6, false],
  [0.5, 26, true],
  [1, 26, false],
])('speed %d at %d s from the edge has reached an end: %s', (speed, latencySec, expected) => {
  expect(hasReachedWindowEnd(speed, latencySec, target)).toBe(expected)
})

it.each([
  [[0, 10, 20], false],
  [[0, 10, 20, 30], true],
  [[0, 60, 120, 180], false],
])('stalls at %j s end low latency: %s', (timesSec, expected) => {
  const stallTimesMs = timesSec.map((timeSec) => timeSec * 1000).reduce<number[]>(recordStall, [])

  expect(shouldLeaveLowLatency(stallTimesMs)).toBe(expected)
})
