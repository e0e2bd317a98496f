import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ErrorMessage } from '@/components/features/status/ErrorMessage'
import { LoadingRegion } from '@/components/features/status/LoadingRegion'
import { QueryBoundary } from '@/components/features/status/QueryBoundary'
import { TabBar } from '@/components/primitives/TabBar'
import { CardList } from '@/components/sections/catalog/CardList'
import { CardSkeletons } from '@/components/sections/catalog/CardSkeletons'
import type { Search, SearchLists } from '@/hooks/useSearchResults'
import type { CatalogItem } from '@/lib/catalogItem'
import { SEARCH_CATEGORIES, type SearchCategory } from '@/lib/search'
import { openItem } from '@/navigation/actions'
import { addRecentSearch } from '@/stores/recentSearchStore'
import { createStyles } from '@/tokens/styles'
import { layout, spacing } from '@/tokens/theme'
import { NoMatches } from './NoMatches'

const GRIDS = {
  streams: { kind: 'live', columnCount: 2, cardWidth: 256 },
  channels: { kind: 'channel', columnCount: 4, cardWidth: 120 },
  games: { kind: 'game', columnCount: 4, cardWidth: 120 },
} as const

type Props = {
  search: Search
  /** Whether the first card takes focus as soon as it is there. */
  focusesFirstCard: boolean
  onCategoryChange: () => void
}

export function SearchResults({
  search: { searchText, query },
  focusesFirstCard,
  onCategoryChange,
}: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [category, setCategory] = useState<SearchCategory>('streams')
  const { kind, ...grid } = GRIDS[category]

  function selectCategory(newCategory: SearchCategory) {
    if (newCategory === category) return
    setCategory(newCategory)
    onCategoryChange()
  }

  const openResult = useCallback(
    (item: CatalogItem) => {
      addRecentSearch(searchText)
      openItem(item)
    },
    [searchText],
  )

  function renderLists(lists: SearchLists) {
    const list = lists[category]
    if (!list) return <ErrorMessage error={query.error} onRetry={() => void query.refetch()} />
    return (
      <CardList
        // An `immediate` card takes focus only when it mounts.
        key={`${category}:${focusesFirstCard}:${searchText}`}
        {...grid}
        list={list}
        focusPriority={focusesFirstCard ? 'immediate' : undefined}
        onItemPress={openResult}
        emptyState={
          <NoMatches category={category} lists={lists} onSelectCategory={selectCategory} />
        }
      />
    )
  }

  return (
    <>
      <View style={styles.tabs}>
        <TabBar
          tabs={SEARCH_CATEGORIES.map((id) => ({ id, label: t(`search.categories.${id}`) }))}
          selectedId={category}
          focusPriority="default"
          onSelect={selectCategory}
        />
      </View>
      <QueryBoundary
        query={query}
        skeleton={
          <LoadingRegion>
            <CardSkeletons kind={kind} lineCount={3} {...grid} />
          </LoadingRegion>
        }
      >
        {renderLists}
      </QueryBoundary>
    </>
  )
}

const useStyles = createStyles({
  tabs: {
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
    marginLeft: layout.focusInset,
    marginRight: layout.overscanX,
  },
})
