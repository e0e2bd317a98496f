import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TabLayout } from '@/components/sections/home/TabLayout'
import { OnScreenKeyboard, type TextUpdate } from '@/components/sections/keyboard/OnScreenKeyboard'
import { TextField } from '@/components/sections/keyboard/TextField'
import { RecentSearches } from '@/components/sections/search/RecentSearches'
import { SearchResults } from '@/components/sections/search/SearchResults'
import { useSearchResults } from '@/hooks/useSearchResults'
import { addRecentSearch } from '@/stores/recentSearchStore'
import { createStyles } from '@/tokens/styles'
import { layout, spacing } from '@/tokens/theme'

export function SearchTab() {
  const { t } = useTranslation()
  const styles = useStyles()
  const [text, setText] = useState('')
  const [isSubmitted, setIsSubmitted] = useState(false)
  const search = useSearchResults(text, isSubmitted)

  const editText = useCallback((update: TextUpdate) => {
    setText(update)
    setIsSubmitted(false)
  }, [])

  function submitText(submittedText: string) {
    setText(submittedText)
    setIsSubmitted(true)
    addRecentSearch(submittedText)
  }

  return (
    <TabLayout title={t('common.menu.search')}>
      <View style={styles.columns}>
        <View style={styles.input}>
          <TextField field="search" text={text} />
          <OnScreenKeyboard
            field="search"
            layout="grid"
            text={text}
            // When a focused result goes away, focus stays among the results.
            focusPriority={search ? undefined : 'default'}
            onEdit={editText}
            onSubmit={submitText}
          />
        </View>
        <View style={styles.results}>
          {search ? (
            <SearchResults
              search={search}
              focusesFirstCard={isSubmitted}
              onCategoryChange={() => setIsSubmitted(false)}
            />
          ) : (
            <RecentSearches onSelect={submitText} />
          )}
        </View>
      </View>
    </TabLayout>
  )
}

const useStyles = createStyles({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  input: { width: 256, gap: 14, margin: layout.focusInset },
  results: { flex: 1 },
})
