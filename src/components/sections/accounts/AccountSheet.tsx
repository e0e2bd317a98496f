import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { DeleteDataDialog } from '@/components/features/accounts/DeleteDataDialog'
import { Dialog } from '@/components/primitives/Dialog'
import { OptionRow } from '@/components/primitives/OptionRow'
import { Sheet } from '@/components/primitives/Sheet'
import type { Account } from '@/lib/account'
import { openAddAccount } from '@/navigation/actions'
import { useServices } from '@/services/services'
import { removeAccount, setDefaultAccount } from '@/stores/accountActions'

type Props = { account: Account; status: string; onClose: () => void }

export function AccountSheet({ account, status, onClose }: Props) {
  const { t } = useTranslation()
  const { storage } = useServices()
  const [dialog, setDialog] = useState<'remove' | 'deleteData' | null>(null)
  const closeDialog = () => setDialog(null)

  function makeDefault() {
    setDefaultAccount(account.id)
    onClose()
  }

  return (
    <>
      <Sheet title={account.displayName} subtitle={status} dimsScreen onClose={onClose}>
        {account.isExpired && (
          <OptionRow
            icon="log-in"
            label={t('accounts.expired.signInAgain')}
            description={t('accounts.settings.signInAgainHint')}
            onPress={openAddAccount}
          />
        )}
        {!account.isDefault && (
          <OptionRow
            icon="star"
            label={t('accounts.settings.setDefault')}
            description={t('accounts.settings.setDefaultHint')}
            onPress={makeDefault}
          />
        )}
        <OptionRow
          icon="user-minus"
          label={t('accounts.remove.action')}
          description={t('accounts.remove.hint')}
          onPress={() => setDialog('remove')}
        />
        <OptionRow
          icon="trash-2"
          label={t('accounts.deleteData.action')}
          description={t('accounts.deleteData.hint')}
          onPress={() => setDialog('deleteData')}
        />
      </Sheet>
      {dialog === 'remove' && (
        <Dialog
          title={t('accounts.remove.title', { name: account.displayName })}
          body={t('accounts.remove.body')}
          actions={[
            { label: t('common.cancel'), onPress: closeDialog },
            {
              label: t('accounts.remove.action'),
              icon: 'user-minus',
              onPress: () => void removeAccount(storage, account.id),
            },
          ]}
          onClose={closeDialog}
        />
      )}
      {dialog === 'deleteData' && <DeleteDataDialog account={account} onClose={closeDialog} />}
    </>
  )
}
