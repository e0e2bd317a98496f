import { expect, type Locator, type Page } from '@playwright/test'
import type { Remote } from './Remote'

/** Opens the focused card's menu and selects the option labelled `name`. */
export async function selectCardOption(page: Page, remote: Remote, name: string): Promise<void> {
  await remote.holdOk()
  const menu = page.getByRole('dialog')
  await expect(menu.getByRole('button').first()).toBeFocused()
  await remote.select(menu.getByRole('button', { name }))
}

export function getFocusRing(page: Page): Locator {
  return page.getByTestId('focus-ring')
}
