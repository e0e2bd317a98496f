import { useTranslation } from 'react-i18next'
import { getStopText, getWaitText } from '@/components/features/player/stopText'
import type { Action } from '@/components/primitives/Button'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { useStreamWait } from '@/hooks/useStreamWait'
import type { PlayerSectionProps } from './props'

type Props = PlayerSectionProps & { otherActions: Action[]; hasCompactActions: boolean }

export function StreamEndMessage({ player, focused, otherActions, hasCompactActions }: Props) {
  useTranslation()
  const { isWaiting, waitAction } = useStreamWait(player, focused)
  return (
    <StatusMessage
      {...(isWaiting ? getWaitText(focused.item) : getStopText(focused.item, null))}
      actions={[waitAction, ...otherActions]}
      hasCompactActions={hasCompactActions}
    />
  )
}
