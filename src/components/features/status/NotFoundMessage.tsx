import { useTranslation } from 'react-i18next'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import type { Subject } from '@/lib/subjects'
import { openHomeTab } from '@/navigation/actions'
import { createBackAction } from './commonActions'

type Props = { kind: Subject['kind'] }

export function NotFoundMessage({ kind }: Props) {
  const { t } = useTranslation()
  return (
    <StatusMessage
      icon="compass"
      title={t(`catalog.${kind}.notFound.title`)}
      body={t(`catalog.${kind}.notFound.body`)}
      actions={[
        createBackAction(),
        { label: t('common.menu.search'), icon: 'search', onPress: () => openHomeTab('search') },
      ]}
    />
  )
}
