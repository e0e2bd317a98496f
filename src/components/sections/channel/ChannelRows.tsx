import { useTranslation } from 'react-i18next'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { FailedRow } from '@/components/sections/catalog/FailedRow'
import { PartRow } from '@/components/sections/catalog/PartRow'
import { RowList } from '@/components/sections/catalog/RowList'
import { HiddenMessage } from '@/components/sections/subject/HiddenMessage'
import { ROWS_END_PADDING } from '@/components/sections/subject/SubjectLayout'
import type { ChannelOverview } from '@/hooks/useChannelOverview'
import { useIsHidden } from '@/hooks/useIsHidden'
import { getChannelSubject } from '@/lib/hiddenSubjects'
import { ChannelLiveRow } from './ChannelLiveRow'

const CARD_ROWS = ['broadcasts', 'highlights', 'clips'] as const

type Props = { overview: ChannelOverview; onRetry: () => void }

export function ChannelRows({ overview, onRetry }: Props) {
  const { t } = useTranslation()
  const { channel, live } = overview
  const subject = getChannelSubject(channel)
  if (useIsHidden(subject)) return <HiddenMessage kind="channel" />

  const hasNoVideos = CARD_ROWS.map((row) => overview[row]?.firstPage).every(
    (page) => page?.items.length === 0 && page.nextCursor === null,
  )
  if (live?.length === 0 && hasNoVideos) {
    return (
      <StatusMessage
        icon="moon"
        title={t('catalog.channel.empty.title')}
        body={t('catalog.channel.empty.body', { name: channel.displayName })}
      />
    )
  }
  return (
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
  )
}
