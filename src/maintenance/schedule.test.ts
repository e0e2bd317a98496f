import { focusManager, onlineManager } from '@tanstack/react-query'
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import { configureHttpClient } from '@/api/client'
import { loadDeviceStore } from '@/stores/persistedStore'
import { useUpdateInfo } from '@/stores/updateStore'
import { createTestServices, type TestServices } from '@/testing/testServices'
import { MAINTENANCE_DELAY_MS, startMaintenance } from './schedule'

let services: TestServices
let stopMaintenance: () => void

const getCheckCount = () => services.api.getRequests('GET /app/version').length

async function launchMaintenance(elapsedMs = MAINTENANCE_DELAY_MS): Promise<void> {
  await loadDeviceStore(services.storage, useUpdateInfo)
  stopMaintenance = startMaintenance(services)
  await jest.advanceTimersByTimeAsync(elapsedMs)
}

beforeEach(() => {
  services = createTestServices()
  configureHttpClient(services.network)
})
afterEach(() => stopMaintenance())

it('reads no file and sends no request while the first screen loads', async () => {
  const listFiles = jest.spyOn(services.imageCache, 'listFiles')

  await launchMaintenance(MAINTENANCE_DELAY_MS - 1)

  expect(listFiles).not.toHaveBeenCalled()
  expect(getCheckCount()).toBe(0)
})

describe('cleaning', () => {
  it('runs at launch, also offline', async () => {
    services.imageCache.fillCache(26)
    onlineManager.setOnline(false)

    await launchMaintenance()

    expect(services.imageCache.files.size).toBe(16)
  })

  it('runs once more for each day that the app stays open', async () => {
    await launchMaintenance()
    const listFiles = jest.spyOn(services.imageCache, 'listFiles')

    await jest.advanceTimersByTimeAsync(2 * millisecondsInDay)

    expect(listFiles).toHaveBeenCalledTimes(2)
  })

  it('runs when the TV wakes after a day', async () => {
    await launchMaintenance()
    services.imageCache.fillCache(26)
    focusManager.setFocused(false)
    jest.setSystemTime(Date.now() + millisecondsInDay)

    focusManager.setFocused(true)
    await jest.advanceTimersByTimeAsync(MAINTENANCE_DELAY_MS)

    expect(services.imageCache.files.size).toBe(16)
  })

  it('is repeated an hour after a failure', async () => {
    services.imageCache.fillCache(26)
    jest.spyOn(services.imageCache, 'listFiles').mockRejectedValueOnce(new Error('I/O error'))

    await launchMaintenance(MAINTENANCE_DELAY_MS + millisecondsInHour)

    expect(services.imageCache.files.size).toBe(16)
  })
})

describe('update check', () => {
  it('runs at launch and then once a day', async () => {
    await launchMaintenance(MAINTENANCE_DELAY_MS + 2 * millisecondsInDay)

    expect(getCheckCount()).toBe(3)
  })

  it('is skipped by a relaunch on the same day', async () => {
    await launchMaintenance()
    stopMaintenance()

    await launchMaintenance()

    expect(getCheckCount()).toBe(1)
  })

  it('is not repeated on the same day after a failure', async () => {
    services.api.setError('GET /app/version', 500, 'internal')

    await launchMaintenance(millisecondsInDay)

    expect(getCheckCount()).toBe(1)
  })

  it('runs again after the clock is set back by a year', async () => {
    await launchMaintenance()

    jest.setSystemTime(Date.now() - 365 * millisecondsInDay)
    await jest.advanceTimersByTimeAsync(millisecondsInHour)

    expect(getCheckCount()).toBe(2)
  })

  it('is not sent offline', async () => {
    onlineManager.setOnline(false)

    await launchMaintenance()

    expect(getCheckCount()).toBe(0)
  })

  it('runs when the connection returns', async () => {
    onlineManager.setOnline(false)
    await launchMaintenance()

    onlineManager.setOnline(true)
    await jest.advanceTimersByTimeAsync(MAINTENANCE_DELAY_MS)

    expect(getCheckCount()).toBe(1)
  })
})
