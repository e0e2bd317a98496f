import { createAccount } from '@/testing/accounts'
import { createMemoryStorage } from '@/testing/testServices'
import { openAccountRecords } from './accountRecords'

let storage: ReturnType<typeof createMemoryStorage>
beforeEach(() => {
  storage = createMemoryStorage()
})

async function storeAccounts(count: number) {
  const accounts = Array.from({ length: count }, (_, index) => createAccount(index + 1))
  const { saveAccounts } = await openAccountRecords(storage)
  await saveAccounts(accounts)
  return { accounts, saveAccounts }
}

async function readAccountIds(): Promise<string[]> {
  return (await openAccountRecords(storage)).accounts.map(({ id }) => id)
}

it('reads back 500 accounts in order', async () => {
  const { accounts } = await storeAccounts(500)

  expect((await openAccountRecords(storage)).accounts).toEqual(accounts)
})

it('stays within the secure store’s limits on keys and values', async () => {
  await storeAccounts(500)

  const invalidItems = [...storage.items].filter(
    ([key, value]) => !/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048,
  )
  expect(invalidItems).toEqual([])
})

it('writes only the account that changed', async () => {
  const { accounts, saveAccounts } = await storeAccounts(30)
  const setItem = jest.spyOn(storage, 'setItem')

  await saveAccounts([createAccount(1, { accessToken: 'refreshed' }), ...accounts.slice(1)])

  expect(setItem).toHaveBeenCalledTimes(1)
})

it.each([1, 3])('leaves no token of account %d after its removal', async (number) => {
  const { accounts, saveAccounts } = await storeAccounts(3)

  await saveAccounts(accounts.filter(({ id }) => id !== `user-${number}`))

  expect([...storage.items.values()].join()).not.toContain(`refresh-${number}`)
})

it('reads a record again after one rejected read', async () => {
  await storeAccounts(2)

  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('keystore operation failed'))

  expect(await readAccountIds()).toEqual(['user-1', 'user-2'])
})

it('drops a damaged record alone', async () => {
  await storeAccounts(3)

  storage.items.set('account.1', '{"version":1,"da')

  expect(await readAccountIds()).toEqual(['user-1', 'user-3'])
})

it('keeps the accounts after a record that the secure store has discarded', async () => {
  await storeAccounts(3)

  storage.items.delete('account.0')

  expect(await readAccountIds()).toEqual(['user-2', 'user-3'])
})

it('neither loses nor repeats an account when a removal is interrupted', async () => {
  const { accounts, saveAccounts } = await storeAccounts(3)
  jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('process ended'))

  await expect(saveAccounts(accounts.slice(1))).rejects.toThrow()

  expect(await readAccountIds()).toEqual(['user-2', 'user-3'])
})

it('repeats a failed write at the next save', async () => {
  const { accounts, saveAccounts } = await storeAccounts(1)
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'))

  await Promise.allSettled([
    saveAccounts([...accounts, createAccount(2)]),
    saveAccounts([...accounts, createAccount(2), createAccount(3)]),
  ])

  expect(await readAccountIds()).toEqual(['user-1', 'user-2', 'user-3'])
})
