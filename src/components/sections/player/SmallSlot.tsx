import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { SlotFrame } from '@/components/features/player/SlotFrame'
import { SlotLabel } from '@/components/features/player/SlotLabel'
import { SlotNotice } from '@/components/features/player/SlotNotice'
import { getStopText } from '@/components/features/player/stopText'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { KeyCap } from '@/components/primitives/KeyCap'
import { KeyHints, type KeyHint } from '@/components/primitives/KeyHints'
import { Text } from '@/components/primitives/Text'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { SMALL_SLOT_INDEX } from '@/lib/player/session'
import { isFinished } from '@/playback/status'
import type { SlotPlayback } from '@/playback/syncPlaybacks'
import type { Player } from '@/stores/playerStore'
import { createStyles } from '@/tokens/styles'
import { colors, fill } from '@/tokens/theme'

/** A narrower slot shows a message as an icon and a key. */
const MIN_TEXT_WIDTH = 180

type Props = {
  player: Player
  playback: SlotPlayback | undefined
  width: number
  isDimmed: boolean
}

/** The small slot of picture-in-picture. It takes no focus: its actions are in the More sheet. */
export function SmallSlot({ player, playback, width, isDimmed }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <>
      {playback ? (
        <SmallStream player={player} playback={playback} width={width} isDimmed={isDimmed} />
      ) : (
        <TouchTarget testID="small-slot" onPress={() => player.openPicker()} style={fill}>
          <SmallNotice
            icon="plus"
            title={t('player.emptySlot.title')}
            hint={{ keys: ['up'], label: t('player.otherStreams') }}
            width={width}
          />
        </TouchTarget>
      )}
      <View style={styles.outline} />
    </>
  )
}

function SmallStream({ player, playback, width, isDimmed }: Props & { playback: SlotPlayback }) {
  const { t } = useTranslation()
  const failure = useStore(playback.controller.store, (state) => state.failure)
  if (useStore(playback.controller.store, isFinished)) {
    const { icon, title } = getStopText(playback.item, failure)
    return (
      <TouchTarget testID="small-slot" onPress={() => player.openPanel('more')} style={fill}>
        <SmallNotice
          icon={icon}
          title={title}
          hint={{ keys: 'holdOk', label: t('player.controls.more') }}
          width={width}
        />
      </TouchTarget>
    )
  }
  return (
    <TouchTarget
      testID="small-slot"
      onPress={() => player.focusSlot(SMALL_SLOT_INDEX)}
      style={fill}
    >
      <SlotFrame showsFocus={false} isCompact isDimmed={isDimmed}>
        <SlotLabel playback={playback} isHighlighted={false} />
      </SlotFrame>
    </TouchTarget>
  )
}

type SmallNoticeProps = { icon: IconName; title: string; hint: KeyHint; width: number }

function SmallNotice({ icon, title, hint, width }: SmallNoticeProps) {
  if (width < MIN_TEXT_WIDTH) {
    return (
      <SlotNotice>
        <Icon name={icon} />
        <KeyCap keys={hint.keys} />
      </SlotNotice>
    )
  }
  return (
    <SlotNotice>
      <Icon name={icon} />
      <Text variant="bodyMedium" align="center" numberOfLines={2}>
        {title}
      </Text>
      <KeyHints hints={[hint]} />
    </SlotNotice>
  )
}

const useStyles = createStyles({
  outline: { ...fill, borderWidth: 1, borderColor: colors.outline, pointerEvents: 'none' },
})
