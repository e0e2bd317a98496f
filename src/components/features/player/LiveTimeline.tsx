import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { LiveTag } from '@/components/features/catalog/LiveTag'
import { Button } from '@/components/primitives/Button'
import { Focusable } from '@/components/primitives/Focusable'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { Text } from '@/components/primitives/Text'
import type { FocusPriority } from '@/lib/FocusTracker'
import { formatDuration } from '@/lib/format'
import { LIVE_WINDOW_SEC } from '@/lib/playback/latency'
import type { PlaybackController } from '@/playback/types'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'
import { TimelineTrack } from './TimelineTrack'

type Props = { controller: PlaybackController; focusPriority?: FocusPriority; onPress: () => void }

/** Shows how far a pause or a speed has left the viewer behind the live edge. */
export function LiveTimeline({ controller, focusPriority, onPress }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const isBehindLive = useStore(controller.store, (state) => state.isBehindLive)
  const hasEnded = useStore(controller.store, (state) => state.status === 'ended')
  const behindSec = useStore(controller.store, (state) =>
    state.isBehindLive ? state.edgeLatencySec : null,
  )
  const behindText =
    behindSec === null
      ? t('player.timeline.behindLive')
      : t('player.timeline.behindBy', { duration: formatDuration(behindSec) })

  return (
    <FocusGroup trap={['left', 'right']} style={styles.row}>
      <Focusable
        variant="bare"
        role="slider"
        label={t('player.timeline.label')}
        aria-valuetext={isBehindLive ? behindText : t(hasEnded ? 'common.offline' : 'common.live')}
        listIndex={0}
        focusPriority={focusPriority}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onPress={onPress}
        style={styles.track}
      >
        <TimelineTrack fraction={1 - (behindSec ?? 0) / LIVE_WINDOW_SEC} hasThumb={isFocused} />
      </Focusable>
      {isBehindLive ? (
        <>
          <Text variant="figure">{behindText}</Text>
          <Button
            label={t('player.timeline.goLive')}
            icon="skip-forward"
            listIndex={1}
            onPress={controller.goLive}
          />
        </>
      ) : (
        <LiveTag isLive={!hasEnded} />
      )}
    </FocusGroup>
  )
}

const useStyles = createStyles({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg + spacing.xs },
  track: { flex: 1 },
})
