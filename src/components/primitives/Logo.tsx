import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'
import { Text } from './Text'

type Props = { hasName?: boolean }

export function Logo({ hasName = false }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.logo}>
      <View style={styles.mark}>
        <View style={styles.row}>
          <View style={styles.cell} />
          <View style={[styles.cell, styles.dot]} />
        </View>
        <View style={styles.row}>
          <View style={styles.cell} />
          <View style={styles.cell} />
        </View>
      </View>
      {hasName && <Text variant="heading">{t('common.appName')}</Text>}
    </View>
  )
}

const useStyles = createStyles({
  logo: { height: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mark: { gap: 2 },
  row: { flexDirection: 'row', gap: 2 },
  cell: { width: 9, height: 9, borderRadius: 1.5, backgroundColor: colors.inverse },
  dot: { borderRadius: radius.full, backgroundColor: colors.accent },
})
