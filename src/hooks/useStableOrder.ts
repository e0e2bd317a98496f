import { useEffectEvent, useLayoutEffect, useState } from 'react'
import type { CatalogItem } from '@/lib/catalogItem'
import { findItemIndex, findNearestRemainingItem, pinOrder } from '@/lib/itemOrder'

type Options = { visibleCount: number; scrollToIndex: (index: number) => void }

type StableOrder<Item> = {
  orderedItems: Item[]
  /** The index of the card that has or last had focus, or else 0. */
  focusedIndex: number
  /**
   * Add it to each card's index for its `listIndex`. The card that replaces the focused one then
   * has its `listIndex` even when earlier cards leave too, and so gets the focus.
   */
  indexShift: number
  recordFocus: (item: CatalogItem) => void
}

/**
 * Applies a change of `items` without moving anything under the focus: the cards up to the last
 * focused one, and the `visibleCount` after it, keep their order. `items` must keep its identity
 * between renders.
 */
export function useStableOrder<Item extends CatalogItem>(
  items: Item[],
  { visibleCount, scrollToIndex }: Options,
): StableOrder<Item> {
  const [order, setOrder] = useState({ sourceItems: items, orderedItems: items, indexShift: 0 })
  const [focusedItem, setFocusedItem] = useState<CatalogItem>()
  const { sourceItems, orderedItems, indexShift } = order
  const focusedIndex = focusedItem ? findItemIndex(orderedItems, focusedItem) : 0

  if (items !== sourceItems) {
    const pinnedCount = focusedItem ? focusedIndex + 1 + visibleCount : 0
    const newOrder = pinOrder(items, orderedItems.slice(0, pinnedCount))
    const anchorItem = focusedItem && findNearestRemainingItem(orderedItems, focusedIndex, newOrder)
    const removedCount = focusedIndex - (anchorItem ? findItemIndex(newOrder, anchorItem) : 0)
    setFocusedItem(anchorItem)
    setOrder({ sourceItems: items, orderedItems: newOrder, indexShift: indexShift + removedCount })
  }

  const scrollToFocus = useEffectEvent(() => scrollToIndex(focusedIndex))
  useLayoutEffect(() => {
    if (indexShift !== 0) scrollToFocus()
  }, [indexShift])

  return { orderedItems, focusedIndex, indexShift, recordFocus: setFocusedItem }
}
