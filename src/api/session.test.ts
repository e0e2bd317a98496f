import { findAccount, loadAccounts } from '@/stores/accountStore'
import { createAccount, createSignedInServices } from '@/testing/accounts'
import type { FakeApi } from '@/testing/FakeApi'
import { configureHttpClient } from './client'
import { getAccessToken, recordTokenRefusal, sendAccountRequest } from './session'

const MINUTE_MS = 60_000

let api: FakeApi

async function loadTwoAccounts(remainingMs: number, refreshToken = 'refresh-1') {
  const account = createAccount(1, { expiresAt: Date.now() + remainingMs, refreshToken })
  const services = await createSignedInServices([account, createAccount(2)])
  configureHttpClient(services.network)
  await loadAccounts(services.secureStorage)
  api = services.api
}

const requestFollows = () => sendAccountRequest('user-1', '/follows')
const listSentTokens = () => api.getRequests('GET /follows').map((request) => request.authorization)

it('sends a token with 5 minutes left as it is', async () => {
  await loadTwoAccounts(5 * MINUTE_MS)

  await requestFollows()

  expect(listSentTokens()).toEqual(['Bearer access-1'])
})

it('refreshes once for all the requests that wait, and for later ones', async () => {
  await loadTwoAccounts(4 * MINUTE_MS)

  await Promise.all([requestFollows(), requestFollows(), getAccessToken('user-1')])
  await requestFollows()

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1)
  expect(listSentTokens()).toEqual(Array(3).fill('Bearer refreshed-access-1'))
})

it('retries once with a new token when the server refuses one that looks valid', async () => {
  await loadTwoAccounts(60 * MINUTE_MS)
  api.setError('GET /follows', 401, 'unauthorized')

  await expect(requestFollows()).rejects.toMatchObject({ code: 'unauthorized' })

  expect(listSentTokens()).toEqual(['Bearer access-1', 'Bearer refreshed-access-1'])
})

it('marks only the account whose refresh is refused', async () => {
  await loadTwoAccounts(0)
  api.setError('POST /auth/refresh', 401, 'sign_in_expired')

  await expect(requestFollows()).rejects.toMatchObject({ code: 'sign_in_expired' })

  expect(findAccount('user-1')?.isExpired).toBe(true)
  expect(findAccount('user-2')?.isExpired).toBe(false)
})

it.each([
  [500, 'internal'],
  [502, 'upstream_unavailable'],
  [429, 'rate_limited'],
] as const)('keeps the sign-in when the refresh gets a %d', async (status, code) => {
  await loadTwoAccounts(0)
  api.setError('POST /auth/refresh', status, code)

  await expect(requestFollows()).rejects.toMatchObject({ code })

  expect(findAccount('user-1')?.isExpired).toBe(false)
})

it('keeps the sign-in when the refresh times out', async () => {
  await loadTwoAccounts(0)
  api.setNoReply('POST /auth/refresh')

  await Promise.allSettled([requestFollows(), jest.advanceTimersByTimeAsync(10_000)])

  expect(findAccount('user-1')?.isExpired).toBe(false)
})

it('ignores a late reply to the session that a new sign-in replaced', async () => {
  await loadTwoAccounts(0)
  const reply = { accessToken: 'late-access', expiresInSec: 3600 }
  api.setReply(
    'POST /auth/refresh',
    () => new Promise((resolve) => setTimeout(resolve, 1000, reply)),
  )
  const lateRefresh = getAccessToken('user-1')
  await loadTwoAccounts(60 * MINUTE_MS, 'new-refresh-1')

  await Promise.all([lateRefresh, jest.advanceTimersByTimeAsync(1000)])

  expect(findAccount('user-1')?.accessToken).toBe('access-1')
})

it('refreshes a token that a socket refused', async () => {
  await loadTwoAccounts(60 * MINUTE_MS)

  recordTokenRefusal('user-1', 'unauthorized')

  expect(await getAccessToken('user-1')).toBe('refreshed-access-1')
})
