import { API_URL } from '../support/environment'
import { expect, getButton, saveScreenshot, seedGuestRecord, test } from '../support/fixtures'
import { pressKeyboardKeys, readPhoneLink, typeText } from '../support/keyboard'
import { openSearch } from '../support/search'

const SEARCH_URL_PATTERN = `${API_URL}/search?*`
const LONG_TEXT = `${'a very long search '.repeat(4)}ほしぞらミカ and its end`

test('results', async ({ page, remote }) => {
  await openSearch(page, remote)
  await saveScreenshot(page, 'search-start')
  await typeText(page, remote, 'neon')
  await expect(getButton(page, /watching/)).toBeVisible()
  await saveScreenshot(page, 'search-streams')
  await remote.moveTo(page.getByRole('tab', { name: 'Channels' }))
  await remote.press('down')
  await saveScreenshot(page, 'search-channels')
  await remote.press('up', 'right')
  await saveScreenshot(page, 'search-games')
})

test('no matches', async ({ page, remote }) => {
  await openSearch(page, remote)
  await typeText(page, remote, 'endg')
  await expect(getButton(page, 'Show channels')).toBeVisible()
  await saveScreenshot(page, 'search-no-streams')
  await typeText(page, remote, 'q')
  await expect(page.getByText('Check the spelling')).toBeVisible()
  await saveScreenshot(page, 'search-no-matches')
})

test('loading, error, rate limited and offline', async ({ page, remote, context }) => {
  await openSearch(page, remote)
  await page.route(SEARCH_URL_PATTERN, () => undefined)
  await typeText(page, remote, 'ab')
  await expect(page.getByRole('progressbar')).toBeVisible()
  await saveScreenshot(page, 'search-loading')
  await page.route(SEARCH_URL_PATTERN, (route) => route.fulfill({ status: 502 }))
  await typeText(page, remote, 'y')
  await expect(page.getByText('This didn’t load')).toBeVisible()
  await saveScreenshot(page, 'search-error')
  await page.route(SEARCH_URL_PATTERN, (route) => route.fulfill({ status: 429 }))
  await typeText(page, remote, 's')
  await expect(page.getByText('Twitch is busy')).toBeVisible()
  await saveScreenshot(page, 'search-rate-limited')
  await context.setOffline(true)
  await expect(page.getByText('No connection')).toBeVisible()
  await saveScreenshot(page, 'search-offline')
})

test('the TV’s own keyboard', async ({ page, remote }) => {
  await openSearch(page, remote)
  await pressKeyboardKeys(page, remote, 'Voice or TV keyboard')
  await page.getByRole('textbox').fill(LONG_TEXT)
  await page.keyboard.insertText(' and more')
  await saveScreenshot(page, 'search-system-keyboard')
  await remote.press('back')
  await expect(page.getByText('No matches')).toBeVisible()
  await saveScreenshot(page, 'search-long-text')
})

test.describe('in German', () => {
  test.use({ locale: 'de-DE' })

  test('recent searches and the phone dialog', async ({ page, remote, context }) => {
    const searchTexts = [
      'neon',
      LONG_TEXT,
      'Just Chatting',
      '별빛항해사',
      'chess',
      '@pixel_pia',
      'fox',
      'dj',
    ]
    await seedGuestRecord(context, 'recentSearches', { searchTexts })
    await openSearch(page, remote, 'Suche')
    await remote.moveTo(getButton(page, /^neon$/))
    await saveScreenshot(page, 'search-recent-de')
    await pressKeyboardKeys(page, remote, 'Am Handy tippen')
    await readPhoneLink(page)
    await saveScreenshot(page, 'search-phone-dialog-de')
  })
})
