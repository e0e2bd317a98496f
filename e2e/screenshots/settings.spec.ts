import type { Page } from '@playwright/test'
import { signIn } from '../support/accounts'
import { expect, getButton, launchApp, saveScreenshot, test } from '../support/fixtures'
import type { Remote } from '../support/Remote'
import {
  announceRelease,
  fillImageCache,
  launchAndWaitForMaintenance,
  openSettingsSection,
} from '../support/settings'

/** Starts on Help's first topic. */
async function captureHelp(page: Page, remote: Remote, prefix: string): Promise<void> {
  await remote.press('down', 'right', 'down', 'down', 'down')
  await saveScreenshot(page, `${prefix}-help-remote`)
  await remote.press('up', 'up', 'up', 'up', 'right', 'down')
  await saveScreenshot(page, `${prefix}-help-readouts`)
  await remote.press('up', 'right')
  await saveScreenshot(page, `${prefix}-help-setup`)
}

test('Player', async ({ page, remote }) => {
  await launchApp(page)
  await openSettingsSection(page, remote, 'Player')
  await saveScreenshot(page, 'settings-player')
  await remote.press('down', 'down', 'ok', 'right')
  await saveScreenshot(page, 'settings-player-editing')
})

test('Language', async ({ page, remote }) => {
  await launchApp(page)
  await openSettingsSection(page, remote, 'Language')
  await remote.press('down', 'down', 'ok', 'right', 'right', 'ok')
  await saveScreenshot(page, 'settings-language')
})

test('Storage', async ({ page, remote }) => {
  await launchAndWaitForMaintenance(page)
  await fillImageCache(page, 26)
  await openSettingsSection(page, remote, 'Storage')
  await saveScreenshot(page, 'settings-storage-full')
  await remote.press('ok')
  await expect(page.getByText('Freed 10 MB')).toBeVisible()
  await saveScreenshot(page, 'settings-storage-cleaned')
})

test('Help', async ({ page, remote }) => {
  await launchApp(page)
  await openSettingsSection(page, remote, 'Help')
  await captureHelp(page, remote, 'settings')
})

test('update and About', async ({ page, remote, context }) => {
  await announceRelease(page)
  await launchAndWaitForMaintenance(page)
  await expect(getButton(page, 'How to update')).toBeFocused()
  await saveScreenshot(page, 'update-popup')
  await remote.press('ok')
  await saveScreenshot(page, 'update-instructions')
  await remote.press('ok')
  await saveScreenshot(page, 'update-notice')
  await openSettingsSection(page, remote, 'About')
  await page.unrouteAll()
  await context.setOffline(true)
  await remote.press('ok')
  await expect(page.getByText('No connection')).toBeVisible()
  await saveScreenshot(page, 'settings-about')
})

test('every section in German', async ({ page, remote, platform }) => {
  await launchApp(page)
  await signIn({ page, remote, platform })
  await openSettingsSection(page, remote, 'Language')
  await remote.press('ok', 'right', 'right', 'right', 'ok', 'back')
  const tabs = await page.getByRole('tablist').first().getByRole('tab').all()
  for (const [index, tab] of tabs.entries()) {
    await remote.moveTo(tab)
    await saveScreenshot(page, `settings-de-${index + 1}`)
  }
  await remote.select(page.getByRole('tab', { name: 'Hilfe' }))
  await captureHelp(page, remote, 'settings-de')
})
