import { createContext, use, useLayoutEffect } from 'react'
import { useHasFocus } from '@/components/primitives/Focusable'
import type { CatalogItem } from '@/lib/catalogItem'

/** Runs when a card takes focus or its data is refreshed. Its result runs when that state ends. */
export const CardFocusContext = createContext<((item: CatalogItem) => () => void) | null>(null)

type Props = { item: CatalogItem }

/** Reports to `CardFocusContext` for as long as the enclosing card has focus. */
export function CardFocusReporter({ item }: Props) {
  const trackFocus = use(CardFocusContext)
  const hasFocus = useHasFocus()
  // Updates from a passive effect wait behind queued keys, and React throws after 50 such commits.
  useLayoutEffect(() => (hasFocus ? trackFocus?.(item) : undefined), [hasFocus, trackFocus, item])
  return null
}
