import { useEffect } from 'react'
import { i18n } from '@/i18n'
import { findLowerQuality } from '@/lib/player/quality'
import type { PlaybackController, PlaybackState } from '@/playback/types'
import { showToast } from '@/stores/toastStore'

function showDroppedFramesHint(state: PlaybackState): void {
  showToast({
    icon: 'activity',
    title: i18n.t('player.droppedFrames.title'),
    body: i18n.t(`player.droppedFrames.${findLowerQuality(state) ? 'body' : 'lowestBody'}`),
  })
}

/** Shows each notice as a toast. The one about dropped frames stays set, for the overlay's offer. */
export function usePlaybackNotices(controller: PlaybackController): void {
  useEffect(
    () =>
      controller.store.subscribe((state, previous) => {
        const { notice } = state
        if (!notice || notice === previous.notice) return
        if (notice === 'droppedFrames') return showDroppedFramesHint(state)
        showToast({
          title: i18n.t(`player.notices.${notice}.title`),
          body: i18n.t(`player.notices.${notice}.body`),
        })
        controller.dismissNotice()
      }),
    [controller],
  )
}
