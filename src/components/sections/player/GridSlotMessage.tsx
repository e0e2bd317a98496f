import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { SlotNotice } from '@/components/features/player/SlotNotice'
import { getStopText, getWaitText } from '@/components/features/player/stopText'
import { Button, type Action } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { useBroadcastAction } from '@/hooks/useBroadcastAction'
import { useStreamWait } from '@/hooks/useStreamWait'
import type { SlotPlayback } from '@/playback/syncPlaybacks'
import type { Player } from '@/stores/playerStore'
import { createStyles } from '@/tokens/styles'
import { fill, spacing } from '@/tokens/theme'

type Props = { player: Player; playback: SlotPlayback; isCompact: boolean }

/** Replaces a stream of the grid that has ended or failed. */
export function GridSlotMessage({ player, playback, isCompact }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { item, slotIndex, controller } = playback
  const failure = useStore(controller.store, (state) => state.failure)
  const canWait = !failure && item.kind === 'live'
  const { isWaiting, waitAction } = useStreamWait(player, playback)
  const { title, body } = isWaiting ? getWaitText(item) : getStopText(item, failure)
  const broadcastAction = useBroadcastAction(player, playback)

  const moreAction: Action = {
    label: t('player.controls.more'),
    // A tap opens the sheet before its focus event can arrive.
    onPress: () => {
      player.focusSlot(slotIndex)
      player.openPanel('more')
    },
  }
  const slotActions: Action[] = [
    ...(broadcastAction ? [broadcastAction] : []),
    { label: t('player.actions.replace'), onPress: () => player.openPicker(slotIndex) },
    { label: t('player.actions.remove'), onPress: () => player.removeSlot(slotIndex) },
  ]
  // A compact slot fits two buttons, and the More sheet holds `slotActions` too.
  const otherActions = isCompact ? [moreAction] : slotActions
  return (
    // The group fills the slot, so that the arrows find it from every neighbour.
    <FocusGroup onFocus={() => player.focusSlot(slotIndex)} style={fill}>
      <SlotNotice
        label={isWaiting ? undefined : item.displayName}
        title={title}
        body={isCompact ? undefined : body}
      >
        <View style={styles.actions}>
          <Button
            label={canWait ? waitAction.label : t('common.retry')}
            isCompact
            focusPriority={slotIndex === player.session.focusedSlotIndex ? 'default' : undefined}
            onPress={canWait ? waitAction.onPress : controller.retry}
          />
          {otherActions.map((action) => (
            <Button key={action.label} {...action} isCompact />
          ))}
        </View>
      </SlotNotice>
    </FocusGroup>
  )
}

const useStyles = createStyles({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
})
