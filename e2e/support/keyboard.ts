import { devices, expect, type Browser, type Page } from '@playwright/test'
import type { Remote } from './Remote'

/** Presses the on-screen keyboard's keys and buttons with these `names`, in order. */
export async function pressKeyboardKeys(
  page: Page,
  remote: Remote,
  ...names: string[]
): Promise<void> {
  for (const name of names) await remote.select(page.getByRole('button', { name, exact: true }))
}

export function typeText(page: Page, remote: Remote, text: string): Promise<void> {
  const names = [...text].map((character) => (character === ' ' ? 'Space' : character))
  return pressKeyboardKeys(page, remote, ...names)
}

/** Returns the address in the open phone dialog's QR code. */
export async function readPhoneLink(page: Page): Promise<string> {
  return (await page.getByRole('img', { name: /\/type\// }).getAttribute('aria-label')) ?? ''
}

/** Opens `url` on a phone with its own cookies. Closing the page closes its browser context. */
export async function openOnPhone(browser: Browser, url: string): Promise<Page> {
  const phone = await browser.newPage(devices['Pixel 5'])
  await phone.goto(url)
  return phone
}

/** Chooses "Type on your phone" on the TV and returns the phone that opened the link. */
export async function connectPhone(page: Page, remote: Remote, browser: Browser): Promise<Page> {
  await pressKeyboardKeys(page, remote, 'Type on your phone')
  const phone = await openOnPhone(browser, await readPhoneLink(page))
  await expect(phone.getByText('Connected', { exact: true })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Phone connected' })).toBeFocused()
  return phone
}
