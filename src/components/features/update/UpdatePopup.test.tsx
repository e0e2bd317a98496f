import { screen } from '@testing-library/react-native'
import { millisecondsInDay } from 'date-fns/constants'
import { MAINTENANCE_DELAY_MS } from '@/maintenance/schedule'
import { pressButton } from '@/testing/controls'
import { advanceTime, getFocusedLabel, pressBack, pressOk } from '@/testing/remote'
import { relaunchApp, renderApp } from '@/testing/renderApp'
import { announceRelease, DOWNLOAD_URL } from '@/testing/settings'
import type { TestServices } from '@/testing/testServices'

let services: TestServices
beforeEach(async () => {
  services = await renderApp()
  announceRelease(services.api)
})

const queryPopup = () => screen.queryByText(/You have version/)

async function waitForCheck(): Promise<void> {
  await advanceTime(MAINTENANCE_DELAY_MS)
  await advanceTime(0)
}

async function relaunchNextDay(): Promise<void> {
  jest.setSystemTime(Date.now() + millisecondsInDay)
  await relaunchApp(services)
  await waitForCheck()
}

it('announces a newer version with its release notes', async () => {
  await waitForCheck()

  expect(screen.getByRole('heading', { name: 'Version 1.1.0 is available' })).toBeOnTheScreen()
  expect(queryPopup()).toHaveTextContent('Streams start faster. You have version 1.0.0.')
})

it('says nothing when the installed version is the latest', async () => {
  announceRelease(services.api, { latestVersion: '1.0.0' })

  await waitForCheck()

  expect(screen.queryByText(/is available/)).toBeNull()
})

it('leads to a QR code of the download', async () => {
  await waitForCheck()

  await pressOk()

  expect(screen.getByLabelText(DOWNLOAD_URL)).toBeOnTheScreen()
  expect(getFocusedLabel()).toBe('Close')
})

it('points to the store when the release has no download address', async () => {
  announceRelease(services.api, { downloadUrl: '' })
  await waitForCheck()

  await pressOk()

  expect(screen.getByText(/from the store or website/)).toBeOnTheScreen()
  expect(screen.queryByRole('img')).toBeNull()
})

it('returns focus to the card on Back', async () => {
  await waitForCheck()

  await pressBack()

  expect(getFocusedLabel()).toMatch(/^Stream 1/)
})

it('leaves only the notice once it has been closed', async () => {
  await waitForCheck()
  await pressButton('Later')

  await relaunchNextDay()

  expect(queryPopup()).toBeNull()
  expect(screen.getByText('Version 1.1.0 is available')).toBeOnTheScreen()
})

it('shows again for the next version', async () => {
  await waitForCheck()
  await pressBack()
  announceRelease(services.api, { latestVersion: '1.2.0' })

  await relaunchNextDay()

  expect(screen.getByRole('heading', { name: 'Version 1.2.0 is available' })).toBeOnTheScreen()
})

it('removes the notice as soon as the app is updated', async () => {
  await waitForCheck()

  await relaunchApp({ ...services, appVersion: '1.1.0' })

  expect(screen.queryByText(/is available/)).toBeNull()
})

it('never covers the Player', async () => {
  await pressOk()

  await waitForCheck()

  expect(queryPopup()).toBeNull()
})

it('shows on leaving the Player', async () => {
  await pressOk()
  await waitForCheck()

  await pressBack()

  expect(getFocusedLabel()).toBe('How to update')
})
