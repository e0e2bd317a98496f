import { useTranslation } from 'react-i18next'
import { STREAM_ROW_HEIGHT } from '@/components/features/catalog/rowHeight'
import { NoLiveFollows } from '@/components/features/follows/NoLiveFollows'
import { QueryBoundary } from '@/components/features/status/QueryBoundary'
import { CardRow } from '@/components/sections/catalog/CardRow'
import { PartRow } from '@/components/sections/catalog/PartRow'
import { RowList } from '@/components/sections/catalog/RowList'
import { FollowedVideoRow } from '@/components/sections/follows/FollowedVideoRow'
import { HeroLayout } from '@/components/sections/home/HeroLayout'
import { HeroSkeleton } from '@/components/sections/home/HeroSkeleton'
import { TabLabel } from '@/components/sections/home/TabLabel'
import { TAB_TITLE_HEIGHT, TabTitle } from '@/components/sections/home/TabTitle'
import { useFollows, type Follows } from '@/hooks/useFollows'
import { useVisibleItems } from '@/hooks/useVisibleItems'
import { layout } from '@/tokens/theme'

/** Lets the last row scroll to the top, where it stays in view when the hero shortens the list. */
const END_PADDING_WITHOUT_HERO = layout.frameHeight - TAB_TITLE_HEIGHT - STREAM_ROW_HEIGHT

export function FollowingTab() {
  const { t } = useTranslation()
  const query = useFollows()
  const [firstStream] = useVisibleItems(query.data?.streams.firstPage.items)
  const onRetry = () => void query.refetch()

  function renderFollows({ streams, games, channels }: Follows) {
    return (
      <HeroLayout
        initialItem={firstStream}
        fallbackHeader={<TabTitle title={t('common.menu.following')} />}
      >
        <RowList endPadding={firstStream ? undefined : END_PADDING_WITHOUT_HERO}>
          {firstStream ? (
            <CardRow title={t('follows.rows.live')} list={streams} focusPriority="default" />
          ) : (
            <NoLiveFollows hasFollows={channels?.firstPage.items.length !== 0} />
          )}
          <PartRow title={t('follows.rows.games')} list={games} onRetry={onRetry} />
          <FollowedVideoRow type="archive" />
          <FollowedVideoRow type="highlight" />
          <PartRow title={t('follows.rows.channels')} list={channels} onRetry={onRetry} />
        </RowList>
      </HeroLayout>
    )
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
