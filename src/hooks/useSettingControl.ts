import type { ProfileSettings } from '@/lib/settings'
import { updateSettings, useSettings } from '@/stores/settingsStore'

type ControlProps<Value> = { value: Value; onChange: (value: Value) => void }

/** Returns the props that bind a `SwitchRow` or `StepperRow` to a setting of the active profile. */
export function useSettingControl<Name extends keyof ProfileSettings>(
  name: Name,
): ControlProps<ProfileSettings[Name]> {
  return {
    value: useSettings((settings) => settings[name]),
    onChange: (value) => updateSettings({ [name]: value }),
  }
}
