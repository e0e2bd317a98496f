import type { MediaItem } from '@/lib/catalogItem'
import type { PlaybackController } from '@/playback/types'

/** The one preview. This module releases it, unless the Player takes it first. */
let previewController: PlaybackController | null = null

export function registerPreview(controller: PlaybackController): void {
  previewController?.release()
  previewController = controller
}

/** Does nothing once the Player has taken `controller`. */
export function releasePreview(controller: PlaybackController): void {
  if (controller !== previewController) return
  previewController = null
  controller.release()
}

/**
 * Returns the running preview of `item`, still muted, which the caller must then release. The
 * preview of another stream is released at once, because the caller may need its decoder.
 */
export function takePreviewController(item: MediaItem): PlaybackController | null {
  const controller = previewController
  previewController = null
  if (item.kind === 'live' && controller?.content.contentId === item.channelId) {
    // The system's Play/Pause key reaches a preview too.
    controller.goLive()
    controller.dismissNotice()
    return controller
  }
  controller?.release()
  return null
}
