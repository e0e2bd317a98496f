import {
  globalSettingsSchema,
  profileSettingsSchema,
  type GlobalSettings,
  type ProfileSettings,
} from '@/lib/settings'
import { createPersistedStore } from './persistedStore'

export const useGlobalSettings = createPersistedStore('settings', globalSettingsSchema)

/** The active profile's settings. */
export const useSettings = createPersistedStore('settings', profileSettingsSchema)

export function updateGlobalSettings(changes: Partial<GlobalSettings>): void {
  useGlobalSettings.setState(changes)
}

export function updateSettings(changes: Partial<ProfileSettings>): void {
  useSettings.setState(changes)
}
