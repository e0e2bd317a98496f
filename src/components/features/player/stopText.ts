import type { IconName } from '@/components/primitives/Icon'
import { i18n } from '@/i18n'
import type { MediaItem } from '@/lib/catalogItem'
import type { PlaybackFailure } from '@/playback/types'

type StopText = { icon: IconName; title: string; body: string }

export function getWaitText({ displayName }: MediaItem): StopText {
  return {
    icon: 'clock',
    title: i18n.t('player.waiting.title', { name: displayName }),
    body: i18n.t('player.waiting.body'),
  }
}

/** Says why `item` has stopped. Without a `failure`, it has ended. */
export function getStopText(item: MediaItem, failure: PlaybackFailure | null): StopText {
  const name = item.displayName
  const cause = failure?.cause
  switch (cause) {
    case undefined:
      return item.kind === 'live'
        ? {
            icon: 'moon',
            title: i18n.t('player.ended.live'),
            body: i18n.t('player.ended.liveBody', { name }),
          }
        : {
            icon: 'check',
            title: i18n.t(`player.ended.${item.kind}`),
            body: i18n.t('player.ended.recordingBody'),
          }
    case 'channelOffline':
      return {
        icon: 'moon',
        title: i18n.t('player.channelOffline.title'),
        body: i18n.t('player.channelOffline.body', { name }),
      }
    case 'unreachable':
      return {
        icon: 'wifi-off',
        title: i18n.t('common.noConnection.title'),
        body: i18n.t('common.noConnection.unreachableBody'),
      }
    case 'rateLimited':
      return {
        icon: 'watch',
        title: i18n.t('common.rateLimited.title'),
        body: i18n.t('player.rateLimitedBody'),
      }
    default:
      return {
        icon: 'video-off',
        title: i18n.t('player.unplayable'),
        body: i18n.t(`player.causes.${cause}`),
      }
  }
}
