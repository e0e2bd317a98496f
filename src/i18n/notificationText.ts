import type { Notification } from '@/api/schema.gen'
import { joinDetails } from '@/lib/format'
import type { NotifierEvent } from '@/services/notifier/types'
import { i18n } from './index'

const MAX_SUMMARY_NAME_COUNT = 3

type NotificationText = { title: string; body: string }

function formatTitle({ kind, displayName: name, title, gameName }: Notification): string {
  if (kind === 'title') return i18n.t('notifications.title', { name })
  if (kind === 'game') return i18n.t('notifications.game', { name, game: gameName })
  return title
    ? i18n.t('notifications.live', { name, title })
    : i18n.t('notifications.liveUntitled', { name })
}

function formatSummary(notifications: Notification[]): NotificationText {
  const variant = notifications.every(({ kind }) => kind === 'live') ? 'live' : 'mixed'
  const names = notifications
    .slice(0, MAX_SUMMARY_NAME_COUNT)
    .map(({ displayName }) => displayName)
    .join(', ')
  const omittedCount = notifications.length - MAX_SUMMARY_NAME_COUNT
  return {
    title: i18n.t(`notifications.summary.${variant}`, { value: notifications.length }),
    body:
      omittedCount > 0
        ? i18n.t('notifications.summary.namesAndMore', { names, value: omittedCount })
        : names,
  }
}

export function formatNotifierEvent({ notifications, wasMissed }: NotifierEvent): NotificationText {
  if (notifications.length > 1) return formatSummary(notifications)
  const [notification] = notifications
  return {
    title: formatTitle(notification),
    body: joinDetails(
      notification.kind === 'live' ? notification.gameName : notification.title,
      i18n.t(wasMissed ? 'notifications.whileAway' : 'notifications.justNow'),
    ),
  }
}
