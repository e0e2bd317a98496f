import { Image } from 'expo-image'
import { memo } from 'react'
import { View } from 'react-native'
import { Focusable, useHasFocus } from '@/components/primitives/Focusable'
import { Text } from '@/components/primitives/Text'
import { useImageRetry } from '@/hooks/useImageRetry'
import { getEmoteUrl, type EmoteImage } from '@/lib/chat/emotes'
import { createStyles } from '@/tokens/styles'
import { colors, fill, layout, radius, spacing } from '@/tokens/theme'

const KEY_WIDTH = 56

/** The distances between neighbouring keys. */
export const EMOTE_KEY_PITCH = { x: KEY_WIDTH + spacing.xs, y: layout.buttonHeight + spacing.xs }

type Props = {
  code: string
  /** Undefined when `code` is an emoji. */
  emote: EmoteImage | undefined
  onPress: (code: string) => void
  onFocus?: (code: string) => void
}

/** Shows the still image, since a grid of animations would download megabytes. */
export const EmoteKey = memo(function EmoteKey({ code, emote, onPress, onFocus }: Props) {
  const styles = useStyles()
  const { hasFailed, onError } = useImageRetry()
  return (
    <Focusable
      variant="bare"
      label={code}
      onPress={() => onPress(code)}
      onFocus={() => onFocus?.(code)}
      style={styles.key}
    >
      <FocusHighlight />
      {emote && !hasFailed ? (
        <Image
          source={getEmoteUrl(emote, false)}
          autoplay={false}
          cachePolicy="memory-disk"
          contentFit="contain"
          onError={onError}
          style={styles.image}
        />
      ) : (
        <Text variant={emote ? 'caption' : 'title'} numberOfLines={1}>
          {code}
        </Text>
      )}
    </Focusable>
  )
})

/** A ring, because emotes are drawn for dark chat and white ones vanish on the inverse surface. */
function FocusHighlight() {
  const styles = useStyles()
  return useHasFocus() && <View testID="focus-ring" style={styles.highlight} />
}

const useStyles = createStyles({
  key: {
    width: KEY_WIDTH,
    height: layout.buttonHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  highlight: {
    ...fill,
    borderWidth: 3,
    borderRadius: radius.sm,
    borderColor: colors.accent,
    backgroundColor: colors.panel,
  },
  image: { width: KEY_WIDTH - spacing.sm, height: 26 },
})
