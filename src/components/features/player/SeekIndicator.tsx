import { View } from 'react-native'
import { useStore } from 'zustand'
import { Gradient } from '@/components/primitives/Gradient'
import { useRecentActivity } from '@/hooks/useRecentActivity'
import { useSeekKeys } from '@/hooks/useSeekKeys'
import type { ClipItem, VideoItem } from '@/lib/catalogItem'
import type { PlaybackController } from '@/playback/types'
import { createStyles } from '@/tokens/styles'
import { colors, fill, layout } from '@/tokens/theme'
import { TimelineTimes } from './TimelineTimes'
import { TimelineTrack } from './TimelineTrack'

const VISIBLE_DURATION_MS = 2000

type Props = { item: VideoItem | ClipItem; controller: PlaybackController; acceptsArrows: boolean }

/** Seeks while the overlay is hidden, and shows the position for a moment. */
export function SeekIndicator({ item, controller, acceptsArrows }: Props) {
  const styles = useStyles()
  const { isActive, recordActivity } = useRecentActivity(VISIBLE_DURATION_MS, false)
  const heldSec = useSeekKeys(controller, { acceptsArrows, onSeek: recordActivity })
  const playingSec = useStore(controller.store, (state) => (isActive ? state.positionSec : 0))
  const durationSec = useStore(controller.store, (state) => state.durationSec ?? item.durationSec)

  if (!isActive && heldSec === null) return null
  const positionSec = heldSec ?? playingSec
  return (
    <View testID="seek-indicator" style={styles.indicator}>
      <Gradient from="bottom" color={colors.videoBackground} style={fill} />
      <TimelineTimes positionSec={positionSec} durationSec={durationSec}>
        <TimelineTrack fraction={positionSec / (durationSec || 1)} hasThumb />
      </TimelineTimes>
    </View>
  )
}

const useStyles = createStyles({
  indicator: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: 90,
    paddingBottom: layout.overscanY,
    paddingHorizontal: layout.overscanX,
    pointerEvents: 'none',
  },
})
