import type { Page } from '@playwright/test'
import { expect, getButton, launchApp, test } from '../support/fixtures'
import {
  expectVideosToAdvance,
  openFirstStream,
  openTopFour,
  selectControl,
} from '../support/player'
import { getVideoButtons, getVideoState } from '../support/video'

/** In the order of the slots. */
async function listVideoStates(page: Page) {
  return Promise.all((await page.locator('video').all()).map(getVideoState))
}

async function listMutedStates(page: Page): Promise<boolean[]> {
  return (await listVideoStates(page)).map(({ isMuted }) => isMuted)
}

function listSlotLabels(page: Page): Promise<(string | null)[]> {
  return getVideoButtons(page).evaluateAll((slots) => slots.map((slot) => slot.ariaLabel))
}

test('acceptance 4: a fifth stream is refused and the grid is unchanged', async ({
  page,
  remote,
}) => {
  await openFirstStream(page, remote)
  await openTopFour(page, remote)
  const expectedLabels = await listSlotLabels(page)

  await selectControl(page, remote, 'Streams')
  await remote.select(getButton(page, /^Night league finals/))

  await expect(page.getByText('Remove a stream first')).toBeVisible()
  expect(await listSlotLabels(page)).toEqual(expectedLabels)
  await expectVideosToAdvance(page, 4)
})

test('acceptance 5: only the lower-right stream is audible once it has focus', async ({
  page,
  remote,
}) => {
  await openFirstStream(page, remote)
  await openTopFour(page, remote)

  await remote.press('right', 'down')

  await expect.poll(() => listMutedStates(page)).toEqual([true, true, true, false])
  expect(await page.locator('video').last().boundingBox()).toMatchObject({ x: 481, y: 271 })
  await expectVideosToAdvance(page, 4)
})

test('a small stream requests only 480p, and the grid nothing above 720p', async ({
  page,
  remote,
  platform,
}) => {
  async function listRequestedRenditions(): Promise<string[]> {
    const paths = Object.keys(await platform.getRequestCounts())
    return [...new Set(paths.flatMap((path) => /\/racing\/(\d+p30)/.exec(path)?.[1] ?? []))]
  }
  await openFirstStream(page, remote)
  await remote.press('up')
  await remote.moveTo(getButton(page, /^Night league finals/))

  await remote.holdOk()

  await expectVideosToAdvance(page, 2)
  expect(await listRequestedRenditions()).toEqual(['480p30'])
  await selectControl(page, remote, 'Mode')
  await remote.select(page.getByRole('radio', { name: 'Multistream' }))
  await expect.poll(() => listVideoStates(page)).toMatchObject([{ height: 720 }, { height: 720 }])
  expect(await listRequestedRenditions()).not.toContain('1080p30')
})

test.describe('by touch', () => {
  test.use({ hasTouch: true })

  async function tapButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await getButton(page, name).tap()
  }

  async function openMode(page: Page, name: string): Promise<void> {
    await launchApp(page)
    await tapButtons(page, /^Blind run/, /^Video: /, 'Mode')
    await page.getByRole('radio', { name }).tap()
    await page.touchscreen.tap(480, 200)
    await expect(page.getByRole('dialog')).toBeHidden()
    await page.touchscreen.tap(480, 200)
  }

  test('picture-in-picture adds, swaps and closes', async ({ page }) => {
    await openMode(page, 'Picture-in-picture')

    await page.getByTestId('small-slot').tap()
    await tapButtons(page, /^Night league finals/)
    await expect.poll(() => listMutedStates(page)).toEqual([false, true])

    await page.getByTestId('small-slot').tap()
    await tapButtons(page, 'Video: apex_yuna', 'More', 'Close small stream')
    await expectVideosToAdvance(page, 1)
    expect(await listSlotLabels(page)).toEqual(['Video: apex_yuna'])
  })

  test('multistream adds, replaces, removes and enlarges', async ({ page }) => {
    await openMode(page, 'Multistream')

    await tapButtons(page, 'Add a stream', /^Night league finals/)
    await tapButtons(page, 'Add a stream', /^Saturday catch-up/)
    await expect.poll(() => listMutedStates(page)).toEqual([true, true, false])

    await tapButtons(page, 'Video: apex_yuna', 'More', 'Replace', /CaptainVesper/)
    await tapButtons(page, 'Video: NorthboundNico', 'More', 'Remove')
    await expect
      .poll(() => listSlotLabels(page))
      .toEqual(['Video: CaptainVesper', 'Video: AmaraAfterDark'])

    await tapButtons(page, 'Video: AmaraAfterDark', 'More', 'Full screen')
    await expectVideosToAdvance(page, 1)
    expect(await listSlotLabels(page)).toEqual(['Video: AmaraAfterDark'])
  })
})
