import { screen } from '@testing-library/react-native'
import { openHomeTab } from '@/navigation/actions'
import { moveFocusTo, pressKey, pressOk, runAction } from './remote'

/** Opens the Settings tab and focuses the section labelled `name`. */
export async function openSettingsSection(name: string): Promise<void> {
  await runAction(() => openHomeTab('settings'))
  await moveFocusTo(screen.getByRole('tab', { name }))
}

/** Edits the Settings stepper labelled `name`: OK, one arrow, OK. */
export async function stepSetting(name: string, direction: 'left' | 'right'): Promise<void> {
  await pressOk(screen.getByRole('slider', { name }))
  await pressKey(direction)
  await pressOk()
}
