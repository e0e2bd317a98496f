import { API_URL, FAKE_PLATFORM_URL } from '../support/environment'
import { APP_URL, expect, launchApp, saveScreenshot, test } from '../support/fixtures'

test('Live tab and menu', async ({ page, remote }) => {
  await launchApp(page)
  await saveScreenshot(page, 'home-live')
  await remote.press('down', 'down', 'right')
  await expect(page.getByRole('heading', { name: 'Time trials on the coast' })).toBeVisible()
  await saveScreenshot(page, 'home-live-scrolled')
  await remote.press('back')
  await saveScreenshot(page, 'home-menu')
})

test('loading', async ({ page }) => {
  await page.route(`${API_URL}/live`, () => undefined)
  await page.goto(APP_URL)
  await expect(page.getByRole('progressbar')).toBeVisible()
  await saveScreenshot(page, 'home-loading')
})

test('empty', async ({ page }) => {
  await page.route(`${API_URL}/live`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null, gameRows: [] } }),
  )
  await page.goto(APP_URL)
  await expect(page.getByText('Nobody is live right now')).toBeVisible()
  await saveScreenshot(page, 'home-empty')
})

test('error', async ({ page }) => {
  await page.route(`${API_URL}/live`, (route) => route.fulfill({ status: 502 }))
  await page.goto(APP_URL)
  await expect(page.getByText('This didn’t load')).toBeVisible()
  await saveScreenshot(page, 'home-error')
})

test('crash', async ({ page }) => {
  await page.route(`${API_URL}/live`, (route) =>
    route.fulfill({ json: { items: [{ id: '1', title: {} }], nextCursor: null, gameRows: [] } }),
  )
  await page.goto(APP_URL)
  await expect(page.getByText('Something went wrong')).toBeVisible()
  await saveScreenshot(page, 'crash')
})

test('rate limited', async ({ page }) => {
  await page.route(`${API_URL}/live`, (route) => route.fulfill({ status: 429 }))
  await page.goto(APP_URL)
  await expect(page.getByText('Twitch is busy')).toBeVisible()
  await saveScreenshot(page, 'home-rate-limited')
})

test('missing images', async ({ page }) => {
  await page.route(`${FAKE_PLATFORM_URL}/**`, (route) => route.abort())
  await launchApp(page)
  await saveScreenshot(page, 'home-missing-images')
})

test('unreachable server', async ({ page }) => {
  await page.route(`${API_URL}/live`, (route) => route.abort())
  await page.goto(APP_URL)
  await expect(page.getByText('No connection')).toBeVisible()
  await saveScreenshot(page, 'home-unreachable')
})

test('offline', async ({ page, context }) => {
  await launchApp(page)
  await context.setOffline(true)
  await expect(page.getByText('No connection')).toBeVisible()
  await saveScreenshot(page, 'home-offline')
})
