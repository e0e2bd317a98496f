import { useCallback, useMemo, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { CatalogItem, MediaItem } from '@/lib/catalogItem'
import { createStyles } from '@/tokens/styles'
import { colors } from '@/tokens/theme'
import { HeroHeader } from './HeroHeader'

type Props = {
  initialItem: MediaItem
  /** Renders the rows, which report the focused card through `onItemFocus`. */
  children: (onItemFocus: (item: CatalogItem) => void) => ReactNode
}

/** Rows of cards under a header that follows the focus. */
export function HeroLayout({ initialItem, children: renderRows }: Props) {
  const styles = useStyles()
  const [focusedItem, setFocusedItem] = useState(initialItem)
  const handleItemFocus = useCallback((item: CatalogItem) => {
    if (item.kind !== 'game' && item.kind !== 'channel') setFocusedItem(item)
  }, [])
  // Memoized, so that a focus change renders the header alone.
  const rows = useMemo(() => renderRows(handleItemFocus), [renderRows, handleItemFocus])
  return (
    <>
      <HeroHeader item={focusedItem} />
      {rows}
      <View style={styles.nextRowScrim} />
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
