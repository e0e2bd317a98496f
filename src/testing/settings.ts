import { screen } from '@testing-library/react-native'
import type { AppVersion } from '@/api/schema.gen'
import { openHomeTab } from '@/navigation/actions'
import { focusTab } from './controls'
import type { FakeApi } from './FakeApi'
import { pressKey, pressOk, runAction } from './remote'

/** Opens the Settings tab and focuses the section labelled `name`. */
export async function openSettingsSection(name: string): Promise<void> {
  await runAction(() => openHomeTab('settings'))
  await focusTab(name)
}

/** Edits the Settings stepper labelled `name`: OK, one arrow, OK. */
export async function stepSetting(name: string, direction: 'left' | 'right'): Promise<void> {
  await pressOk(screen.getByRole('slider', { name }))
  await pressKey(direction)
  await pressOk()
}

export const DOWNLOAD_URL = 'https://downloads.test/tallylight'

export function announceRelease(api: FakeApi, overrides?: Partial<AppVersion>): void {
  api.setReply('GET /app/version', {
    latestVersion: '1.1.0',
    downloadUrl: DOWNLOAD_URL,
    releaseNotes: 'Streams start faster.',
    ...overrides,
  })
}
