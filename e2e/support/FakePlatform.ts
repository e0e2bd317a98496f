import type { APIRequestContext } from '@playwright/test'
import { FAKE_PLATFORM_URL } from './environment'

type Override = {
  pathPrefix: string
  status?: number
  headers?: Record<string, string>
  body?: string
  delayMs?: number
  truncateBody?: boolean
  count?: number
}

/** The control routes of the fake platform, which docs/fake-platform.md lists. */
export class FakePlatform {
  constructor(private readonly request: APIRequestContext) {}

  async sendControl(method: string, path: string, data?: object): Promise<void> {
    await this.request.fetch(`${FAKE_PLATFORM_URL}/control${path}`, {
      method,
      data,
      failOnStatusCode: true,
    })
  }

  addOverride(override: Override): Promise<void> {
    return this.sendControl('POST', '/overrides', override)
  }

  async getRequestCounts(): Promise<Record<string, number>> {
    const response = await this.request.get(`${FAKE_PLATFORM_URL}/control/requests`)
    return (await response.json()) as Record<string, number>
  }
}
