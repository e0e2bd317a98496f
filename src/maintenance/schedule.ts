import { focusManager, onlineManager } from '@tanstack/react-query'
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import type { Services } from '@/services/services'
import { checkForUpdate, useUpdateInfo } from '@/stores/updateStore'
import { cleanStorage } from './storageCleaning'

/** Lets the first screen load before maintenance competes with it. */
export const MAINTENANCE_DELAY_MS = 3000

// A time in the future means that the device's clock was corrected.
function isDailyTaskDue(lastRunAt: number | null): boolean {
  return lastRunAt === null || Math.abs(Date.now() - lastRunAt) >= millisecondsInDay
}

/**
 * Cleans storage at launch and daily, and checks for an update daily, until the returned function
 * is called. Timers stop while a TV sleeps, so the clock is read hourly and on each return.
 */
export function startMaintenance(services: Services): () => void {
  let cleanedAt: number | null = null
  let timer: ReturnType<typeof setTimeout> | undefined

  async function cleanIfDue() {
    if (!isDailyTaskDue(cleanedAt)) return
    await cleanStorage(services)
    cleanedAt = Date.now()
  }

  async function checkIfDue() {
    const isDue = isDailyTaskDue(useUpdateInfo.getState().checkedAt)
    if (isDue && onlineManager.isOnline()) await checkForUpdate()
  }

  function scheduleRun(delayMs: number) {
    clearTimeout(timer)
    timer = setTimeout(() => {
      scheduleRun(millisecondsInHour)
      // A failed cleaning stays due, so the next run repeats it. Settings reports manual failures.
      void Promise.allSettled([cleanIfDue(), checkIfDue()])
    }, delayMs)
  }

  function scheduleOnReturn(hasReturned: boolean) {
    if (hasReturned) scheduleRun(MAINTENANCE_DELAY_MS)
  }

  scheduleRun(MAINTENANCE_DELAY_MS)
  const unsubscribeFromFocus = focusManager.subscribe(scheduleOnReturn)
  const unsubscribeFromOnline = onlineManager.subscribe(scheduleOnReturn)
  return () => {
    clearTimeout(timer)
    unsubscribeFromFocus()
    unsubscribeFromOnline()
  }
}
