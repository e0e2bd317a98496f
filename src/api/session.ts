import type { AxiosRequestConfig } from 'axios'
import { convertAccessToken, needsRefresh, type Account } from '@/lib/account'
import { findAccount, updateSession } from '@/stores/accountStore'
import { ApiError, createBearerHeader, hasErrorCode, sendRequest } from './client'
import type { AccessToken, ErrorCode } from './schema.gen'

/** The refreshes in flight, by refresh token. */
const pendingRefreshes = new Map<string, Promise<string>>()

/** Runs `action` for a signed-in account, and marks the account if the server ended its session. */
async function runInSession<Result>(
  accountId: string,
  action: (account: Account) => Promise<Result>,
): Promise<Result> {
  const account = findAccount(accountId)
  if (!account || account.isExpired) {
    throw new ApiError('sign_in_expired', `accountId ${accountId} has no session`)
  }
  try {
    return await action(account)
  } catch (error) {
    if (hasErrorCode(error, 'sign_in_expired')) updateSession(account, { isExpired: true })
    throw error
  }
}

async function requestAccessToken(account: Account): Promise<string> {
  const data = { refreshToken: account.refreshToken }
  const reply = await sendRequest<AccessToken>('/auth/refresh', { method: 'POST', data })
  updateSession(account, convertAccessToken(reply, Date.now()))
  return reply.accessToken
}

function refreshAccessToken(account: Account): Promise<string> {
  const { refreshToken } = account
  const refresh =
    pendingRefreshes.get(refreshToken) ??
    requestAccessToken(account).finally(() => pendingRefreshes.delete(refreshToken))
  pendingRefreshes.set(refreshToken, refresh)
  return refresh
}

async function resolveAccessToken(account: Account): Promise<string> {
  return needsRefresh(account, Date.now()) ? refreshAccessToken(account) : account.accessToken
}

/** Returns an access token with at least 5 minutes left, for a socket's authenticate event. */
export function getAccessToken(accountId: string): Promise<string> {
  return runInSession(accountId, resolveAccessToken)
}

/**
 * Takes the `code` with which a socket refused the account's token. After `unauthorized` the next
 * `getAccessToken` refreshes, and `sign_in_expired` marks the account.
 */
export function recordTokenRefusal(accountId: string, code: ErrorCode): void {
  const account = findAccount(accountId)
  if (account && code === 'unauthorized') updateSession(account, { expiresAt: 0 })
  if (account && code === 'sign_in_expired') updateSession(account, { isExpired: true })
}

/** Sends a request to a route that requires a sign-in. It rejects with an `ApiError`. */
export function sendAccountRequest<Reply = void>(
  accountId: string,
  path: string,
  config?: AxiosRequestConfig,
): Promise<Reply> {
  const sendWithToken = (accessToken: string) =>
    sendRequest<Reply>(path, { ...config, headers: createBearerHeader(accessToken) })

  return runInSession(accountId, async (account) => {
    const accessToken = await resolveAccessToken(account)
    try {
      return await sendWithToken(accessToken)
    } catch (error) {
      // expiresAt is wrong once the device's clock has been set back.
      if (!hasErrorCode(error, 'unauthorized')) throw error
      return sendWithToken(await refreshAccessToken(account))
    }
  })
}
