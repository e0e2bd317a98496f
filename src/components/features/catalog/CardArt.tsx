import { View } from 'react-native'
import { Artwork } from '@/components/primitives/Artwork'
import { Avatar } from '@/components/primitives/Avatar'
import { FocusRing } from '@/components/primitives/FocusRing'
import type { CatalogItem } from '@/lib/catalogItem'
import { createStyles } from '@/tokens/styles'
import type { CardSize } from './cardSizes'
import { LiveTag } from './LiveTag'
import { MediaThumbnail } from './MediaThumbnail'

type Props = { item: CatalogItem; size: CardSize }

export function CardArt({ item, size: { width, artHeight } }: Props) {
  const styles = useStyles()
  if (item.kind === 'channel') {
    return (
      <View style={styles.channel}>
        <FocusRing shape="circle">
          <Avatar url={item.avatarUrl} size={artHeight} />
        </FocusRing>
        {item.isLive && (
          <View style={styles.liveTag}>
            <LiveTag />
          </View>
        )}
      </View>
    )
  }
  return (
    <FocusRing>
      {item.kind === 'game' ? (
        <Artwork url={item.boxArtUrl} width={width} height={artHeight} fallbackIcon="grid" />
      ) : (
        <MediaThumbnail item={item} width={width} height={artHeight} />
      )}
    </FocusRing>
  )
}

const useStyles = createStyles({
  channel: { alignItems: 'center' },
  liveTag: { position: 'absolute', bottom: -6 },
})
