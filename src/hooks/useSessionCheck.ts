import { useQuery } from '@tanstack/react-query'
import { fetchSessionUser } from '@/api/auth'
import type { User } from '@/api/schema.gen'
import type { Account } from '@/lib/account'
import { updateSession } from '@/stores/accountStore'

async function checkSession(account: Account): Promise<User> {
  const user = await fetchSessionUser(account.id)
  updateSession(account, user)
  return user
}

/** Checks the sign-in with Twitch on mount, and saves the account's current name and avatar. */
export function useSessionCheck(account: Account): void {
  useQuery({
    queryKey: ['session', account.id],
    queryFn: () => checkSession(account),
    staleTime: Infinity,
    refetchOnMount: 'always',
  })
}
