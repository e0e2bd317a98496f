import { useTranslation } from 'react-i18next'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import type { SearchLists } from '@/hooks/useSearchResults'
import { SEARCH_CATEGORIES, type SearchCategory } from '@/lib/search'

type Props = {
  category: SearchCategory
  lists: SearchLists
  onSelectCategory: (category: SearchCategory) => void
}

/** The empty state of one category. It offers the others that have matches. */
export function NoMatches({ category, lists, onSelectCategory }: Props) {
  const { t } = useTranslation()
  const actions = SEARCH_CATEGORIES.filter(
    (other) => other !== category && lists[other]?.firstPage.items.length,
  ).map((other) => ({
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
