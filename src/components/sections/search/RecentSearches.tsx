import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { OptionRow } from '@/components/primitives/OptionRow'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { Text } from '@/components/primitives/Text'
import { clearRecentSearches, useRecentSearches } from '@/stores/recentSearchStore'
import { createStyles } from '@/tokens/styles'
import { colors, layout, spacing } from '@/tokens/theme'

type Props = { onSelect: (searchText: string) => void }

/** Lists the profile's recent searches. Without any, it says how to start. */
export function RecentSearches({ onSelect }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const searchTexts = useRecentSearches((state) => state.searchTexts)
  if (searchTexts.length === 0) {
    return (
      <StatusMessage
        icon="search"
        title={t('search.prompt.title')}
        body={t('search.prompt.body')}
      />
    )
  }
  return (
    <FocusGroup trap={['up', 'down']} style={styles.list}>
      <View style={styles.heading}>
        <Text variant="label" tone="muted" role="heading">
          {t('search.recent.title')}
        </Text>
      </View>
      {searchTexts.map((text) => (
        <OptionRow key={text} icon="clock" label={text} onPress={() => onSelect(text)} />
      ))}
      <View style={styles.footer}>
        <Button label={t('search.recent.clear')} icon="trash-2" onPress={clearRecentSearches} />
      </View>
    </FocusGroup>
  )
}

const useStyles = createStyles({
  list: {
    flex: 1,
    marginTop: layout.focusInset,
    marginLeft: layout.focusInset,
    marginRight: layout.overscanX,
  },
  heading: {
    padding: spacing.md,
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  footer: { alignItems: 'flex-start', marginTop: spacing.lg },
})
