import { useCallback, useRef, useState } from 'react'
import { FlatList, View } from 'react-native'
import { CardFocusContext } from '@/components/features/catalog/CardFocusReporter'
import { MediaSummary } from '@/components/features/catalog/MediaSummary'
import { Artwork } from '@/components/primitives/Artwork'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { FocusRing } from '@/components/primitives/FocusRing'
import { LIST_PROPS } from '@/components/primitives/listProps'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { CardMenu } from '@/components/sections/catalog/CardMenu'
import { useStableOrder } from '@/hooks/useStableOrder'
import { getItemKey, type CatalogItem, type LiveItem } from '@/lib/catalogItem'
import { openItem } from '@/navigation/actions'
import { createStyles, useScale } from '@/tokens/styles'
import { layout, spacing } from '@/tokens/theme'
import { CENTER_INDEX, SpotlightThumbnail, THUMBNAIL_STRIDE } from './SpotlightThumbnail'

export const POSTER_SIZE = { width: 432, height: 243 }

type Props = { streams: LiveItem[] }

/**
 * One large stream beside a strip of the others. The platform moves focus along the strip, and the
 * ring is drawn on the poster of the stream that OK would play.
 */
export function Spotlight({ streams }: Props) {
  const styles = useSpotlightStyles()
  const scale = useScale()
  const [selection, setSelection] = useState({ key: '', hasFocus: false })
  const [menuItem, setMenuItem] = useState<LiveItem | null>(null)
  const listRef = useRef<FlatList<LiveItem>>(null)
  const { orderedItems, indexShift, recordFocus } = useStableOrder(streams, {
    visibleCount: streams.length,
    scrollToIndex(index) {
      const offset = Math.max(0, index - CENTER_INDEX) * THUMBNAIL_STRIDE * scale
      listRef.current?.scrollToOffset({ offset, animated: false })
    },
  })

  const trackFocus = useCallback(
    (item: CatalogItem) => {
      const key = getItemKey(item)
      recordFocus(item)
      setSelection({ key, hasFocus: true })
      // A thumbnail's blur event can arrive after the focus event of the next one.
      return () =>
        setSelection((current) => (current.key === key ? { key, hasFocus: false } : current))
    },
    [recordFocus],
  )

  const selectedStream =
    orderedItems.find((item) => getItemKey(item) === selection.key) ?? orderedItems[0]
  if (!selectedStream) return null
  return (
    <FocusGroup trap={['right']} style={styles.spotlight}>
      <TouchTarget testID="spotlight-poster" onPress={() => openItem(selectedStream)}>
        <FocusRing isShown={selection.hasFocus} focusedScale={1}>
          <Artwork
            {...POSTER_SIZE}
            url={selectedStream.posterUrl}
            fallbackIcon="video"
            isVolatile
          />
        </FocusRing>
      </TouchTarget>
      <View style={styles.details}>
        <MediaSummary item={selectedStream} />
        <CardFocusContext value={trackFocus}>
          <FlatList
            {...LIST_PROPS.horizontal}
            ref={listRef}
            data={orderedItems}
            renderItem={({ item, index }) => (
              <SpotlightThumbnail
                stream={item}
                listIndex={index + indexShift}
                isSelected={item === selectedStream}
                onLongPress={setMenuItem}
              />
            )}
            keyExtractor={getItemKey}
            style={styles.strip}
          />
        </CardFocusContext>
      </View>
      {menuItem && <CardMenu item={menuItem} onClose={() => setMenuItem(null)} />}
    </FocusGroup>
  )
}

export const useSpotlightStyles = createStyles({
  spotlight: { flexDirection: 'row', gap: 28, padding: layout.focusInset, paddingBottom: 18 },
  details: { width: THUMBNAIL_STRIDE * (CENTER_INDEX * 2 + 1), paddingTop: spacing.sm },
  strip: { flexGrow: 0, marginTop: 28 },
})
