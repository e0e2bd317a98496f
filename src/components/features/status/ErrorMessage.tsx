import { useTranslation } from 'react-i18next'
import { hasErrorCode } from '@/api/client'
import { StatusMessage } from '@/components/primitives/StatusMessage'

type Props = { error: unknown; onRetry: () => void }

export function ErrorMessage({ error, onRetry }: Props) {
  const { t } = useTranslation()
  const isUnreachable = hasErrorCode(error, 'unreachable')
  return (
    <StatusMessage
      icon={isUnreachable ? 'wifi-off' : 'alert-triangle'}
      title={t(isUnreachable ? 'common.noConnection.title' : 'common.loadFailed.title')}
      body={t(isUnreachable ? 'common.noConnection.unreachableBody' : 'common.loadFailed.body')}
      actions={[{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }]}
    />
  )
}
