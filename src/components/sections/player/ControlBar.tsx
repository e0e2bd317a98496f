import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ControlButton, type ControlButtonProps } from '@/components/features/player/ControlButton'
import { formatQuality, formatSpeed } from '@/components/features/player/optionText'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { useActiveAccount } from '@/hooks/useActiveAccount'
import { getEffectiveQuality } from '@/lib/player/quality'
import { isStopped } from '@/playback/status'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'
import type { PlayerSectionProps } from './props'

type Props = PlayerSectionProps & { onActivity: () => void }

export function ControlBar({ player, focused: { item, controller }, onActivity }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const isSignedIn = useActiveAccount() !== null
  const offersPlay = useStore(controller.store, isStopped)
  const quality = useStore(controller.store, getEffectiveQuality)
  const speed = useStore(controller.store, (state) => state.speed)
  const lowLatency = useStore(controller.store, (state) => state.lowLatency)
  const isLive = item.kind === 'live'

  const controls: (ControlButtonProps | false)[] = [
    {
      icon: offersPlay ? 'play' : 'pause',
      label: t(offersPlay ? 'player.controls.play' : 'player.controls.pause'),
      hasFixedWidth: true,
      focusPriority: player.overlayFocus === 'playPause' ? 'default' : undefined,
      onPress: offersPlay ? controller.play : controller.pause,
    },
    {
      icon: 'sliders',
      label: t('settings.quality.label'),
      value: formatQuality(quality),
      onPress: () => player.openPanel('quality'),
    },
    {
      icon: 'fast-forward',
      label: t('player.controls.speed'),
      value: formatSpeed(speed),
      onPress: () => player.openPanel('speed'),
    },
    isLive && {
      icon: 'zap',
      label: t('settings.lowLatency.label'),
      value: t(lowLatency ? 'common.on' : 'common.off'),
      onPress: () => player.chooseSource(controller, { lowLatency: !lowLatency }),
    },
    {
      icon: 'message-square',
      label: t('player.controls.chat'),
      value: t(player.isChatVisible ? 'common.on' : 'common.off'),
      onPress: () => player.setChatVisible(!player.isChatVisible),
    },
    isLive &&
      isSignedIn && {
        icon: 'edit-3',
        label: t('player.controls.write'),
        onPress: () => player.openPanel('composer'),
      },
    { icon: 'layout', label: t('player.controls.mode'), onPress: () => player.openPanel('mode') },
    {
      icon: 'plus-square',
      label: t('player.controls.streams'),
      onPress: () => player.openPicker(),
    },
    {
      icon: 'more-horizontal',
      label: t('player.controls.more'),
      onPress: () => player.openPanel('more'),
    },
  ]

  return (
    <FocusGroup trap={['left', 'right']} style={styles.bar}>
      {controls.map(
        (control, index) =>
          control && (
            <ControlButton
              key={index}
              {...control}
              onPress={() => {
                onActivity()
                control.onPress()
              }}
            />
          ),
      )}
    </FocusGroup>
  )
}

const useStyles = createStyles({ bar: { flexDirection: 'row', gap: spacing.xs } })
