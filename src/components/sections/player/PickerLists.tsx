import type { UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { LoadingRegion } from '@/components/features/status/LoadingRegion'
import { QueryBoundary } from '@/components/features/status/QueryBoundary'
import { CardList, type CardListProps } from '@/components/sections/catalog/CardList'
import { CardSkeletons } from '@/components/sections/catalog/CardSkeletons'
import { RowMessage } from '@/components/sections/catalog/RowMessage'
import { useFollows } from '@/hooks/useFollows'
import { useGameOverview } from '@/hooks/useGameOverview'
import { useLiveOverview } from '@/hooks/useLiveOverview'
import { useRecentItems } from '@/hooks/useRecentItems'
import type { PagedList } from '@/lib/catalogItem'

export type PickerHandlers = Pick<CardListProps, 'onItemPress' | 'onItemLongPress'>

type TabProps = PickerHandlers & Pick<CardListProps, 'excludedKeys'>

type Props<Data> = Omit<CardListProps, 'list' | 'emptyState'> & {
  query: UseQueryResult<Data>
  /** Returns null when that part of the reply failed. */
  selectList: (data: Data) => PagedList | null
  emptyText: string
}

export function PickerList<Data>({ query, selectList, emptyText, ...listProps }: Props<Data>) {
  const { t } = useTranslation()
  function renderList(data: Data) {
    const list = selectList(data)
    return list ? (
      <CardList
        {...listProps}
        list={list}
        emptyState={<RowMessage icon="moon" text={emptyText} />}
      />
    ) : (
      <RowMessage
        icon="alert-triangle"
        text={t('common.rowFailed')}
        onRetry={() => void query.refetch()}
      />
    )
  }
  const skeleton = (
    <LoadingRegion>
      <CardSkeletons />
    </LoadingRegion>
  )
  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {renderList}
    </QueryBoundary>
  )
}

export function FollowedStreams(listProps: TabProps) {
  const { t } = useTranslation()
  return (
    <PickerList
      {...listProps}
      query={useFollows()}
      selectList={({ streams }) => streams}
      emptyText={t('player.picker.empty.following')}
      focusPriority="default"
    />
  )
}

export function LiveStreams(listProps: TabProps) {
  const { t } = useTranslation()
  return (
    <PickerList
      {...listProps}
      query={useLiveOverview()}
      selectList={({ topStreams }) => topStreams}
      emptyText={t('common.noLiveStreams.title')}
      focusPriority="default"
    />
  )
}

export function GameStreams({ gameId, ...listProps }: TabProps & { gameId: string }) {
  const { t } = useTranslation()
  return (
    <PickerList
      {...listProps}
      query={useGameOverview(gameId)}
      selectList={({ streams }) => streams}
      emptyText={t('player.picker.empty.sameGame')}
      focusPriority="default"
    />
  )
}

export function RecentItems(listProps: TabProps) {
  const { t } = useTranslation()
  const items = useRecentItems()
  const list = useMemo(() => ({ key: ['recent'], firstPage: { items, nextCursor: null } }), [items])
  const emptyState = <RowMessage icon="clock" text={t('player.picker.empty.recent')} />
  return <CardList {...listProps} list={list} emptyState={emptyState} />
}
