import { View } from 'react-native'
import Animated from 'react-native-reanimated'
import { useStore } from 'zustand'
import { LiveTimeline } from '@/components/features/player/LiveTimeline'
import { Readouts } from '@/components/features/player/Readouts'
import { RecordingTimeline } from '@/components/features/player/RecordingTimeline'
import { Gradient } from '@/components/primitives/Gradient'
import { Layer } from '@/components/primitives/Layer'
import { useIdleTimeout } from '@/hooks/useIdleTimeout'
import { useMotion } from '@/hooks/useMotion'
import { useToastPlacement } from '@/hooks/useToastPlacement'
import { useLayerStore } from '@/stores/layerStore'
import { createStyles } from '@/tokens/styles'
import { colors, fadeIn, fill, layout } from '@/tokens/theme'
import { ControlBar } from './ControlBar'
import { LowerQualityOffer } from './LowerQualityOffer'
import { OverlayHeader } from './OverlayHeader'
import type { PlayerSectionProps } from './props'

const HIDE_TIMEOUT_MS = 5000

/** The controls, readouts and links of the focused slot. */
export function PlayerOverlay(props: PlayerSectionProps) {
  if (!props.player.overlayFocus) return null
  return (
    <Layer onClose={props.player.closeOverlay}>
      <OverlayContent {...props} />
    </Layer>
  )
}

function OverlayContent({ player, focused }: PlayerSectionProps) {
  const styles = useStyles()
  const { item, controller } = focused
  const isPaused = useStore(controller.store, (state) => state.status === 'paused')
  const hasLayerAbove = useLayerStore((state) => state.layers.size > 1)
  const restartTimeout = useIdleTimeout(
    isPaused || hasLayerAbove ? undefined : player.closeOverlay,
    HIDE_TIMEOUT_MS,
  )
  useToastPlacement('belowRow', !hasLayerAbove)

  const timelineProps = {
    controller,
    focusPriority: player.overlayFocus === 'timeline' ? ('default' as const) : undefined,
    onPress: player.closeOverlay,
  }
  return (
    // Under a panel it stays mounted, so that focus returns to the control that opened the panel.
    <View style={[styles.overlay, player.panel && styles.hidden]}>
      <Animated.View style={[styles.content, useMotion(fadeIn)]}>
        <Gradient from="top" color={colors.videoBackground} style={styles.topShade} />
        <Gradient from="bottom" color={colors.videoBackground} style={styles.bottomShade} />
        <View style={[styles.band, styles.topFill]} />
        <View style={[styles.band, styles.bottomFill]} />
        <OverlayHeader item={item} />
        <View style={styles.spacer}>
          <LowerQualityOffer playbacks={player.playbacks} />
        </View>
        <Readouts controller={controller} />
        {item.kind === 'live' ? (
          <LiveTimeline {...timelineProps} />
        ) : (
          <RecordingTimeline {...timelineProps} item={item} onTouch={restartTimeout} />
        )}
        <ControlBar player={player} focused={focused} onActivity={restartTimeout} />
      </Animated.View>
    </View>
  )
}

const TOP_FILL_HEIGHT = 64
const BOTTOM_FILL_HEIGHT = 132

const useStyles = createStyles({
  overlay: { ...fill, pointerEvents: 'box-none' },
  hidden: { opacity: 0 },
  content: {
    flex: 1,
    paddingHorizontal: layout.overscanX,
    paddingVertical: layout.overscanY,
    pointerEvents: 'box-none',
  },
  band: { position: 'absolute', right: 0, left: 0 },
  topFill: { top: 0, height: TOP_FILL_HEIGHT, backgroundColor: colors.videoBackground },
  topShade: { top: TOP_FILL_HEIGHT, right: 0, left: 0, height: 90 },
  bottomShade: { right: 0, bottom: BOTTOM_FILL_HEIGHT, left: 0, height: 110 },
  bottomFill: { bottom: 0, height: BOTTOM_FILL_HEIGHT, backgroundColor: colors.videoBackground },
  spacer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
})
