import { i18n } from '@/i18n'
import { formatAge, formatViewCount, formatViewerCount } from '@/i18n/format'
import type { CatalogItem } from '@/lib/catalogItem'
import { joinDetails } from '@/lib/format'

/** With `omitsChannel`, a recording has its age and view count instead of its channel's name. */
export function getCardText(
  item: CatalogItem,
  omitsChannel = false,
): { title: string; details: string } {
  switch (item.kind) {
    case 'live':
      return {
        title: item.title || item.displayName,
        details: joinDetails(item.displayName, item.gameName),
      }
    case 'vod':
    case 'clip': {
      const age = formatAge(item.createdAt)
      const views = formatViewCount(item.viewCount)
      const details = omitsChannel
        ? joinDetails(age, views)
        : joinDetails(item.displayName, item.kind === 'vod' ? age : views)
      return { title: item.title, details }
    }
    case 'game':
      return { title: item.name, details: '' }
    case 'channel':
      return {
        title: item.displayName,
        details: item.isLive ? item.gameName || i18n.t('common.live') : i18n.t('common.offline'),
      }
  }
}

/** Returns what a screen reader says for the item's card. */
export function getCardLabel(item: CatalogItem): string {
  const { title, details } = getCardText(item)
  return joinDetails(title, details, item.kind === 'live' && formatViewerCount(item.viewerCount))
}
