import { useMemo } from 'react'
import type { CatalogItem } from '@/lib/catalogItem'
import { removeHiddenItems } from '@/lib/subjects'
import { useHiddenStore } from '@/stores/hiddenStore'

/** Returns `items` without those of the channels and games that the profile has hidden. */
export function useVisibleItems<Item extends CatalogItem>(items: Item[] | undefined): Item[] {
  const hiddenSubjects = useHiddenStore((state) => state.subjects)
  return useMemo(() => removeHiddenItems(items ?? [], hiddenSubjects), [items, hiddenSubjects])
}
