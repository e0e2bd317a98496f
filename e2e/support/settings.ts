import { expect, type Page } from '@playwright/test'
import type { Remote } from './Remote'

/** From another tab of Home, opens the Settings section labelled `name` and focuses its first row. */
export async function openSettingsSection(page: Page, remote: Remote, name: string): Promise<void> {
  await remote.selectMenuItem('Settings')
  await expect(page.getByRole('tab').first()).toBeFocused()
  await remote.select(page.getByRole('tab', { name, exact: true }))
}
