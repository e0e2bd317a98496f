import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { findPastBroadcast } from '@/api/broadcasts'
import { getStopText } from '@/components/features/player/stopText'
import type { Action } from '@/components/primitives/Button'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { useScreenQuery } from '@/hooks/useScreenQuery'
import { useStreamPolling } from '@/hooks/useStreamPolling'
import type { LiveItem, VideoItem } from '@/lib/catalogItem'

export const WAIT_POLL_INTERVAL_MS = 20_000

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
  const [isWaiting, setIsWaiting] = useState(false)
  useStreamPolling(stream, {
    intervalMs: isWaiting ? WAIT_POLL_INTERVAL_MS : null,
    onStream: onStreamReturn,
  })
  const { data: broadcast } = useScreenQuery({
    queryKey: ['pastBroadcast', stream.id],
    queryFn: () => findPastBroadcast(stream),
  })

  const actions: Action[] = [
    {
      label: t(isWaiting ? 'player.waiting.stop' : 'player.waiting.start'),
      icon: isWaiting ? 'x' : 'clock',
      onPress: () => setIsWaiting(!isWaiting),
    },
  ]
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
