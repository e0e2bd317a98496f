import { useCallback, useRef, useState } from 'react'
import { getItemKey, type CatalogItem } from '@/lib/catalogItem'

export const FOCUS_DEBOUNCE_MS = 150

type CardFocus = { item: CatalogItem | undefined; hasFocus: boolean }

type DebouncedCardFocus = CardFocus & {
  /** The value for `CardFocusContext`. */
  trackFocus: (item: CatalogItem) => () => void
}

/** Returns the last card on which focus stopped. A card that focus only passes causes no render. */
export function useDebouncedCardFocus(initialItem: CatalogItem | undefined): DebouncedCardFocus {
  const [cardFocus, setCardFocus] = useState<CardFocus>({ item: initialItem, hasFocus: false })
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined)

  const trackFocus = useCallback((item: CatalogItem) => {
    let hasFocus = true
    clearTimeout(timerRef.current)
    timerRef.current = setTimeout(() => setCardFocus({ item, hasFocus }), FOCUS_DEBOUNCE_MS)
    // The current item, refreshed or in another row, applies at once, so that `hasFocus` has no gap.
    setCardFocus((current) =>
      current.item && getItemKey(current.item) === getItemKey(item) ? { item, hasFocus } : current,
    )
    return () => {
      hasFocus = false
      // The next card's focus event can arrive before this blur.
      setCardFocus((current) => (current.item === item ? { item, hasFocus } : current))
    }
  }, [])

  return { ...cardFocus, trackFocus }
}
