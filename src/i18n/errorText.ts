import { hasErrorCode } from '@/api/client'
import { i18n } from './index'

type ErrorText = { icon: 'wifi-off' | 'alert-triangle'; title: string; body: string }

export function describeRequestError(error: unknown): ErrorText {
  if (hasErrorCode(error, 'unreachable')) {
    return {
      icon: 'wifi-off',
      title: i18n.t('common.noConnection.title'),
      body: i18n.t('common.noConnection.unreachableBody'),
    }
  }
  return {
    icon: 'alert-triangle',
    title: i18n.t('common.loadFailed.title'),
    body: i18n.t('common.loadFailed.body'),
  }
}
