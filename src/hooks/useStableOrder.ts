import {
  useCallback,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react'
import type { FlatList } from 'react-native'
import type { CatalogItem } from '@/lib/catalogItem'
import { findItemIndex, pinOrder } from '@/lib/itemOrder'

type Options = { visibleCount: number; getScrollOffset: (index: number) => number }

type StableOrder = {
  listRef: RefObject<FlatList<CatalogItem> | null>
  orderedItems: CatalogItem[]
  recordFocus: (item: CatalogItem) => void
}

/**
 * Applies a change of `items` without moving anything under the focus: the cards up to the last
 * focused one, and the `visibleCount` after it, keep their order.
 */
export function useStableOrder(
  items: CatalogItem[],
  { visibleCount, getScrollOffset }: Options,
): StableOrder {
  const listRef = useRef<FlatList<CatalogItem>>(null)
  const focusedItemRef = useRef<CatalogItem>(null)
  const [orderedItems, setOrderedItems] = useState(items)

  const applyItems = useEffectEvent((newItems: CatalogItem[]) => {
    const focusedItem = focusedItemRef.current
    if (!focusedItem) return setOrderedItems(newItems)

    const oldIndex = findItemIndex(orderedItems, focusedItem)
    const newOrder = pinOrder(newItems, orderedItems.slice(0, oldIndex + 1 + visibleCount))
    const newIndex = findItemIndex(newOrder, focusedItem)
    setOrderedItems(newOrder)
    // Cards before the focused one have left the list.
    if (newIndex !== -1 && newIndex !== oldIndex) {
      listRef.current?.scrollToOffset({ offset: getScrollOffset(newIndex), animated: false })
    }
  })
  useLayoutEffect(() => applyItems(items), [items])

  const recordFocus = useCallback((item: CatalogItem) => {
    focusedItemRef.current = item
  }, [])
  return { listRef, orderedItems, recordFocus }
}
