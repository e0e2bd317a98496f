import type { Page } from '@playwright/test'
import { signIn } from '../support/accounts'
import { API_URL } from '../support/environment'
import { expect, getButton, launchApp, saveScreenshot, test } from '../support/fixtures'
import { seedHistory } from '../support/history'
import { typeText } from '../support/keyboard'
import {
  expectVideosToAdvance,
  expireSleepTimer,
  openFirstStream,
  openPastBroadcast,
  openTopFour,
  readReadout,
  selectControl,
} from '../support/player'
import type { Remote } from '../support/Remote'
import { deferRequest } from '../support/requests'
import { expectVideoToAdvance, setFrameDropRate, waitForPlayback } from '../support/video'

const REGION_REFUSAL = { status: 403, json: { code: 'region_blocked', message: '' } }

/** From the Mode sheet, turns chat on at 50 % and closes the controls. */
async function showWidestChat(page: Page, remote: Remote, widthLabel: string): Promise<void> {
  await remote.select(page.getByRole('switch'))
  await remote.moveTo(page.getByRole('slider', { name: widthLabel }))
  await remote.press('right', 'right', 'right', 'right', 'back', 'back')
}

test('stream, overlay and sheets', async ({ page, remote, platform }) => {
  await launchApp(page)
  await signIn({ page, remote, platform }, 'second_screen')
  await remote.press('ok')
  await waitForPlayback(page)
  await saveScreenshot(page, 'player-hints')
  await expect.poll(() => readReadout(page, remote, 'Latency')).toBeGreaterThan(0)
  await saveScreenshot(page, 'player-live')
  await selectControl(page, remote, 'Pause')
  await remote.press('up')
  await saveScreenshot(page, 'player-behind-live')
  await selectControl(page, remote, 'Quality: Auto')
  await saveScreenshot(page, 'player-quality')
  await remote.press('back', 'right', 'ok')
  await saveScreenshot(page, 'player-speed')
  await remote.press('back')
  await selectControl(page, remote, 'Mode')
  await remote.select(page.getByRole('radio', { name: 'Full screen' }))
  await remote.moveTo(page.getByRole('slider', { name: 'Side' }))
  await remote.press('left', 'playPause')
  await saveScreenshot(page, 'player-mode-sheet')
})

test('video', async ({ page, remote, context }) => {
  await openFirstStream(page, remote)
  const video = await openPastBroadcast(page, remote)
  await saveScreenshot(page, 'player-chat-replay')
  await selectControl(page, remote, 'Chat: On')
  await page.getByTestId('timeline-touch-area').click()
  await expectVideoToAdvance(video)
  await remote.press('down', 'up')
  await saveScreenshot(page, 'player-video')
  await remote.press('down', 'back', 'right')
  await saveScreenshot(page, 'player-seek')
  await context.setOffline(true)
  await expect(page.getByText('No connection')).toBeVisible()
  await saveScreenshot(page, 'player-offline')
})

test('picker, picture-in-picture and multistream', async ({ page, remote }) => {
  await openFirstStream(page, remote)
  await remote.press('up')
  await remote.moveTo(getButton(page, /^Night league finals/))
  await saveScreenshot(page, 'player-picker')
  await remote.moveTo(page.getByRole('tab', { name: 'Recent' }))
  await saveScreenshot(page, 'player-picker-empty')
  await remote.press('right')
  await typeText(page, remote, 'ap')
  await remote.moveTo(getButton(page, /^Night league finals/))
  await saveScreenshot(page, 'player-picker-search')
  await remote.holdOk()
  await expectVideosToAdvance(page, 2)
  await saveScreenshot(page, 'player-pip')
  await remote.holdOk()
  await remote.moveTo(page.getByRole('slider', { name: 'Sleep timer' }))
  await remote.press('right')
  await saveScreenshot(page, 'player-more')
  await remote.press('back')
  await selectControl(page, remote, 'Mode')
  await remote.select(page.getByRole('radio', { name: 'Multistream' }))
  await saveScreenshot(page, 'player-mode-sheet-multistream')
  await remote.press('back')
  await selectControl(page, remote, 'Streams')
  await remote.select(getButton(page, /CaptainVesper/))
  await expectVideosToAdvance(page, 3)
  await remote.press('left')
  await saveScreenshot(page, 'player-multistream')
  await page.route(`${API_URL}/playback`, (route) => route.fulfill(REGION_REFUSAL))
  await remote.press('right', 'ok')
  await remote.select(getButton(page, /^Saturday catch-up/))
  await expect(getButton(page, 'Retry')).toBeFocused()
  await saveScreenshot(page, 'player-multistream-failed')
  await remote.press('up')
  await remote.holdOk()
  await saveScreenshot(page, 'player-multistream-more')
  await remote.press('back', 'back')
  await saveScreenshot(page, 'player-leave')
})

test('refused', async ({ page, remote }) => {
  await page.route(`${API_URL}/playback`, (route) => route.fulfill(REGION_REFUSAL))
  await launchApp(page)
  await remote.press('ok')
  await expect(page.getByText('This video cannot be played')).toBeVisible()
  await saveScreenshot(page, 'player-refused')
})

test('ended', async ({ page, remote, platform }) => {
  await openFirstStream(page, remote)
  await platform.sendControl('PATCH', '/channels/1001', { isLive: false })
  await expect(getButton(page, 'Watch the broadcast')).toBeVisible({ timeout: 60_000 })
  await saveScreenshot(page, 'player-ended')
  await remote.select(getButton(page, 'Wait'))
  await expect(getButton(page, 'Stop waiting')).toBeFocused()
  await saveScreenshot(page, 'player-waiting')
})

test('ended in multistream', async ({ page, remote, platform }) => {
  await openFirstStream(page, remote)
  await openTopFour(page, remote)
  await platform.sendControl('PATCH', '/channels/1001', { isLive: false })
  await expect(getButton(page, 'Watch the broadcast')).toBeVisible({ timeout: 60_000 })
  await remote.select(getButton(page, 'Wait'))
  await saveScreenshot(page, 'player-multistream-ended')
  await remote.press('down')
  await selectControl(page, remote, 'Mode')
  await showWidestChat(page, remote, 'Width')
  await remote.press('up')
  await saveScreenshot(page, 'player-multistream-ended-narrow')
  await remote.select(getButton(page, 'More'))
  await expect(getButton(page, 'Watch the broadcast')).toBeFocused()
  await saveScreenshot(page, 'player-multistream-ended-more')
})

test('loading and rate limited', async ({ page, remote }) => {
  const answerRequest = await deferRequest(page, '/playback')
  await launchApp(page)
  await remote.press('ok')
  await expect(page.getByLabel('Loading video')).toBeVisible()
  await saveScreenshot(page, 'player-loading')
  await answerRequest(429)
  await expect(page.getByText('Twitch is busy')).toBeVisible()
  await saveScreenshot(page, 'player-rate-limited')
})

test('clip', async ({ page, remote }) => {
  await seedHistory(page, 'clip', [1001])
  await launchApp(page)
  await remote.selectMenuItem('History')
  await expect(getButton(page, /NorthboundNico/)).toBeFocused()
  await saveScreenshot(page, 'history-clips')
  await remote.press('ok')
  await expect(getButton(page, 'Watch again')).toBeFocused({ timeout: 60_000 })
  await saveScreenshot(page, 'player-clip-ended')
})

test('sleep timer', async ({ page, remote }) => {
  await page.clock.install()
  await openFirstStream(page, remote)
  await expireSleepTimer(page, remote)
  await expect(page.getByText('Good night')).toBeVisible()
  await saveScreenshot(page, 'player-sleep')
})

test('dropped frames, with a long title', async ({ page, remote, platform }) => {
  await platform.sendControl('PATCH', '/channels/1001', {
    title: '星空の下で山頂まで歩く'.repeat(8),
  })
  await setFrameDropRate(page, 10)
  await openFirstStream(page, remote)
  await expect(page.getByText('The video is stuttering')).toBeVisible({ timeout: 60_000 })
  await remote.press('ok', 'up')
  await saveScreenshot(page, 'player-dropped-frames')
})

test.describe('German', () => {
  test.use({ locale: 'de-DE' })

  test('overlay and Mode sheet', async ({ page, remote }) => {
    await openFirstStream(page, remote)
    await selectControl(page, remote, 'Pause')
    await saveScreenshot(page, 'player-live-de')
    await selectControl(page, remote, 'Modus')
    await remote.select(page.getByRole('radio', { name: 'Bild-in-Bild' }))
    await remote.select(page.getByRole('switch'))
    await saveScreenshot(page, 'player-mode-sheet-de')
  })

  test('ended beside the widest chat', async ({ page, remote, platform }) => {
    await openFirstStream(page, remote)
    await remote.press('up')
    await remote.moveTo(getButton(page, /^Night league finals/))
    await remote.holdOk()
    await expectVideosToAdvance(page, 2)
    await selectControl(page, remote, 'Modus')
    await showWidestChat(page, remote, 'Breite')
    await platform.sendControl('PATCH', '/channels/1001', { isLive: false })
    await expect(getButton(page, 'Video ansehen')).toBeVisible({ timeout: 60_000 })
    await saveScreenshot(page, 'player-ended-narrow-de')
  })

  test('failed small stream', async ({ page, remote }) => {
    await openFirstStream(page, remote)
    await page.route(`${API_URL}/playback`, (route) => route.fulfill(REGION_REFUSAL))
    await remote.press('up')
    await remote.moveTo(getButton(page, /^Night league finals/))
    await remote.holdOk()
    await expect(page.getByTestId('small-slot')).toContainText('OK halten')
    await saveScreenshot(page, 'player-pip-failed-de')
    await selectControl(page, remote, 'Modus')
    await showWidestChat(page, remote, 'Breite')
    await saveScreenshot(page, 'player-pip-failed-narrow-de')
    await selectControl(page, remote, 'Mehr')
    await expect(getButton(page, 'Kleinen Stream neu laden')).toBeFocused()
    await remote.moveTo(getButton(page, 'Kleinen Stream schließen'))
    await saveScreenshot(page, 'player-pip-failed-more-de')
  })
})
