import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { SlotNotice } from '@/components/features/player/SlotNotice'
import { getStopText } from '@/components/features/player/stopText'
import { Button } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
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
  const { title, body } = getStopText(item, failure)
  const canWait = !failure && item.kind === 'live'
  const { waitAction } = useStreamWait(item, (stream) => {
    player.updateItem(stream)
    controller.retry()
  })
  return (
    // The group fills the slot, so that the arrows find it from every neighbour.
    <FocusGroup onFocus={() => player.focusSlot(slotIndex)} style={fill}>
      <SlotNotice title={title} {...(!isCompact && { label: item.displayName, body })}>
        <View style={[styles.actions, !isCompact && styles.spaced]}>
          <Button
            label={canWait ? waitAction.label : t('common.retry')}
            focusPriority={slotIndex === player.session.focusedSlotIndex ? 'default' : undefined}
            onPress={canWait ? waitAction.onPress : controller.retry}
          />
          <Button
            label={t('player.actions.replace')}
            onPress={() => player.openPicker(slotIndex)}
          />
          <Button label={t('player.actions.remove')} onPress={() => player.removeSlot(slotIndex)} />
        </View>
      </SlotNotice>
    </FocusGroup>
  )
}

const useStyles = createStyles({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
  spaced: { gap: spacing.sm, marginTop: spacing.sm },
})
