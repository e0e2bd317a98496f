import { useCallback, useState, type ReactNode } from 'react'
import { CardFocusContext } from '@/components/features/catalog/CardFocusReporter'
import { FocusTransparentView } from '@/components/primitives/FocusTransparentView'
import type { CatalogItem, MediaItem } from '@/lib/catalogItem'
import { createStyles } from '@/tokens/styles'
import { colors } from '@/tokens/theme'
import { HeroHeader } from './HeroHeader'

type Props = {
  initialItem: MediaItem | undefined
  /** Replaces the header while there is no `initialItem`. The rows stay mounted across the change. */
  fallbackHeader?: ReactNode
  children: ReactNode
}

/** Rows of cards under a header that follows the focus. */
export function HeroLayout({ initialItem, fallbackHeader, children }: Props) {
  const styles = useStyles()
  const [focusedItem, setFocusedItem] = useState<CatalogItem | undefined>(initialItem)
  // A count, because the next card's focus can arrive before the previous card's blur.
  const [liveFocusCount, setLiveFocusCount] = useState(0)
  const trackCardFocus = useCallback((item: CatalogItem) => {
    const increment = item.kind === 'live' ? 1 : 0
    setFocusedItem(item)
    setLiveFocusCount((count) => count + increment)
    return () => setLiveFocusCount((count) => count - increment)
  }, [])
  return (
    <>
      {initialItem ? (
        <HeroHeader item={focusedItem ?? initialItem} isLiveCardFocused={liveFocusCount > 0} />
      ) : (
        fallbackHeader
      )}
      <CardFocusContext value={trackCardFocus}>{children}</CardFocusContext>
      {/* A row of games is tall enough to reach under the scrim. */}
      {initialItem && focusedItem?.kind !== 'game' && (
        <FocusTransparentView style={styles.nextRowScrim} />
      )}
    </>
  )
}

const useStyles = createStyles({
  nextRowScrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 70,
    backgroundColor: colors.lightScrim,
    pointerEvents: 'none',
  },
})
