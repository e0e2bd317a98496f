import { selectEvictions } from './storageBudget'

const ENTRIES = [
  { id: 'newest', sizeBytes: 15, modifiedAt: 3 },
  { id: 'oldest', sizeBytes: 15, modifiedAt: 1 },
  { id: 'middle', sizeBytes: 15, modifiedAt: 2 },
]

const listEvictedIds = (usedBytes: number) =>
  selectEvictions(ENTRIES, usedBytes, 100).map((entry) => entry.id)

it('evicts nothing at the budget', () => {
  expect(listEvictedIds(100)).toEqual([])
})

it('evicts the oldest entries, down to 80 % of the budget', () => {
  expect(listEvictedIds(101)).toEqual(['oldest', 'middle'])
})

it('evicts every entry when other data exceeds the budget by itself', () => {
  expect(listEvictedIds(500)).toEqual(['oldest', 'middle', 'newest'])
})
