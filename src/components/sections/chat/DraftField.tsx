import { InlineEmote } from '@/components/features/chat/InlineEmote'
import { Text } from '@/components/primitives/Text'
import { useChatAppearance } from '@/hooks/useChatAppearance'
import type { EmoteIndex } from '@/lib/chat/emotes'
import { parseMessage } from '@/lib/chat/messageParts'
import { typography } from '@/tokens/theme'
import { FieldText, TextField } from '../keyboard/TextField'

type Props = { draft: string; index: EmoteIndex }

/** Shows the draft with its emotes. */
export function DraftField({ draft, index }: Props) {
  const appearance = useChatAppearance(typography.body.fontSize)
  return (
    <TextField field="chat" text={draft}>
      {parseMessage({ text: draft, emotes: [] }, index).map((part, partIndex) =>
        part.kind === 'emote' ? (
          <Text key={partIndex} variant="heading">
            <InlineEmote layers={part.layers} fallbackText={part.text} appearance={appearance} />
          </Text>
        ) : (
          <FieldText key={partIndex} text={part.text} />
        ),
      )}
    </TextField>
  )
}
