import { expectFollowedStream, signIn, waitForAccountHome } from '../support/accounts'
import { API_URL } from '../support/environment'
import { expect, getButton, launchApp, test } from '../support/fixtures'
import { openSettingsSection } from '../support/settings'

test.beforeEach(({ page }) => launchApp(page))

test('acceptance 1: a completed code adds the account and the Following tab', async ({
  page,
  remote,
  platform,
}) => {
  await expect(page.getByRole('menuitem', { name: 'Following' })).toBeHidden()

  await signIn({ page, remote, platform }, 'couch_pilot')

  await expectFollowedStream({ page, remote }, 'pinkplanner')
  await remote.selectMenuItem('Users')
  await expect(getButton(page, 'couch_pilot')).toBeFocused()
})

test('acceptance 2: a relaunch starts on User Select', async ({ page, remote, platform }) => {
  await signIn({ page, remote, platform }, 'couch_pilot')
  await signIn({ page, remote, platform }, 'second_screen')
  await openSettingsSection(page, remote, 'Users')
  await remote.select(page.getByRole('switch', { name: 'Start on user select' }))

  await page.reload()
  await expect(getButton(page, 'couch_pilot')).toBeFocused()
  await remote.select(getButton(page, 'second_screen'))

  await waitForAccountHome(page, 'second_screen')
  await expectFollowedStream({ page, remote }, 'apex_yuna')
  await expect(getButton(page, 'pinkplanner')).toBeHidden()
})

test('acceptance 12: a revoked account shows "Sign-in expired", and the other works', async ({
  page,
  remote,
  platform,
}) => {
  await signIn({ page, remote, platform }, 'couch_pilot')
  await signIn({ page, remote, platform }, 'second_screen')
  await platform.sendControl('POST', '/revocations', { login: 'couch_pilot' })

  await remote.selectMenuItem('Users')
  await remote.select(getButton(page, 'couch_pilot'))

  await expect(page.getByRole('dialog', { name: 'Sign-in expired' })).toBeVisible()
  await remote.select(getButton(page, 'Switch user'))
  await remote.select(getButton(page, 'second_screen'))
  await waitForAccountHome(page, 'second_screen')
  await expectFollowedStream({ page, remote }, 'apex_yuna')
})

test('"Delete my data" ends the session and revokes the Twitch token', async ({
  page,
  remote,
  platform,
  request,
}) => {
  const sessionCheck = page.waitForRequest(`${API_URL}/auth/session`)
  await signIn({ page, remote, platform }, 'late_night_lurk')
  const { authorization = '' } = (await sessionCheck).headers()
  await platform.sendControl('DELETE', '/requests')
  await openSettingsSection(page, remote, 'Users')

  await remote.select(getButton(page, 'late_night_lurk'))
  await remote.select(getButton(page, 'Delete my data'))
  await expect(getButton(page, 'Cancel')).toBeFocused()
  await remote.select(getButton(page, 'Delete my data'))

  await expect(page.getByText('Your data was deleted')).toBeVisible()
  await expect(getButton(page, 'Add account')).toBeFocused()
  const reply = await request.get(`${API_URL}/follows`, { headers: { authorization } })
  expect(reply.status()).toBe(401)
  expect(await platform.getRequestCounts()).toMatchObject({ '/oauth2/revoke': 1 })
})

test('1,200 follows on overlapping pages give exactly the 230 that are live', async ({
  page,
  remote,
  platform,
}) => {
  await platform.sendControl('PUT', '/follows', {
    login: 'late_night_lurk',
    count: 1200,
    liveCount: 230,
  })
  await platform.sendControl('PATCH', '/settings', { hasPageOverlap: true })

  await signIn({ page, remote, platform }, 'late_night_lurk')
  await remote.press('back')

  await expect(page.getByLabel('230 live')).toBeVisible()
})
