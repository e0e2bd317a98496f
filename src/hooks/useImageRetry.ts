import { useEffect, useState } from 'react'

const RETRY_DELAY_MS = 15_000

/** `hasFailed` turns false again after a delay, so that the caller mounts its image anew. */
export function useImageRetry(): { hasFailed: boolean; onError: () => void } {
  const [hasFailed, setHasFailed] = useState(false)
  useEffect(() => {
    if (!hasFailed) return
    const timer = setTimeout(() => setHasFailed(false), RETRY_DELAY_MS)
    return () => clearTimeout(timer)
  }, [hasFailed])
  return { hasFailed, onError: () => setHasFailed(true) }
}
