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
import { findItemIndex, findNearestRemainingItem, pinOrder } from '@/lib/itemOrder'

type Options = { visibleCount: number; getScrollOffset: (index: number) => number }

type StableOrder<Item> = {
  listRef: RefObject<FlatList<Item> | null>
  orderedItems: Item[]
  /**
   * Add it to each card's index for its `listIndex`. The focused card, or the one that replaces it,
   * then keeps its `listIndex` when earlier cards leave, and so gets the focus if it is remounted.
   */
  indexShift: number
  /** A new `key` asks for a new list that starts at the card at `index`. */
  mount: { key: number; index: number }
  recordFocus: (item: CatalogItem) => void
}

/**
 * Applies a change of `items` without moving anything under the focus: the cards up to the last
 * focused one, and the `visibleCount` after it, keep their order.
 */
export function useStableOrder<Item extends CatalogItem>(
  items: Item[],
  { visibleCount, getScrollOffset }: Options,
): StableOrder<Item> {
  const listRef = useRef<FlatList<Item>>(null)
  const focusedItemRef = useRef<CatalogItem>(null)
  const [orderedItems, setOrderedItems] = useState(items)
  const [indexShift, setIndexShift] = useState(0)
  const [mount, setMount] = useState({ key: 0, index: 0 })

  const applyItems = useEffectEvent((newItems: Item[]) => {
    const focusedItem = focusedItemRef.current
    if (!focusedItem) return setOrderedItems(newItems)

    const oldIndex = findItemIndex(orderedItems, focusedItem)
    const newOrder = pinOrder(newItems, orderedItems.slice(0, oldIndex + 1 + visibleCount))
    const anchorItem = findNearestRemainingItem(orderedItems, oldIndex, newOrder)
    const newIndex = anchorItem ? findItemIndex(newOrder, anchorItem) : 0
    focusedItemRef.current = anchorItem ?? null
    setOrderedItems(newOrder)
    // Cards before the focused one have left the list.
    if (newIndex !== oldIndex) {
      setIndexShift(indexShift + oldIndex - newIndex)
      listRef.current?.scrollToOffset({ offset: getScrollOffset(newIndex), animated: false })
    }
    // FlatList mounts cards by index, so after a long shift the focused one is out of its window.
    if (oldIndex - newIndex > visibleCount / 3) setMount({ key: mount.key + 1, index: newIndex })
  })
  useLayoutEffect(() => applyItems(items), [items])

  const recordFocus = useCallback((item: CatalogItem) => {
    focusedItemRef.current = item
  }, [])
  return { listRef, orderedItems, indexShift, mount, recordFocus }
}
