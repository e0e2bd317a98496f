import { screen } from '@testing-library/react-native'
import { updateSettings } from '@/stores/settingsStore'
import { createAccount, createSignedInServices } from '@/testing/accounts'
import { pressButton } from '@/testing/controls'
import { getFocusedLabel, pressOk, runAction } from '@/testing/remote'
import { relaunchApp, renderApp } from '@/testing/renderApp'
import { openSettingsSection } from '@/testing/settings'
import type { TestServices } from '@/testing/testServices'

let services: TestServices
beforeEach(async () => {
  services = await createSignedInServices([createAccount(1), createAccount(2), createAccount(3)])
  await renderApp(services)
  await runAction(() => updateSettings({ chatFontSize: 20 }))
  await openSettingsSection('Users')
})

async function pressButtons(...names: string[]) {
  for (const name of names) await pressButton(name)
}

const dumpStorage = () =>
  JSON.stringify([...services.storage.items, ...services.secureStorage.items])

describe('launch options', () => {
  it('opens the new default account at the next launch', async () => {
    await pressButtons('Viewer2', 'Set as default')

    await relaunchApp(services)

    expect(screen.getByLabelText('Signed in as Viewer2')).toBeOnTheScreen()
  })

  it('opens User Select at the next launch', async () => {
    await pressOk(screen.getByRole('switch', { name: 'Start on user select' }))

    await relaunchApp(services)

    expect(screen.getByRole('heading', { name: 'Who’s watching?' })).toBeOnTheScreen()
  })
})

describe.each(['Remove', 'Delete my data'])('%s', (action) => {
  beforeEach(() => services.api.setReply('DELETE /account'))

  it('asks first, with focus on Cancel', async () => {
    await pressButtons('Viewer2', action)

    expect(getFocusedLabel()).toBe('Cancel')
    expect(dumpStorage()).toContain('user-2')
  })

  it('moves focus to the next account', async () => {
    await pressButtons('Viewer2', action, action)

    expect(screen.queryByText('Viewer2')).toBeNull()
    expect(getFocusedLabel()).toBe('Viewer3')
  })

  it('leaves no record of the open account, and asks who is watching', async () => {
    await pressButtons('Viewer1', action, action)

    expect(dumpStorage()).not.toContain('user-1')
    expect(getFocusedLabel()).toBe('Viewer2 · Default')
  })
})

describe('the server’s side of Remove', () => {
  it('ends only the removed account’s session', async () => {
    await pressButtons('Viewer2', 'Remove', 'Remove')

    expect(services.api.requests.filter(({ route }) => route.startsWith('DELETE'))).toMatchObject([
      { route: 'DELETE /auth/session', authorization: 'Bearer access-2' },
    ])
  })

  it('does not hold up the removal', async () => {
    services.api.setNoReply('DELETE /auth/session')

    await pressButtons('Viewer2', 'Remove', 'Remove')

    expect(dumpStorage()).not.toContain('user-2')
  })
})

describe('the server’s side of Delete my data', () => {
  const confirmDeletion = () => pressButtons('Viewer2', 'Delete my data', 'Delete my data')

  it('deletes the chosen account and confirms it', async () => {
    services.api.setReply('DELETE /account')

    await confirmDeletion()

    expect(services.api.getRequests('DELETE /account')).toMatchObject([
      { authorization: 'Bearer access-2' },
    ])
    expect(screen.getByText('Your data was deleted')).toBeOnTheScreen()
  })

  it('gets one request however often OK is pressed', async () => {
    services.api.setNoReply('DELETE /account')
    await confirmDeletion()

    await pressOk()

    expect(screen.getByText('Deleting…')).toBeOnTheScreen()
    expect(services.api.getRequests('DELETE /account')).toHaveLength(1)
  })

  it.each([
    [500, 'internal', /That didn’t go through/],
    [401, 'sign_in_expired', /Sign in again first/],
  ] as const)('keeps the account and explains a %d', async (status, code, expectedText) => {
    services.api.setError('DELETE /account', status, code)

    await confirmDeletion()

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    expect(dumpStorage()).toContain('user-2')
  })
})
