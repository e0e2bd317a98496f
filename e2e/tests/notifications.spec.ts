import type { Page } from '@playwright/test'
import { signIn } from '../support/accounts'
import { API_URL } from '../support/environment'
import type { FakePlatform } from '../support/FakePlatform'
import { expect, getButton, launchApp, test } from '../support/fixtures'

/** The offline channels that couch_pilot follows. */
const CHANNEL_IDS = { endgame_eli: '1036', vinyl_vic: '1038' }

async function startStream(platform: FakePlatform, login: keyof typeof CHANNEL_IDS) {
  await platform.sendControl('PATCH', `/channels/${CHANNEL_IDS[login]}`, {
    isLive: true,
    title: 'Evening session',
  })
  await platform.sendControl('POST', '/polls')
}

/** Waits for the next toast, and returns its text once it has gone. */
async function readNextToast(page: Page): Promise<string> {
  const text = await page.getByRole('alert').innerText()
  await expect(page.getByRole('alert')).toBeHidden()
  return text
}

test.beforeEach(async ({ page, remote, platform }) => {
  await launchApp(page)
  const registration = page.waitForResponse(`${API_URL}/notifications/registration`)
  await signIn({ page, remote, platform }, 'couch_pilot')
  await registration
  await platform.sendControl('POST', '/polls')
})

// Notifications arrive in order, so a later one proves that none came before it.

test('acceptance 8: a channel that goes live gives one notification', async ({
  page,
  platform,
}) => {
  await startStream(platform, 'endgame_eli')
  expect(await readNextToast(page)).toContain('endgame_eli is live: Evening session')

  await platform.sendControl('POST', '/polls')
  await startStream(platform, 'vinyl_vic')

  expect(await readNextToast(page)).toContain('vinyl_vic is live')
})

test('a channel whose notifications are off gives none', async ({ page, remote, platform }) => {
  await remote.selectMenuItem('Following')
  await expect(getButton(page, 'pinkplanner')).toBeFocused()
  await remote.moveDownTo(getButton(page, /^endgame_eli/))
  await remote.press('ok')
  const mute = page.waitForResponse(`${API_URL}/notifications/mutes/${CHANNEL_IDS.endgame_eli}`)
  await remote.select(getButton(page, 'Notifications on'))
  await mute

  await startStream(platform, 'endgame_eli')
  await startStream(platform, 'vinyl_vic')

  expect(await readNextToast(page)).toContain('vinyl_vic is live')
  await expect(getButton(page, 'Notifications off')).toBeFocused()
})
