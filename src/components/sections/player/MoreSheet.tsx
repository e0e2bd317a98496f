import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { OptionRow } from '@/components/primitives/OptionRow'
import { Sheet } from '@/components/primitives/Sheet'
import { StepperRow } from '@/components/primitives/StepperRow'
import { Text } from '@/components/primitives/Text'
import { useBroadcastAction } from '@/hooks/useBroadcastAction'
import { formatTimeOfDay } from '@/i18n/format'
import { isSingleStreamMode, SMALL_SLOT_INDEX } from '@/lib/player/session'
import { isFinished } from '@/playback/status'
import { findPlayback, type SlotPlayback } from '@/playback/syncPlaybacks'
import type { Player } from '@/stores/playerStore'
import { setSleepTimer, SLEEP_DURATIONS_MIN, useSleepTimerStore } from '@/stores/sleepTimerStore'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'
import type { PlayerSectionProps } from './props'

export function MoreSheet({ player, focused }: PlayerSectionProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { durationMin, endsAtMs } = useSleepTimerStore()
  const { mode } = player.session
  const smallPlayback = mode === 'pip' && findPlayback(player.playbacks, SMALL_SLOT_INDEX)
  return (
    <Sheet
      title={t('player.controls.more')}
      subtitle={isSingleStreamMode(mode) ? undefined : focused.item.displayName}
      onClose={player.closePanel}
    >
      {smallPlayback && <SmallStreamActions player={player} playback={smallPlayback} />}
      {mode === 'multi' && <GridActions player={player} focused={focused} />}
      <OptionRow
        icon="message-square"
        label={t('player.actions.readChat')}
        onPress={() => {
          player.closeOverlay()
          player.openPanel('chatReader')
        }}
      />
      <OptionRow
        icon="type"
        label={t('chat.options.title')}
        onPress={() => player.openPanel('chatOptions')}
      />
      <StepperRow
        icon="moon"
        label={t('player.sleep.label')}
        options={SLEEP_DURATIONS_MIN}
        value={durationMin}
        formatValue={(minutes) =>
          minutes > 0 ? t('player.sleep.minutes', { minutes }) : t('common.off')
        }
        onChange={setSleepTimer}
      />
      {endsAtMs !== null && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {t('player.sleep.endsAt', { time: formatTimeOfDay(endsAtMs) })}
        </Text>
      )}
    </Sheet>
  )
}

function SmallStreamActions({ player, playback }: { player: Player; playback: SlotPlayback }) {
  const { t } = useTranslation()
  const { item, slotIndex, controller } = playback
  const canRetry = useStore(controller.store, isFinished)
  return (
    <>
      {canRetry && (
        <OptionRow
          icon="refresh-cw"
          label={t('player.actions.retrySmall')}
          onPress={() => {
            controller.retry()
            player.closePanel()
          }}
        />
      )}
      <OptionRow
        icon="repeat"
        label={t('player.actions.swap')}
        onPress={() => player.openItem(item)}
      />
      <OptionRow
        icon="plus-square"
        label={t('player.actions.replaceSmall')}
        onPress={() => player.openPicker(slotIndex)}
      />
      <OptionRow
        icon="x"
        label={t('player.actions.closeSmall')}
        onPress={() => player.removeSlot(slotIndex)}
      />
    </>
  )
}

function GridActions({ player, focused }: PlayerSectionProps) {
  const { t } = useTranslation()
  const { slotIndex } = focused
  const broadcastAction = useBroadcastAction(player, focused)
  return (
    <>
      {broadcastAction && <OptionRow {...broadcastAction} />}
      <OptionRow
        icon="plus-square"
        label={t('player.actions.replace')}
        onPress={() => player.openPicker(slotIndex)}
      />
      <OptionRow
        icon="x"
        label={t('player.actions.remove')}
        onPress={() => player.removeSlot(slotIndex)}
      />
      <OptionRow
        icon="maximize"
        label={t('settings.modes.single')}
        onPress={player.showFullScreen}
      />
    </>
  )
}

const useStyles = createStyles({ note: { marginTop: spacing.xs, marginLeft: 40 } })
