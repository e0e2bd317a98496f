import type { Page } from '@playwright/test'
import { openAddAccount, signIn } from '../support/accounts'
import { API_URL } from '../support/environment'
import { APP_URL, expect, getButton, launchApp, saveScreenshot, test } from '../support/fixtures'
import { openSettingsSection, storeAppLanguage } from '../support/settings'

/** Fills the preview's secure store up to 30 accounts, with renamed copies of the first three. */
async function copyAccounts(page: Page) {
  await page.evaluate(() => {
    const names = ['ほしぞらミカのサブアカウント', 'the_longest_name_possible', 'kim']
    for (let index = 3; index < 30; index++) {
      const record = localStorage.getItem(`secure.account.${index % 3}`) ?? ''
      localStorage.setItem(
        `secure.account.${index}`,
        record
          .replace(/"id":"\d+"/, `"id":"${index}"`)
          .replace(
            /"displayName":"\w+"/,
            `"displayName":"${names[index - 3] ?? `viewer_${index}`}"`,
          )
          .replace(/"refreshToken":"\w+"/, `"refreshToken":"${index}"`)
          .replaceAll('true', 'false'),
      )
    }
  })
}

test('Add Account', async ({ page, remote, platform }) => {
  await launchApp(page)
  const userCode = await openAddAccount({ page, remote, platform })
  await saveScreenshot(page, 'add-account')

  await platform.sendControl('POST', '/activations', { userCode, outcome: 'decline' })
  await expect(getButton(page, 'Get new code')).toBeFocused()
  await saveScreenshot(page, 'add-account-declined')

  await page.route(`${API_URL}/auth/token`, (route) =>
    route.fulfill({ status: 400, json: { code: 'expired' } }),
  )
  await remote.press('ok')
  await expect(page.getByText('This code has expired')).toBeVisible()
  await saveScreenshot(page, 'add-account-expired')

  await page.route(`${API_URL}/auth/device`, (route) => route.fulfill({ status: 502 }))
  await remote.press('ok')
  await expect(getButton(page, 'Retry')).toBeFocused()
  await saveScreenshot(page, 'add-account-error')

  await page.route(`${API_URL}/auth/device`, () => undefined)
  await remote.press('ok')
  await expect(page.getByRole('progressbar')).toBeVisible()
  await saveScreenshot(page, 'add-account-loading')
})

test('User Select and the Users settings', async ({ page, remote, platform }) => {
  await launchApp(page)
  await remote.selectMenuItem('Users')
  await saveScreenshot(page, 'user-select-empty')
  await remote.press('back')
  await signIn({ page, remote, platform }, 'couch_pilot')
  await signIn({ page, remote, platform }, 'late_night_lurk')
  await signIn({ page, remote, platform }, 'second_screen')

  // The active account could notice its revocation before User Select opens.
  await platform.sendControl('POST', '/revocations', { login: 'late_night_lurk' })
  await remote.selectMenuItem('Users')
  await remote.select(getButton(page, 'late_night_lurk'))
  await expect(getButton(page, 'Sign in again')).toBeFocused()
  await saveScreenshot(page, 'sign-in-expired')
  await remote.select(getButton(page, 'Switch user'))
  await remote.moveTo(getButton(page, 'couch_pilot'))
  await saveScreenshot(page, 'user-select')

  await launchApp(page)
  await openSettingsSection(page, remote, 'Users')
  await remote.moveTo(getButton(page, 'second_screen'))
  await saveScreenshot(page, 'settings-users')
  await remote.press('ok')
  await saveScreenshot(page, 'settings-account')
  await remote.select(getButton(page, 'Remove'))
  await saveScreenshot(page, 'settings-account-remove')
  await remote.press('back')
  await remote.select(getButton(page, 'Delete my data'))
  await saveScreenshot(page, 'settings-account-delete')

  await copyAccounts(page)
  await launchApp(page)
  await remote.selectMenuItem('Users')
  await saveScreenshot(page, 'user-select-30')
  await remote.moveTo(getButton(page, 'Add account'))
  await saveScreenshot(page, 'user-select-30-end')
})

test('Following', async ({ page, remote, platform }) => {
  await launchApp(page)
  await signIn({ page, remote, platform }, 'couch_pilot')
  await remote.selectMenuItem('Following')
  await expect(page.getByRole('heading', { name: /broadcasts/ })).toBeAttached()
  await saveScreenshot(page, 'following')
  await remote.press('back')
  await saveScreenshot(page, 'following-menu')
  await remote.press('right')
  await remote.moveDownTo(getButton(page, /^lowtide_lena/))
  await expect(page.getByRole('heading', { name: 'lowtide_lena' })).toBeVisible()
  await page.keyboard.press('n')
  await expect(page.getByRole('alert')).toBeVisible()
  await saveScreenshot(page, 'following-channels-notification')

  await signIn({ page, remote, platform }, 'late_night_lurk')
  await remote.selectMenuItem('Following')
  await expect(page.getByRole('heading', { name: /broadcasts/ })).toBeAttached()
  await saveScreenshot(page, 'following-empty')
  await remote.moveDownTo(getButton(page, /^endgame_eli/))
  await saveScreenshot(page, 'following-empty-channels')
  await platform.sendControl('POST', '/polls')
  await platform.sendControl('PATCH', '/channels/1037', { isLive: true })
  await platform.sendControl('POST', '/polls')
  await expect(page.getByRole('heading', { name: 'endgame_eli' })).toBeVisible()
  await saveScreenshot(page, 'following-first-stream')
})

test('followed games', async ({ page, remote, platform, request }) => {
  const games = (await (await request.get(`${API_URL}/games`)).json()) as object
  await page.route(`${API_URL}/follows`, async (route) => {
    const follows = (await (await route.fetch()).json()) as object
    await route.fulfill({ json: { ...follows, games } })
  })
  await launchApp(page)
  await signIn({ page, remote, platform })
  await remote.selectMenuItem('Following')
  await expect(getButton(page, 'pinkplanner')).toBeFocused()
  await remote.moveTo(getButton(page, /^Ember Trail/))
  await expect(page.getByRole('heading', { name: 'Ember Trail' })).toBeVisible()
  await saveScreenshot(page, 'following-games')
})

test('Notifications settings with the permission denied', async ({ page, remote, platform }) => {
  await page.goto(`${APP_URL}&notifications=denied`)
  await expect(page.getByTestId('focus-ring')).toBeVisible()
  await signIn({ page, remote, platform })
  await openSettingsSection(page, remote, 'Notifications')
  await saveScreenshot(page, 'settings-notifications-denied')
})

test('first follow', async ({ page, remote, platform }) => {
  // The follow stays out of the database, which the other tests share.
  await page.route(`${API_URL}/follows/channels/*`, (route) => route.fulfill({ status: 204 }))
  await launchApp(page)
  await signIn({ page, remote, platform })
  await remote.holdOk()
  await remote.select(getButton(page, /^Follow/))
  await expect(getButton(page, 'Got it')).toBeFocused()
  await saveScreenshot(page, 'follow-notice')
})

test('German', async ({ page, remote, platform }) => {
  await launchApp(page)
  await signIn({ page, remote, platform }, 'couch_pilot')
  await signIn({ page, remote, platform }, 'second_screen')
  await platform.sendControl('POST', '/revocations', { login: 'couch_pilot' })
  await storeAppLanguage(page, 'de')
  await page.goto(`${APP_URL}&notifications=denied`)
  await expect(getButton(page, 'Neu anmelden')).toBeFocused()
  await saveScreenshot(page, 'sign-in-expired-de')
  await remote.press('ok')
  await expect(page.getByTestId('user-code')).toBeVisible()
  await saveScreenshot(page, 'add-account-de')
  await remote.press('back')
  await remote.select(getButton(page, 'Nutzer wechseln'))
  await remote.moveTo(getButton(page, 'second_screen'))
  await saveScreenshot(page, 'user-select-de')
  await remote.press('ok')
  await expect(getButton(page, 'NorthboundNico')).toBeFocused()
  await remote.selectMenuItem('Einstellungen')
  await expect(page.getByRole('tab').first()).toBeFocused()
  await remote.moveTo(page.getByRole('tab').nth(3))
  await saveScreenshot(page, 'settings-notifications-de')
  await remote.select(page.getByRole('tab').first())
  await remote.select(getButton(page, 'couch_pilot'))
  await saveScreenshot(page, 'settings-account-de')
  await remote.select(getButton(page, 'Meine Daten löschen'))
  await saveScreenshot(page, 'settings-account-delete-de')
})
