import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { CardRow } from '@/components/sections/catalog/CardRow'
import type { PagedList } from '@/lib/catalogItem'
import { isResumable } from '@/lib/history'
import { useHistoryEntries } from '@/stores/historyStore'

const MAX_CARD_COUNT = 20

/** The unfinished videos, last watched first. Without any it takes no space. */
export function ContinueWatchingRow() {
  const { t } = useTranslation()
  const entries = useHistoryEntries('vod')
  const list = useMemo((): PagedList => {
    const unfinishedEntries = entries.filter((entry) => isResumable(entry))
    const items = unfinishedEntries.slice(0, MAX_CARD_COUNT).map((entry) => entry.item)
    return { key: ['continueWatching'], firstPage: { items, nextCursor: null } }
  }, [entries])
  return <CardRow title={t('history.continueWatching')} list={list} />
}
