import { useEffect, useEffectEvent, useState } from 'react'
import type { Direction } from '@/services/remote/types'
import { useFocusTracker } from './useFocusTracker'
import { useRemoteKeys } from './useRemote'

/** Calls `onArrow` for a press of one of `arrows`, and every `intervalMs` while it is held. */
export function useRepeatingArrows<Arrow extends Direction>(
  arrows: readonly Arrow[],
  intervalMs: number,
  onArrow: (arrow: Arrow) => void,
): void {
  const tracker = useFocusTracker()
  const [heldArrow, setHeldArrow] = useState<Arrow>()

  useRemoteKeys(({ key, phase }) => {
    const arrow = arrows.find((candidate) => candidate === key)
    if (arrow && phase !== 'holdEnd') onArrow(arrow)
    setHeldArrow(phase === 'holdStart' ? arrow : undefined)
  })

  const repeatArrow = useEffectEvent((arrow: Arrow) => {
    // A layer that opens during the hold takes its release event.
    if (tracker.isActive && arrows.includes(arrow)) onArrow(arrow)
    else setHeldArrow(undefined)
  })
  useEffect(() => {
    if (!heldArrow) return
    const timer = setInterval(() => repeatArrow(heldArrow), intervalMs)
    return () => clearInterval(timer)
  }, [heldArrow, intervalMs])
}
