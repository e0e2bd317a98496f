import { Image } from 'expo-image'
import { View } from 'react-native'
import type { ChatAppearance } from '@/hooks/useChatAppearance'
import { useImageRetry } from '@/hooks/useImageRetry'
import { getEmoteUrl, type EmoteImage } from '@/lib/chat/emotes'
import { getCellAspectRatio } from '@/lib/chat/lineLayout'

type Props = {
  /** Drawn over each other in one cell. */
  layers: EmoteImage[]
  /** Shown while an image fails to load. */
  fallbackText: string
  appearance: ChatAppearance
}

/** Belongs inside a text. */
export function InlineEmote({
  layers,
  fallbackText,
  appearance: { styles, animateEmotes },
}: Props) {
  const { hasFailed, onError } = useImageRetry()
  if (hasFailed) return fallbackText
  return (
    <View style={[styles.emoteCell, { width: getCellAspectRatio(layers) * styles.emote.height }]}>
      {layers.map((emote, index) => (
        <Image
          key={index}
          source={getEmoteUrl(emote, animateEmotes)}
          accessibilityLabel={emote.code}
          autoplay={animateEmotes}
          // Apple's codec plays animated WebP at the wrong frame rate and with wrong blending.
          useAppleWebpCodec={false}
          cachePolicy="memory-disk"
          contentFit="contain"
          onError={onError}
          style={styles.emote}
        />
      ))}
    </View>
  )
}
