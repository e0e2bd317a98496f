import { configureHttpClient } from '@/api/client'
import { createPlaybackController } from '@/playback/createPlaybackController'
import type {
  PlaybackContent,
  PlaybackController,
  PlaybackOptions,
  PlaybackStatus,
} from '@/playback/types'
import { createTestServices } from './testServices'

export const STREAM: PlaybackContent = { kind: 'live', contentId: '1' }
export const VIDEO: PlaybackContent = { kind: 'vod', contentId: 'video-1', startPositionSec: 100 }

const openControllers: PlaybackController[] = []

afterEach(() => openControllers.splice(0).forEach((controller) => controller.release()))

export function advanceSeconds(durationSec: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationSec * 1000)
}

/** Creates a controller without a screen, and waits for what happens at once. */
export async function openPlayback(
  content: PlaybackContent,
  options?: Partial<PlaybackOptions>,
  services = createTestServices(),
) {
  configureHttpClient(services.network)
  const defaults = { quality: 'auto', maxHeight: null, lowLatency: false, muted: false }
  const controller = createPlaybackController(services.video, content, { ...defaults, ...options })
  openControllers.push(controller)
  const statuses: PlaybackStatus[] = []
  controller.store.subscribe(({ status }, previous) => {
    if (status !== previous.status) statuses.push(status)
  })
  await advanceSeconds(0)
  const player = services.video.getNativePlayer()
  return { controller, getState: controller.store.getState, statuses, player, api: services.api }
}
