import { create } from 'zustand'
import type { Account } from '@/lib/account'
import type { KeyValueStorage } from '@/services/storage/types'
import { openAccountRecords } from './accountRecords'
import { showStorageFailure } from './persistedStore'
import { useProfileStore } from './profileStore'

/** The accounts on this device, oldest first. */
export const useAccountStore = create<{ accounts: Account[] }>(() => ({ accounts: [] }))

let stopSaving: (() => void) | undefined

/** Reads the accounts, and saves every later change. */
export async function loadAccounts(secureStorage: KeyValueStorage): Promise<void> {
  stopSaving?.()
  try {
    const { accounts, saveAccounts } = await openAccountRecords(secureStorage)
    useAccountStore.setState({ accounts })
    stopSaving = useAccountStore.subscribe((state) => {
      saveAccounts(state.accounts).catch(() => showStorageFailure('saveFailed'))
    })
  } catch {
    // Nothing is saved, so that a new account cannot overwrite a record that is still intact.
    useAccountStore.setState({ accounts: [] })
    showStorageFailure('readFailed')
  }
}

export function findAccount(accountId: string): Account | undefined {
  return useAccountStore.getState().accounts.find(({ id }) => id === accountId)
}

/** Returns null for the guest, and for an account whose sign-in has expired. */
export function getActiveAccount(): Account | null {
  const account = findAccount(useProfileStore.getState().profileId)
  return account && !account.isExpired ? account : null
}

export function updateAccounts(update: (accounts: Account[]) => Account[]): void {
  useAccountStore.setState(({ accounts }) => ({ accounts: update(accounts) }))
}

/** Matches by `refreshToken`, so that a late reply cannot change an account that signed in again. */
export function updateSession({ refreshToken }: Account, changes: Partial<Account>): void {
  updateAccounts((accounts) =>
    accounts.map((account) =>
      account.refreshToken === refreshToken ? { ...account, ...changes } : account,
    ),
  )
}
