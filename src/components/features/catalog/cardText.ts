import { i18n } from '@/i18n'
import { formatAge, formatViewCount, formatViewerCount } from '@/i18n/format'
import type { CatalogItem } from '@/lib/catalogItem'
import { joinDetails } from '@/lib/format'

export function getCardText(item: CatalogItem): { title: string; details: string } {
  switch (item.kind) {
    case 'live':
      return {
        title: item.title || item.displayName,
        details: joinDetails(item.displayName, item.gameName),
      }
    case 'vod':
      return {
        title: item.title,
        details: joinDetails(formatAge(item.createdAt), formatViewCount(item.viewCount)),
      }
    case 'clip':
      return {
        title: item.title,
        details: joinDetails(formatViewCount(item.viewCount), item.displayName),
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
