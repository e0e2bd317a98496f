import type { EmoteRange } from '@/api/schema.gen'
import { createEmoteList, createEmoteRange, createMessage } from '@/testing/chatFixtures'
import { createEmoteIndex } from './emotes'
import { createMessageParser, mentionsViewer, parseMessage } from './messageParts'

const INDEX = createEmoteIndex(
  createEmoteList().items.filter(({ source }) => source !== 'platform'),
  { seventv: true, ffz: true, bttv: true },
)

/** Returns each text part as a string, and each emote cell as its codes. */
function describeParts(text: string, ...emotes: EmoteRange[]) {
  return parseMessage({ text, emotes }, INDEX).map((part) =>
    part.kind === 'emote' ? part.layers.map(({ code }) => code) : part.text,
  )
}

describe('parseMessage', () => {
  it('counts a range in code points', () => {
    expect(describeParts('😀😀 Kappa', createEmoteRange(3, 7))).toEqual(['😀😀 ', ['Kappa']])
  })

  it('keeps a range past the end of the text as text', () => {
    expect(describeParts('Så här går det Kappa', createEmoteRange(16, 20))).toEqual([
      'Så här går det Kappa',
    ])
  })

  it('skips an overlapping range alone', () => {
    const ranges = [createEmoteRange(0, 4), createEmoteRange(2, 7), createEmoteRange(6, 10)]

    expect(describeParts('Kappa Kappa', ...ranges)).toEqual([['Kappa'], ' ', ['Kappa']])
  })

  it('prefers a platform range to a provider’s code', () => {
    expect(describeParts('ffzHi', createEmoteRange(0, 4))).toEqual([['Kappa']])
  })

  it('matches only whole words of the same letter case', () => {
    expect(describeParts('ffzhi ffzHi! constructor ffzHi')).toEqual([
      'ffzhi ffzHi! constructor ',
      ['ffzHi'],
    ])
  })

  it('stacks zero-width emotes in the cell of the preceding emote', () => {
    expect(describeParts('Kappa RainFx HatFx', createEmoteRange(0, 4))).toEqual([
      ['Kappa', 'RainFx', 'HatFx'],
    ])
  })

  it.each([
    ['RainFx', [['RainFx']]],
    ['ffzHi wet RainFx', [['ffzHi'], ' wet ', ['RainFx']]],
  ])('gives the zero-width emote in "%s" its own cell', (text, expected) => {
    expect(describeParts(text)).toEqual(expected)
  })

  it.each(['👋🏿', '🇩🇪', '👨‍👩‍👧‍👦', '🏳️‍🌈'])('keeps %s whole between emotes', (emoji) => {
    expect(describeParts(`ffzHi ${emoji} ffzHi`)).toEqual([['ffzHi'], ` ${emoji} `, ['ffzHi']])
  })

  it('replaces the character that marks an inline view', () => {
    expect(describeParts('\ufffcKappa', createEmoteRange(1, 5))).toEqual([' ', ['Kappa']])
  })

  it('marks a word that starts with @ as a mention', () => {
    expect(parseMessage({ text: 'a@b @ @Ada', emotes: [] }, INDEX)).toEqual([
      { kind: 'text', text: 'a@b @ ' },
      { kind: 'mention', text: '@Ada' },
    ])
  })
})

describe.each([1, 2, 3])('parseMessage on random input with seed %i', (seed) => {
  const WORDS = ['Kappa', 'ffzHi', 'RainFx', '@Ada', 'går', '日本', 'مرحبا', '😀', '👋🏿', '👨‍👩‍👧', '']
  let state = seed
  function generateInteger(limit: number): number {
    state = (state * 48_271) % 2_147_483_647
    return state % limit
  }
  const generateList = <Item>(maxLength: number, generateItem: () => Item) =>
    Array.from({ length: generateInteger(maxLength + 1) }, generateItem)
  const messages = Array.from({ length: 500 }, () => ({
    text: generateList(12, () => WORDS[generateInteger(WORDS.length)]).join(' '),
    emotes: generateList(4, () =>
      createEmoteRange(generateInteger(50) - 5, generateInteger(50) - 5),
    ),
  }))

  it('neither loses nor repeats text, whatever the ranges', () => {
    const actual = messages.map((message) =>
      parseMessage(message, INDEX)
        .map(({ text }) => text)
        .join(''),
    )

    expect(actual).toEqual(messages.map(({ text }) => text))
  })

  it('never splits a surrogate pair', () => {
    const parts = messages.flatMap((message) => parseMessage(message, INDEX))

    expect(parts.filter(({ text }) => /\p{Surrogate}/u.test(text))).toEqual([])
  })

  it('turns exactly the text of each valid range into its emote', () => {
    const findRanges = (text: string) =>
      [...text.matchAll(/Kappa/g)]
        .map(({ index }) => [...text.slice(0, index)].length)
        .map((start) => createEmoteRange(start, start + 4))

    const actual = messages.map(({ text }) =>
      parseMessage({ text, emotes: findRanges(text) }, new Map())
        .filter(({ kind }) => kind === 'emote')
        .map((part) => part.text),
    )

    expect(actual).toEqual(messages.map(({ text }) => findRanges(text).map(({ code }) => code)))
  })
})

it('a parser parses each message once', () => {
  const parseOnce = createMessageParser(INDEX)
  const message = createMessage(1)

  expect(parseOnce(message)).toBe(parseOnce(message))
})

describe('mentionsViewer', () => {
  const viewer = { id: 'viewer-id', login: 'sam_1' }
  const replyParent = { id: 'parent', userId: viewer.id, userName: 'Sam_1', text: 'hi' }

  it.each([
    [{ text: 'hi @Sam_1, welcome' }, true],
    [{ text: 'sam_1?' }, true],
    [{ replyParent }, true],
    [{ text: '@sam_10' }, false],
    [{ text: '@sam_1', userId: viewer.id }, false],
  ])('for %j returns %s', (fields, expected) => {
    expect(mentionsViewer(createMessage(1, fields), viewer)).toBe(expected)
  })
})
