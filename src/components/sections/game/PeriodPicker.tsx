import { useTranslation } from 'react-i18next'
import type { ClipPeriod } from '@/api/schema.gen'
import { RowHeading } from '@/components/features/catalog/RowHeading'
import { Focusable } from '@/components/primitives/Focusable'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { Text } from '@/components/primitives/Text'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

const PERIODS: ClipPeriod[] = ['day', 'week', 'month', 'all']

type Props = { title: string; selectedPeriod: ClipPeriod; onSelect: (period: ClipPeriod) => void }

/** A row's heading with its periods. Focus passes through on its way down, so only OK selects. */
export function PeriodPicker({ title, selectedPeriod, onSelect }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <FocusGroup role="radiogroup" aria-label={title} trap={['left', 'right']} style={styles.line}>
      <RowHeading title={title} />
      {PERIODS.map((period, index) => {
        const isSelected = period === selectedPeriod
        return (
          <Focusable
            key={period}
            role="radio"
            aria-checked={isSelected}
            label={t(`catalog.periods.${period}`)}
            isSelected={isSelected}
            focusPriority={isSelected ? 'fallback' : undefined}
            onPress={() => onSelect(period)}
            style={[styles.option, index === 0 && styles.firstOption]}
          >
            <Text variant="label" tone={isSelected ? 'primary' : 'subtle'}>
              {t(`catalog.periods.${period}`)}
            </Text>
          </Focusable>
        )
      })}
    </FocusGroup>
  )
}

const useStyles = createStyles({
  line: { height: 28, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  option: { height: 24, justifyContent: 'center', marginTop: spacing.xs, paddingHorizontal: 10 },
  firstOption: { marginLeft: spacing.sm },
})
