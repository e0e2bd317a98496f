import { useTranslation } from 'react-i18next'
import { getStopText, getWaitText } from '@/components/features/player/stopText'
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
  useTranslation()
  const { isWaiting, waitAction } = useStreamWait(stream, onStreamReturn)
  return (
    <StatusMessage
      {...(isWaiting ? getWaitText(stream) : getStopText(stream, null))}
      actions={[waitAction, ...otherActions]}
      hasCompactActions={hasCompactActions}
    />
  )
}
