import { Text, View } from 'react-native'
import { Icon, type IconName } from '@/components/primitives/Icon'
import type { ChatAppearance } from '@/hooks/useChatAppearance'

type Props = { icon: IconName; text: string; numberOfLines?: number; appearance: ChatAppearance }

/** The smaller row above a message: the event that it announces, or the message that it answers. */
export function ChatCaption({
  icon,
  text,
  numberOfLines,
  appearance: { styles, fontSize },
}: Props) {
  return (
    <View style={styles.captionRow}>
      <Icon name={icon} size={fontSize} tone="muted" />
      <Text allowFontScaling={false} numberOfLines={numberOfLines} style={styles.caption}>
        {text}
      </Text>
    </View>
  )
}
