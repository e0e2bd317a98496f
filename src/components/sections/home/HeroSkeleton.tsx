import { View } from 'react-native'
import { LoadingRegion } from '@/components/features/status/LoadingRegion'
import { Skeleton } from '@/components/primitives/Skeleton'
import { RowSkeleton } from '@/components/sections/catalog/RowSkeleton'
import { createStyles } from '@/tokens/styles'
import { layout } from '@/tokens/theme'
import { HERO_HEIGHT } from './HeroHeader'

export function HeroSkeleton() {
  const styles = useStyles()
  return (
    <LoadingRegion>
      <View style={styles.header}>
        <Skeleton width={180} height={18} />
        <Skeleton width={380} height={28} marginTop={18} />
        <Skeleton width={260} height={28} marginTop={8} />
        <Skeleton width={190} height={32} marginTop={20} />
      </View>
      <RowSkeleton />
      <RowSkeleton />
    </LoadingRegion>
  )
}

const useStyles = createStyles({
  header: { height: HERO_HEIGHT, paddingTop: layout.contentTop, paddingLeft: layout.focusInset },
})
