import { useTranslation } from 'react-i18next'
import { IsChannelScreenContext } from '@/components/features/catalog/CatalogCard'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { FailedRow } from '@/components/sections/catalog/FailedRow'
import { PartRow } from '@/components/sections/catalog/PartRow'
import { RowList } from '@/components/sections/catalog/RowList'
import { HiddenMessage } from '@/components/sections/subject/HiddenMessage'
import { ROWS_END_PADDING } from '@/components/sections/subject/SubjectLayout'
import type { ChannelOverview } from '@/hooks/useChannelOverview'
import { useIsHidden } from '@/hooks/useIsHidden'
import { useVisibleItems } from '@/hooks/useVisibleItems'
import { getChannelSubject } from '@/lib/subjects'
import { ChannelLiveRow } from './ChannelLiveRow'

const CARD_ROWS = ['broadcasts', 'highlights', 'clips'] as const

type Props = { overview: ChannelOverview; onRetry: () => void }

export function ChannelRows({ overview, onRetry }: Props) {
  const { t } = useTranslation()
  const { channel, live, broadcasts, highlights, clips } = overview
  const subject = getChannelSubject(channel)
  const visibleClips = useVisibleItems(clips?.firstPage.items)
  if (useIsHidden(subject)) return <HiddenMessage kind="channel" />

  const isComplete = CARD_ROWS.every((row) => overview[row]?.firstPage.nextCursor === null)
  const itemLists = [live, broadcasts?.firstPage.items, highlights?.firstPage.items, visibleClips]
  if (isComplete && itemLists.every((items) => items?.length === 0)) {
    return (
      <StatusMessage
        icon="moon"
        title={t('catalog.channel.empty.title')}
        body={t('catalog.channel.empty.body', { name: channel.displayName })}
      />
    )
  }
  return (
    <IsChannelScreenContext value>
      <RowList endPadding={ROWS_END_PADDING}>
        {live?.[0] && <ChannelLiveRow stream={live[0]} />}
        {!live && <FailedRow title={t('common.live')} onRetry={onRetry} />}
        {CARD_ROWS.map((row) => (
          <PartRow
            key={row}
            title={t(`catalog.channel.${row}`)}
            list={overview[row]}
            onRetry={onRetry}
          />
        ))}
      </RowList>
    </IsChannelScreenContext>
  )
}
