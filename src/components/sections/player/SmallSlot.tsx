import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { SlotFrame } from '@/components/features/player/SlotFrame'
import { SlotLabel } from '@/components/features/player/SlotLabel'
import { SlotNotice } from '@/components/features/player/SlotNotice'
import { getStopText } from '@/components/features/player/stopText'
import { KeyHints } from '@/components/primitives/KeyHints'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { SMALL_SLOT_INDEX } from '@/lib/player/session'
import { isFinished } from '@/playback/status'
import type { SlotPlayback } from '@/playback/syncPlaybacks'
import type { Player } from '@/stores/playerStore'
import { createStyles } from '@/tokens/styles'
import { colors, fill } from '@/tokens/theme'

/** A narrower slot shows a message as an icon alone. */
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
          {width < MIN_TEXT_WIDTH ? (
            <SlotNotice icon="plus" />
          ) : (
            <SlotNotice icon="plus" title={t('player.emptySlot.title')}>
              <KeyHints hints={[{ keys: ['up'], label: t('player.otherStreams') }]} />
            </SlotNotice>
          )}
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
        {width < MIN_TEXT_WIDTH ? (
          <SlotNotice icon={icon} />
        ) : (
          <SlotNotice title={title}>
            <KeyHints hints={[{ keys: 'holdOk', label: t('player.controls.more') }]} />
          </SlotNotice>
        )}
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

const useStyles = createStyles({
  outline: { ...fill, borderWidth: 1, borderColor: colors.outline, pointerEvents: 'none' },
})
