import { useCallback, useRef, useState, type ReactNode } from 'react'
import { getCardSize } from '@/components/features/catalog/cardSizes'
import { CARD_GAP, CatalogCard } from '@/components/features/catalog/CatalogCard'
import { WindowedList, type WindowedListHandle } from '@/components/primitives/WindowedList'
import { usePagedItems } from '@/hooks/usePagedItems'
import { useStableOrder } from '@/hooks/useStableOrder'
import { getItemKey, type CatalogItem, type PagedList } from '@/lib/catalogItem'
import type { FocusPriority } from '@/lib/FocusTracker'
import { openItem } from '@/navigation/actions'
import { layout } from '@/tokens/theme'
import { CardMenu } from './CardMenu'

/** Pages must arrive before a held arrow does, so the further focus goes, the more cards load ahead. */
const LOOKAHEAD = { cardsPerIndex: 4, maxCardCount: 72 }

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
  const [menuItem, setMenuItem] = useState<CatalogItem | null>(null)
  const listRef = useRef<WindowedListHandle>(null)
  const cardsPerLine = columnCount ?? 1

  const { items, isEmpty, loadUpTo } = usePagedItems(list, cardsPerLine, excludedKeys)
  const cardSize = getCardSize(items[0]?.kind ?? 'live', cardWidth)
  const cellSize = { width: cardSize.width + CARD_GAP, height: cardSize.height + CARD_GAP }
  const visibleLineCount =
    columnCount === undefined
      ? Math.ceil(layout.frameWidth / cellSize.width)
      : Math.ceil(layout.frameHeight / cellSize.height)
  const { orderedItems, focusedIndex, indexShift, recordFocus } = useStableOrder(items, {
    visibleCount: visibleLineCount * cardsPerLine,
    scrollToIndex: (index) => listRef.current?.scrollToIndex(index),
  })

  const lookaheadCount = Math.min(focusedIndex * LOOKAHEAD.cardsPerIndex, LOOKAHEAD.maxCardCount)
  const loadAhead = useCallback(
    (itemCount: number) => loadUpTo(itemCount + lookaheadCount),
    [loadUpTo, lookaheadCount],
  )
  const handleFocus = useCallback(
    (item: CatalogItem) => {
      recordFocus(item)
      onItemFocus?.(item)
    },
    [recordFocus, onItemFocus],
  )
  const renderCard = useCallback(
    (item: CatalogItem, index: number) => (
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
      <WindowedList
        ref={listRef}
        items={orderedItems}
        getKey={getItemKey}
        renderItem={renderCard}
        columnCount={columnCount}
        cellSize={cellSize}
        windowRadius={visibleLineCount}
        focusedIndex={focusedIndex}
        onItemsNeeded={loadAhead}
      />
    </>
  )
  return (
    <>
      {isEmpty ? emptyState : cards}
      {menuItem && <CardMenu item={menuItem} onClose={() => setMenuItem(null)} />}
    </>
  )
}
