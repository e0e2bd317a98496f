import { useTranslation } from 'react-i18next'
import { findPastBroadcast } from '@/api/broadcasts'
import { getStopText } from '@/components/features/player/stopText'
import type { Action } from '@/components/primitives/Button'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { useScreenQuery } from '@/hooks/useScreenQuery'
import { useStreamWait } from '@/hooks/useStreamWait'
import type { LiveItem, VideoItem } from '@/lib/catalogItem'

type Props = {
  stream: LiveItem
  otherActions: Action[]
  hasCompactActions: boolean
  onStreamReturn: (stream: LiveItem) => void
  onOpenBroadcast: (video: VideoItem) => void
}

export function StreamEndMessage({
  stream,
  otherActions,
  hasCompactActions,
  onStreamReturn,
  onOpenBroadcast,
}: Props) {
  const { t } = useTranslation()
  const { isWaiting, waitAction } = useStreamWait(stream, onStreamReturn)
  const { data: broadcast } = useScreenQuery({
    queryKey: ['pastBroadcast', stream.id],
    queryFn: () => findPastBroadcast(stream),
  })

  const actions = [waitAction]
  if (broadcast) {
    const label = t('player.ended.watchBroadcast')
    actions.push({ label, icon: 'film', onPress: () => onOpenBroadcast(broadcast) })
  }
  actions.push(...otherActions)

  const actionProps = { actions, hasCompactActions }
  if (!isWaiting) return <StatusMessage {...getStopText(stream, null)} {...actionProps} />
  return (
    <StatusMessage
      icon="clock"
      title={t('player.waiting.title', { name: stream.displayName })}
      body={t('player.waiting.body')}
      {...actionProps}
    />
  )
}
