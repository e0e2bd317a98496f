import type { Account } from '@/lib/account'
import { useAccountStore } from '@/stores/accountStore'
import { useProfileStore } from '@/stores/profileStore'

/** Returns the open profile's account, even if its sign-in has expired, or null for the guest. */
export function useProfileAccount(): Account | null {
  const profileId = useProfileStore((state) => state.profileId)
  return useAccountStore(({ accounts }) => accounts.find(({ id }) => id === profileId) ?? null)
}

/** Returns null for the guest, and for an account whose sign-in has expired. */
export function useActiveAccount(): Account | null {
  const account = useProfileAccount()
  return account?.isExpired ? null : account
}
