import { useTranslation } from 'react-i18next'
import { RowHeading } from '@/components/features/catalog/RowHeading'
import type { FocusPriority } from '@/lib/FocusTracker'
import { RowMessage } from './RowMessage'

type Props = { title: string; focusPriority?: FocusPriority; onRetry: () => void }

/** Stands in for a row that failed while the rest of its screen loaded. */
export function FailedRow({ title, ...messageProps }: Props) {
  const { t } = useTranslation()
  return (
    <>
      <RowHeading title={title} />
      <RowMessage {...messageProps} icon="alert-triangle" text={t('common.rowFailed')} />
    </>
  )
}
