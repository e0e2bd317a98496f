import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { NoLiveFollows } from '@/components/features/follows/NoLiveFollows'
import { QueryBoundary } from '@/components/features/status/QueryBoundary'
import { CardRow } from '@/components/sections/catalog/CardRow'
import { FailedRow } from '@/components/sections/catalog/FailedRow'
import { RowList } from '@/components/sections/catalog/RowList'
import { FollowedVideoRow } from '@/components/sections/follows/FollowedVideoRow'
import { HeroLayout } from '@/components/sections/home/HeroLayout'
import { HeroSkeleton } from '@/components/sections/home/HeroSkeleton'
import { TabLayout } from '@/components/sections/home/TabLayout'
import { useFollows, type Follows } from '@/hooks/useFollows'
import type { PagedList } from '@/lib/catalogItem'

export function FollowingTab() {
  const { t } = useTranslation()
  const query = useFollows()

  function renderPart(title: string, list: PagedList | null) {
    return list ? (
      <CardRow title={title} list={list} />
    ) : (
      <FailedRow title={title} onRetry={() => void query.refetch()} />
    )
  }

  function renderRows({ games, channels }: Follows, firstRow: ReactElement) {
    return (
      <RowList>
        {firstRow}
        {renderPart(t('follows.rows.games'), games)}
        <FollowedVideoRow type="archive" />
        <FollowedVideoRow type="highlight" />
        {renderPart(t('follows.rows.channels'), channels)}
      </RowList>
    )
  }

  function renderFollows(follows: Follows) {
    const [firstStream] = follows.streams.firstPage.items
    if (!firstStream) {
      const hasFollows = follows.channels?.firstPage.items.length !== 0
      return (
        <TabLayout title={t('common.menu.following')}>
          {renderRows(follows, <NoLiveFollows hasFollows={hasFollows} />)}
        </TabLayout>
      )
    }
    const liveRow = (
      <CardRow title={t('follows.rows.live')} list={follows.streams} focusPriority="default" />
    )
    return <HeroLayout initialItem={firstStream}>{() => renderRows(follows, liveRow)}</HeroLayout>
  }

  return (
    <QueryBoundary query={query} skeleton={<HeroSkeleton />}>
      {renderFollows}
    </QueryBoundary>
  )
}
