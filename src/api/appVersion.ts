import { sendRequest } from './client'
import type { AppVersion } from './schema.gen'

export function fetchAppVersion(): Promise<AppVersion> {
  return sendRequest('/app/version')
}
