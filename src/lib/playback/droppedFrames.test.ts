import { addFrameSample, hasSustainedFrameDrops } from './droppedFrames'

const FRAME_RATE = 60

function repeatCount(droppedCount: number, durationSec: number): number[] {
  return Array<number>(durationSec).fill(droppedCount)
}

it.each([
  ['above 10 % for 10 s', repeatCount(7, 10), true],
  ['above 10 % for 9 s', repeatCount(7, 9), false],
  ['at exactly 10 %', repeatCount(6, 20), false],
  ['in one burst', [...repeatCount(0, 8), 60, 60], false],
  ['with a good second between', [...repeatCount(30, 6), 0, ...repeatCount(30, 6)], false],
  ['across a restart of the counter', [...repeatCount(7, 9), -63, 7], false],
])('judges whether drops %s are sustained', (_name, droppedCountsPerSec, expected) => {
  const frameWindow = droppedCountsPerSec.reduce(
    (previous, count) => {
      const { timeMs, droppedFrameCount } = previous.latestSample
      const sample = { timeMs: timeMs + 1000, droppedFrameCount: droppedFrameCount + count }
      return addFrameSample(previous, sample, FRAME_RATE)
    },
    addFrameSample(null, { timeMs: 0, droppedFrameCount: 0 }, FRAME_RATE),
  )

  expect(hasSustainedFrameDrops(frameWindow)).toBe(expected)
})
