import { useCallback, useState, type ReactNode } from 'react'
import { FlatList, type ListRenderItem } from 'react-native'
import { getCardSize } from '@/components/features/catalog/cardSizes'
import { CARD_GAP, CatalogCard } from '@/components/features/catalog/CatalogCard'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { LIST_PROPS } from '@/components/primitives/listProps'
import { usePagedItems } from '@/hooks/usePagedItems'
import { useStableOrder } from '@/hooks/useStableOrder'
import { getItemKey, type CatalogItem, type PagedList } from '@/lib/catalogItem'
import type { FocusPriority } from '@/lib/FocusTracker'
import { openItem } from '@/navigation/actions'
import { createStyles, useScale } from '@/tokens/styles'
import { layout } from '@/tokens/theme'
import { CardMenu } from './CardMenu'

/** How many cards of a row, or lines of a grid, fit on the screen. */
const VISIBLE_LINE_COUNTS = { row: 7, grid: 3 }
/** `onEndReached` comes about four cards before the end, which is too late for a held arrow. */
const LOOKAHEAD_CARD_COUNT = 20

/** The callbacks must keep their identity between renders, or every card renders again. */
export type CardListProps = {
  list: PagedList
  /** The `getItemKey` values of items to leave out. */
  excludedKeys?: readonly string[]
  /** Applies to the first card. */
  focusPriority?: FocusPriority
  onItemFocus?: (item: CatalogItem) => void
  onItemPress?: (item: CatalogItem) => void
  /** Replaces the card menu. */
  onItemLongPress?: (item: CatalogItem) => void
  /** Replaces the list and its header when there are no cards. */
  emptyState?: ReactNode
}

type Props = CardListProps & {
  /** Makes the list a vertical grid instead of a row. */
  columnCount?: number
  cardWidth?: number
  header?: ReactNode
}

/** A virtualized, paged list of cards. It starts `layout.focusInset` before its first card. */
export function CardList({
  list,
  excludedKeys,
  columnCount,
  cardWidth,
  header,
  emptyState,
  focusPriority,
  onItemFocus,
  onItemPress = openItem,
  onItemLongPress,
}: Props) {
  const styles = useStyles()
  const scale = useScale()
  const [menuItem, setMenuItem] = useState<CatalogItem | null>(null)
  const isRow = columnCount === undefined
  const cardsPerLine = columnCount ?? 1
  const visibleLineCount = VISIBLE_LINE_COUNTS[isRow ? 'row' : 'grid']

  const { items, isEmpty, loadUpTo } = usePagedItems(list, cardsPerLine, excludedKeys)
  const cardSize = getCardSize(items[0]?.kind ?? 'live', cardWidth)
  const lineLength = ((isRow ? cardSize.width : cardSize.height) + CARD_GAP) * scale
  const { listRef, orderedItems, indexShift, mount, recordFocus } = useStableOrder(items, {
    visibleCount: visibleLineCount * cardsPerLine,
    getScrollOffset: (index) => Math.floor(index / cardsPerLine) * lineLength,
  })
  const initialLineIndex = Math.floor(mount.index / cardsPerLine)

  const handleFocus = useCallback(
    (item: CatalogItem, index: number) => {
      recordFocus(item)
      if (index > 0) loadUpTo(index + LOOKAHEAD_CARD_COUNT)
      onItemFocus?.(item)
    },
    [recordFocus, loadUpTo, onItemFocus],
  )
  const renderCard = useCallback<ListRenderItem<CatalogItem>>(
    ({ item, index }) => (
      <CatalogCard
        item={item}
        index={index + indexShift}
        width={cardWidth}
        focusPriority={index === 0 ? focusPriority : undefined}
        onFocus={handleFocus}
        onPress={onItemPress}
        onLongPress={onItemLongPress ?? setMenuItem}
      />
    ),
    [indexShift, cardWidth, focusPriority, handleFocus, onItemPress, onItemLongPress],
  )

  const cards = (
    <>
      {header}
      <FocusGroup trap={['right']} style={!isRow && styles.grid}>
        <FlatList
          key={mount.key}
          {...LIST_PROPS[isRow ? 'horizontal' : 'vertical']}
          ref={listRef}
          data={orderedItems}
          renderItem={renderCard}
          keyExtractor={getItemKey}
          numColumns={columnCount}
          getItemLayout={(_items, index) => ({
            index,
            length: lineLength,
            offset: index * lineLength,
          })}
          // The first lines are mounted anyway, and so short a list may be unable to scroll.
          initialScrollIndex={initialLineIndex < visibleLineCount ? undefined : initialLineIndex}
          initialNumToRender={visibleLineCount}
          windowSize={3}
          // FlatList reports its end again only after it has grown by a line.
          onEndReached={() => loadUpTo(items.length + cardsPerLine)}
          onEndReachedThreshold={2}
          contentContainerStyle={styles.content}
        />
      </FocusGroup>
    </>
  )
  return (
    <>
      {isEmpty ? emptyState : cards}
      {menuItem && <CardMenu item={menuItem} onClose={() => setMenuItem(null)} />}
    </>
  )
}

const useStyles = createStyles({
  grid: { flex: 1 },
  content: {
    paddingTop: layout.focusInset,
    paddingLeft: layout.focusInset,
    paddingRight: CARD_GAP,
  },
})
