const MAX_DROPPED_RATIO = 0.1
const SUSTAINED_DROP_MS = 10_000

type FrameSample = { timeMs: number; droppedFrameCount: number }

export type FrameWindow = {
  latestSample: FrameSample
  /** The last time at which the share of dropped frames was acceptable. */
  acceptableAtMs: number
}

/** AVPlayer counts no shown frames, so their number is derived from `frameRate`. */
export function addFrameSample(
  frameWindow: FrameWindow | null,
  sample: FrameSample,
  frameRate: number,
): FrameWindow {
  if (frameWindow) {
    const { latestSample, acceptableAtMs } = frameWindow
    const frameCount = (frameRate * (sample.timeMs - latestSample.timeMs)) / 1000
    const droppedCount = sample.droppedFrameCount - latestSample.droppedFrameCount
    if (droppedCount > frameCount * MAX_DROPPED_RATIO)
      return { latestSample: sample, acceptableAtMs }
  }
  return { latestSample: sample, acceptableAtMs: sample.timeMs }
}

export function hasSustainedFrameDrops({ latestSample, acceptableAtMs }: FrameWindow): boolean {
  return latestSample.timeMs - acceptableAtMs >= SUSTAINED_DROP_MS
}
