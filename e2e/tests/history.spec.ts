import { expect, getButton, launchApp, test } from '../support/fixtures'
import { LIVE_POSITION_SEC, seedHistory } from '../support/history'
import { getVideoState, waitForPlayback } from '../support/video'

const VIDEO_NAME = /^The valley, part 4/
/** How far a video can run on between two steps of a test on a loaded machine. */
const TOLERANCE_SEC = 10

test('acceptance 9: a video watched for 45 s has one entry, which resumes there', async ({
  page,
  remote,
}) => {
  test.slow()
  await launchApp(page)
  await remote.holdOk()
  await remote.select(getButton(page, 'Go to NorthboundNico'))
  await remote.select(getButton(page, VIDEO_NAME))
  const video = await waitForPlayback(page)
  const getPositionSec = async () => (await getVideoState(video)).positionSec
  await expect.poll(getPositionSec, { timeout: 180_000 }).toBeGreaterThan(46)

  await remote.press('back')
  await expect(getButton(page, VIDEO_NAME).getByTestId('progress-bar')).toBeVisible()
  await remote.press('back')
  await remote.selectMenuItem('History')

  const entries = page.getByRole('button', { name: /\d of \d/ })
  await expect(entries).toHaveText([/0:(4[4-9]|5[0-4]) of/])
  await remote.select(entries)
  await waitForPlayback(page)
  const resumedPositionSec = await getPositionSec()
  expect(resumedPositionSec).toBeGreaterThan(44)
  expect(resumedPositionSec).toBeLessThan(50 + TOLERANCE_SEC)
})

test('a stream that has ended opens as its past broadcast, at the position', async ({
  page,
  remote,
  platform,
}) => {
  await seedHistory(page, 'live', [1001])
  await platform.sendControl('PATCH', '/channels/1001', { isLive: false })
  await launchApp(page)
  await remote.selectMenuItem('History')

  await remote.select(getButton(page, /10:00 into the stream/))

  const { positionSec } = await getVideoState(await waitForPlayback(page))
  expect(Math.abs(positionSec - LIVE_POSITION_SEC)).toBeLessThan(TOLERANCE_SEC)
})

test('an entry from far down the list returns to the top, in view and with focus', async ({
  page,
  remote,
}) => {
  await seedHistory(page, 'vod', [1002, 1003, 1004, 1005, 1006, 1007, 1008, 1009, 1001])
  await launchApp(page)
  await remote.selectMenuItem('History')
  const entry = getButton(page, /NorthboundNico/)
  await remote.select(entry)
  await waitForPlayback(page)

  await remote.press('back')

  await expect(getButton(page, /\d of \d/)).toHaveText(/NorthboundNico/)
  await expect(entry).toBeFocused()
  await expect(entry).toBeInViewport({ ratio: 1 })
})
