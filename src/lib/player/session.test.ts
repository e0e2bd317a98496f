import type { LiveItem } from '@/lib/catalogItem'
import type { PlayerMode } from '@/lib/settings'
import { createStream } from '@/testing/fixtures'
import {
  changeMode,
  createSession,
  focusSlot,
  getMaxHeight,
  openItem,
  openSmallItem,
  removeSlot,
  updateItem,
  type PlayerSession,
} from './session'

const createItem = (number: number): LiveItem => ({ ...createStream(number), kind: 'live' })
const createGrid = (...numbers: number[]) => createSession(numbers.map(createItem), 'multi')
const createPip = () => openSmallItem(createSession([createItem(1)], 'single'), createItem(2))
const listIds = (session: PlayerSession | null) =>
  session?.slots.map((item) => item && item.channelId)

describe('createSession', () => {
  it.each<[PlayerMode, (string | null)[]]>([
    ['chatSide', ['1']],
    ['pip', ['1', null]],
    ['multi', ['1', null, null, null]],
  ])('opens one item in the default mode %s', (mode, expectedIds) => {
    expect(listIds(createSession([createItem(1)], mode))).toEqual(expectedIds)
  })

  it('puts the first four distinct items of several into the grid', () => {
    const session = createSession([1, 1, 2, 3, 4, 5].map(createItem), 'chatSide')

    expect(listIds(session)).toEqual(['1', '2', '3', '4'])
  })
})

describe('openItem', () => {
  it('fills and focuses the named slot of the grid', () => {
    const session = openItem(createGrid(1), createItem(2), 3)

    expect(listIds(session)).toEqual(['1', null, null, '2'])
    expect(session?.focusedSlotIndex).toBe(3)
  })

  it('rejects a fifth stream', () => {
    expect(openItem(createGrid(1, 2, 3, 4), createItem(5))).toBeNull()
  })

  it('focuses an open stream even in a full grid', () => {
    expect(openItem(createGrid(1, 2, 3, 4), createItem(3))?.focusedSlotIndex).toBe(2)
  })

  it('replaces the main stream of picture-in-picture', () => {
    expect(listIds(openItem(createPip(), createItem(3)))).toEqual(['3', '2'])
  })
})

describe('removeSlot', () => {
  it('leaves the other streams of the grid in place', () => {
    expect(listIds(removeSlot(createGrid(1, 2, 3), 1))).toEqual(['1', null, '3', null])
  })

  it('keeps the focus when it removes another slot', () => {
    expect(removeSlot(focusSlot(createGrid(1, 2, 3), 2), 1)?.focusedSlotIndex).toBe(2)
  })

  it('returns from picture-in-picture to the earlier mode', () => {
    expect(removeSlot(createPip(), 1)?.mode).toBe('single')
  })

  it('ends the session with its last stream', () => {
    expect(removeSlot(createGrid(1), 0)).toBeNull()
  })
})

it('does not open the main stream as the small one too', () => {
  const session = createSession([createItem(1)], 'single')

  expect(openSmallItem(session, createItem(1))).toBe(session)
})

it('does not focus an empty slot', () => {
  expect(focusSlot(createGrid(1), 3).focusedSlotIndex).toBe(0)
})

it('keeps both streams when picture-in-picture becomes the grid', () => {
  expect(listIds(changeMode(createPip(), 'multi'))).toEqual(['1', '2', null, null])
})

it('ignores an update of an item that is no longer open', () => {
  expect(listIds(updateItem(createPip(), createItem(3)))).toEqual(['1', '2'])
})

it.each<[PlayerMode, number, number | null]>([
  ['single', 0, null],
  ['pip', 0, null],
  ['pip', 1, 480],
  ['multi', 0, 720],
])('caps %s slot %d at %s', (mode, slotIndex, expectedHeight) => {
  expect(getMaxHeight(mode, slotIndex)).toBe(expectedHeight)
})
