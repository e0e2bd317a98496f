import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { NoLiveFollows } from '@/components/features/follows/NoLiveFollows'
import { QueryBoundary } from '@/components/features/status/QueryBoundary'
import { CardRow } from '@/components/sections/catalog/CardRow'
import { PartRow } from '@/components/sections/catalog/PartRow'
import { RowList } from '@/components/sections/catalog/RowList'
import { FollowedVideoRow } from '@/components/sections/follows/FollowedVideoRow'
import { HeroLayout } from '@/components/sections/home/HeroLayout'
import { HeroSkeleton } from '@/components/sections/home/HeroSkeleton'
import { TabLabel } from '@/components/sections/home/TabLabel'
import { TabLayout } from '@/components/sections/home/TabLayout'
import { useFollows, type Follows } from '@/hooks/useFollows'
import { useVisibleItems } from '@/hooks/useVisibleItems'

export function FollowingTab() {
  const { t } = useTranslation()
  const query = useFollows()
  const [firstStream] = useVisibleItems(query.data?.streams.firstPage.items)
  const onRetry = () => void query.refetch()

  function renderRows({ games, channels }: Follows, firstRow: ReactElement) {
    return (
      <RowList>
        {firstRow}
        <PartRow title={t('follows.rows.games')} list={games} onRetry={onRetry} />
        <FollowedVideoRow type="archive" />
        <FollowedVideoRow type="highlight" />
        <PartRow title={t('follows.rows.channels')} list={channels} onRetry={onRetry} />
      </RowList>
    )
  }

  function renderFollows(follows: Follows) {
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
    return <HeroLayout initialItem={firstStream}>{renderRows(follows, liveRow)}</HeroLayout>
  }

  const isEmpty = query.data !== undefined && !firstStream
  return (
    <>
      {!isEmpty && <TabLabel title={t('common.menu.following')} />}
      <QueryBoundary query={query} skeleton={<HeroSkeleton />}>
        {renderFollows}
      </QueryBoundary>
    </>
  )
}
