import { useEffect, useEffectEvent } from 'react'
import { isStopped } from '@/playback/status'
import type { PlaybackController } from '@/playback/types'
import type { RemoteKeyEvent } from '@/services/remote/types'
import { useServices } from '@/services/services'
import { useIsScreenVisible } from './useIsScreenVisible'

/** Handles Play and Pause, also under a sheet. In a live stream, Fast-forward goes to the edge. */
export function useMediaKeys(controller: PlaybackController): void {
  const { remote } = useServices()
  const isVisible = useIsScreenVisible()
  const handleKey = useEffectEvent(({ key }: RemoteKeyEvent) => {
    const toggleKey = isStopped(controller.store.getState()) ? 'play' : 'pause'
    const command = key === 'playPause' ? toggleKey : key
    if (command === 'play') controller.play()
    if (command === 'pause') controller.pause()
    if (command === 'fastForward') controller.goLive()
  })
  useEffect(() => (isVisible ? remote.subscribeToKeys(handleKey) : undefined), [remote, isVisible])
}
