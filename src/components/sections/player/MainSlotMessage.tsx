import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { getStopText } from '@/components/features/player/stopText'
import { createBackAction, createRetryAction } from '@/components/features/status/commonActions'
import { RateLimitMessage } from '@/components/features/status/RateLimitMessage'
import type { Action } from '@/components/primitives/Button'
import { Scrim } from '@/components/primitives/Scrim'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { useBroadcastAction } from '@/hooks/useBroadcastAction'
import type { PlayerSectionProps } from './props'
import { StreamEndMessage } from './StreamEndMessage'

/** In a narrower slot, a row of four buttons fits between the overscan margins only if compact. */
const MIN_WIDTH_WITH_ICONS = 640

type Props = PlayerSectionProps & { width: number }

/** Replaces the main video once it has ended or failed. */
export function MainSlotMessage({ player, focused, width }: Props) {
  const { t } = useTranslation()
  const { item, slotIndex, controller } = focused
  const failure = useStore(controller.store, (state) => state.failure)
  const broadcastAction = useBroadcastAction(player, focused)
  const isOnlyStream = player.playbacks.length === 1
  const hasCompactActions = width < MIN_WIDTH_WITH_ICONS

  const pickerAction: Action = {
    label: t(isOnlyStream ? 'player.otherStreams' : 'player.actions.replace'),
    icon: 'plus-square',
    onPress: () => player.openPicker(slotIndex),
  }
  const closeAction: Action = isOnlyStream
    ? createBackAction()
    : {
        label: t('player.actions.remove'),
        icon: 'x',
        onPress: () => player.removeSlot(slotIndex),
      }

  function renderMessage() {
    if (failure?.cause === 'rateLimited') return <RateLimitMessage retryAt={failure.retryAt} />
    if (!failure && item.kind === 'live') {
      const otherActions = [broadcastAction, pickerAction, isOnlyStream ? null : closeAction]
      return (
        <StreamEndMessage
          player={player}
          focused={focused}
          otherActions={otherActions.filter((action) => action !== null)}
          hasCompactActions={hasCompactActions}
        />
      )
    }
    const restartAction: Action = failure
      ? createRetryAction(controller.retry)
      : { label: t('player.ended.watchAgain'), icon: 'rotate-ccw', onPress: controller.play }
    return (
      <StatusMessage
        {...getStopText(item, failure)}
        actions={[restartAction, pickerAction, closeAction]}
        hasCompactActions={hasCompactActions}
      />
    )
  }

  return <Scrim>{renderMessage()}</Scrim>
}
