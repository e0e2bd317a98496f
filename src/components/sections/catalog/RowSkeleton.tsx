import { View } from 'react-native'
import { getCardSize } from '@/components/features/catalog/cardSizes'
import { CARD_GAP } from '@/components/features/catalog/CatalogCard'
import { Skeleton } from '@/components/primitives/Skeleton'
import { createStyles } from '@/tokens/styles'
import { layout } from '@/tokens/theme'

const CARD_COUNT = 5

export function RowSkeleton() {
  const styles = useStyles()
  const { width, artHeight } = getCardSize('live')
  return (
    <View style={styles.row}>
      <Skeleton width={150} height={18} marginTop={6} />
      <View style={styles.cards}>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <View key={index}>
            <Skeleton width={width} height={artHeight} marginTop={14} />
            <Skeleton width={170} height={13} marginTop={14} />
            <Skeleton width={110} height={11} marginTop={7} />
          </View>
        ))}
      </View>
    </View>
  )
}

const useStyles = createStyles({
  row: { height: 210, paddingLeft: layout.focusInset },
  cards: { flexDirection: 'row', gap: CARD_GAP },
})
