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
 * focused one, and the `visibleCount` after it, keep their order.
 */
export function useStableOrder<Item extends CatalogItem>(
  items: Item[],
  { visibleCount, scrollToIndex }: Options,
): StableOrder<Item> {
  const [orderedItems, setOrderedItems] = useState(items)
  const [focusedItem, setFocusedItem] = useState<CatalogItem>()
  const [indexShift, setIndexShift] = useState(0)
  const focusedIndex = focusedItem ? findItemIndex(orderedItems, focusedItem) : 0

  const applyItems = useEffectEvent((newItems: Item[]) => {
    if (!focusedItem) return setOrderedItems(newItems)

    const newOrder = pinOrder(newItems, orderedItems.slice(0, focusedIndex + 1 + visibleCount))
    const anchorItem = findNearestRemainingItem(orderedItems, focusedIndex, newOrder)
    const newIndex = anchorItem ? findItemIndex(newOrder, anchorItem) : 0
    setFocusedItem(anchorItem)
    setOrderedItems(newOrder)
    // Cards before the focused one have left the list.
    if (newIndex !== focusedIndex) {
      setIndexShift(indexShift + focusedIndex - newIndex)
      scrollToIndex(newIndex)
    }
  })
  useLayoutEffect(() => applyItems(items), [items])

  return { orderedItems, focusedIndex, indexShift, recordFocus: setFocusedItem }
}
