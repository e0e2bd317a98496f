import type { Page } from '@playwright/test'
import type { FakePlatform } from './FakePlatform'
import { expect, getButton } from './fixtures'
import type { Remote } from './Remote'

export type TestLogin = 'couch_pilot' | 'second_screen' | 'late_night_lurk'

export type Drivers = { page: Page; remote: Remote; platform: FakePlatform }

/** From Home, opens Add Account and returns the user code that it shows. */
export async function openAddAccount({ page, remote, platform }: Drivers): Promise<string> {
  await platform.sendControl('PATCH', '/settings', { deviceCodeIntervalSec: 1 })
  await remote.selectMenuItem('Users')
  await remote.select(getButton(page, 'Add account'))
  return (await page.getByTestId('user-code').innerText()).replaceAll(/\s/g, '')
}

/** From Home, adds the account of `login` and waits for its Home screen. */
export async function signIn(drivers: Drivers, login: TestLogin = 'couch_pilot'): Promise<void> {
  const { page, platform } = drivers
  const userCode = await openAddAccount(drivers)
  await platform.sendControl('POST', '/activations', { userCode, login })
  await waitForAccountHome(page, login)
}

export async function waitForAccountHome(page: Page, login: TestLogin): Promise<void> {
  await expect(page.getByLabel(`Signed in as ${login}`)).toBeVisible()
  await expect(page.getByTestId('focus-ring')).toBeVisible()
}

/** From Home, opens the Following tab and waits for the card of `channelName`. */
export async function expectFollowedStream(
  { page, remote }: Omit<Drivers, 'platform'>,
  channelName: string,
): Promise<void> {
  await remote.selectMenuItem('Following')
  await expect(page.getByRole('heading', { name: 'Live channels' })).toBeVisible()
  await expect(getButton(page, new RegExp(`${channelName}.*watching`))).toBeVisible()
}
