import { useTranslation } from 'react-i18next'
import { getStopText } from '@/components/features/player/stopText'
import type { Action } from '@/components/primitives/Button'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { useStreamWait } from '@/hooks/useStreamWait'
import type { LiveItem } from '@/lib/catalogItem'

type Props = {
  stream: LiveItem
  otherActions: Action[]
  hasCompactActions: boolean
  onStreamReturn: (stream: LiveItem) => void
}

export function StreamEndMessage({
  stream,
  otherActions,
  hasCompactActions,
  onStreamReturn,
}: Props) {
  const { t } = useTranslation()
  const { isWaiting, waitAction } = useStreamWait(stream, onStreamReturn)

  const actionProps = { actions: [waitAction, ...otherActions], hasCompactActions }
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
