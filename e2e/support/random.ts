import { hash } from 'node:crypto'

type Random = {
  /** Returns an integer from 0 to `count` - 1. */
  pickIndex: (count: number) => number
  pickItem: <Item>(items: Item[]) => Item
}

/** Returns a generator whose sequence depends on `seed` alone. */
export function createRandom(seed: number): Random {
  let drawCount = 0
  const pickIndex = (count: number) =>
    hash('sha1', `${seed}:${drawCount++}`, 'buffer').readUInt32BE() % count
  return {
    pickIndex,
    pickItem(items) {
      const item = items[pickIndex(items.length)]
      if (item === undefined) throw new Error('items must not be empty')
      return item
    },
  }
}
