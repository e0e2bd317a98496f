import { deleteServerAccount, deleteSession } from '@/api/auth'
import { queryClient } from '@/api/queryClient'
import type { SignIn } from '@/api/schema.gen'
import { markDefaultAccount, omitAccount, upsertAccount } from '@/lib/account'
import { navigationRef } from '@/navigation/actions'
import type { KeyValueStorage } from '@/services/storage/types'
import { findAccount, updateAccounts, useAccountStore } from './accountStore'
import { closeFollowNotice } from './followNoticeStore'
import {
  createProfile,
  deleteProfile,
  GUEST_PROFILE_ID,
  loadProfile,
  readProfile,
  useProfileStore,
  type InitialRouteName,
} from './profileStore'
import { useGlobalSettings } from './settingsStore'
import { setSleepTimer } from './sleepTimerStore'
import { clearToasts } from './toastStore'

/** Opens User Select, the default account or the guest. Accounts and settings must be loaded. */
export function loadLaunchProfile(storage: KeyValueStorage): Promise<void> {
  const { startOnUserSelect } = useGlobalSettings.getState()
  const defaultAccount = useAccountStore.getState().accounts.find(({ isDefault }) => isDefault)
  return startOnUserSelect
    ? loadProfile(storage, GUEST_PROFILE_ID, 'UserSelect')
    : loadProfile(storage, defaultAccount?.id ?? GUEST_PROFILE_ID)
}

let latestSwitchId = 0

/** Replaces every screen with the first screen of a profile. A later call cancels a pending one. */
export async function switchProfile(
  storage: KeyValueStorage,
  profileId: string,
  routeName: InitialRouteName = 'Home',
): Promise<void> {
  const switchId = ++latestSwitchId
  if (profileId === useProfileStore.getState().profileId) {
    void queryClient.invalidateQueries()
    navigationRef.reset({ routes: [{ name: routeName }] })
    return
  }
  const applyProfile = await readProfile(storage, profileId, routeName)
  if (switchId !== latestSwitchId) return
  queryClient.clear()
  clearToasts()
  closeFollowNotice()
  setSleepTimer(0)
  applyProfile()
}

// It neither waits nor fails, so that removal works offline. A session that stays on the server
// is unusable once its tokens are deleted here.
function endSession(accountId: string): void {
  void Promise.allSettled([deleteSession(accountId)])
}

/** Saves a completed sign-in and opens its account. */
export async function addAccount(storage: KeyValueStorage, signIn: SignIn): Promise<void> {
  if (findAccount(signIn.user.id)) endSession(signIn.user.id)
  updateAccounts((accounts) => upsertAccount(accounts, signIn, Date.now()))
  await createProfile(storage, signIn.user.id)
  await switchProfile(storage, signIn.user.id)
}

export function setDefaultAccount(accountId: string): void {
  updateAccounts((accounts) => markDefaultAccount(accounts, accountId))
}

async function deleteLocalAccount(storage: KeyValueStorage, accountId: string): Promise<void> {
  // The switch comes first, so that no store writes to the profile after its deletion.
  if (accountId === useProfileStore.getState().profileId) {
    await switchProfile(storage, GUEST_PROFILE_ID, 'UserSelect')
  }
  updateAccounts((accounts) => omitAccount(accounts, accountId))
  await deleteProfile(storage, accountId)
}

/** Ends this device's session, and deletes the account's tokens, settings and history here. */
export async function removeAccount(storage: KeyValueStorage, accountId: string): Promise<void> {
  endSession(accountId)
  await deleteLocalAccount(storage, accountId)
}

/** Deletes the account on the server, then here. If the server does not confirm, it rejects. */
export async function deleteAccountData(
  storage: KeyValueStorage,
  accountId: string,
): Promise<void> {
  await deleteServerAccount(accountId)
  await deleteLocalAccount(storage, accountId)
}
