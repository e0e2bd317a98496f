import type { Page } from '@playwright/test'
import type { PlaybackRequest } from '@/api/schema.gen'
import { getFocusRing, selectCardOption } from '../support/catalog'
import { API_URL } from '../support/environment'
import { expect, getButton, launchApp, test } from '../support/fixtures'
import { openSettingsSection } from '../support/settings'
import { getVideoButtons, waitForPlayback } from '../support/video'

const STALE_AFTER_MS = 61_000
const EARLIER_CHANNEL_IDS = Array.from({ length: 12 }, (_, index) => 1001 + index)

/** Checks that one ring is wholly on screen, around the focused card, and returns its label. */
async function readFocusedCard(page: Page): Promise<string> {
  const label = await page.waitForFunction(() => {
    const [ring, ...otherRings] = document.querySelectorAll('[data-testid="focus-ring"]')
    const card = document.activeElement
    if (!ring || otherRings.length > 0 || !card?.contains(ring)) return ''
    const { left, right, width } = ring.getBoundingClientRect()
    return width > 0 && left >= 0 && right <= innerWidth ? (card.ariaLabel ?? '') : ''
  })
  return label.jsonValue()
}

test('Back lands on the nearest card when the opened one has left a long row', async ({
  page,
  remote,
  platform,
}) => {
  await platform.sendControl('POST', '/channels', { count: 100 })
  await platform.addOverride({ pathPrefix: '/media/thumbnails', delayMs: 300 })
  await page.clock.install()
  await launchApp(page)
  const labels = new Set([await readFocusedCard(page)])
  const recordCard = async () => void labels.add(await readFocusedCard(page))

  // A repeat moves nothing while the next page is loading.
  while (labels.size <= 100) await remote.holdArrow('right', 101 - labels.size, recordCard)
  const [previousLabel = '', openedLabel = '', nextLabel = ''] = [...labels].slice(38)
  while ((await readFocusedCard(page)) !== openedLabel) await remote.press('left')
  await platform.sendControl('DELETE', '/overrides')
  const playbackRequest = page.waitForRequest(`${API_URL}/playback`)
  await remote.press('ok')
  const { contentId } = (await playbackRequest).postDataJSON() as PlaybackRequest
  await waitForPlayback(page)
  for (const channelId of [...EARLIER_CHANNEL_IDS, contentId]) {
    await platform.sendControl('PATCH', `/channels/${channelId}`, { isLive: false })
  }
  await page.clock.setSystemTime(Date.now() + STALE_AFTER_MS)
  await remote.press('back')

  await expect(getButton(page, nextLabel)).toBeFocused()
  expect(await readFocusedCard(page)).toBe(nextLabel)
  await remote.moveTo(getButton(page, previousLabel))
})

test('Back restores the scroll position and the focus of the Games grid', async ({
  page,
  remote,
}) => {
  await launchApp(page)
  await remote.selectMenuItem('Games')
  await expect(getButton(page, /^Ember Trail$/)).toBeFocused()
  const card = getButton(page, /^Frost Dash$/)
  await remote.moveTo(card)
  const expected = await card.boundingBox()
  await remote.press('ok')
  await expect(page.getByRole('heading', { name: 'Top clips' })).toBeVisible()

  await remote.press('back')

  await expect(card).toBeFocused()
  expect(await card.boundingBox()).toEqual(expected)
})

test('a stream, a past broadcast, a highlight and a clip all play', async ({ page, remote }) => {
  await launchApp(page)
  await selectCardOption(page, remote, 'Go to NorthboundNico')
  await expect(getButton(page, 'Watch live')).toBeFocused()

  for (const title of [
    /watching$/,
    /^The valley, part 4/,
    /^The bridge fight/,
    /^One step too far/i,
  ]) {
    await remote.select(getButton(page, title))
    await waitForPlayback(page)
    await remote.press('back')
    await expect(getButton(page, title)).toBeFocused()
  }
})

test('a stream that has just ended opens its channel', async ({ page, remote, platform }) => {
  await launchApp(page)
  await platform.sendControl('PATCH', '/channels/1001', { isLive: false })

  await remote.press('ok')

  await expect(getButton(page, 'Watch the last broadcast')).toBeFocused()
})

test('Watch the top 4 opens four streams of the game', async ({ page, remote }) => {
  await launchApp(page)
  await selectCardOption(page, remote, 'Go to Ember Trail')

  await remote.select(getButton(page, 'Watch the top 4'))

  await expect(getVideoButtons(page)).toHaveCount(4)
})

test('a hidden channel and game stay out of every list until Settings shows them again', async ({
  page,
  remote,
}) => {
  await launchApp(page)
  await selectCardOption(page, remote, 'Hide NorthboundNico')
  await expect(getButton(page, /apex_yuna/)).toBeFocused()
  await selectCardOption(page, remote, 'Hide Neon Circuit')

  await launchApp(page)
  await expect(getButton(page, /AmaraAfterDark/)).toBeFocused()
  await expect(page.getByText(/NorthboundNico|Neon Circuit/)).toHaveCount(0)
  await remote.selectMenuItem('Games')
  await expect(getButton(page, /^Ember Trail$/)).toBeFocused()
  await expect(page.getByText('Neon Circuit')).toHaveCount(0)

  await openSettingsSection(page, remote, 'Hidden')
  await remote.select(getButton(page, 'Neon Circuit'))
  await remote.select(getButton(page, 'NorthboundNico'))
  await expect(page.getByRole('tab', { name: 'Hidden' })).toBeFocused()
  await remote.selectMenuItem('Live')
  await expect(getButton(page, /NorthboundNico/).locator(getFocusRing(page))).toBeVisible()
  await expect(getButton(page, /apex_yuna/)).toBeVisible()
})

test('a backlog of 120 arrow keys on Home throws no error', async ({ page, remote }) => {
  await launchApp(page)

  await remote.pressQueuedKeys(
    Array.from({ length: 120 }, (_, index) => (index % 2 ? 'up' : 'down')),
  )

  await expect(getButton(page, /^Blind run to the summit/)).toBeFocused()
  expect(await page.pageErrors()).toEqual([])
})
