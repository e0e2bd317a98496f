import type { FollowIds, FollowsPage, Notification, SignIn, User } from '@/api/schema.gen'
import type { Account } from '@/lib/account'
import { openAccountRecords } from '@/stores/accountRecords'
import { pressButton, pressMenuItem } from './controls'
import type { FakeApi, RecordedRequest } from './FakeApi'
import { createChannel, createPage, createStream } from './fixtures'
import { renderApp } from './renderApp'
import { createTestServices, type TestServices } from './testServices'

const TOKEN_LIFETIME_SEC = 3600

export function createUser(number: number): User {
  return {
    id: `user-${number}`,
    login: `viewer${number}`,
    displayName: `Viewer${number}`,
    avatarUrl: `https://cdn.test/viewer-${number}.png`,
  }
}

export function createAccount(number: number, overrides?: Partial<Account>): Account {
  return {
    ...createUser(number),
    accessToken: `access-${number}`,
    refreshToken: `refresh-${number}`,
    expiresAt: Date.now() + TOKEN_LIFETIME_SEC * 1000,
    scopes: [],
    addedAt: Date.now(),
    isDefault: number === 1,
    isExpired: false,
    ...overrides,
  }
}

export function createSignIn(number: number): SignIn {
  return {
    user: createUser(number),
    accessToken: `new-access-${number}`,
    refreshToken: `new-refresh-${number}`,
    expiresInSec: TOKEN_LIFETIME_SEC,
    scopes: [],
  }
}

export function createFollowIds(overrides?: Partial<FollowIds>): FollowIds {
  return { channelIds: [], gameIds: [], mutedChannelIds: [], ...overrides }
}

export function createFollowsPage(
  streamNumbers: number[] = [],
  overrides?: Partial<FollowsPage>,
): FollowsPage {
  return {
    ...createPage(streamNumbers.map((number) => createStream(number))),
    games: createPage([]),
    channels: createPage(streamNumbers.map((number) => createChannel(number))),
    ...overrides,
  }
}

export function createNotification(
  number: number,
  overrides?: Partial<Notification>,
): Notification {
  return {
    ...createStream(number),
    id: number,
    kind: 'live',
    createdAt: new Date('2027-01-09T20:40:00').toISOString(),
    ...overrides,
  }
}

/** Returns the number of the account whose token is in the body or the header of `request`. */
function getAccountNumber({ body, authorization }: RecordedRequest): number {
  return Number(/(?:access|refresh)-(\d+)/.exec(JSON.stringify([body, authorization]))?.[1])
}

function setAccountReplies(api: FakeApi): void {
  api.setReply('GET /auth/session', (request) => createUser(getAccountNumber(request)))
  api.setReply('POST /auth/refresh', (request) => ({
    accessToken: `refreshed-access-${getAccountNumber(request)}`,
    expiresInSec: TOKEN_LIFETIME_SEC,
  }))
  api.setReply('GET /follows', createFollowsPage())
  api.setReply('GET /follows/ids', createFollowIds())
  api.setReply('GET /follows/videos', createPage([]))
  api.setReply('PUT /notifications/registration')
  api.setReply('DELETE /notifications/registration')
}

/** Builds test services on which `accounts` are saved and follow nothing. Account 1 is the default. */
export async function createSignedInServices(accounts = [createAccount(1)]): Promise<TestServices> {
  const services = createTestServices()
  const { saveAccounts } = await openAccountRecords(services.secureStorage)
  await saveAccounts(accounts)
  setAccountReplies(services.api)
  return services
}

export async function renderSignedInApp(): Promise<TestServices> {
  return renderApp(await createSignedInServices())
}

/** From Home, opens User Select and presses the tile or button labelled `name`. */
export async function selectUser(name: string | RegExp): Promise<void> {
  await pressMenuItem('Users')
  await pressButton(name)
}
