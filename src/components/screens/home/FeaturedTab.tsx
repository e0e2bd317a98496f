import { useTranslation } from 'react-i18next'
import { createRetryAction } from '@/components/features/status/commonActions'
import { QueryBoundary } from '@/components/features/status/QueryBoundary'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { FailedRow } from '@/components/sections/catalog/FailedRow'
import { PartRow } from '@/components/sections/catalog/PartRow'
import { RowList } from '@/components/sections/catalog/RowList'
import { FeaturedSkeleton } from '@/components/sections/featured/FeaturedSkeleton'
import { Spotlight } from '@/components/sections/featured/Spotlight'
import { TabLayout } from '@/components/sections/home/TabLayout'
import { useFeatured, type FeaturedRows } from '@/hooks/useFeatured'
import { useVisibleItems } from '@/hooks/useVisibleItems'

// The last two rows fit on the screen together, so the list stops scrolling at the first of them.
const ROWS_END_PADDING = 15

export function FeaturedTab() {
  const { t } = useTranslation()
  const query = useFeatured()
  const visibleStreams = useVisibleItems(query.data?.streams ?? undefined)
  const visibleClips = useVisibleItems(query.data?.clips?.firstPage.items)
  const visibleGames = useVisibleItems(query.data?.games?.firstPage.items)
  const cardCount = visibleStreams.length + visibleClips.length + visibleGames.length
  const onRetry = () => void query.refetch()

  function renderRows({ streams, clips, games }: FeaturedRows) {
    if (streams && clips && games && cardCount === 0) {
      return (
        <StatusMessage
          icon="star"
          title={t('catalog.featured.empty.title')}
          body={t('catalog.featured.empty.body')}
          actions={[createRetryAction(onRetry)]}
        />
      )
    }
    // Of several defaults, the first one takes focus.
    const rowProps = { focusPriority: 'default', onRetry } as const
    return (
      <RowList endPadding={ROWS_END_PADDING}>
        {streams ? (
          <Spotlight streams={visibleStreams} />
        ) : (
          <FailedRow {...rowProps} title={t('catalog.featured.streams')} />
        )}
        <PartRow {...rowProps} title={t('catalog.featured.clips')} list={clips} />
        <PartRow {...rowProps} title={t('catalog.featured.games')} list={games} />
      </RowList>
    )
  }

  return (
    <TabLayout title={t('common.menu.featured')}>
      <QueryBoundary query={query} skeleton={<FeaturedSkeleton />}>
        {renderRows}
      </QueryBoundary>
    </TabLayout>
  )
}
