/** Formats seconds as 0:45 or 5:12:40. */
export function formatDuration(totalSec: number): string {
  const wholeSec = Math.max(0, Math.floor(totalSec))
  const hours = Math.floor(wholeSec / 3600)
  const minutes = Math.floor(wholeSec / 60) % 60
  const seconds = String(wholeSec % 60).padStart(2, '0')
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`
}

/** Joins the parts that are not empty with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ')
}
