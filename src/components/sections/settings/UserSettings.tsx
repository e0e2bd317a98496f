import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SettingsHeading } from '@/components/features/settings/SettingsHeading'
import { SettingsList } from '@/components/features/settings/SettingsList'
import { Avatar } from '@/components/primitives/Avatar'
import { Icon } from '@/components/primitives/Icon'
import { OptionRow } from '@/components/primitives/OptionRow'
import { SwitchRow } from '@/components/primitives/SwitchRow'
import { AccountSheet } from '@/components/sections/accounts/AccountSheet'
import { useProfileAccount } from '@/hooks/useActiveAccount'
import type { Account } from '@/lib/account'
import { joinDetails } from '@/lib/format'
import { openAddAccount } from '@/navigation/actions'
import { useAccountStore } from '@/stores/accountStore'
import { updateGlobalSettings, useGlobalSettings } from '@/stores/settingsStore'
import { createStyles } from '@/tokens/styles'

const AVATAR_SIZE = 32

export function UserSettings() {
  const { t } = useTranslation()
  const styles = useStyles()
  const accounts = useAccountStore((state) => state.accounts)
  const profileAccount = useProfileAccount()
  const startOnUserSelect = useGlobalSettings((settings) => settings.startOnUserSelect)
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const selectedAccount = accounts.find(({ id }) => id === selectedId)

  function formatStatus(account: Account): string {
    if (account.isExpired) return t('accounts.expired.title')
    return t(account === profileAccount ? 'accounts.settings.active' : 'accounts.settings.signedIn')
  }

  return (
    <SettingsList>
      <SwitchRow
        label={t('accounts.settings.startOnSelect')}
        description={t('accounts.settings.startOnSelectHint')}
        value={startOnUserSelect}
        onChange={(value) => updateGlobalSettings({ startOnUserSelect: value })}
      />
      <SettingsHeading title={t('accounts.settings.accountsHeading')} />
      {accounts.map((account, index) => (
        <OptionRow
          key={account.id}
          listIndex={index}
          icon={<Avatar url={account.avatarUrl} size={AVATAR_SIZE} />}
          label={account.displayName}
          description={joinDetails(
            formatStatus(account),
            account.isDefault && t('accounts.default'),
          )}
          onPress={() => setSelectedId(account.id)}
        >
          {account.isExpired && <Icon name="alert-triangle" tone="warning" />}
          <Icon name="chevron-right" />
        </OptionRow>
      ))}
      <OptionRow
        listIndex={accounts.length}
        icon={
          <View style={styles.addIcon}>
            <Icon name="plus" size={20} />
          </View>
        }
        label={t('accounts.add')}
        description={t('accounts.settings.addHint')}
        onPress={openAddAccount}
      >
        <Icon name="chevron-right" />
      </OptionRow>
      {selectedAccount && (
        <AccountSheet
          account={selectedAccount}
          status={formatStatus(selectedAccount)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </SettingsList>
  )
}

const useStyles = createStyles({ addIcon: { width: AVATAR_SIZE, alignItems: 'center' } })
