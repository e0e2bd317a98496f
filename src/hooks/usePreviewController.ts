import { useEffect, useState } from 'react'
import { getMaxHeight, MAIN_SLOT_INDEX } from '@/lib/player/session'
import { navigationRef } from '@/navigation/actions'
import { createPlaybackController } from '@/playback/createPlaybackController'
import type { PlaybackController, PlaybackState } from '@/playback/types'
import { useServices } from '@/services/services'
import type { VideoService } from '@/services/video/types'
import { registerPreview, releasePreview } from '@/stores/previewStore'
import { useSettings } from '@/stores/settingsStore'

const START_DELAY_MS = 1000
/** A playing video keeps the TV awake, so an unattended Home must stop by itself. */
const MAX_DURATION_SEC = 300
const HANDOVER_TIMEOUT_MS = 1000

function startPreview(video: VideoService, channelId: string): PlaybackController {
  // The Player's own options give the same URL, so that it needs no reload.
  const { defaultQuality, defaultMode, lowLatency } = useSettings.getState()
  const maxHeight = getMaxHeight(defaultMode, MAIN_SLOT_INDEX)
  const controller = createPlaybackController(
    video,
    { kind: 'live', contentId: channelId },
    { quality: defaultQuality, maxHeight, lowLatency, muted: true },
  )
  registerPreview(controller)
  return controller
}

function stopPreview(controller: PlaybackController): void {
  // Home is hidden before the Player's effects take the controller.
  if (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Player') {
    setTimeout(() => releasePreview(controller), HANDOVER_TIMEOUT_MS)
  } else {
    releasePreview(controller)
  }
}

function shouldStopPreview({ status, playedSec }: PlaybackState): boolean {
  return status === 'failed' || status === 'ended' || playedSec >= MAX_DURATION_SEC
}

/** Plays the channel, muted, from a second after mounting. Null before that, and after a failure. */
export function usePreviewController(channelId: string): PlaybackController | null {
  const { video } = useServices()
  const [controller, setController] = useState<PlaybackController | null>(null)
  const [hasStopped, setHasStopped] = useState(false)

  useEffect(() => {
    if (hasStopped) return
    let cleanUp = () => clearTimeout(timer)
    const timer = setTimeout(() => {
      const preview = startPreview(video, channelId)
      const unsubscribe = preview.store.subscribe((state) => {
        if (shouldStopPreview(state)) setHasStopped(true)
      })
      setController(preview)
      cleanUp = () => {
        unsubscribe()
        stopPreview(preview)
      }
    }, START_DELAY_MS)
    return () => cleanUp()
  }, [video, channelId, hasStopped])

  return hasStopped ? null : controller
}
