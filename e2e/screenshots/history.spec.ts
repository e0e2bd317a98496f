import {
  expect,
  getButton,
  launchApp,
  PHONE_VIEWPORT,
  saveScreenshot,
  test,
} from '../support/fixtures'
import { seedHistory } from '../support/history'
import { expectVideoToAdvance } from '../support/video'

const CHANNEL_IDS = [1001, 1008, 1005, 1004, 1009, 1012, 1017, 1002]

test('History', async ({ page, remote }) => {
  await seedHistory(page, 'live', [1017, 1012, 1015, 1001])
  await seedHistory(page, 'vod', CHANNEL_IDS)
  await launchApp(page)
  await remote.press('down')
  await expect(page.getByRole('heading', { name: 'The valley, part 4' })).toBeVisible()
  await saveScreenshot(page, 'home-continue-watching')
  await remote.selectMenuItem('History')
  await expect(getButton(page, /^The valley/)).toBeFocused()
  await saveScreenshot(page, 'history-videos')
  await remote.holdOk()
  await expect(getButton(page, 'Cancel')).toBeFocused()
  await saveScreenshot(page, 'history-delete-entry')
  await remote.select(page.getByRole('dialog').getByRole('button', { name: 'Delete all' }))
  await saveScreenshot(page, 'history-delete-all')
  await remote.press('back', 'up', 'left')
  await saveScreenshot(page, 'history-live')
  await remote.press('right', 'right')
  await saveScreenshot(page, 'history-empty')
})

test('failed save', async ({ page, remote }) => {
  await seedHistory(page, 'vod', CHANNEL_IDS)
  await launchApp(page)
  await remote.selectMenuItem('History')
  await expect(getButton(page, /^The valley/)).toBeFocused()
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('storage quota exceeded', 'QuotaExceededError')
    }
  })
  await remote.holdOk()
  await expect(getButton(page, 'Cancel')).toBeFocused()
  await remote.select(page.getByRole('dialog').getByRole('button', { name: /^Delete(?! all)/ }))
  await expect(page.getByText('Your last change wasn’t saved')).toBeVisible()
  await saveScreenshot(page, 'history-save-failed')
})

test.describe('phone', () => {
  test.use({ viewport: PHONE_VIEWPORT })

  test('History', async ({ page, remote }) => {
    await seedHistory(page, 'vod', CHANNEL_IDS)
    await launchApp(page)
    await remote.selectMenuItem('History')
    await expect(getButton(page, /^The valley/)).toBeFocused()
    await saveScreenshot(page, 'history-phone')
  })
})

test.describe('German', () => {
  test.use({ locale: 'de-DE' })

  test('History', async ({ page, remote }) => {
    await seedHistory(page, 'live', [...CHANNEL_IDS].reverse())
    await launchApp(page)
    await remote.selectMenuItem('Verlauf')
    await expect(getButton(page, /Verlassen bei/)).toBeFocused()
    await remote.press('down')
    await remote.holdOk()
    await expect(getButton(page, 'Abbrechen')).toBeFocused()
    await saveScreenshot(page, 'history-delete-entry-de')
    await remote.press('back', 'right', 'down', 'down')
    await saveScreenshot(page, 'history-live-de')
  })
})

test.describe('with previews', () => {
  test.use({ showPreviews: true })

  test('Home', async ({ page }) => {
    await launchApp(page)
    await expectVideoToAdvance(page.locator('video'))
    await saveScreenshot(page, 'home-preview')
  })
})
