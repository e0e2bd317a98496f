import { expect, type Page } from '@playwright/test'
import type { AppVersion } from '../../src/api/schema.gen'
import { API_URL } from './environment'
import { launchApp } from './fixtures'
import type { Remote } from './Remote'

const VERSION_URL = `${API_URL}/app/version`

export const RELEASE: AppVersion = {
  latestVersion: '99.1',
  downloadUrl: 'https://example.com/tallylight/download',
  releaseNotes: 'Streams start faster, and chat is easier to read over bright video.',
}

/** From another tab of Home, opens the Settings section labelled `name` and focuses its first row. */
export async function openSettingsSection(page: Page, remote: Remote, name: string): Promise<void> {
  await remote.selectMenuItem('Settings')
  await expect(page.getByRole('tab').first()).toBeFocused()
  await remote.select(page.getByRole('tab', { name, exact: true }))
}

/** Adds `fileCount` files of 1 MB to the preview's image cache. */
export async function fillImageCache(page: Page, fileCount: number): Promise<void> {
  await page.evaluate((count) => {
    for (let index = 0; index < count; index++) {
      const id = crypto.randomUUID()
      window.previewImageFiles.set(id, { id, sizeBytes: 1_000_000, modifiedAt: Date.now() })
    }
  }, fileCount)
}

/** Launches the app and waits for the update check, which the launch's cleaning starts with. */
export async function launchAndWaitForMaintenance(page: Page): Promise<void> {
  await Promise.all([page.waitForResponse(VERSION_URL), launchApp(page)])
}

/** The server reads its release from the environment at start, so the reply is replaced here. */
export async function announceRelease(page: Page): Promise<void> {
  await page.route(VERSION_URL, (route) => route.fulfill({ json: RELEASE }))
}

/** Stores the app language, which the next launch reads. */
export async function storeAppLanguage(page: Page, language: string): Promise<void> {
  const record = JSON.stringify({ version: 1, data: { language } })
  await page.evaluate((value) => localStorage.setItem('device.settings', value), record)
}
