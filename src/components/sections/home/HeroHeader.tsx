import { View } from 'react-native'
import { MediaSummary } from '@/components/features/catalog/MediaSummary'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import type { MediaItem } from '@/lib/catalogItem'
import { createStyles } from '@/tokens/styles'
import { layout } from '@/tokens/theme'
import { HeroBackdrop } from './HeroBackdrop'

export const HERO_HEIGHT = 264

// A large image is not loaded for a card that focus only passes over.
const BACKDROP_DELAY_MS = 250

type Props = { item: MediaItem }

/** The focused card's details, above the rows of a Home tab. */
export function HeroHeader({ item }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.header}>
      <HeroBackdrop item={useDebouncedValue(item, BACKDROP_DELAY_MS)} />
      <View style={styles.summary}>
        <MediaSummary item={item} />
      </View>
    </View>
  )
}

const useStyles = createStyles({
  header: { height: HERO_HEIGHT },
  summary: { width: 400, marginTop: layout.contentTop, marginLeft: layout.focusInset },
})
