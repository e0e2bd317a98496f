import { useCallback, useState, type ReactNode } from 'react'
import { CardFocusContext } from '@/components/features/catalog/CardFocusReporter'
import { FocusTransparentView } from '@/components/primitives/FocusTransparentView'
import { useDebouncedCardFocus } from '@/hooks/useDebouncedCardFocus'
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
  const { item, hasFocus, trackFocus } = useDebouncedCardFocus(initialItem)
  const [isInGameRow, setIsInGameRow] = useState(false)
  const trackCardFocus = useCallback(
    (focusedItem: CatalogItem) => {
      setIsInGameRow(focusedItem.kind === 'game')
      return trackFocus(focusedItem)
    },
    [trackFocus],
  )
  return (
    <>
      {initialItem ? (
        <HeroHeader item={item ?? initialItem} isCardFocused={hasFocus} />
      ) : (
        fallbackHeader
      )}
      <CardFocusContext value={trackCardFocus}>{children}</CardFocusContext>
      {/* A row of games is tall enough to reach under the scrim. */}
      {initialItem && !isInGameRow && <FocusTransparentView style={styles.nextRowScrim} />}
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
