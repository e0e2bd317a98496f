import type { Locator, Page } from '@playwright/test'
import { expect, getButton, launchApp } from './fixtures'
import type { Remote } from './Remote'
import { expectVideoToAdvance, getVideoButtons, waitForPlayback } from './video'

/** Launches the app and plays Home's first card, NorthboundNico. Returns its video. */
export async function openFirstStream(page: Page, remote: Remote): Promise<Locator> {
  await launchApp(page)
  await remote.press('ok')
  return waitForPlayback(page)
}

/** Opens the overlay if it is hidden, and presses one of its buttons. */
export async function selectControl(
  page: Page,
  remote: Remote,
  name: string | RegExp,
): Promise<void> {
  if (await getVideoButtons(page).first().isVisible()) await remote.press('ok')
  await remote.select(page.getByRole('button', { name, exact: true }))
}

/** From the first stream, plays its channel's latest finished broadcast. Returns its video. */
export async function openPastBroadcast(page: Page, remote: Remote): Promise<Locator> {
  await selectControl(page, remote, 'Channel')
  await remote.select(getButton(page, /^The valley, part 4/))
  return waitForPlayback(page)
}

/** From a stream, opens the grid of its game's top streams and waits until all four advance. */
export async function openTopFour(page: Page, remote: Remote): Promise<void> {
  await selectControl(page, remote, 'Ember Trail')
  await remote.select(getButton(page, 'Watch the top 4'))
  await expectVideosToAdvance(page, 4)
}

export async function expectVideosToAdvance(page: Page, expectedCount: number): Promise<void> {
  await expect(page.locator('video')).toHaveCount(expectedCount)
  await Promise.all((await page.locator('video').all()).map(expectVideoToAdvance))
}

/** Returns the number in an overlay readout, or NaN for a dash. Down keeps the overlay open. */
export async function readReadout(page: Page, remote: Remote, label: string): Promise<number> {
  await remote.press('down')
  const readout = page.getByRole('group', { name: new RegExp(`^${label}: `) })
  return parseFloat((await readout.getAttribute('aria-label'))?.split(': ')[1] ?? '')
}

/** Sets the shortest sleep timer and skips to its end. The page's clock must be installed. */
export async function expireSleepTimer(page: Page, remote: Remote): Promise<void> {
  await remote.holdOk()
  await remote.moveTo(page.getByRole('slider', { name: 'Sleep timer' }))
  await remote.press('right')
  await expect(page.getByText(/^Playback stops at/)).toBeVisible()
  await remote.press('back')
  await page.clock.fastForward('15:00')
}
