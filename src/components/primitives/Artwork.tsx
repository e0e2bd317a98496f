import { onlineManager } from '@tanstack/react-query'
import { Image } from 'expo-image'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { createStyles, useScale } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'
import { Icon, type IconName } from './Icon'
import { SurfaceContext } from './surface'

type Props = {
  url: string
  width: number
  height: number
  shape?: 'rectangle' | 'circle'
  /** Shown when the image is missing or fails to load. A reconnect loads it again. */
  fallbackIcon?: IconName
  /** Keeps an image that changes under one URL, such as a live thumbnail, off the disk. */
  isVolatile?: boolean
}

export function Artwork({
  url,
  width,
  height,
  shape = 'rectangle',
  fallbackIcon = 'image',
  isVolatile = false,
}: Props) {
  const styles = useStyles()
  const scale = useScale()
  const [failedUrl, setFailedUrl] = useState('')
  useEffect(() => {
    if (failedUrl) return onlineManager.subscribe(() => setFailedUrl(''))
  }, [failedUrl])

  const style = [styles[shape], { width: width * scale, height: height * scale }]
  if (!url || url === failedUrl) {
    return (
      <View style={[style, styles.fallback]}>
        <SurfaceContext value="dark">
          <Icon name={fallbackIcon} size={Math.min(28, height / 2)} tone="subtle" />
        </SurfaceContext>
      </View>
    )
  }
  return (
    <Image
      source={url}
      cachePolicy={isVolatile ? 'memory' : 'memory-disk'}
      onError={() => setFailedUrl(url)}
      style={style}
    />
  )
}

const useStyles = createStyles({
  rectangle: { borderRadius: radius.sm, backgroundColor: colors.raised },
  circle: { borderRadius: radius.full, backgroundColor: colors.panel },
  fallback: { alignItems: 'center', justifyContent: 'center' },
})
