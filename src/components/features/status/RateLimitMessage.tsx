import { useTranslation } from 'react-i18next'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { useRetryCountdown } from '@/hooks/useRetryCountdown'
import { navigationRef } from '@/navigation/actions'
import { createBackAction, createHistoryAction } from './commonActions'

type Props = { retryAt: number }

/** Counts down to the automatic retry of a rate-limited request. */
export function RateLimitMessage({ retryAt }: Props) {
  const { t } = useTranslation()
  const remainingSec = useRetryCountdown(retryAt)
  const action = navigationRef.canGoBack() ? createBackAction() : createHistoryAction()
  return (
    <StatusMessage
      icon="watch"
      title={t('common.rateLimited.title')}
      body={t('common.rateLimited.body', { count: remainingSec })}
      actions={[action]}
    />
  )
}
