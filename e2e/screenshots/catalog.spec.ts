import type { Page } from '@playwright/test'
import { signIn } from '../support/accounts'
import { getFocusRing, selectCardOption } from '../support/catalog'
import { API_URL } from '../support/environment'
import { expect, getButton, launchApp, saveScreenshot, test } from '../support/fixtures'
import type { Remote } from '../support/Remote'
import { deferRequest } from '../support/requests'
import { openSettingsSection } from '../support/settings'

const EMPTY_PAGE = { items: [], nextCursor: null }

/** Replaces `parts` in the server's replies to `path`. */
async function replaceParts(page: Page, path: string, parts: object): Promise<void> {
  await page.route(`${API_URL}${path}`, async (route) => {
    const reply: unknown = await (await route.fetch()).json()
    await route.fulfill({ json: Object.assign({}, reply, parts) })
  })
}

test('Featured, Games and Game', async ({ page, remote }) => {
  await launchApp(page)
  await remote.selectMenuItem('Featured')
  await expect(getButton(page, /dj_halden/)).toBeFocused()
  await saveScreenshot(page, 'featured')
  await remote.press('right', 'right')
  await saveScreenshot(page, 'featured-right-to-left-title')
  await remote.press('down', 'down')
  await saveScreenshot(page, 'featured-scrolled')

  await remote.selectMenuItem('Games')
  await expect(getButton(page, /^Ember Trail$/)).toBeFocused()
  await remote.press('right')
  await saveScreenshot(page, 'games')
  await remote.press('ok')
  await expect(getButton(page, /apex_yuna/)).toBeFocused()
  await saveScreenshot(page, 'game')
  await remote.select(page.getByRole('radio', { name: 'All time' }))
  await expect(getButton(page, /views/)).toBeVisible()
  await saveScreenshot(page, 'game-clips')
})

test('Channel, the card menu and hiding', async ({ page, remote, platform }) => {
  await launchApp(page)
  await signIn({ page, remote, platform }, 'second_screen')
  await remote.holdOk()
  await saveScreenshot(page, 'card-menu')
  await remote.press('ok')
  await expect(getButton(page, 'Notifications on')).toBeVisible()
  await saveScreenshot(page, 'channel')
  await remote.press('down', 'down', 'down', 'right')
  await saveScreenshot(page, 'channel-scrolled')
  await remote.select(getButton(page, /^Hide$/))
  await saveScreenshot(page, 'channel-hidden')
  await remote.press('back')
  await expect(getFocusRing(page)).toBeVisible()
  await selectCardOption(page, remote, 'Hide Neon Circuit')
  await openSettingsSection(page, remote, 'Hidden')
  await saveScreenshot(page, 'settings-hidden')
  await remote.press('ok', 'ok')
  await saveScreenshot(page, 'settings-hidden-empty')
})

test.describe('in German', () => {
  test.use({ locale: 'de-DE' })

  test('an offline channel', async ({ page, remote, platform }) => {
    await launchApp(page)
    await remote.holdArrow('right', 11, () => expect(getFocusRing(page)).toBeInViewport())
    await remote.moveTo(getButton(page, /ほしぞらミカ/))
    await platform.sendControl('PATCH', '/channels/1012', { isLive: false })
    await remote.holdOk()
    await saveScreenshot(page, 'card-menu-de')
    await remote.press('ok')
    await expect(getButton(page, 'Letzte Übertragung ansehen')).toBeFocused()
    await saveScreenshot(page, 'channel-not-live-de')
  })
})

const SCREENS = [
  {
    name: 'featured',
    path: '/featured',
    openScreen: (_page: Page, remote: Remote) => remote.selectMenuItem('Featured'),
    emptyParts: { streams: EMPTY_PAGE, clips: EMPTY_PAGE, games: EMPTY_PAGE },
  },
  {
    name: 'games',
    path: '/games',
    openScreen: (_page: Page, remote: Remote) => remote.selectMenuItem('Games'),
    emptyParts: EMPTY_PAGE,
  },
  {
    name: 'game',
    path: '/games/501',
    openScreen: (page: Page, remote: Remote) => selectCardOption(page, remote, 'Go to Ember Trail'),
    emptyParts: { streams: EMPTY_PAGE, clips: null },
  },
  {
    name: 'channel',
    path: '/channels/1001',
    openScreen: (page: Page, remote: Remote) => selectCardOption(page, remote, 'Go to North'),
    emptyParts: {
      bannerUrl: '',
      live: EMPTY_PAGE,
      broadcasts: EMPTY_PAGE,
      highlights: EMPTY_PAGE,
      clips: EMPTY_PAGE,
    },
  },
]

for (const { name, path, openScreen, emptyParts } of SCREENS) {
  test(`states of ${name}`, async ({ page, remote, context }) => {
    const answerRequest = await deferRequest(page, path)
    await launchApp(page)
    await openScreen(page, remote)
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
    await saveScreenshot(page, `${name}-loading`)

    await answerRequest(502)
    await expect(getButton(page, 'Retry')).toBeFocused()
    await saveScreenshot(page, `${name}-error`)

    await replaceParts(page, path, emptyParts)
    await remote.press('ok')
    await expect(
      page.getByText(/^(Nothing|Nobody|No games)/).filter({ visible: true }),
    ).toBeVisible()
    await saveScreenshot(page, `${name}-empty`)

    await context.setOffline(true)
    await expect(page.getByText('No connection')).toBeVisible()
    await saveScreenshot(page, `${name}-offline`)
  })
}

test('an unknown channel', async ({ page, remote }) => {
  await page.route(`${API_URL}/channels/1001`, (route) =>
    route.continue({ url: `${API_URL}/channels/404` }),
  )
  await launchApp(page)
  await selectCardOption(page, remote, 'Go to NorthboundNico')
  await expect(page.getByText('We can’t find this channel')).toBeVisible()
  await saveScreenshot(page, 'channel-not-found')
})
