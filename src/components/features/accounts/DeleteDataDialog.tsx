import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import type { Action } from '@/components/primitives/Button'
import { Dialog } from '@/components/primitives/Dialog'
import { Text } from '@/components/primitives/Text'
import type { Account } from '@/lib/account'
import { openAddAccount } from '@/navigation/actions'
import { useServices } from '@/services/services'
import { deleteAccountData } from '@/stores/accountActions'
import { showToast } from '@/stores/toastStore'

type Props = { account: Account; onClose: () => void }

export function DeleteDataDialog({ account, onClose }: Props) {
  const { t } = useTranslation()
  const { storage } = useServices()
  const { mutate, isPending, isError } = useMutation({
    networkMode: 'always',
    mutationFn: () => deleteAccountData(storage, account.id),
    onSuccess: () => showToast({ icon: 'check', title: t('accounts.deleteData.done') }),
  })

  function startDeletion() {
    if (!isPending) mutate()
  }

  // A request that was sent cannot be cancelled, so the dialog stays until its outcome is known.
  function closeDialog() {
    if (!isPending) onClose()
  }

  const mainAction: Action = account.isExpired
    ? { label: t('accounts.expired.signInAgain'), icon: 'log-in', onPress: openAddAccount }
    : {
        label: t('accounts.deleteData.action'),
        icon: 'trash-2',
        onPress: startDeletion,
      }
  return (
    <Dialog
      title={t('accounts.deleteData.title', { name: account.displayName })}
      body={t('accounts.deleteData.body')}
      actions={[{ label: t('common.cancel'), onPress: closeDialog }, mainAction]}
      onClose={closeDialog}
    >
      {isPending && (
        <Text variant="bodyMedium" aria-live="polite">
          {t('accounts.deleteData.pending')}
        </Text>
      )}
      {(account.isExpired || isError) && (
        <Text variant="bodyMedium" tone="warning" aria-live="polite">
          {t(account.isExpired ? 'accounts.deleteData.needsSignIn' : 'accounts.deleteData.failed')}
        </Text>
      )}
    </Dialog>
  )
}
