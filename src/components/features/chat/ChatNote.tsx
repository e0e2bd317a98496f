import { View } from 'react-native'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { useChatAppearance } from '@/hooks/useChatAppearance'
import { LINE_PADDING_X } from '@/lib/chat/lineLayout'
import { createStyles } from '@/tokens/styles'
import { spacing, type Tone } from '@/tokens/theme'

type Props = { icon: IconName; text: string; tone?: Tone }

/** A line from the app among the messages. */
export function ChatNote({ icon, text, tone = 'muted' }: Props) {
  const styles = useStyles()
  const { shadow } = useChatAppearance().styles
  return (
    <View aria-live="polite" style={styles.note}>
      <Icon name={icon} size={13} tone={tone} />
      <Text variant="caption" tone={tone} style={[styles.text, shadow]}>
        {text}
      </Text>
    </View>
  )
}

const useStyles = createStyles({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: LINE_PADDING_X,
    paddingVertical: 6,
  },
  text: { flex: 1 },
})
