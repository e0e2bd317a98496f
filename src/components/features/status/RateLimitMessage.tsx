import { useTranslation } from 'react-i18next'
import type { Action } from '@/components/primitives/Button'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { useRetryCountdown } from '@/hooks/useRetryCountdown'
import { goBack, navigationRef, openHomeTab } from '@/navigation/actions'

type Props = { retryAt: number }

/** Counts down to the automatic retry of a rate-limited request. */
export function RateLimitMessage({ retryAt }: Props) {
  const { t } = useTranslation()
  const remainingSec = useRetryCountdown(retryAt)
  const action: Action = navigationRef.canGoBack()
    ? { label: t('common.goBack'), icon: 'arrow-left', onPress: goBack }
    : { label: t('common.menu.history'), icon: 'clock', onPress: () => openHomeTab('history') }
  return (
    <StatusMessage
      icon="watch"
      title={t('common.rateLimited.title')}
      body={t('common.rateLimited.body', { count: remainingSec })}
      actions={[action]}
    />
  )
}
