import { useTranslation } from 'react-i18next'
import { Button } from '@/components/primitives/Button'
import { useIsHidden } from '@/hooks/useIsHidden'
import type { Subject } from '@/lib/subjects'
import { setSubjectHidden } from '@/stores/hiddenStore'

type Props = { subject: Subject }

export function HideButton({ subject }: Props) {
  const { t } = useTranslation()
  const isHidden = useIsHidden(subject)
  return (
    <Button
      label={t(isHidden ? 'catalog.hidden.show' : 'catalog.hidden.hide')}
      icon={isHidden ? 'eye' : 'eye-off'}
      onPress={() => setSubjectHidden(subject, !isHidden)}
    />
  )
}
