import { View } from 'react-native'
import { LoadingRegion } from '@/components/features/status/LoadingRegion'
import { Skeleton } from '@/components/primitives/Skeleton'
import { RowSkeleton } from '@/components/sections/catalog/RowSkeleton'
import { POSTER_SIZE, useSpotlightStyles } from './Spotlight'

export function FeaturedSkeleton() {
  const styles = useSpotlightStyles()
  return (
    <LoadingRegion>
      <View style={styles.spotlight}>
        <Skeleton {...POSTER_SIZE} />
        <View style={styles.details}>
          <Skeleton width={180} height={18} />
          <Skeleton width={330} height={28} marginTop={18} />
          <Skeleton width={220} height={28} marginTop={8} />
          <Skeleton width={190} height={32} marginTop={20} />
          <Skeleton width={352} height={36} marginTop={30} />
        </View>
      </View>
      <RowSkeleton />
    </LoadingRegion>
  )
}
