import { isNewerVersion } from '@/lib/updateInfo'
import { useServices } from '@/services/services'
import { useUpdateInfo } from '@/stores/updateStore'

/** Returns the latest release's version, or null unless it is newer than the installed one. */
export function useAvailableVersion(): string | null {
  const { appVersion } = useServices()
  const latestVersion = useUpdateInfo((info) => info.latestVersion)
  return isNewerVersion(latestVersion, appVersion) ? latestVersion : null
}
