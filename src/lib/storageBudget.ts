export const BYTES_PER_MB = 1_000_000
export const IMAGE_BUDGET_BYTES = 20 * BYTES_PER_MB
export const DATA_BUDGET_BYTES = 10 * BYTES_PER_MB

// Eviction goes below the budget, so that the next few writes do not exceed it again.
const EVICTION_TARGET_RATIO = 0.8

export type CacheEntry = {
  /** A file's URI or a storage key. */
  id: string
  sizeBytes: number
  /** In milliseconds since the epoch. */
  modifiedAt: number
}

export function sumSizes(entries: readonly { sizeBytes: number }[]): number {
  return entries.reduce((totalBytes, entry) => totalBytes + entry.sizeBytes, 0)
}

/**
 * Returns the entries to delete, oldest first, when `usedBytes` exceeds `budgetBytes`.
 * `usedBytes` may include data that is not among `entries` and so is never deleted.
 */
export function selectEvictions(
  entries: readonly CacheEntry[],
  usedBytes: number,
  budgetBytes: number,
): CacheEntry[] {
  if (usedBytes <= budgetBytes) return []
  const evictions: CacheEntry[] = []
  let excessBytes = usedBytes - budgetBytes * EVICTION_TARGET_RATIO
  for (const entry of [...entries].sort((first, second) => first.modifiedAt - second.modifiedAt)) {
    if (excessBytes <= 0) break
    evictions.push(entry)
    excessBytes -= entry.sizeBytes
  }
  return evictions
}
