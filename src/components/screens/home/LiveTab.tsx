import { useTranslation } from 'react-i18next'
import { createRetryAction } from '@/components/features/status/commonActions'
import { QueryBoundary } from '@/components/features/status/QueryBoundary'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { CardRow } from '@/components/sections/catalog/CardRow'
import { RowList } from '@/components/sections/catalog/RowList'
import { ContinueWatchingRow } from '@/components/sections/home/ContinueWatchingRow'
import { HeroLayout } from '@/components/sections/home/HeroLayout'
import { HeroSkeleton } from '@/components/sections/home/HeroSkeleton'
import { TabLabel } from '@/components/sections/home/TabLabel'
import { useLiveOverview, type LiveOverview } from '@/hooks/useLiveOverview'
import { useVisibleItems } from '@/hooks/useVisibleItems'
import { useSettings } from '@/stores/settingsStore'

export function LiveTab() {
  const { t } = useTranslation()
  const query = useLiveOverview()
  const [topStream] = useVisibleItems(query.data?.topStreams.firstPage.items)
  const [gameStream] = useVisibleItems(
    query.data?.gameRows.flatMap((row) => row.streams.firstPage.items),
  )
  const firstStream = topStream ?? gameStream
  const hasLanguageFilter = useSettings((settings) => settings.streamLanguages.length > 0)

  function renderOverview({ topStreams, gameRows }: LiveOverview) {
    if (!firstStream) {
      return (
        <StatusMessage
          icon="radio"
          title={t('common.noLiveStreams.title')}
          body={t(`common.noLiveStreams.${hasLanguageFilter ? 'filteredBody' : 'body'}`)}
          actions={[createRetryAction(query.refetch)]}
        />
      )
    }
    return (
      <HeroLayout initialItem={firstStream}>
        <RowList>
          <CardRow title={t('common.mostWatched')} list={topStreams} focusPriority="default" />
          <ContinueWatchingRow />
          {gameRows.map(({ gameId, gameName, streams }) => (
            <CardRow
              key={gameId}
              title={gameName}
              list={streams}
              focusPriority={topStream ? undefined : 'default'}
            />
          ))}
        </RowList>
      </HeroLayout>
    )
  }

  return (
    <>
      <TabLabel title={t('common.menu.live')} />
      <QueryBoundary query={query} skeleton={<HeroSkeleton />}>
        {renderOverview}
      </QueryBoundary>
    </>
  )
}
