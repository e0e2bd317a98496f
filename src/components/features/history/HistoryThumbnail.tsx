import { View } from 'react-native'
import { Artwork } from '@/components/primitives/Artwork'
import { Avatar } from '@/components/primitives/Avatar'
import type { MediaItem } from '@/lib/catalogItem'
import { createStyles } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'
import { WatchProgress } from './WatchProgress'

const SIZE = { width: 128, height: 72 }

type Props = { item: MediaItem }

export function HistoryThumbnail({ item }: Props) {
  const styles = useStyles()
  // A live thumbnail's URL shows the channel as it is now, or a grey placeholder.
  if (item.kind === 'live') {
    return (
      <View style={styles.channel}>
        <Avatar url={item.avatarUrl} size={52} />
      </View>
    )
  }
  return (
    <View>
      <Artwork url={item.thumbnailUrl} {...SIZE} fallbackIcon="video" />
      <WatchProgress item={item} />
    </View>
  )
}

const useStyles = createStyles({
  channel: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.panel,
  },
})
