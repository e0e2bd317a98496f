import type { Page } from '@playwright/test'
import { expect, getButton, launchApp, test } from '../support/fixtures'
import {
  expireSleepTimer,
  openFirstStream,
  openPastBroadcast,
  readReadout,
  selectControl,
} from '../support/player'
import type { Remote } from '../support/Remote'
import { expectVideoToAdvance, getVideoState, waitForPlayback } from '../support/video'

const LATENCY_TOLERANCE_SEC = 1

async function expectLatency(page: Page, remote: Remote, expectedSec: number): Promise<void> {
  await expect(async () => {
    const actualSec = await readReadout(page, remote, 'Latency')
    expect(Math.abs(actualSec - expectedSec)).toBeLessThanOrEqual(LATENCY_TOLERANCE_SEC)
  }).toPass({ timeout: 60_000 })
}

test('arrows and OK open a stream with its chat, and Back returns to the card', async ({
  page,
  remote,
}) => {
  await launchApp(page)
  const chat = page.getByRole('region', { name: 'Chat' })

  await remote.press('right', 'ok')

  await waitForPlayback(page)
  await expect(chat).not.toContainText(/Loading chat|Chat is connected/)
  await expect(chat).not.toHaveText((await chat.textContent()) ?? '')
  await remote.press('back')
  await expect(getButton(page, /^Night league finals/)).toBeFocused()
  await expect(page.locator('video')).toHaveCount(0)
})

test('acceptance 6: chat at 50 % on the right halves the video, also after a relaunch', async ({
  page,
  remote,
}) => {
  const video = await openFirstStream(page, remote)
  const chat = page.getByTestId('chat-area')
  await selectControl(page, remote, 'Mode')
  await remote.moveTo(page.getByRole('slider', { name: 'Side' }))
  await remote.press('left')
  await expect.poll(() => chat.boundingBox()).toMatchObject({ x: 0, width: 288 })

  await remote.press('right', 'down', 'right', 'right', 'right', 'right')

  await expect.poll(() => chat.boundingBox()).toMatchObject({ x: 480, width: 480 })
  expect(await video.boundingBox()).toMatchObject({ x: 0, width: 480 })
  await openFirstStream(page, remote)
  expect(await chat.boundingBox()).toMatchObject({ x: 480, width: 480 })
  expect(await video.boundingBox()).toMatchObject({ x: 0, width: 480 })
})

test('acceptance 10: a stream pauses without a network and resumes with it', async ({
  page,
  remote,
  context,
}) => {
  const video = await openFirstStream(page, remote)

  await context.setOffline(true)

  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible()
  await expect.poll(() => getVideoState(video)).toMatchObject({ isPaused: true })
  await context.setOffline(false)
  await waitForPlayback(page)
})

test('latency is 6 s, then 2 s in low latency, and 2 s again after a stall', async ({
  page,
  remote,
  platform,
}) => {
  await platform.sendControl('PATCH', '/channels/1001', { renditions: ['480p30'] })
  await page.clock.setSystemTime(Date.now() + 60_000)
  await openFirstStream(page, remote)
  await expectLatency(page, remote, 6)

  await selectControl(page, remote, 'Low latency: Off')
  await expectLatency(page, remote, 2)

  await platform.addOverride({ pathPrefix: '/media/live', delayMs: 6000, count: 1 })
  await expect
    .poll(() => readReadout(page, remote, 'Latency'))
    .toBeGreaterThan(2 + LATENCY_TOLERANCE_SEC)
  await expectLatency(page, remote, 2)
})

test('a video seeks, and keeps its position and speed through a quality change', async ({
  page,
  remote,
}) => {
  await openFirstStream(page, remote)
  const video = await openPastBroadcast(page, remote)
  const getPositionSec = async () => (await getVideoState(video)).positionSec

  await page.keyboard.down('ArrowRight')
  await remote.holdArrow('right', 1, () =>
    expect(page.getByTestId('seek-indicator')).toHaveText(/^([5-9]|\d\d):/),
  )
  await expect.poll(getPositionSec).toBeGreaterThanOrEqual(300)
  await selectControl(page, remote, 'Speed: 1×')
  await remote.select(page.getByRole('radio', { name: '1.5×' }))
  await selectControl(page, remote, 'Quality: Auto')
  await remote.select(page.getByRole('radio', { name: '480p30' }))

  await expect.poll(() => getVideoState(video)).toMatchObject({ height: 480, rate: 1.5 })
  await expectVideoToAdvance(video)
  expect(await getPositionSec()).toBeGreaterThan(300)
})

test('a tap on the timeline seeks', async ({ page, remote }) => {
  await openFirstStream(page, remote)
  const video = await openPastBroadcast(page, remote)
  await getButton(page, /^Video: /).click()

  await page.getByTestId('timeline-touch-area').click()

  await expect
    .poll(() =>
      video.evaluate((element: HTMLVideoElement) => element.currentTime / element.duration),
    )
    .toBeCloseTo(0.5, 1)
})

test('the sleep timer stops playback', async ({ page, remote }) => {
  await page.clock.install()
  await openFirstStream(page, remote)

  await expireSleepTimer(page, remote)

  await expect(getButton(page, 'Keep watching')).toBeFocused()
  await expect(page.locator('video')).toHaveCount(0)
  await remote.press('ok')
  await waitForPlayback(page)
})
