import { createEmote, createMessage, createMessages } from '@/testing/chatFixtures'
import { getCellAspectRatio, selectVisibleEntries } from './lineLayout'
import { createMessageParser } from './messageParts'

const VIEWPORT = { width: 288, height: 450, fontSize: 14 }
const parseEntry = createMessageParser(new Map())

describe('selectVisibleEntries', () => {
  it.each([
    [14, 19],
    [32, 10],
  ])('at font size %i selects the newest %i short messages', (fontSize, expectedCount) => {
    const messages = createMessages(500)

    expect(selectVisibleEntries(messages, parseEntry, { ...VIEWPORT, fontSize })).toEqual(
      messages.slice(-expectedCount),
    )
  })

  it('selects a message that is taller than the viewport', () => {
    const longMessage = createMessage(2, { text: 'word '.repeat(100) })

    expect(
      selectVisibleEntries([createMessage(1), longMessage], parseEntry, {
        ...VIEWPORT,
        fontSize: 32,
      }),
    ).toEqual([longMessage])
  })

  it('parses only the selected messages', () => {
    const parseSpy = jest.fn(parseEntry)

    const selected = selectVisibleEntries(createMessages(500), parseSpy, VIEWPORT)

    expect(parseSpy).toHaveBeenCalledTimes(selected.length)
  })
})

it.each([
  [[undefined], 1],
  [[0.5], 0.5],
  [[undefined, 3], 3],
  [[40], 4],
])('a cell with the aspect ratios %j has the ratio %d', (ratios, expected) => {
  const layers = ratios.map((aspectRatio) =>
    createEmote('Hi', 'seventv', { aspectRatio, isZeroWidth: true }),
  )

  expect(getCellAspectRatio(layers)).toBe(expected)
})
