import { listWindowIndexes } from './listWindow'

const ROW = { itemCount: 10, itemsPerLine: 1, windowRadius: 1 }

it.each([
  ['stops at the start', { centerLines: [0] }, [0, 1]],
  ['stops at the end', { centerLines: [9] }, [8, 9]],
  ['merges overlapping windows', { centerLines: [4, 5] }, [3, 4, 5, 6]],
  ['skips what lies between two windows', { centerLines: [8, 1] }, [0, 1, 2, 7, 8, 9]],
  ['takes whole lines of a grid', { centerLines: [3], itemsPerLine: 3 }, [6, 7, 8, 9]],
])('%s', (_description, overrides, expected) => {
  expect(listWindowIndexes({ ...ROW, ...overrides })).toEqual(expected)
})
