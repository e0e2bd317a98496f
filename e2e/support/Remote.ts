import { expect, type Locator, type Page } from '@playwright/test'

const KEYS = {
  up: 'ArrowUp',
  down: 'ArrowDown',
  left: 'ArrowLeft',
  right: 'ArrowRight',
  ok: 'Enter',
  back: 'Escape',
  playPause: 'p',
}
const HOLD_DELAYS_MS = [100, 600]
const MAX_MOVE_COUNT = 60

export type Key = keyof typeof KEYS

/** Runs in the page. Returns the arrows that lead from the focused element towards `target`. */
function listDirections(target: Element): Key[] {
  const from = (document.activeElement ?? document.body).getBoundingClientRect()
  const to = target.getBoundingClientRect()
  const directions: Key[] = []
  if (to.top >= from.bottom - 1) directions.push('down')
  if (to.bottom <= from.top + 1) directions.push('up')
  if (to.left >= from.right - 1) directions.push('right')
  if (to.right <= from.left + 1) directions.push('left')
  return directions
}

/** Drives the app with a remote's keys alone. */
export class Remote {
  constructor(private readonly page: Page) {}

  async press(...keys: Key[]): Promise<void> {
    for (const key of keys) await this.page.keyboard.press(KEYS[key])
  }

  async holdOk(): Promise<void> {
    await this.page.keyboard.down(KEYS.ok)
    // Pressable chains two timers. Two longer ones in the page end later, however busy it is.
    await this.page.evaluate(async (delaysMs) => {
      for (const delayMs of delaysMs) await new Promise((resolve) => setTimeout(resolve, delayMs))
    }, HOLD_DELAYS_MS)
    await this.page.keyboard.up(KEYS.ok)
  }

  /** Holds an arrow for `repeatCount` key repeats, and runs `afterRepeat` after each. */
  async holdArrow(key: Key, repeatCount: number, afterRepeat?: () => Promise<void>): Promise<void> {
    for (let count = 0; count < repeatCount; count++) {
      await this.page.keyboard.down(KEYS[key])
      await afterRepeat?.()
    }
    await this.page.keyboard.up(KEYS[key])
  }

  /** Presses `keys` as a backlog arrives on a slow device: with no other task between them. */
  async pressQueuedKeys(keys: Key[]): Promise<void> {
    await this.page.evaluate(
      async (keyNames) => {
        for (const key of keyNames) {
          dispatchEvent(new KeyboardEvent('keydown', { key }))
          // React commits a key's updates in a microtask.
          await Promise.resolve()
        }
      },
      keys.map((key) => KEYS[key]),
    )
  }

  /** Presses arrows, vertical ones first, until `target` has focus. It must be in the same pane. */
  async moveTo(target: Locator): Promise<void> {
    await expect(target).toBeAttached()
    for (let moveCount = 0; moveCount < MAX_MOVE_COUNT; moveCount++) {
      if (!(await this.pressFirstEffective(await target.evaluate(listDirections)))) break
    }
    await expect(target).toBeFocused()
  }

  /** Like `moveTo`, for a card in a lower row, which mounts only as focus nears it. */
  async moveDownTo(target: Locator): Promise<void> {
    await expect.poll(() => this.press('down').then(() => target.count())).toBeGreaterThan(0)
    await this.moveTo(target)
  }

  async select(target: Locator): Promise<void> {
    await this.moveTo(target)
    await this.press('ok')
  }

  /** On Home, selects an entry of the side menu. */
  async selectMenuItem(name: string): Promise<void> {
    const item = this.page.getByRole('menuitem', { name })
    await expect(item).toBeVisible()
    const isInMenu = (await this.page.getByRole('menu').locator(':focus').count()) > 0
    if (!isInMenu) await this.press('back')
    await this.select(item)
  }

  private async pressFirstEffective(directions: Key[]): Promise<boolean> {
    const origin = await this.page.evaluateHandle(() => document.activeElement)
    for (const direction of directions) {
      await this.press(direction)
      if (await origin.evaluate((element) => element !== document.activeElement)) return true
    }
    return false
  }
}
