import { useQuery } from '@tanstack/react-query'
import { FollowNotice } from '@/components/features/follows/FollowNotice'
import { useActiveAccount } from '@/hooks/useActiveAccount'
import { createFollowIdsQuery } from '@/hooks/useFollowMembership'
import { useNotifications } from '@/hooks/useNotifications'
import { useSessionCheck } from '@/hooks/useSessionCheck'
import type { Account } from '@/lib/account'

/** Runs the work that lasts as long as a sign-in, whichever screen is open. */
export function AccountSession() {
  const account = useActiveAccount()
  return account && <ActiveSession key={account.refreshToken} account={account} />
}

function ActiveSession({ account }: { account: Account }) {
  useSessionCheck(account)
  useNotifications(account.id)
  // With the ids loaded, a follow button has the right label in its first frame.
  useQuery(createFollowIdsQuery(account.id))
  return <FollowNotice />
}
