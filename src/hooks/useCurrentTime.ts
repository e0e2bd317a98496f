import { useEffect, useState } from 'react'

/** Returns the time in milliseconds, updated at each multiple of `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [time, setTime] = useState(Date.now)
  useEffect(() => {
    const timer = setTimeout(() => setTime(Date.now()), intervalMs - (time % intervalMs))
    return () => clearTimeout(timer)
  }, [time, intervalMs])
  return time
}
