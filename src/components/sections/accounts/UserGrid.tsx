import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { TILE_AVATAR_SIZES, UserTile } from '@/components/features/accounts/UserTile'
import { Avatar } from '@/components/primitives/Avatar'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { Icon } from '@/components/primitives/Icon'
import { useProfileAccount } from '@/hooks/useActiveAccount'
import type { Account } from '@/lib/account'
import { openAddAccount } from '@/navigation/actions'
import { useAccountStore } from '@/stores/accountStore'
import { createStyles } from '@/tokens/styles'
import { colors, radius } from '@/tokens/theme'

/** With "Add account", this many large tiles fill one line. */
const MAX_LARGE_TILE_ACCOUNT_COUNT = 4

type Props = { onSelect: (accountId: string) => void }

export function UserGrid({ onSelect }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const accounts = useAccountStore((state) => state.accounts)
  const initialAccount = useProfileAccount() ?? accounts.find(({ isDefault }) => isDefault)
  const size = accounts.length > MAX_LARGE_TILE_ACCOUNT_COUNT ? 'small' : 'large'

  function getTag({ isExpired, isDefault }: Account) {
    if (isExpired) return { label: t('accounts.expired.title'), tone: 'warning' } as const
    if (isDefault) return { label: t('accounts.default'), tone: 'subtle' } as const
    return undefined
  }

  return (
    <FocusGroup trap={['left', 'right']} style={styles.group}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.grid, size === 'small' && styles.smallGrid]}
      >
        {accounts.map((account) => (
          <UserTile
            key={account.id}
            name={account.displayName}
            size={size}
            tag={getTag(account)}
            focusPriority={account === initialAccount ? 'default' : undefined}
            onPress={() => onSelect(account.id)}
          >
            <View style={account.isExpired && styles.expired}>
              <Avatar url={account.avatarUrl} size={TILE_AVATAR_SIZES[size]} />
            </View>
          </UserTile>
        ))}
        <UserTile
          name={t('accounts.add')}
          size={size}
          focusPriority={initialAccount ? undefined : 'default'}
          onPress={openAddAccount}
        >
          <View style={[styles.addCircle, styles[size]]}>
            <Icon name="plus" size={32} />
          </View>
        </UserTile>
      </ScrollView>
    </FocusGroup>
  )
}

const useStyles = createStyles({
  group: { flexShrink: 1, alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Six tiles, with a margin for rounding to pixels.
  smallGrid: { width: 844 },
  expired: { opacity: 0.45 },
  addCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.full,
    borderColor: colors.outline,
  },
  large: { width: TILE_AVATAR_SIZES.large, height: TILE_AVATAR_SIZES.large },
  small: { width: TILE_AVATAR_SIZES.small, height: TILE_AVATAR_SIZES.small },
})
