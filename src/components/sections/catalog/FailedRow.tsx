import { useTranslation } from 'react-i18next'
import { RowHeading } from '@/components/features/catalog/RowHeading'
import { Button } from '@/components/primitives/Button'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { Icon } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import type { FocusPriority } from '@/lib/FocusTracker'
import { createStyles } from '@/tokens/styles'
import { colors, layout, radius, spacing } from '@/tokens/theme'

type Props = { title: string; focusPriority?: FocusPriority; onRetry: () => void }

/** Stands in for a row that failed while the rest of its screen loaded. */
export function FailedRow({ title, focusPriority, onRetry }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <>
      <RowHeading title={title} />
      <FocusGroup trap={['right']} style={styles.panel}>
        <Icon name="alert-triangle" size={20} tone="muted" />
        <Text tone="muted">{t('common.rowFailed')}</Text>
        <Button
          label={t('common.retry')}
          icon="refresh-cw"
          focusPriority={focusPriority}
          onPress={onRetry}
        />
      </FocusGroup>
    </>
  )
}

const useStyles = createStyles({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    margin: layout.focusInset,
    marginRight: layout.overscanX,
    padding: spacing.xl,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
})
