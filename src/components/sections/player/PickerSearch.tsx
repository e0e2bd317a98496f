import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { RowMessage } from '@/components/sections/catalog/RowMessage'
import { OnScreenKeyboard } from '@/components/sections/keyboard/OnScreenKeyboard'
import { TextField } from '@/components/sections/keyboard/TextField'
import { useSearchResults } from '@/hooks/useSearchResults'
import { createStyles } from '@/tokens/styles'
import { layout, spacing } from '@/tokens/theme'
import { PickerList, type PickerHandlers } from './PickerLists'

export function PickerSearch(handlers: PickerHandlers) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [text, setText] = useState('')
  const [submittedText, setSubmittedText] = useState<string | null>(null)
  const search = useSearchResults(text, text === submittedText)
  return (
    <>
      <View style={styles.input}>
        <TextField field="search" text={text} />
        <OnScreenKeyboard
          field="search"
          layout="qwerty"
          text={text}
          onEdit={setText}
          onSubmit={setSubmittedText}
        />
      </View>
      <View style={styles.results}>
        {search ? (
          <PickerList
            key={search.searchText}
            {...handlers}
            query={search.query}
            selectList={({ streams }) => streams}
            emptyText={t('search.noMatches.title')}
          />
        ) : (
          <RowMessage icon="search" text={t('search.prompt.body')} />
        )}
      </View>
    </>
  )
}

const useStyles = createStyles({
  input: {
    gap: spacing.sm,
    marginVertical: spacing.xs,
    marginRight: layout.overscanX,
    marginLeft: layout.focusInset,
  },
  results: { height: 192 },
})
