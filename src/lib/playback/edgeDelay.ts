const MAX_READING_COUNT = 8
/** More than a segment's step can explain, so the stream's own delay has changed. */
const MAX_DEVIATION_MS = 3000

/**
 * The edge delay is the server's clock minus the time of the live edge. The edge advances one
 * segment at a time, so a single reading can be a second off, and the estimate is their mean.
 */
export function estimateEdgeDelayMs(readingsMs: readonly number[]): number | null {
  if (readingsMs.length === 0) return null
  return readingsMs.reduce((sumMs, readingMs) => sumMs + readingMs) / readingsMs.length
}

export function addEdgeDelayReading(readingsMs: readonly number[], readingMs: number): number[] {
  const deviationMs = Math.abs(readingMs - (estimateEdgeDelayMs(readingsMs) ?? readingMs))
  if (deviationMs > MAX_DEVIATION_MS) return [readingMs]
  return [...readingsMs, readingMs].slice(-MAX_READING_COUNT)
}
