import {
  test as base,
  expect,
  type BrowserContext,
  type Locator,
  type Page,
} from '@playwright/test'
import { API_URL, PREVIEW_URL } from './environment'
import { FakePlatform } from './FakePlatform'
import { Remote } from './Remote'

export const APP_URL = `${PREVIEW_URL}/?api=${API_URL}`
export const PHONE_VIEWPORT = { width: 844, height: 390 }

type Fixtures = {
  remote: Remote
  platform: FakePlatform
  /** Off unless a test asks with `test.use`, because a preview decodes video while it rests on Home. */
  showPreviews: boolean
}

/** Stores a record of the guest profile before each launch, unless the app has saved its own. */
export async function seedGuestRecord(
  context: BrowserContext,
  name: string,
  data: object,
): Promise<void> {
  await context.addInitScript(
    ({ origin, key, value }) => {
      if (location.origin === origin && !localStorage.getItem(key)) localStorage.setItem(key, value)
    },
    {
      origin: PREVIEW_URL,
      key: `profile.guest.${name}`,
      value: JSON.stringify({ version: 1, data }),
    },
  )
}

export const test = base.extend<Fixtures>({
  showPreviews: [false, { option: true }],
  context: async ({ context, showPreviews }, provide) => {
    if (!showPreviews) await seedGuestRecord(context, 'settings', { showPreviews })
    await provide(context)
  },
  remote: ({ page }, provide) => provide(new Remote(page)),
  platform: [
    async ({ request }, provide) => {
      const platform = new FakePlatform(request)
      await platform.sendControl('POST', '/reset')
      await provide(platform)
    },
    { auto: true },
  ],
})

export { expect }

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).first()
}

/** Opens the app and waits until Home's first card has focus. */
export async function launchApp(page: Page): Promise<void> {
  await page.goto(APP_URL)
  await expect(page.getByTestId('focus-ring')).toBeVisible()
}

/** Saves the screen as `build/screenshots/<name>.png` once its images have loaded. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.evaluate(() =>
    Promise.allSettled(
      [...document.images].map((image) => {
        image.loading = 'eager'
        return image.decode()
      }),
    ),
  )
  await page.screenshot({ path: `build/screenshots/${name}.png`, animations: 'disabled' })
}
