import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EMOTE_KEY_PITCH, EmoteKey } from '@/components/features/chat/EmoteKey'
import { Button } from '@/components/primitives/Button'
import { listSuggestions } from '@/lib/chat/draft'
import type { EmoteIndex } from '@/lib/chat/emotes'
import { useComposerStore } from '@/stores/composerStore'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

const BUTTON_WIDTH = 136

type Props = {
  draft: string
  index: EmoteIndex
  /** In frame units. */
  width: number
  onPick: (code: string) => void
  onOpenPicker: () => void
}

export function EmoteSuggestions({ draft, index, width, onPick, onOpenPicker }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  // Read once, so that picking an emote does not reorder the row under the focus.
  const [recentCodes] = useState(useComposerStore.getState().recentCodes)
  const keyCount = Math.floor((width - BUTTON_WIDTH) / EMOTE_KEY_PITCH.x)
  const codes = listSuggestions(draft, index, recentCodes).slice(0, keyCount)
  return (
    <View style={styles.row}>
      <View style={styles.keys}>
        {codes.map((code, keyIndex) => (
          <EmoteKey key={keyIndex} code={code} emote={index.get(code)} onPress={onPick} />
        ))}
      </View>
      <Button label={t('chat.composer.allEmotes')} icon="smile" onPress={onOpenPicker} />
    </View>
  )
}

const useStyles = createStyles({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  keys: { flexDirection: 'row', gap: spacing.xs },
})
