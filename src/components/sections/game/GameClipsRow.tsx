import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getRetryAt } from '@/api/client'
import { LoadingRegion } from '@/components/features/status/LoadingRegion'
import { CardList } from '@/components/sections/catalog/CardList'
import { CardSkeletons } from '@/components/sections/catalog/CardSkeletons'
import { RowMessage } from '@/components/sections/catalog/RowMessage'
import { OVERVIEW_CLIP_PERIOD, useGameClips, type GameOverview } from '@/hooks/useGameOverview'
import { useRetryCountdown } from '@/hooks/useRetryCountdown'
import { createStyles } from '@/tokens/styles'
import { PeriodPicker } from './PeriodPicker'

type Props = { gameId: string; overviewClips: GameOverview['clips']; onOverviewRetry: () => void }

export function GameClipsRow({ gameId, overviewClips, onOverviewRetry }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [period, setPeriod] = useState(OVERVIEW_CLIP_PERIOD)
  const query = useGameClips(gameId, period)
  const { list, hasFailed, onRetry } =
    period === OVERVIEW_CLIP_PERIOD
      ? { list: overviewClips, hasFailed: !overviewClips, onRetry: onOverviewRetry }
      : { list: query.data, hasFailed: query.isError, onRetry: () => void query.refetch() }

  function renderClips() {
    if (list) {
      return (
        <CardList
          key={period}
          list={list}
          focusPriority="default"
          emptyState={<RowMessage icon="film" text={t('catalog.game.noClips')} />}
        />
      )
    }
    if (hasFailed) {
      return <RowMessage icon="alert-triangle" text={t('common.rowFailed')} onRetry={onRetry} />
    }
    const retryAt = getRetryAt(query.failureReason)
    if (retryAt !== undefined) return <RateLimitedRow retryAt={retryAt} />
    return (
      <LoadingRegion>
        <CardSkeletons />
      </LoadingRegion>
    )
  }

  return (
    <View style={styles.row}>
      <PeriodPicker title={t('catalog.game.clips')} selectedPeriod={period} onSelect={setPeriod} />
      {renderClips()}
    </View>
  )
}

function RateLimitedRow({ retryAt }: { retryAt: number }) {
  const { t } = useTranslation()
  const countdown = t('common.rateLimited.body', { count: useRetryCountdown(retryAt) })
  return <RowMessage icon="watch" text={`${t('common.rateLimited.title')}. ${countdown}`} />
}

// As tall with a message as with cards, so that a change of period does not scroll the screen.
const useStyles = createStyles({ row: { height: 212 } })
