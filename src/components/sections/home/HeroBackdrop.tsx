import { Image } from 'expo-image'
import { memo } from 'react'
import { View } from 'react-native'
import { Gradient } from '@/components/primitives/Gradient'
import { useMotion } from '@/hooks/useMotion'
import { isMediaItem, type CatalogItem } from '@/lib/catalogItem'
import { createStyles } from '@/tokens/styles'
import { backdropBlurRadius, fill, motion } from '@/tokens/theme'
import { HeroPreview } from './HeroPreview'

type Props = { item: CatalogItem; previewChannelId: string | null }

/** It renders on every arrow key, so the layers around the preview are memoized. */
export function HeroBackdrop({ item, previewChannelId }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.backdrop}>
      <Poster url={getPosterUrl(item)} isBlurred={!isMediaItem(item)} />
      {previewChannelId !== null && (
        <HeroPreview key={previewChannelId} channelId={previewChannelId} />
      )}
      <EdgeGradients />
    </View>
  )
}

function getPosterUrl(item: CatalogItem): string {
  if (item.kind === 'game') return item.boxArtUrl
  if (item.kind === 'channel') return item.avatarUrl
  return item.kind === 'live' ? item.posterUrl : item.thumbnailUrl
}

const Poster = memo(function Poster({ url, isBlurred }: { url: string; isBlurred: boolean }) {
  const styles = useStyles()
  const transitionMs = useMotion(motion.layerMs)
  return (
    <Image
      source={url}
      cachePolicy="memory"
      blurRadius={isBlurred ? backdropBlurRadius : 0}
      transition={transitionMs}
      style={[fill, isBlurred && styles.blurred]}
    />
  )
})

const EdgeGradients = memo(function EdgeGradients() {
  const styles = useStyles()
  return (
    <>
      <Gradient from="left" style={styles.left} />
      <Gradient from="top" style={styles.top} />
      <Gradient from="bottom" style={styles.bottom} />
    </>
  )
})

const useStyles = createStyles({
  backdrop: { position: 'absolute', top: 0, right: 0, width: 560, height: 315 },
  blurred: { opacity: 0.4 },
  left: { top: 0, bottom: 0, left: -1, width: 260 },
  top: { top: 0, left: 0, right: 0, height: 110, opacity: 0.9 },
  bottom: { bottom: -1, left: 0, right: 0, height: 130 },
})
