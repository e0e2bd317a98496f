import { useTranslation } from 'react-i18next'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { describeRequestError } from '@/i18n/errorText'
import { createRetryAction } from './commonActions'

type Props = { error: unknown; onRetry: () => void }

export function ErrorMessage({ error, onRetry }: Props) {
  useTranslation()
  return <StatusMessage {...describeRequestError(error)} actions={[createRetryAction(onRetry)]} />
}
