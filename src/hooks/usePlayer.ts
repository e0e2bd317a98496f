import { useEffect, useLayoutEffect, useState } from 'react'
import { useStore } from 'zustand'
import type { RouteParams } from '@/navigation/routes'
import { useServices } from '@/services/services'
import { createPlayerStore, type Player } from '@/stores/playerStore'

/** Plays the route's items until the component unmounts. */
export function usePlayer(params: RouteParams['Player'], isSuspended: boolean): Player {
  const { video } = useServices()
  const [store] = useState(() => createPlayerStore(video, params))
  const player = useStore(store)
  const { startPlayback, playbacks } = player

  useLayoutEffect(() => startPlayback(), [startPlayback])
  useEffect(() => {
    if (!isSuspended) return playbacks.forEach(({ controller }) => controller.resume())
    playbacks.forEach(({ controller }) => controller.suspend())
    store.getState().closeOverlay()
  }, [store, playbacks, isSuspended])
  return player
}
