import { useTranslation } from 'react-i18next'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import type { Subject } from '@/lib/subjects'

type Props = { kind: Subject['kind'] }

/** Replaces the rows of a hidden channel or game. */
export function HiddenMessage({ kind }: Props) {
  const { t } = useTranslation()
  return (
    <StatusMessage
      icon="eye-off"
      title={t(`catalog.${kind}.hiddenTitle`)}
      body={t('catalog.hidden.body')}
    />
  )
}
