import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { SlotFrame } from '@/components/features/player/SlotFrame'
import { SlotLabel } from '@/components/features/player/SlotLabel'
import { SlotNotice } from '@/components/features/player/SlotNotice'
import { Focusable } from '@/components/primitives/Focusable'
import { useRecentActivity } from '@/hooks/useRecentActivity'
import { useRemoteKeys } from '@/hooks/useRemote'
import { getItemKey } from '@/lib/catalogItem'
import { scaleRect, type PlayerLayout } from '@/lib/player/layout'
import { isSingleStreamMode, isSmallSlot } from '@/lib/player/session'
import { isFinished } from '@/playback/status'
import { findPlayback, type SlotPlayback } from '@/playback/syncPlaybacks'
import type { Player } from '@/stores/playerStore'
import { useSettings } from '@/stores/settingsStore'
import { useScale } from '@/tokens/styles'
import { fill } from '@/tokens/theme'
import { GridSlotMessage } from './GridSlotMessage'
import { MainSlotMessage } from './MainSlotMessage'
import { SmallSlot } from './SmallSlot'

const DIM_TIMEOUT_MS = 3000
/** A narrower slot has room for neither wide margins nor a sentence. */
const MIN_REGULAR_WIDTH = 400

type Props = { player: Player; layout: PlayerLayout; hasMessage: boolean }

/** Lies over the videos. Controls belong to positions, so focus stays when a stream changes. */
export function SlotControls({ player, layout, hasMessage }: Props) {
  const scale = useScale()
  const { isActive, recordActivity } = useRecentActivity(DIM_TIMEOUT_MS, true)
  useRemoteKeys(recordActivity)

  const { mode } = player.session
  const rects = isSingleStreamMode(mode) ? [layout.clearArea] : layout.slots
  return rects.map((rect, slotIndex) => {
    const playback = findPlayback(player.playbacks, slotIndex)
    const coversSmallSlot = hasMessage && mode === 'pip' && !isSmallSlot(mode, slotIndex)
    return (
      <View
        key={slotIndex}
        style={[styles.slot, coversSmallSlot && styles.raised, scaleRect(rect, scale)]}
      >
        {isSmallSlot(mode, slotIndex) ? (
          <SmallSlot player={player} playback={playback} width={rect.width} isDimmed={!isActive} />
        ) : playback ? (
          <FilledSlot
            player={player}
            playback={playback}
            width={rect.width}
            isDimmed={!isActive}
            onFocus={recordActivity}
          />
        ) : (
          <EmptySlot onPress={() => player.openPicker(slotIndex)} />
        )}
      </View>
    )
  })
}

type FilledSlotProps = {
  player: Player
  playback: SlotPlayback
  width: number
  isDimmed: boolean
  onFocus: () => void
}

function FilledSlot({ player, playback, width, isDimmed, onFocus }: FilledSlotProps) {
  const { t } = useTranslation()
  const { item, slotIndex, controller } = playback
  const { mode, focusedSlotIndex } = player.session
  const isAudible = slotIndex === focusedSlotIndex
  const isInGrid = mode === 'multi'
  const isCompact = width < MIN_REGULAR_WIDTH
  const pipCorner = useSettings((settings) => settings.pipCorner)
  const labelSide = mode === 'pip' && pipCorner === 'bottomLeft' ? 'right' : 'left'

  if (useStore(controller.store, isFinished)) {
    return isInGrid ? (
      <GridSlotMessage player={player} playback={playback} isCompact={isCompact} />
    ) : (
      <MainSlotMessage key={getItemKey(item)} player={player} focused={playback} width={width} />
    )
  }
  return (
    <Focusable
      variant="bare"
      label={t('player.video', { name: item.displayName })}
      focusPriority={isAudible ? 'default' : undefined}
      onFocus={() => {
        player.focusSlot(slotIndex)
        onFocus()
      }}
      // A tap opens the layer before its focus event can arrive.
      onPress={() => {
        player.focusSlot(slotIndex)
        player.openOverlay('timeline')
      }}
      onLongPress={() => {
        player.focusSlot(slotIndex)
        player.openPanel('more')
      }}
      style={fill}
    >
      {!isSingleStreamMode(mode) && (
        <SlotFrame showsFocus={isInGrid} side={labelSide} isCompact={isCompact} isDimmed={isDimmed}>
          <SlotLabel playback={playback} isHighlighted={isInGrid && isAudible} />
        </SlotFrame>
      )}
    </Focusable>
  )
}

function EmptySlot({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation()
  return (
    <Focusable variant="bare" label={t('player.emptySlot.title')} onPress={onPress} style={fill}>
      <SlotNotice
        icon="plus"
        title={t('player.emptySlot.title')}
        body={t('player.emptySlot.body')}
      />
      <SlotFrame showsFocus isCompact isDimmed={false} />
    </Focusable>
  )
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  raised: { zIndex: 1, pointerEvents: 'box-none' },
})
