import { getItemKey, type CatalogItem } from './catalogItem'

/** Keeps the first occurrence of each item. */
export function removeDuplicates<Item extends CatalogItem>(items: Item[]): Item[] {
  const itemsByKey = new Map<string, Item>()
  for (const item of items) {
    const key = getItemKey(item)
    if (!itemsByKey.has(key)) itemsByKey.set(key, item)
  }
  return [...itemsByKey.values()]
}

/** Returns `items` with those that are in `pinnedItems` first, in that order. */
export function pinOrder<Item extends CatalogItem>(items: Item[], pinnedItems: Item[]): Item[] {
  const itemsByKey = new Map(items.map((item) => [getItemKey(item), item]))
  const leadingItems = pinnedItems.flatMap((item) => itemsByKey.get(getItemKey(item)) ?? [])
  return removeDuplicates([...leadingItems, ...items])
}

/** Returns the first of `oldItems` from `oldIndex` on that is in `newItems`, else the last before. */
export function findNearestRemainingItem<Item extends CatalogItem>(
  oldItems: Item[],
  oldIndex: number,
  newItems: Item[],
): Item | undefined {
  const newKeys = new Set(newItems.map(getItemKey))
  const candidates = [...oldItems.slice(oldIndex), ...oldItems.slice(0, oldIndex).reverse()]
  return candidates.find((item) => newKeys.has(getItemKey(item)))
}

export function findItemIndex(items: CatalogItem[], item: CatalogItem): number {
  const key = getItemKey(item)
  return items.findIndex((candidate) => getItemKey(candidate) === key)
}
