export const SEEK_STEP_SEC = 10
export const HELD_SEEK_INTERVAL_MS = 200

const STEPS_PER_DOUBLING = 5
/** Crossing a whole video takes at least this many steps, so that the viewer can stop in time. */
const MIN_STEP_COUNT = 50

/** Returns the length of step `stepIndex` of a held key, which doubles every second. */
export function getHeldSeekStepSec(stepIndex: number, durationSec: number): number {
  const stepSec = SEEK_STEP_SEC * 2 ** Math.floor(stepIndex / STEPS_PER_DOUBLING)
  return Math.min(stepSec, Math.max(SEEK_STEP_SEC, durationSec / MIN_STEP_COUNT))
}

export function clampPosition(positionSec: number, durationSec: number): number {
  return Math.max(0, Math.min(positionSec, durationSec))
}
