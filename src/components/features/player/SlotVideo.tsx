import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useStore } from 'zustand'
import { Icon } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { useHistoryRecorder } from '@/hooks/useHistoryRecorder'
import { usePlaybackNotices } from '@/hooks/usePlaybackNotices'
import { REFRESH_INTERVAL_MS } from '@/hooks/useScreenQuery'
import { useStreamPolling } from '@/hooks/useStreamPolling'
import type { MediaItem } from '@/lib/catalogItem'
import { scaleRect, type Rect } from '@/lib/player/layout'
import type { SlotPlayback } from '@/playback/syncPlaybacks'
import type { PlaybackController } from '@/playback/types'
import { useServices } from '@/services/services'
import { createStyles, useScale } from '@/tokens/styles'
import { colors, fill, radius, spacing } from '@/tokens/theme'

type Props = {
  playback: SlotPlayback
  rect: Rect
  isSmall: boolean
  onItemChange: (item: MediaItem) => void
}

export function SlotVideo({ playback: { item, controller }, rect, isSmall, onItemChange }: Props) {
  const { VideoView } = useServices().video
  const styles = useStyles()
  const isStarting = useStore(
    controller.store,
    ({ status, playedSec }) => status === 'loading' && playedSec === 0,
  )
  useHistoryRecorder(item, controller)
  usePlaybackNotices(controller)
  useStreamPolling(item, { intervalMs: REFRESH_INTERVAL_MS, onStream: onItemChange })
  return (
    <View
      testID="video-area"
      style={[styles.slot, isSmall && styles.small, scaleRect(rect, useScale())]}
    >
      <VideoView
        player={controller.player}
        // Two overlapping SurfaceViews have no defined order, and a TextureView costs more power.
        surfaceType={isSmall ? 'textureView' : 'surfaceView'}
        style={fill}
      />
      {isStarting && (
        <Image
          source={item.thumbnailUrl}
          cachePolicy="memory"
          contentFit="contain"
          style={styles.thumbnail}
        />
      )}
      <StatusBadge controller={controller} />
    </View>
  )
}

function StatusBadge({ controller }: { controller: PlaybackController }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const status = useStore(controller.store, (state) => state.status)
  if (status === 'paused') {
    return (
      <View accessible role="img" aria-label={t('player.status.paused')} style={styles.badge}>
        <Icon name="pause" size={20} />
      </View>
    )
  }
  if (status !== 'loading' && status !== 'buffering' && status !== 'reconnecting') return null
  const isReconnecting = status === 'reconnecting'
  const label = t(isReconnecting ? 'player.status.reconnecting' : 'player.status.loading')
  return (
    <View accessible role="status" aria-label={label} style={styles.badge}>
      <ActivityIndicator color={colors.inverse} aria-hidden />
      {isReconnecting && <Text variant="bodyMedium">{label}</Text>}
    </View>
  )
}

const useStyles = createStyles({
  slot: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  small: { zIndex: 1, backgroundColor: colors.videoBackground },
  thumbnail: { ...fill, opacity: 0.35 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.sm,
    backgroundColor: colors.scrim,
  },
})
