import { expect, type Page, type Route } from '@playwright/test'
import { API_URL } from './environment'

/** Leaves requests to `path` pending. The returned function answers the latest with `status`. */
export async function deferRequest(
  page: Page,
  path: string,
): Promise<(status: number) => Promise<void>> {
  let pendingRoute: Route | undefined
  await page.route(`${API_URL}${path}`, (route) => {
    pendingRoute = route
  })
  return async (status) => {
    await expect.poll(() => pendingRoute !== undefined).toBe(true)
    await pendingRoute?.fulfill({ status })
  }
}
