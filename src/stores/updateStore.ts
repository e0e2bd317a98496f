import { fetchAppVersion } from '@/api/appVersion'
import { updateInfoSchema } from '@/lib/updateInfo'
import { createPersistedStore } from './persistedStore'

export const useUpdateInfo = createPersistedStore('update', updateInfoSchema)

/** Stores the server's latest release. It rejects with an `ApiError`. */
export async function checkForUpdate(): Promise<void> {
  useUpdateInfo.setState({ checkedAt: Date.now() })
  const release = await fetchAppVersion()
  useUpdateInfo.setState(({ latestVersion, dismissed }) => ({
    ...release,
    dismissed: dismissed && release.latestVersion === latestVersion,
  }))
}

export function dismissUpdate(): void {
  useUpdateInfo.setState({ dismissed: true })
}
