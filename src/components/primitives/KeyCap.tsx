import { use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Direction } from '@/services/remote/types'
import { createStyles } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'
import { Icon } from './Icon'
import { SurfaceContext } from './surface'
import { Text } from './Text'

export type HintKeys = 'ok' | 'holdOk' | 'back' | Direction[]

type Props = { keys: HintKeys }

export function KeyCap({ keys }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const surface = use(SurfaceContext)
  return (
    <View style={[styles.key, styles[surface]]}>
      {typeof keys === 'string' ? (
        <Text variant="figure">{t(`common.keys.${keys}`)}</Text>
      ) : (
        keys.map((direction) => <Icon key={direction} name={`chevron-${direction}`} size={13} />)
      )}
    </View>
  )
}

const useStyles = createStyles({
  key: {
    height: 19,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 5,
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  dark: { borderColor: colors.outline },
  inverse: { borderColor: colors.inverseOutline },
})
