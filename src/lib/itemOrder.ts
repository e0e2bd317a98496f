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

export function findItemIndex(items: CatalogItem[], item: CatalogItem): number {
  const key = getItemKey(item)
  return items.findIndex((candidate) => getItemKey(candidate) === key)
}
