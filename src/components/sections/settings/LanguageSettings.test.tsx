import { screen } from '@testing-library/react-native'
import { openHomeTab } from '@/navigation/actions'
import { createLivePage } from '@/testing/fixtures'
import { getFocusedLabel, pressOk, runAction } from '@/testing/remote'
import { relaunchApp, renderApp } from '@/testing/renderApp'
import { openSettingsSection, stepSetting } from '@/testing/settings'
import type { TestServices } from '@/testing/testServices'

const getCheckbox = (name: string) => screen.getByRole('checkbox', { name })

let services: TestServices
beforeEach(async () => {
  services = await renderApp()
  await openSettingsSection('Language')
})

describe('app language', () => {
  it('changes texts and the clock at once, and keeps the focus', async () => {
    await stepSetting('App language', 'right')
    await stepSetting('App language', 'right')

    expect(screen.getByText('20:42')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Idioma de la app')
  })

  it('follows the first of the device’s languages that the app has', async () => {
    await relaunchApp({ ...services, getDeviceLanguages: () => ['fr', 'de', 'en'] })

    expect(screen.getByRole('menuitem', { name: 'Einstellungen' })).toBeOnTheScreen()
  })

  it('overrides the device’s language once chosen', async () => {
    await stepSetting('App language', 'right')

    await relaunchApp({ ...services, getDeviceLanguages: () => ['de'] })

    expect(screen.getByRole('menuitem', { name: 'Settings' })).toBeOnTheScreen()
  })
})

describe('stream languages', () => {
  it('filter the Live tab, also after a relaunch', async () => {
    await pressOk(getCheckbox('Deutsch'))
    await pressOk(getCheckbox('日本語'))

    await relaunchApp(services)

    expect(services.api.getRequests('GET /live').at(-1)?.params.language).toEqual(['de', 'ja'])
  })

  it('return to All languages when the last one is unchecked', async () => {
    await pressOk(getCheckbox('Deutsch'))

    await pressOk(getCheckbox('Deutsch'))

    expect(getCheckbox('All languages')).toBeChecked()
  })

  it('are cleared by All languages', async () => {
    await pressOk(getCheckbox('Deutsch'))

    await pressOk(getCheckbox('All languages'))

    expect(getCheckbox('Deutsch')).not.toBeChecked()
  })

  it('are named as the cause of an empty Live tab', async () => {
    services.api.setReply('GET /live', createLivePage([]))
    await pressOk(getCheckbox('Suomi'))

    await runAction(() => openHomeTab('live'))

    expect(screen.getByText(/Try more stream languages/)).toBeOnTheScreen()
  })
})
