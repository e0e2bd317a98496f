import { useEffect, useState } from 'react'
import {
  clampPosition,
  getHeldSeekStepSec,
  HELD_SEEK_INTERVAL_MS,
  SEEK_STEP_SEC,
} from '@/lib/player/seek'
import type { PlaybackController } from '@/playback/types'
import type { RemoteKey } from '@/services/remote/types'
import { useFocusTracker } from './useFocusTracker'
import { useRemoteKeys } from './useRemote'

type KeyDirections = Partial<Record<RemoteKey, 1 | -1>>

const MEDIA_KEY_DIRECTIONS: KeyDirections = { rewind: -1, fastForward: 1 }
const ALL_KEY_DIRECTIONS: KeyDirections = { ...MEDIA_KEY_DIRECTIONS, left: -1, right: 1 }

type Options = { acceptsArrows: boolean; onSeek?: () => void }
type HeldSeek = { direction: 1 | -1; stepIndex: number; targetSec: number }

/**
 * Seeks a video or clip by remote. A held arrow moves only the returned target position, and the
 * player seeks once, on release. Returns null while no arrow is held.
 */
export function useSeekKeys(
  controller: PlaybackController,
  { acceptsArrows, onSeek }: Options,
): number | null {
  const tracker = useFocusTracker()
  const [heldSeek, setHeldSeek] = useState<HeldSeek | null>(null)

  useRemoteKeys(({ key, phase }) => {
    const direction = (acceptsArrows ? ALL_KEY_DIRECTIONS : MEDIA_KEY_DIRECTIONS)[key]
    if (!direction) return
    const targetSec = controller.store.getState().positionSec + direction * SEEK_STEP_SEC
    if (phase === 'press') controller.seekTo(targetSec)
    if (phase === 'holdEnd' && heldSeek) controller.seekTo(heldSeek.targetSec)
    setHeldSeek(phase === 'holdStart' ? { direction, stepIndex: 1, targetSec } : null)
    onSeek?.()
  })

  const isHeld = heldSeek !== null
  useEffect(() => {
    if (!isHeld) return
    const timer = setInterval(() => {
      const durationSec = controller.store.getState().durationSec ?? Infinity
      // A layer that opens during the hold takes its release event.
      setHeldSeek((seek) => (seek && tracker.isActive ? advanceSeek(seek, durationSec) : null))
    }, HELD_SEEK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [isHeld, controller, tracker])

  return heldSeek?.targetSec ?? null
}

function advanceSeek({ direction, stepIndex, targetSec }: HeldSeek, durationSec: number): HeldSeek {
  const offsetSec = direction * getHeldSeekStepSec(stepIndex, durationSec)
  return {
    direction,
    stepIndex: stepIndex + 1,
    targetSec: clampPosition(targetSec + offsetSec, durationSec),
  }
}
