import type { Locator, Page } from '@playwright/test'
import { expect, getButton, launchApp } from './fixtures'
import type { Remote } from './Remote'

/** Launches the app and opens Search, with focus on the first key. */
export async function openSearch(
  page: Page,
  remote: Remote,
  menuItemName = 'Search',
): Promise<void> {
  await launchApp(page)
  await remote.selectMenuItem(menuItemName)
  await expect(getButton(page, /^a$/)).toBeFocused()
}

export function getSearchField(page: Page): Locator {
  return page.getByRole('status', { name: 'Search text' })
}
