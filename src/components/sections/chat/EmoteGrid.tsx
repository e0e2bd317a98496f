import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { ChatPlaceholder } from '@/components/features/chat/ChatPlaceholder'
import { EMOTE_KEY_PITCH, EmoteKey } from '@/components/features/chat/EmoteKey'
import type { EmoteIndex } from '@/lib/chat/emotes'
import { createStyles, useScale } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

const VISIBLE_ROW_COUNT = 5

/** The callbacks must keep their identity between renders, or every key renders again. */
type Props = {
  codes: string[]
  index: EmoteIndex
  /** In frame units. */
  width: number
  onPick: (code: string) => void
  onFocus: (code: string) => void
}

export function EmoteGrid({ codes, index, width, onPick, onFocus }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const rowHeight = EMOTE_KEY_PITCH.y * useScale()
  if (codes.length === 0) {
    return (
      <ChatPlaceholder
        icon="smile"
        title={t('chat.composer.noEmotes.title')}
        body={t('chat.composer.noEmotes.body')}
      />
    )
  }
  return (
    <FlatList
      data={codes}
      numColumns={Math.floor((width + spacing.xs) / EMOTE_KEY_PITCH.x)}
      keyExtractor={(code) => code}
      renderItem={({ item }) => (
        <EmoteKey code={item} emote={index.get(item)} onPress={onPick} onFocus={onFocus} />
      )}
      getItemLayout={(_codes, rowIndex) => ({
        index: rowIndex,
        length: rowHeight,
        offset: rowIndex * rowHeight,
      })}
      initialNumToRender={VISIBLE_ROW_COUNT}
      windowSize={3}
      // The focus engine cannot move to a clipped view.
      removeClippedSubviews={false}
      showsVerticalScrollIndicator={false}
      columnWrapperStyle={styles.row}
      style={styles.list}
    />
  )
}

const useStyles = createStyles({
  list: { height: '100%' },
  row: { height: EMOTE_KEY_PITCH.y, gap: spacing.xs },
})
