/** A key may hold only letters, digits, `.`, `-` and `_`, as the secure store requires. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

/** The secure store cannot list its keys. */
export type ListableStorage = KeyValueStorage & { getAllKeys: () => Promise<readonly string[]> }
