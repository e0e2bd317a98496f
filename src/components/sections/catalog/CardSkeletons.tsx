import { View } from 'react-native'
import { getCardSize } from '@/components/features/catalog/cardSizes'
import { CARD_GAP } from '@/components/features/catalog/CatalogCard'
import { Skeleton } from '@/components/primitives/Skeleton'
import type { CatalogItem } from '@/lib/catalogItem'
import { createStyles, useScale } from '@/tokens/styles'
import { layout } from '@/tokens/theme'

type Props = {
  kind?: CatalogItem['kind']
  columnCount?: number
  lineCount?: number
  cardWidth?: number
}

/** The outline of a `CardList` that is loading. */
export function CardSkeletons({ kind = 'live', columnCount = 5, lineCount = 1, cardWidth }: Props) {
  const styles = useStyles()
  const scale = useScale()
  const { width, artHeight, height } = getCardSize(kind, cardWidth)
  const cards = Array.from({ length: columnCount }, (_, index) => (
    <View key={index} style={{ height: height * scale }}>
      <Skeleton width={width} height={artHeight} />
      <Skeleton width={width * 0.85} height={13} marginTop={14} />
      {kind !== 'game' && <Skeleton width={width * 0.55} height={11} marginTop={7} />}
    </View>
  ))
  return (
    <View style={styles.lines}>
      {Array.from({ length: lineCount }, (_, index) => (
        <View key={index} style={styles.line}>
          {cards}
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyles({
  lines: { paddingTop: layout.focusInset, paddingLeft: layout.focusInset },
  line: { flexDirection: 'row', gap: CARD_GAP, marginBottom: CARD_GAP },
})
