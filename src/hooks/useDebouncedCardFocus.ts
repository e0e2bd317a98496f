import { useCallback, useRef, useState } from 'react'
import { getItemKey, type CatalogItem } from '@/lib/catalogItem'

const DEBOUNCE_DELAY_MS = 150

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
    // The returned card's own focus, blur and refresh are not delayed.
    function updateCurrentCard() {
      setCardFocus((current) =>
        current.item && getItemKey(current.item) === getItemKey(item)
          ? { item, hasFocus }
          : current,
      )
    }
    updateCurrentCard()
    clearTimeout(timerRef.current)
    timerRef.current = setTimeout(() => setCardFocus({ item, hasFocus }), DEBOUNCE_DELAY_MS)
    return () => {
      hasFocus = false
      updateCurrentCard()
    }
  }, [])

  return { ...cardFocus, trackFocus }
}
