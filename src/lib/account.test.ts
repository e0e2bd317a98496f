import { createAccount, createSignIn } from '@/testing/accounts'
import { needsRefresh, omitAccount, upsertAccount } from './account'

describe('needsRefresh', () => {
  it.each([
    [300_000, false],
    [299_999, true],
    [-1, true],
  ])('with %d ms left is %s', (expiresAt, expected) => {
    expect(needsRefresh(createAccount(1, { expiresAt }), 0)).toBe(expected)
  })
})

describe('upsertAccount', () => {
  it('makes the first account the default', () => {
    const accounts = upsertAccount([], createSignIn(2), 1000)

    expect(accounts).toMatchObject([{ isDefault: true, addedAt: 1000, expiresAt: 3_601_000 }])
  })

  it('appends a further account without changing the default', () => {
    const accounts = upsertAccount([createAccount(1)], createSignIn(2), 0)

    expect(accounts).toMatchObject([{ isDefault: true }, { id: 'user-2', isDefault: false }])
  })

  it('renews an expired account at its index', () => {
    const savedAccounts = [createAccount(1, { isExpired: true, addedAt: 5 }), createAccount(2)]

    const accounts = upsertAccount(savedAccounts, createSignIn(1), 0)

    expect(accounts).toMatchObject([
      { refreshToken: 'new-refresh-1', isExpired: false, isDefault: true, addedAt: 5 },
      { id: 'user-2' },
    ])
  })
})

describe('omitAccount', () => {
  it('passes the default to the oldest remaining account', () => {
    const accounts = omitAccount([createAccount(1), createAccount(2), createAccount(3)], 'user-1')

    expect(accounts).toMatchObject([{ id: 'user-2', isDefault: true }, { isDefault: false }])
  })

  it('keeps a default that remains', () => {
    const accounts = omitAccount([createAccount(2), createAccount(3), createAccount(1)], 'user-3')

    expect(accounts).toMatchObject([{ isDefault: false }, { id: 'user-1', isDefault: true }])
  })
})
