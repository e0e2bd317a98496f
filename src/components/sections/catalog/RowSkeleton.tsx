import { View } from 'react-native'
import { Skeleton } from '@/components/primitives/Skeleton'
import { createStyles } from '@/tokens/styles'
import { layout } from '@/tokens/theme'
import { CardSkeletons } from './CardSkeletons'

export function RowSkeleton() {
  const styles = useStyles()
  return (
    <>
      <View style={styles.heading}>
        <Skeleton width={150} height={18} marginTop={6} />
      </View>
      <CardSkeletons />
    </>
  )
}

const useStyles = createStyles({ heading: { height: 26, paddingLeft: layout.focusInset } })
