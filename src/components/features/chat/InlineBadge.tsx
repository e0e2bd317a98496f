import { Image } from 'expo-image'
import { View } from 'react-native'
import type { ChatAppearance } from '@/hooks/useChatAppearance'
import { useImageRetry } from '@/hooks/useImageRetry'

type Props = { url: string; label: string; appearance: ChatAppearance }

/** Belongs inside a text. */
export function InlineBadge({ url, label, appearance }: Props) {
  const { hasFailed, onError } = useImageRetry()
  if (hasFailed) return null
  return (
    <>
      <View style={appearance.styles.badgeCell}>
        <Image
          source={url}
          accessibilityLabel={label}
          cachePolicy="memory-disk"
          onError={onError}
          style={appearance.styles.badge}
        />
      </View>{' '}
    </>
  )
}
