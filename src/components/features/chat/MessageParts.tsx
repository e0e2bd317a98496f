import { StyleSheet, Text } from 'react-native'
import type { ChatAppearance } from '@/hooks/useChatAppearance'
import type { MessagePart } from '@/lib/chat/messageParts'
import { fonts } from '@/tokens/theme'
import { InlineEmote } from './InlineEmote'

type Props = { parts: MessagePart[]; appearance: ChatAppearance }

/** Belongs inside a text. */
export function MessageParts({ parts, appearance }: Props) {
  return parts.map((part, index) => {
    if (part.kind === 'emote') {
      return (
        <InlineEmote
          key={index}
          layers={part.layers}
          fallbackText={part.text}
          appearance={appearance}
        />
      )
    }
    return part.kind === 'text' ? (
      part.text
    ) : (
      <Text key={index} style={styles[part.kind]}>
        {part.text}
      </Text>
    )
  })
}

const styles = StyleSheet.create({
  mention: { fontFamily: fonts.medium },
  emoji: { fontFamily: fonts.system },
})
