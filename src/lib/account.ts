import * as v from 'valibot'
import type { AccessToken, SignIn } from '@/api/schema.gen'

const REFRESH_MARGIN_MS = 5 * 60_000

export const accountSchema = v.object({
  id: v.string(),
  login: v.string(),
  displayName: v.string(),
  avatarUrl: v.fallback(v.string(), ''),
  accessToken: v.string(),
  refreshToken: v.string(),
  /** In milliseconds on the device's clock, like `addedAt`. */
  expiresAt: v.fallback(v.number(), 0),
  scopes: v.fallback(v.array(v.string()), () => []),
  addedAt: v.fallback(v.number(), 0),
  isDefault: v.fallback(v.boolean(), false),
  /** Whether the server has refused `refreshToken`. */
  isExpired: v.fallback(v.boolean(), false),
})

export type Account = v.InferOutput<typeof accountSchema>

export function convertAccessToken(
  { accessToken, expiresInSec }: AccessToken,
  now: number,
): Pick<Account, 'accessToken' | 'expiresAt'> {
  return { accessToken, expiresAt: now + expiresInSec * 1000 }
}

export function needsRefresh(account: Account, now: number): boolean {
  return account.expiresAt - now < REFRESH_MARGIN_MS
}

/** Adds the account of `signIn`, or renews it at its index if it is already there. */
export function upsertAccount(accounts: Account[], signIn: SignIn, now: number): Account[] {
  const session = {
    ...signIn.user,
    ...convertAccessToken(signIn, now),
    refreshToken: signIn.refreshToken,
    scopes: signIn.scopes,
    isExpired: false,
  }
  if (accounts.some(({ id }) => id === session.id)) {
    return accounts.map((account) =>
      account.id === session.id ? { ...account, ...session } : account,
    )
  }
  return [...accounts, { ...session, addedAt: now, isDefault: accounts.length === 0 }]
}

export function markDefaultAccount(accounts: Account[], accountId: string): Account[] {
  return accounts.map((account) => ({ ...account, isDefault: account.id === accountId }))
}

/** When the default account is omitted, the oldest remaining one becomes the default. */
export function omitAccount(accounts: Account[], accountId: string): Account[] {
  const remainingAccounts = accounts.filter(({ id }) => id !== accountId)
  const defaultAccount =
    remainingAccounts.find(({ isDefault }) => isDefault) ?? remainingAccounts[0]
  return defaultAccount ? markDefaultAccount(remainingAccounts, defaultAccount.id) : []
}
