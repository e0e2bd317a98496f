import { View } from 'react-native'
import { MediaSummary } from '@/components/features/catalog/MediaSummary'
import { SubjectSummary } from '@/components/features/catalog/SubjectSummary'
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible'
import { isMediaItem, type CatalogItem } from '@/lib/catalogItem'
import { useSettings } from '@/stores/settingsStore'
import { createStyles } from '@/tokens/styles'
import { layout } from '@/tokens/theme'
import { HeroBackdrop } from './HeroBackdrop'

export const HERO_HEIGHT = 264

type Props = { item: CatalogItem; isCardFocused: boolean }

/** The focused card's details, above the rows of a Home tab. */
export function HeroHeader({ item, isCardFocused }: Props) {
  const styles = useStyles()
  const isScreenVisible = useIsScreenVisible()
  const showPreviews = useSettings((settings) => settings.showPreviews)
  const canPreview = showPreviews && isScreenVisible && isCardFocused
  return (
    <View style={styles.header}>
      {isMediaItem(item) && <HeroBackdrop item={item} canPreview={canPreview} />}
      <View style={styles.summary}>
        {isMediaItem(item) ? <MediaSummary item={item} /> : <SubjectSummary item={item} />}
      </View>
    </View>
  )
}

const useStyles = createStyles({
  header: { height: HERO_HEIGHT },
  summary: { width: 400, marginTop: layout.contentTop, marginLeft: layout.focusInset },
})
