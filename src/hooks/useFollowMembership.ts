import { queryOptions, useMutation, useMutationState, useQuery } from '@tanstack/react-query'
import { hasErrorCode } from '@/api/client'
import { fetchFollowIds, saveMembership, type FollowSetName } from '@/api/follows'
import { queryClient, RATE_LIMIT_RETRY } from '@/api/queryClient'
import { i18n } from '@/i18n'
import { useProfileStore } from '@/stores/profileStore'
import { showToast } from '@/stores/toastStore'
import { useActiveAccount } from './useActiveAccount'

const IDS_STALE_TIME_MS = 5 * 60_000

type Options = {
  setName: FollowSetName
  id: string
  /** Returns the title of the toast that reports a failed change to `isMember`. */
  getFailureTitle: (isMember: boolean) => string
  /** Runs even if the component has unmounted, but not after a switch of profile. */
  onSaved?: (accountId: string) => void
}

type Membership = { isMember: boolean; toggleMembership: () => void }

export function createFollowIdsQuery(accountId: string) {
  return queryOptions({
    queryKey: ['followIds', accountId],
    queryFn: () => fetchFollowIds(accountId),
    staleTime: IDS_STALE_TIME_MS,
  })
}

function describeFailure(error: unknown): string {
  if (hasErrorCode(error, 'invalid_request')) return i18n.t('follows.failure.limitReached')
  if (hasErrorCode(error, 'sign_in_expired')) return i18n.t('accounts.expired.title')
  return i18n.t('follows.failure.tryAgain')
}

/** Reads and changes whether `id` is in one of the account's sets. Returns null when signed out. */
export function useFollowMembership({
  setName,
  id,
  getFailureTitle,
  onSaved,
}: Options): Membership | null {
  const accountId = useProfileStore((state) => state.profileId)
  const isSignedIn = useActiveAccount() !== null
  const isProfileOpen = () => useProfileStore.getState().profileId === accountId
  const idsQuery = createFollowIdsQuery(accountId)
  const { data: savedValue = false } = useQuery({
    ...idsQuery,
    enabled: isSignedIn,
    select: (ids) => ids[setName].includes(id),
  })

  async function updateCachedIds(isMember: boolean) {
    // A reply that is in flight may predate the change.
    await queryClient.cancelQueries(idsQuery)
    const ids = queryClient.getQueryData(idsQuery.queryKey)
    if (!ids) return queryClient.invalidateQueries(idsQuery)
    const otherIds = ids[setName].filter((memberId) => memberId !== id)
    queryClient.setQueryData(idsQuery.queryKey, {
      ...ids,
      [setName]: isMember ? [...otherIds, id] : otherIds,
    })
  }

  const mutationKey = [setName, accountId, id]
  const { mutate } = useMutation({
    ...RATE_LIMIT_RETRY,
    mutationKey,
    // Changes to one id reach the server in order, and fail rather than wait while offline.
    scope: { id: mutationKey.join('/') },
    networkMode: 'always',
    mutationFn: (isMember: boolean) => saveMembership(accountId, setName, id, isMember),
    async onSuccess(_reply, isMember) {
      await updateCachedIds(isMember)
      if (isProfileOpen()) onSaved?.(accountId)
    },
    onError(error, isMember) {
      if (!isProfileOpen()) return
      showToast({
        icon: 'alert-triangle',
        title: getFailureTitle(isMember),
        body: describeFailure(error),
      })
    },
  })

  // The last pending change overrides the saved value, so a failure needs no explicit rollback.
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables === true,
  })
  const isMember = pendingValues.at(-1) ?? savedValue
  return isSignedIn ? { isMember, toggleMembership: () => mutate(!isMember) } : null
}
