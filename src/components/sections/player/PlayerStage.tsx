import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { ModeHints } from '@/components/features/player/ModeHints'
import { SeekIndicator } from '@/components/features/player/SeekIndicator'
import { SlotVideo } from '@/components/features/player/SlotVideo'
import { ChatPanel } from '@/components/sections/chat/ChatPanel'
import { useOfflineChannelRedirect } from '@/hooks/useOfflineChannelRedirect'
import { usePlayerKeys } from '@/hooks/usePlayerKeys'
import { getItemKey } from '@/lib/catalogItem'
import { scaleRect, type PlayerLayout } from '@/lib/player/layout'
import { isSingleStreamMode, isSmallSlot } from '@/lib/player/session'
import { isFinished } from '@/playback/status'
import { useSettings } from '@/stores/settingsStore'
import { useScale } from '@/tokens/styles'
import { applyOpacity, colors, fill } from '@/tokens/theme'
import type { PlayerSectionProps } from './props'
import { SlotControls } from './SlotControls'

type Props = PlayerSectionProps & { layout: PlayerLayout }

/** Everything that shows while the overlay is hidden. */
export function PlayerStage({ player, focused, layout }: Props) {
  const { item, controller } = focused
  const scale = useScale()
  const chatOpacity = useSettings((settings) => settings.chatOpacity)
  const hasMessage = useStore(controller.store, isFinished)
  usePlayerKeys(player, controller)
  useOfflineChannelRedirect(player, focused)

  const { mode } = player.session
  const chatTint = layout.isChatOverVideo ? colors.canvas : colors.raised
  const chatColor = { backgroundColor: applyOpacity(chatTint, chatOpacity / 100) }
  const areControlsHidden = !player.overlayFocus && !player.panel
  return (
    <>
      <View style={styles.videos}>
        {player.playbacks.map((playback) => {
          const rect = layout.slots[playback.slotIndex]
          return (
            rect && (
              <SlotVideo
                key={getItemKey(playback.item)}
                playback={playback}
                rect={rect}
                isSmall={isSmallSlot(mode, playback.slotIndex)}
                onItemChange={player.updateItem}
              />
            )
          )
        })}
      </View>
      <SlotControls player={player} layout={layout} hasMessage={hasMessage} />
      {layout.chat && (
        <View testID="chat-area" style={[styles.chat, scaleRect(layout.chat, scale), chatColor]}>
          <ChatPanel
            key={getItemKey(item)}
            item={item}
            controller={controller}
            isReading={player.panel?.name === 'chatReader'}
            onReadingEnd={player.closePanel}
          />
        </View>
      )}
      {areControlsHidden && !hasMessage && (
        <ModeHints mode={mode} isSeekable={item.kind !== 'live'} area={layout.clearArea} />
      )}
      {areControlsHidden && item.kind !== 'live' && (
        <SeekIndicator
          item={item}
          controller={controller}
          acceptsArrows={isSingleStreamMode(mode) && !hasMessage}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // The z-index confines that of the small video to this view.
  videos: { ...fill, zIndex: 0 },
  chat: { position: 'absolute' },
})
