import { screen } from '@testing-library/react-native'
import { MAINTENANCE_DELAY_MS } from '@/maintenance/schedule'
import { getButton } from '@/testing/controls'
import { advanceTime, pressOk, runAction } from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import { openSettingsSection } from '@/testing/settings'
import type { TestServices } from '@/testing/testServices'

const getCleanButton = () => getButton('Clean now')
const getMeter = (name: string) => screen.getByRole('meter', { name })

let services: TestServices
beforeEach(async () => {
  services = await renderApp()
  services.imageCache.fillCache(26)
})

it('shows both usages against their budgets', async () => {
  await openSettingsSection('Storage')

  expect(getMeter('Images')).toHaveAccessibilityValue({ text: '26 MB of 20 MB' })
  expect(getMeter('Data')).toHaveAccessibilityValue({ text: /^\d+ KB of 10 MB$/ })
})

it('cleans on request, also offline', async () => {
  await runAction(() => services.connectivity.setOnline(false))
  await openSettingsSection('Storage')

  await pressOk(getCleanButton())

  expect(getMeter('Images')).toHaveAccessibilityValue({ text: '16 MB of 20 MB' })
  expect(getCleanButton()).toHaveAccessibilityValue({ text: 'Freed 10 MB' })
})

it('shows the result of an automatic cleaning', async () => {
  await openSettingsSection('Storage')

  await advanceTime(MAINTENANCE_DELAY_MS)

  expect(getMeter('Images')).toHaveAccessibilityValue({ text: '16 MB of 20 MB' })
})

it('says when there is nothing to clean', async () => {
  services.imageCache.files.clear()
  await openSettingsSection('Storage')

  await pressOk(getCleanButton())

  expect(getCleanButton()).toHaveAccessibilityValue({ text: 'Nothing to clean' })
})

it('ignores a second press while it cleans', async () => {
  const deleteFile = jest.spyOn(services.imageCache, 'deleteFile')
  deleteFile.mockReturnValue(new Promise(() => undefined))
  await openSettingsSection('Storage')
  await pressOk(getCleanButton())

  await pressOk()

  expect(getCleanButton()).toBeBusy()
  expect(deleteFile).toHaveBeenCalledTimes(1)
})

it('says when cleaning fails', async () => {
  jest.spyOn(services.imageCache, 'deleteFile').mockRejectedValue(new Error('I/O error'))
  await openSettingsSection('Storage')

  await pressOk(getCleanButton())

  expect(getCleanButton()).toHaveAccessibilityValue({ text: 'Couldn’t finish' })
})

it('shows no figure when measuring fails', async () => {
  jest.spyOn(services.imageCache, 'listFiles').mockRejectedValue(new Error('I/O error'))

  await openSettingsSection('Storage')

  expect(getMeter('Images')).toHaveAccessibilityValue({ text: 'Couldn’t measure' })
})
