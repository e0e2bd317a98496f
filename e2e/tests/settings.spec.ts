import { expect, getButton, launchApp, test } from '../support/fixtures'
import {
  announceRelease,
  fillImageCache,
  launchAndWaitForMaintenance,
  openSettingsSection,
  RELEASE,
} from '../support/settings'

test('acceptance 11: Clean now brings the image cache below 20 MB', async ({ page, remote }) => {
  await launchAndWaitForMaintenance(page)
  await fillImageCache(page, 26)
  await openSettingsSection(page, remote, 'Storage')
  const imageUsage = page.getByRole('meter', { name: 'Images' })
  await expect(imageUsage).toContainText('26 MB of 20 MB')

  await remote.select(getButton(page, 'Clean now'))

  await expect(imageUsage).toContainText('16 MB of 20 MB')
})

test('the app language survives a relaunch', async ({ page, remote }) => {
  await launchApp(page)
  await openSettingsSection(page, remote, 'Language')
  await remote.press('ok', 'right', 'right', 'right', 'ok')
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible()

  await launchApp(page)

  await expect(page.getByRole('heading', { name: 'Gerade am beliebtesten' })).toBeVisible()
})

test('the update pop-up shows once, and the notice stays', async ({ page, remote }) => {
  await announceRelease(page)
  await launchAndWaitForMaintenance(page)
  await expect(getButton(page, 'How to update')).toBeFocused()
  await remote.press('ok')
  await expect(page.getByRole('img', { name: RELEASE.downloadUrl })).toBeVisible()
  await remote.press('back')
  await expect(page.getByTestId('focus-ring')).toBeVisible()

  await launchApp(page)

  await expect(page.getByText(`Version ${RELEASE.latestVersion} is available`)).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()
})

test('Left leaves a stepper unless it is being edited', async ({ page, remote }) => {
  await launchApp(page)
  await openSettingsSection(page, remote, 'Player')
  const quality = page.getByRole('slider', { name: 'Quality' })

  await remote.press('ok', 'right', 'right', 'left', 'ok', 'left')

  await expect(quality).toContainText('1080p60')
  await expect(page.getByRole('tab', { name: 'Player' })).toBeFocused()
})
