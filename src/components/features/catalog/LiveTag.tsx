import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SurfaceContext } from '@/components/primitives/surface'
import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'

type Props = { isLive?: boolean }

export function LiveTag({ isLive = true }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={[styles.tag, !isLive && styles.offline]}>
      <SurfaceContext value="dark">
        <Text variant="label">{t(isLive ? 'common.live' : 'common.offline')}</Text>
      </SurfaceContext>
    </View>
  )
}

const useStyles = createStyles({
  tag: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: colors.accent,
  },
  offline: { backgroundColor: colors.switchTrack },
})
