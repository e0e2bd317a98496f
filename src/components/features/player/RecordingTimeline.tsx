import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { GestureResponderEvent } from 'react-native'
import { useStore } from 'zustand'
import { Focusable } from '@/components/primitives/Focusable'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { FocusTransparentView } from '@/components/primitives/FocusTransparentView'
import { useSeekKeys } from '@/hooks/useSeekKeys'
import type { ClipItem, VideoItem } from '@/lib/catalogItem'
import type { FocusPriority } from '@/lib/FocusTracker'
import { formatDuration } from '@/lib/format'
import { clampPosition, SEEK_STEP_SEC } from '@/lib/player/seek'
import type { PlaybackController } from '@/playback/types'
import { fill } from '@/tokens/theme'
import { TimelineTimes } from './TimelineTimes'
import { TimelineTrack } from './TimelineTrack'

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

type Props = {
  item: VideoItem | ClipItem
  controller: PlaybackController
  focusPriority?: FocusPriority
  onPress: () => void
  onTouch: () => void
}

/** The timeline of a video or clip. Arrows seek while it has focus, and so does a tap or a drag. */
export function RecordingTimeline({ item, controller, focusPriority, onPress, onTouch }: Props) {
  const { t } = useTranslation()
  const [isFocused, setIsFocused] = useState(false)
  const [trackWidth, setTrackWidth] = useState(1)
  const [draggedSec, setDraggedSec] = useState<number | null>(null)
  const heldSec = useSeekKeys(controller, { acceptsArrows: isFocused })
  const playingSec = useStore(controller.store, (state) => state.positionSec)
  const durationSec = useStore(controller.store, (state) => state.durationSec ?? item.durationSec)
  const positionSec = draggedSec ?? heldSec ?? playingSec

  function getTouchedSec({ nativeEvent }: GestureResponderEvent): number {
    return clampPosition((nativeEvent.locationX / trackWidth) * durationSec, durationSec)
  }

  function handleDrag(event: GestureResponderEvent): void {
    setDraggedSec(getTouchedSec(event))
    onTouch()
  }

  return (
    <FocusGroup trap={['left', 'right']}>
      <TimelineTimes positionSec={positionSec} durationSec={durationSec}>
        <Focusable
          variant="bare"
          role="slider"
          label={t('player.timeline.label')}
          aria-valuetext={t('player.timeline.position', {
            position: formatDuration(positionSec),
            duration: formatDuration(durationSec),
          })}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            controller.seekTo(positionSec + (actionName === 'increment' ? 1 : -1) * SEEK_STEP_SEC)
          }
          focusPriority={focusPriority}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onPress={onPress}
        >
          <TimelineTrack fraction={positionSec / (durationSec || 1)} hasThumb={isFocused} />
        </Focusable>
        <FocusTransparentView
          testID="timeline-touch-area"
          style={fill}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleDrag}
          onResponderMove={handleDrag}
          onResponderTerminate={() => setDraggedSec(null)}
          onResponderRelease={(event) => {
            controller.seekTo(getTouchedSec(event))
            setDraggedSec(null)
          }}
        />
      </TimelineTimes>
    </FocusGroup>
  )
}
