import { use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Direction } from '@/services/remote/types'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'
import { Icon } from './Icon'
import { SurfaceContext } from './surface'
import { Text } from './Text'

export type KeyHint = { keys: 'ok' | 'holdOk' | 'back' | Direction[]; label: string }

type Props = { hints: KeyHint[] }

/** A line that names remote keys and what they do. */
export function KeyHints({ hints }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.line}>
      {hints.map(({ keys, label }) => (
        <View key={label} style={styles.hint}>
          <KeyCap keys={keys} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

export function KeyCap({ keys }: Pick<KeyHint, 'keys'>) {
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
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6 },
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
