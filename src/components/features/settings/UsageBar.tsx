import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ProgressBar } from '@/components/primitives/ProgressBar'
import { Text } from '@/components/primitives/Text'
import { formatBytes } from '@/i18n/format'
import { createStyles } from '@/tokens/styles'
import { colors, radius, spacing } from '@/tokens/theme'

type Props = {
  label: string
  description: string
  usedBytes: number | undefined
  budgetBytes: number
  /** Replaces the figures while `usedBytes` is unknown. */
  placeholder: string
}

export function UsageBar({ label, description, usedBytes, budgetBytes, placeholder }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const fraction = (usedBytes ?? 0) / budgetBytes
  const isOverBudget = fraction > 1
  const usage =
    usedBytes === undefined
      ? placeholder
      : t('settings.storage.usage', {
          used: formatBytes(usedBytes),
          budget: formatBytes(budgetBytes),
        })
  return (
    <View accessible role="meter" aria-label={label} aria-valuetext={usage} style={styles.meter}>
      <View style={styles.header}>
        <Text variant="bodyMedium">{label}</Text>
        <Text variant="figure" tone={isOverBudget ? 'warning' : 'primary'}>
          {usage}
        </Text>
      </View>
      <ProgressBar
        fraction={fraction}
        color={isOverBudget ? colors.warning : colors.good}
        style={styles.bar}
      />
      <Text variant="caption" tone="muted">
        {description}
      </Text>
    </View>
  )
}

const useStyles = createStyles({
  meter: { gap: 6, paddingVertical: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { height: 6, borderRadius: radius.full },
})
