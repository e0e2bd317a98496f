export type KeyboardPage = 'grid' | 'lowercase' | 'shift' | 'capsLock' | 'symbols' | 'accents'

export type PageKeyName = 'shift' | 'capsLock' | 'lowercase' | 'letters' | 'symbols' | 'accents'

export type KeyboardKey =
  | { kind: 'character'; character: string }
  | { kind: 'space' | 'delete' | 'clear' }
  | { kind: 'page'; name: PageKeyName; page: KeyboardPage }

export const SPACE_KEY: KeyboardKey = { kind: 'space' }

const DELETE_KEY: KeyboardKey = { kind: 'delete' }
const CLEAR_KEY: KeyboardKey = { kind: 'clear' }
const SHIFT_KEY: KeyboardKey = { kind: 'page', name: 'shift', page: 'shift' }
const CAPS_LOCK_KEY: KeyboardKey = { kind: 'page', name: 'capsLock', page: 'capsLock' }
const LOWERCASE_KEY: KeyboardKey = { kind: 'page', name: 'lowercase', page: 'lowercase' }
const LETTERS_KEY: KeyboardKey = { kind: 'page', name: 'letters', page: 'lowercase' }
const SYMBOLS_KEY: KeyboardKey = { kind: 'page', name: 'symbols', page: 'symbols' }
const ACCENTS_KEY: KeyboardKey = { kind: 'page', name: 'accents', page: 'accents' }

function createKeys(characters: string): KeyboardKey[] {
  return [...characters].map((character) => ({ kind: 'character', character }))
}

function createQwertyRows(
  [topRow, middleRow, bottomRow]: readonly [string, string, string],
  leftKey: KeyboardKey,
  rightKey: KeyboardKey,
): KeyboardKey[][] {
  return [
    createKeys(topRow),
    [...createKeys(middleRow), DELETE_KEY],
    [leftKey, ...createKeys(bottomRow), rightKey],
  ]
}

const UPPERCASE_ROWS = ['QWERTYUIOP', 'ASDFGHJKL', 'ZXCVBNM!'] as const

/** Every page but `grid` has the same shape, so a change of page leaves the focus where it is. */
export const KEYBOARD_PAGES: Record<KeyboardPage, KeyboardKey[][]> = {
  grid: [
    ...['abcdef', 'ghijkl', 'mnopqr', 'stuvwx', 'yz1234', '567890'].map(createKeys),
    [...createKeys('_'), SPACE_KEY, DELETE_KEY, CLEAR_KEY],
  ],
  lowercase: createQwertyRows(['qwertyuiop', 'asdfghjkl', 'zxcvbnm?'], SHIFT_KEY, SYMBOLS_KEY),
  shift: createQwertyRows(UPPERCASE_ROWS, CAPS_LOCK_KEY, SYMBOLS_KEY),
  capsLock: createQwertyRows(UPPERCASE_ROWS, LOWERCASE_KEY, SYMBOLS_KEY),
  symbols: createQwertyRows(['1234567890', '@#_-+:;()', '.,!\'"/<>'], ACCENTS_KEY, LETTERS_KEY),
  accents: createQwertyRows(['áéíóúñäöüß', '¿¡çèà$€£%', '&*=^~|[]'], SYMBOLS_KEY, LETTERS_KEY),
}

/** Returns the page that follows a press of `key`. Shift lasts for one character. */
export function getNextPage(page: KeyboardPage, key: KeyboardKey): KeyboardPage {
  if (key.kind === 'page') return key.page
  return page === 'shift' && key.kind === 'character' ? 'lowercase' : page
}
