import { useTranslation } from 'react-i18next'
import { createRetryAction } from '@/components/features/status/commonActions'
import { LoadingRegion } from '@/components/features/status/LoadingRegion'
import { QueryBoundary } from '@/components/features/status/QueryBoundary'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { CardList } from '@/components/sections/catalog/CardList'
import { CardSkeletons } from '@/components/sections/catalog/CardSkeletons'
import { TabLayout } from '@/components/sections/home/TabLayout'
import { useGames } from '@/hooks/useGames'

const COLUMN_COUNT = 6

export function GamesTab() {
  const { t } = useTranslation()
  const query = useGames()
  const skeleton = (
    <LoadingRegion>
      <CardSkeletons kind="game" columnCount={COLUMN_COUNT} lineCount={3} />
    </LoadingRegion>
  )
  const emptyState = (
    <StatusMessage
      icon="grid"
      title={t('catalog.noGames.title')}
      body={t('catalog.noGames.body')}
      actions={[createRetryAction(query.refetch)]}
    />
  )
  return (
    <TabLayout title={t('common.menu.games')}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {(games) => (
          <CardList
            list={games}
            columnCount={COLUMN_COUNT}
            focusPriority="default"
            emptyState={emptyState}
          />
        )}
      </QueryBoundary>
    </TabLayout>
  )
}
