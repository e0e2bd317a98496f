import { colord } from 'colord'
import { colors } from '../../src/tokens/theme'
import { signIn } from '../support/accounts'
import { expect, launchApp, test } from '../support/fixtures'
import { createRandom } from '../support/random'
import type { Key } from '../support/Remote'

const SEED = Number(process.env.RANDOM_KEYS_SEED ?? 1)
const LOGIN = 'late_night_lurk'
const KEY_COUNT = 2000
const KEY_WEIGHTS: [Key | 'holdOk', number][] = [
  ['up', 14],
  ['down', 22],
  ['left', 14],
  ['right', 18],
  ['ok', 17],
  ['back', 13],
  ['playPause', 1],
  ['holdOk', 1],
]

/** The background of a focused control, on a dark surface and in a dialog. */
const FOCUS_COLORS = [colors.inverse, colors.canvas].map((color) => colord(color).toRgbString())

/** Runs in the page. Returns what is wrong with the focus, or null. */
function findFocusFault(focusColors: string[]): string | null {
  const focused = document.activeElement
  if (!focused || focused === document.body) return 'nothing has focus'
  const name = focused.ariaLabel ?? focused.tagName
  if (focused.closest('[aria-hidden="true"]')) return `${name} has focus behind a layer`

  const { left, top, right, bottom } = focused.getBoundingClientRect()
  const isOnScreen = left > -1 && top > -1 && right < innerWidth + 1 && bottom < innerHeight + 1
  if (!isOnScreen || !focused.checkVisibility()) return `${name} has focus off the screen`

  const rings = document.querySelectorAll('[data-testid="focus-ring"]')
  const invertedControls = [
    ...document.querySelectorAll('[tabindex="0"], [role="menuitem"] > *'),
  ].filter((control) => focusColors.includes(getComputedStyle(control).backgroundColor))
  const count = [...rings, ...invertedControls].filter((view) => view.checkVisibility()).length
  // A slot has its frame, the timeline its handle and a text input its caret.
  const hasOwnHighlight = /^(Video: |Add a stream|Timeline)/.test(name) || focused.matches('input')
  const isValid = count === 1 || (count === 0 && hasOwnHighlight)
  return isValid ? null : `${count} highlights show while ${name} has focus`
}

test('keeps exactly one visible focus through 2,000 random keys', async ({
  page,
  remote,
  platform,
}) => {
  test.setTimeout(1_200_000)
  const random = createRandom(SEED)
  const keys = KEY_WEIGHTS.flatMap(([key, weight]) => Array<typeof key>(weight).fill(key))
  const errors: string[] = []
  page.on('pageerror', (error) => errors.push(error.message))
  // React logs the error of a screen that its boundary has replaced.
  page.on('console', (message) => /^\w*Error: /.test(message.text()) && errors.push(message.text()))
  await platform.sendControl('PUT', '/follows', { login: LOGIN, count: 12, liveCount: 6 })
  await launchApp(page)
  await signIn({ page, remote, platform }, LOGIN)

  for (let index = 0; index < KEY_COUNT; index++) {
    const key = random.pickItem(keys)
    await (key === 'holdOk' ? remote.holdOk() : remote.press(key))

    const options = { message: `key ${index} (${key}) of seed ${SEED}`, intervals: [20, 100] }
    await expect.poll(() => page.evaluate(findFocusFault, FOCUS_COLORS), options).toBeNull()
  }

  expect(errors).toEqual([])
})
