import { addEdgeDelayReading, estimateEdgeDelayMs } from './edgeDelay'

it.each([
  ['is unknown without a reading', [], null],
  ['averages over the phases of a segment', [3000, 4500, 4000, 3500], 3750],
  ['restarts when the delay of the stream changes', [3000, 4000, 12_000], 12_000],
  ['forgets old readings', [1000, ...Array<number>(8).fill(3000)], 3000],
])('the estimate %s', (_name, readingsMs: number[], expected) => {
  const actual = estimateEdgeDelayMs(readingsMs.reduce<number[]>(addEdgeDelayReading, []))

  expect(actual).toBe(expected)
})
