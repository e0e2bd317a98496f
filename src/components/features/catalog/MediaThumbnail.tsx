import { View } from 'react-native'
import { WatchProgress } from '@/components/features/history/WatchProgress'
import { AccentDot } from '@/components/primitives/AccentDot'
import { Artwork } from '@/components/primitives/Artwork'
import { Text } from '@/components/primitives/Text'
import { formatCount } from '@/i18n/format'
import type { MediaItem } from '@/lib/catalogItem'
import { formatDuration } from '@/lib/format'
import { createStyles } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'

type Props = { item: MediaItem; width: number; height: number }

/**
 * A stream's thumbnail with its viewer count, or a video's with its duration. They are positioned
 * in the parent view, which must have the thumbnail's size.
 */
export function MediaThumbnail({ item, width, height }: Props) {
  const styles = useStyles()
  return (
    <>
      <Artwork
        url={item.thumbnailUrl}
        width={width}
        height={height}
        fallbackIcon="video"
        isVolatile={item.kind === 'live'}
      />
      {item.kind === 'live' ? (
        <View style={[styles.badge, styles.viewerCount]}>
          <AccentDot />
          <Text variant="figure">{formatCount(item.viewerCount)}</Text>
        </View>
      ) : (
        <View style={[styles.badge, styles.duration]}>
          <Text variant="figure">{formatDuration(item.durationSec)}</Text>
        </View>
      )}
      {item.kind !== 'live' && <WatchProgress item={item} />}
    </>
  )
}

const useStyles = createStyles({
  badge: {
    position: 'absolute',
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.sm,
    backgroundColor: colors.scrim,
  },
  viewerCount: { left: 6 },
  duration: { right: 6 },
})
