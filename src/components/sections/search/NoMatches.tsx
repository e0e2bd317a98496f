import { useTranslation } from 'react-i18next'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import type { SearchLists } from '@/hooks/useSearchResults'
import type { CatalogItem } from '@/lib/catalogItem'
import { removeHiddenItems } from '@/lib/subjects'
import { SEARCH_CATEGORIES, type SearchCategory } from '@/lib/search'
import { useHiddenStore } from '@/stores/hiddenStore'

type Props = {
  category: SearchCategory
  lists: SearchLists
  onSelectCategory: (category: SearchCategory) => void
}

/** The empty state of one category. It offers the others that have matches. */
export function NoMatches({ category, lists, onSelectCategory }: Props) {
  const { t } = useTranslation()
  const hiddenSubjects = useHiddenStore((state) => state.subjects)
  const hasMatches = (other: SearchCategory) =>
    removeHiddenItems<CatalogItem>(lists[other]?.firstPage.items ?? [], hiddenSubjects).length > 0
  const actions = SEARCH_CATEGORIES.filter(hasMatches).map((other) => ({
    label: t(`search.showCategory.${other}`),
    onPress: () => onSelectCategory(other),
  }))
  const hasActions = actions.length > 0
  return (
    <StatusMessage
      icon="search"
      title={t('search.noMatches.title')}
      body={t(`search.noMatches.${hasActions ? category : 'body'}`)}
      actions={hasActions ? actions : undefined}
    />
  )
}
