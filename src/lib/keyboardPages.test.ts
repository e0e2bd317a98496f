import { KEYBOARD_PAGES } from './keyboardPages'

it.each(['lowercase', 'shift', 'capsLock', 'symbols', 'accents'] as const)(
  'gives the %s page three rows of ten keys',
  (page) => {
    expect(KEYBOARD_PAGES[page].map((keys) => keys.length)).toEqual([10, 10, 10])
  },
)

it('has every character of a Twitch login on the grid page', () => {
  const expected = [...'abcdefghijklmnopqrstuvwxyz0123456789_'].map((character) => ({
    kind: 'character',
    character,
  }))

  expect(KEYBOARD_PAGES.grid.flat()).toEqual(expect.arrayContaining(expected))
})
