import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/primitives/Dialog'
import { useProfileAccount } from '@/hooks/useActiveAccount'
import { openAddAccount, openUserSelect } from '@/navigation/actions'

/** Asks, once each time that an expired account is opened, for it to be added again. */
export function SignInExpiredDialog() {
  const { t } = useTranslation()
  const account = useProfileAccount()
  const [isDismissed, setIsDismissed] = useState(false)
  const dismissDialog = () => setIsDismissed(true)
  if (!account?.isExpired || isDismissed) return null
  return (
    <Dialog
      title={t('accounts.expired.title')}
      body={t('accounts.expired.body', { name: account.displayName })}
      actions={[
        { label: t('accounts.expired.signInAgain'), onPress: openAddAccount },
        { label: t('accounts.switchUser'), onPress: openUserSelect },
        { label: t('accounts.expired.later'), onPress: dismissDialog },
      ]}
      onClose={dismissDialog}
    />
  )
}
