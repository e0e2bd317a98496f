import type { Locator, Page } from '@playwright/test'
import { expect, getButton, launchApp, test } from '../support/fixtures'

const UNLABELLED_CONTROLS = '[tabindex="0"]:is(:not([role]), :not([aria-label]), [aria-label=""])'

test.use({ viewport: { width: 844, height: 390 }, hasTouch: true })

/** Taps `control`, after checking that each control on its screen has a role and a label. */
async function tapControl(control: Locator): Promise<void> {
  await expect(control).toBeVisible()
  await expect(control.page().locator(UNLABELLED_CONTROLS)).toHaveCount(0)
  await control.tap()
}

function tapMenuItem(page: Page, name: string): Promise<void> {
  return tapControl(page.getByRole('menuitem', { name }))
}

test.beforeEach(({ page }) => launchApp(page))

test('taps lead from Games through a game and the Player to a channel', async ({ page }) => {
  await tapMenuItem(page, 'Games')
  for (const name of [/^Ember Trail/, /^Blind run/, /^Video: /, 'Pause', /^Channel$/]) {
    await tapControl(getButton(page, name))
  }

  await expect(page.getByRole('heading', { name: 'Past broadcasts' })).toBeVisible()
})

test('taps type a search and open a result', async ({ page }) => {
  await tapMenuItem(page, 'Search')
  for (const name of 'north') await tapControl(page.getByRole('button', { name, exact: true }))
  await tapControl(page.getByRole('tab', { name: 'Channels' }))
  await tapControl(getButton(page, /^NorthboundNico/))

  await expect(getButton(page, 'Watch live')).toBeFocused()
})

test('taps lead through History, Featured and User Select to Add Account', async ({ page }) => {
  await tapMenuItem(page, 'History')
  await tapControl(page.getByRole('tab', { name: 'Clips' }))
  await expect(page.getByText('No clips watched yet')).toBeVisible()
  await tapMenuItem(page, 'Featured')
  await expect(page.getByRole('heading', { name: 'Clips of the week' })).toBeVisible()
  await tapMenuItem(page, 'Users')
  await tapControl(getButton(page, 'Add account'))

  await expect(page.getByTestId('user-code')).toBeVisible()
})

test('taps change a switch and a stepper in Settings', async ({ page }) => {
  const quality = page.getByRole('slider', { name: 'Quality' })
  const lowLatency = page.getByRole('switch', { name: 'Low latency' })

  await tapMenuItem(page, 'Settings')
  await tapControl(page.getByRole('tab', { name: 'Player' }))
  await tapControl(lowLatency)
  await quality.getByTestId('step-right').tap()

  await expect(lowLatency).toBeChecked()
  await expect(quality).toContainText('1080p60')
  await expect(quality).toBeFocused()
})
