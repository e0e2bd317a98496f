import { useTranslation } from 'react-i18next'
import type { Action } from '@/components/primitives/Button'
import { Dialog } from '@/components/primitives/Dialog'
import type { PhoneLink } from '@/hooks/usePhoneInput'

type Props = { link: PhoneLink; onReplaceLink: () => void; onClose: () => void }

export function PhoneDialog({ link, onReplaceLink, onClose }: Props) {
  const { t } = useTranslation()
  const isConnected = link.status === 'connected'
  const messageKey = link.status === 'pending' ? 'ready' : link.status
  const url = link.status === 'ready' ? link.url : null
  const closeAction: Action = { label: t('common.close'), onPress: onClose }
  const replaceAction: Action = {
    label: t('keyboard.phone.replace'),
    icon: 'refresh-cw',
    onPress: onReplaceLink,
  }
  return (
    <Dialog
      label={t('keyboard.phone.open')}
      title={t(`keyboard.phone.${messageKey}.title`)}
      body={t(`keyboard.phone.${messageKey}.body`)}
      qrCodeUrl={isConnected ? undefined : url}
      actions={isConnected ? [closeAction, replaceAction] : [closeAction]}
      onClose={onClose}
    />
  )
}
