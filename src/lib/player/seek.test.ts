import { getHeldSeekStepSec } from './seek'

it.each([
  ['starts at 10 s', 0, 18_000, 10],
  ['doubles after a second', 5, 18_000, 20],
  ['stops growing at a fiftieth of the video', 100, 18_000, 360],
  ['stays at 10 s in a clip', 100, 30, 10],
])('the step of a held key %s', (_name, stepIndex, durationSec, expectedSec) => {
  expect(getHeldSeekStepSec(stepIndex, durationSec)).toBe(expectedSec)
})
