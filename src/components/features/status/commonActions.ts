import type { Action } from '@/components/primitives/Button'
import { i18n } from '@/i18n'
import { goBack, openHomeTab } from '@/navigation/actions'

export function createRetryAction(onRetry: () => unknown): Action {
  return { label: i18n.t('common.retry'), icon: 'refresh-cw', onPress: () => void onRetry() }
}

export function createBackAction(): Action {
  return { label: i18n.t('common.goBack'), icon: 'arrow-left', onPress: goBack }
}

export function createBrowseAction(): Action {
  return {
    label: i18n.t('follows.empty.browse'),
    icon: 'radio',
    onPress: () => openHomeTab('live'),
  }
}

export function createHistoryAction(): Action {
  return {
    label: i18n.t('common.menu.history'),
    icon: 'clock',
    onPress: () => openHomeTab('history'),
  }
}
