import { createEmote } from '@/testing/chatFixtures'
import { appendCode, applySuggestion, listSuggestions } from './draft'
import { createEmoteIndex } from './emotes'

const INDEX = createEmoteIndex(
  [
    createEmote('subHi', 'platform', { scope: '1' }),
    createEmote('Kappa', 'platform'),
    createEmote('catJam', 'ffz'),
  ],
  { seventv: true, ffz: true, bttv: true },
)

it.each([
  ['', 'Kappa '],
  ['hi', 'hi Kappa '],
  ['hi ', 'hi Kappa '],
])('appendCode makes the code a word of its own after "%s"', (draft, expected) => {
  expect(appendCode(draft, 'Kappa')).toBe(expected)
})

describe('applySuggestion', () => {
  it.each([
    ['hi kap', 'hi Kappa '],
    ['hi there', 'hi there Kappa '],
    ['k', 'k Kappa '],
  ])('turns "%s" into "%s"', (draft, expected) => {
    expect(applySuggestion(draft, 'Kappa')).toBe(expected)
  })

  it('keeps the typed word when the code does not fit', () => {
    const draft = `${'a'.repeat(496)} kap`

    expect(applySuggestion(draft, 'Kappa')).toBe(draft)
  })
})

describe('listSuggestions', () => {
  it('completes the last word in any letter case', () => {
    expect(listSuggestions('nice CAT', INDEX, ['Kappa'])).toEqual(['catJam'])
  })

  it('offers the available recent codes, then emotes that need no subscription', () => {
    expect(listSuggestions('nice ', INDEX, ['otherChannel', '👍🏽', 'catJam']).slice(0, 4)).toEqual([
      '👍🏽',
      'catJam',
      'Kappa',
      '😂',
    ])
  })
})
