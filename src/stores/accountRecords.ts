import * as v from 'valibot'
import { accountSchema, type Account } from '@/lib/account'
import { decodeRecord, encodeRecord } from '@/lib/storedRecord'
import type { KeyValueStorage } from '@/services/storage/types'

// The secure store can reject a value over 2 KB, so each account is one record. The records have
// consecutive keys, which makes the key sequence the index of accounts.

const recordSchema = v.object({ account: v.fallback(v.nullable(accountSchema), null) })

type AccountRecords = {
  accounts: Account[]
  /** Writes the records that differ from the stored ones. Calls run in order. */
  saveAccounts: (accounts: Account[]) => Promise<void>
}

function getRecordKey(index: number): string {
  return `account.${index}`
}

/** Reads up to the first two missing keys, because Android deletes a record that it cannot decrypt. */
async function readRecords(storage: KeyValueStorage): Promise<(string | null)[]> {
  const records: (string | null)[] = []
  while (records.at(-1) !== null || records.at(-2) !== null) {
    const key = getRecordKey(records.length)
    // Android's keystore sometimes fails to read an intact record, so a read is tried twice.
    records.push(await storage.getItem(key).catch(() => storage.getItem(key)))
  }
  return records.slice(0, -2)
}

function decodeAccounts(records: (string | null)[]): Account[] {
  const accounts = records.flatMap((record) => decodeRecord(recordSchema, record).account ?? [])
  // An interrupted removal leaves one account in two records, of which the first is the newer.
  return accounts.filter((account) => account === accounts.find(({ id }) => id === account.id))
}

export async function openAccountRecords(storage: KeyValueStorage): Promise<AccountRecords> {
  const storedRecords = await readRecords(storage)
  let lastWrite = Promise.resolve()

  async function writeRecords(accounts: Account[]) {
    for (const [index, account] of accounts.entries()) {
      const record = encodeRecord({ account })
      if (record !== storedRecords[index]) await storage.setItem(getRecordKey(index), record)
      storedRecords[index] = record
    }
    while (storedRecords.length > accounts.length) {
      await storage.removeItem(getRecordKey(storedRecords.length - 1))
      storedRecords.pop()
    }
  }

  return {
    accounts: decodeAccounts(storedRecords),
    saveAccounts(accounts) {
      lastWrite = Promise.allSettled([lastWrite]).then(() => writeRecords(accounts))
      return lastWrite
    },
  }
}
