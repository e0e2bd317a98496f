/** The length of a live stream that Twitch keeps. */
export const LIVE_WINDOW_SEC = 30
/** The margin keeps a player off the segment that expires next. */
const MAX_EDGE_LATENCY_SEC = LIVE_WINDOW_SEC - 4
/** A larger excess would take over half a minute to remove by rate. */
const MAX_EXCESS_WITHOUT_SEEK_SEC = 3
const MIN_CATCH_UP_BUFFER_SEC = 1
const CATCH_UP_RATE = 1.1
const SLOW_DOWN_RATE = 0.95

const FALLBACK_STALL_COUNT = 4
const FALLBACK_WINDOW_MS = 120_000

type LatencyTarget = { latencySec: number; toleranceSec: number }

export function getLatencyTarget(lowLatency: boolean): LatencyTarget {
  return lowLatency ? { latencySec: 2, toleranceSec: 0.5 } : { latencySec: 6, toleranceSec: 1 }
}

export function isInLiveWindow(edgeLatencySec: number): boolean {
  return edgeLatencySec < MAX_EDGE_LATENCY_SEC
}

type CatchUpInput = {
  edgeLatencySec: number
  bufferSec: number
  currentRate: number
  target: LatencyTarget
}

/**
 * A correction starts outside the tolerance and runs until the target. It uses only buffered
 * video, because chasing the edge on a slow network would cause the next stall.
 */
export function planCatchUp(input: CatchUpInput): { rate: number; seekOffsetSec: number } {
  const { edgeLatencySec, bufferSec, currentRate, target } = input
  const excessSec = edgeLatencySec - target.latencySec
  const canSeek = bufferSec > excessSec || !isInLiveWindow(edgeLatencySec)
  if (excessSec > MAX_EXCESS_WITHOUT_SEEK_SEC && canSeek) {
    return { rate: 1, seekOffsetSec: excessSec }
  }
  const isBehind = excessSec > (currentRate > 1 ? 0 : target.toleranceSec)
  if (isBehind && bufferSec >= MIN_CATCH_UP_BUFFER_SEC) {
    return { rate: CATCH_UP_RATE, seekOffsetSec: 0 }
  }
  const isAhead = -excessSec > (currentRate < 1 ? 0 : target.toleranceSec)
  return { rate: isAhead ? SLOW_DOWN_RATE : 1, seekOffsetSec: 0 }
}

/** Whether a chosen speed has carried a live stream to either end of its window. */
export function hasReachedWindowEnd(
  speed: number,
  edgeLatencySec: number,
  target: LatencyTarget,
): boolean {
  if (speed > 1) return edgeLatencySec <= target.latencySec + target.toleranceSec
  return speed < 1 && !isInLiveWindow(edgeLatencySec)
}

/** Appends `nowMs`, and drops the stalls that are too old for `shouldLeaveLowLatency`. */
export function recordStall(stallTimesMs: readonly number[], nowMs: number): number[] {
  return [...stallTimesMs.filter((timeMs) => nowMs - timeMs < FALLBACK_WINDOW_MS), nowMs]
}

export function shouldLeaveLowLatency(stallTimesMs: readonly number[]): boolean {
  return stallTimesMs.length >= FALLBACK_STALL_COUNT
}
