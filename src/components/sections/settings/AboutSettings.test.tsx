import { screen } from '@testing-library/react-native'
import { MAINTENANCE_DELAY_MS } from '@/maintenance/schedule'
import { getButton, pressButton } from '@/testing/controls'
import { advanceTime, pressBack, pressOk } from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import { announceRelease, DOWNLOAD_URL, openSettingsSection } from '@/testing/settings'
import type { TestServices } from '@/testing/testServices'

const getCheckButton = () => getButton('Check for updates')

let services: TestServices
beforeEach(async () => {
  services = await renderApp()
  await openSettingsSection('About')
})

it('shows the version, and that the app is not affiliated with Twitch', () => {
  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen()
  expect(screen.getByText(/not affiliated with Twitch/)).toBeOnTheScreen()
})

it('says when the app is up to date', async () => {
  await pressOk(getCheckButton())

  expect(getCheckButton()).toHaveAccessibilityValue({ text: 'You’re up to date' })
})

it('finds a release that came out after today’s automatic check', async () => {
  await advanceTime(MAINTENANCE_DELAY_MS)
  announceRelease(services.api)

  await pressOk(getCheckButton())

  expect(screen.getByRole('heading', { name: 'Version 1.1.0 is available' })).toBeOnTheScreen()
})

it('offers the download after the pop-up has been closed', async () => {
  announceRelease(services.api)
  await pressOk(getCheckButton())
  await pressBack()

  await pressButton('How to update')

  expect(screen.getByLabelText(DOWNLOAD_URL)).toBeOnTheScreen()
})

it('says No connection when the check times out', async () => {
  services.api.setNoReply('GET /app/version')

  await pressOk(getCheckButton())
  await advanceTime(10_000)

  expect(getCheckButton()).toHaveAccessibilityValue({ text: 'No connection' })
})

it.each([
  [500, 'internal'],
  [429, 'rate_limited'],
] as const)('asks to try later after a %d', async (status, code) => {
  services.api.setError('GET /app/version', status, code)

  await pressOk(getCheckButton())

  expect(getCheckButton()).toHaveAccessibilityValue({ text: 'Try again later' })
})
