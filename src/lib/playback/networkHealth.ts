export type NetworkHealth = 'good' | 'fair' | 'poor'

const RECENT_STALL_SEC = 30
const MIN_FAIR_BUFFER_SEC = 1
const MAX_FAIR_BUFFER_SEC = 4

/** `stallAgeSec` is the time since the last stall, or Infinity without one. */
export function classifyNetworkHealth(
  bufferSec: number | null,
  stallAgeSec: number,
): NetworkHealth | null {
  if (stallAgeSec <= RECENT_STALL_SEC) return 'poor'
  if (bufferSec === null) return null
  if (bufferSec < MIN_FAIR_BUFFER_SEC) return 'poor'
  return bufferSec > MAX_FAIR_BUFFER_SEC ? 'good' : 'fair'
}
