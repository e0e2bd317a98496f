import { useTranslation } from 'react-i18next'
import { PartRow } from '@/components/sections/catalog/PartRow'
import { RowList } from '@/components/sections/catalog/RowList'
import { HiddenMessage } from '@/components/sections/subject/HiddenMessage'
import { ROWS_END_PADDING } from '@/components/sections/subject/SubjectLayout'
import type { GameOverview } from '@/hooks/useGameOverview'
import { useIsHidden } from '@/hooks/useIsHidden'
import { listSubjects } from '@/lib/subjects'
import { GameClipsRow } from './GameClipsRow'

type Props = { overview: GameOverview; onRetry: () => void }

export function GameRows({ overview: { game, streams, clips }, onRetry }: Props) {
  const { t } = useTranslation()
  const [subject] = listSubjects(game)
  if (useIsHidden(subject)) return <HiddenMessage kind="game" />
  return (
    <RowList endPadding={ROWS_END_PADDING}>
      <PartRow
        title={t('catalog.game.streams')}
        caption={t('catalog.game.streamOrder')}
        list={streams}
        focusPriority="default"
        onRetry={onRetry}
      />
      <GameClipsRow gameId={game.id} overviewClips={clips} onOverviewRetry={onRetry} />
    </RowList>
  )
}
