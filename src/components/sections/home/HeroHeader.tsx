import { memo } from 'react'
import { View } from 'react-native'
import { MediaSummary } from '@/components/features/catalog/MediaSummary'
import { SubjectSummary } from '@/components/features/catalog/SubjectSummary'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible'
import { isMediaItem, type CatalogItem } from '@/lib/catalogItem'
import { useSettings } from '@/stores/settingsStore'
import { createStyles } from '@/tokens/styles'
import { layout } from '@/tokens/theme'
import { HeroBackdrop } from './HeroBackdrop'

export const HERO_HEIGHT = 264

// A card that focus only passes over costs no text layout and no large image.
const UPDATE_DELAY_MS = 150

type Props = { item: CatalogItem; isLiveCardFocused: boolean }

/** The focused card's details, above the rows of a Home tab. */
export function HeroHeader({ item, isLiveCardFocused }: Props) {
  const styles = useStyles()
  const isScreenVisible = useIsScreenVisible()
  const showPreviews = useSettings((settings) => settings.showPreviews)
  const hasPreview = showPreviews && isScreenVisible && isLiveCardFocused && item.kind === 'live'
  const shownItem = useDebouncedValue(item, UPDATE_DELAY_MS)
  return (
    <View style={styles.header}>
      {isMediaItem(shownItem) && (
        <HeroBackdrop item={shownItem} previewChannelId={hasPreview ? item.channelId : null} />
      )}
      <View style={styles.summary}>
        <Summary item={shownItem} />
      </View>
    </View>
  )
}

const Summary = memo(function Summary({ item }: { item: CatalogItem }) {
  return isMediaItem(item) ? <MediaSummary item={item} /> : <SubjectSummary item={item} />
})

const useStyles = createStyles({
  header: { height: HERO_HEIGHT },
  summary: { width: 400, marginTop: layout.contentTop, marginLeft: layout.focusInset },
})
