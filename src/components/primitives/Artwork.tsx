import { onlineManager } from '@tanstack/react-query'
import { Image } from 'expo-image'
import { useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { createStyles, useScale } from '@/tokens/styles'
import { colors, fill, radius } from '@/tokens/theme'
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
  /** Drawn over the image. */
  children?: ReactNode
}

export function Artwork({
  url,
  width,
  height,
  shape = 'rectangle',
  fallbackIcon = 'image',
  isVolatile = false,
  children,
}: Props) {
  const styles = useStyles()
  const scale = useScale()
  const [failedUrl, setFailedUrl] = useState('')
  useEffect(() => {
    if (failedUrl) return onlineManager.subscribe(() => setFailedUrl(''))
  }, [failedUrl])
  return (
    <View style={[styles.surface, styles[shape], { width: width * scale, height: height * scale }]}>
      {url && url !== failedUrl ? (
        <Image
          source={url}
          cachePolicy={isVolatile ? 'memory' : 'memory-disk'}
          onError={() => setFailedUrl(url)}
          style={fill}
        />
      ) : (
        <SurfaceContext value="dark">
          <Icon name={fallbackIcon} size={Math.min(28, height / 2)} tone="subtle" />
        </SurfaceContext>
      )}
      {children}
    </View>
  )
}

const useStyles = createStyles({
  surface: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  rectangle: { borderRadius: radius.sm },
  circle: { borderRadius: radius.full, backgroundColor: colors.panel },
})
