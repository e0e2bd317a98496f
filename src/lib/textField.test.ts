import { appendText, applyKey } from './textField'

describe('Delete', () => {
  it.each([
    ['a letter', 'x'],
    ['a surrogate pair', '😀'],
    ['a skin-tone sequence', '👏🏽'],
    ['a joined family', '👩‍👩‍👧‍👦'],
    ['a keycap', '1️⃣'],
    ['a letter with a combining accent', 'e\u0301'],
    ['a flag after another flag', '🇪🇸'],
  ])('removes %s whole', (_name, grapheme) => {
    expect(applyKey(`hi 🇩🇪${grapheme}`, { kind: 'delete' }, 'chat')).toBe('hi 🇩🇪')
  })

  it('leaves an empty text empty', () => {
    expect(applyKey('', { kind: 'delete' }, 'search')).toBe('')
  })
})

describe('appendText', () => {
  it.each([
    ['search', 100],
    ['chat', 500],
  ] as const)('stops a %s text at %d characters', (field, maxLength) => {
    const text = 'a'.repeat(maxLength)

    expect(appendText(text, 'b', field)).toBe(text)
  })

  it('counts a surrogate pair as one character', () => {
    expect(appendText('😀'.repeat(99), '😀', 'search')).toBe('😀'.repeat(100))
  })

  it('adds no part of a suffix that does not fit', () => {
    const text = 'a'.repeat(498)

    expect(appendText(text, 'Kappa', 'chat')).toBe(text)
  })
})
