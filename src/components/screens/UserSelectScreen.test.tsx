import { screen } from '@testing-library/react-native'
import { queryClient } from '@/api/queryClient'
import { updateGlobalSettings } from '@/stores/settingsStore'
import { setSleepTimer, useSleepTimerStore } from '@/stores/sleepTimerStore'
import {
  createAccount,
  createFollowsPage,
  createSignedInServices,
  createUser,
  selectUser,
} from '@/testing/accounts'
import { pressButton, pressMenuItem } from '@/testing/controls'
import { advanceTime, getFocusedLabel, pressBack, pressOk, runAction } from '@/testing/remote'
import { relaunchApp, renderApp } from '@/testing/renderApp'
import type { TestServices } from '@/testing/testServices'

let services: TestServices
beforeEach(async () => {
  services = await createSignedInServices([createAccount(1), createAccount(2)])
})

describe('launch', () => {
  it('opens the default account, not the last one used', async () => {
    await renderApp(services)
    await selectUser('Viewer2')

    await relaunchApp(services)

    expect(screen.getByLabelText('Signed in as Viewer1')).toBeOnTheScreen()
  })

  it('opens User Select, and sends no account’s token, with startOnUserSelect', async () => {
    await renderApp(services)
    await runAction(() => updateGlobalSettings({ startOnUserSelect: true }))
    services.api.requests.length = 0

    await relaunchApp(services)

    expect(getFocusedLabel()).toBe('Viewer1 · Default')
    expect(services.api.requests.filter(({ authorization }) => authorization)).toEqual([])
  })

  it('shows Home’s cards without waiting for a token refresh', async () => {
    services = await createSignedInServices([createAccount(1, { expiresAt: 0 })])
    services.api.setNoReply('POST /auth/refresh')

    await renderApp(services)

    expect(getFocusedLabel()).toMatch(/^Stream 1/)
  })

  it('opens the guest and says so when the secure store cannot be read', async () => {
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('keystore locked'))

    await renderApp(services)

    expect(screen.getByText('Some saved data didn’t load')).toBeOnTheScreen()
    expect(screen.queryByLabelText(/^Signed in/)).toBeNull()
  })
})

describe('grid', () => {
  it('focuses "Add account" when there are no accounts', async () => {
    await renderApp()

    await pressMenuItem('Users')

    expect(getFocusedLabel()).toBe('Add account')
  })

  it('lists 30 accounts and focuses the open one', async () => {
    const accounts = Array.from({ length: 30 }, (_, index) => createAccount(index + 1))
    await renderApp(await createSignedInServices(accounts))
    await selectUser('Viewer30')

    await pressMenuItem('Users')

    expect(screen.getAllByRole('button', { name: /^Viewer/ })).toHaveLength(30)
    expect(getFocusedLabel()).toBe('Viewer30')
  })

  it('returns to the same account on Back', async () => {
    await renderApp(services)
    await pressMenuItem('Users')

    await pressBack()

    expect(screen.getByLabelText('Signed in as Viewer1')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Users')
  })
})

describe('switching', () => {
  beforeEach(async () => {
    services.api.setReply('GET /follows', createFollowsPage([7]))
    await renderApp(services)
  })

  it('shows none of the previous account’s follows while the next one’s load', async () => {
    await pressMenuItem('Following')
    services.api.setNoReply('GET /follows')

    await selectUser('Viewer2')
    await pressMenuItem('Following')

    expect(screen.queryByText('Stream 7', { includeHiddenElements: true })).toBeNull()
    expect(screen.queryByLabelText('1 live', { includeHiddenElements: true })).toBeNull()
  })

  it('drops the previous account from the query cache', async () => {
    await selectUser('Viewer2')

    const keyParts = queryClient
      .getQueryCache()
      .getAll()
      .flatMap(({ queryKey }) => queryKey)
    expect(keyParts).not.toContain('user-1')
  })

  it('ends the previous account’s sleep timer', async () => {
    setSleepTimer(30)

    await selectUser('Viewer2')

    expect(useSleepTimerStore.getState().endsAtMs).toBeNull()
  })

  it('checks each opened account with one request', async () => {
    await selectUser('Viewer2')

    expect(services.api.getRequests('GET /auth/session')).toMatchObject([
      { authorization: 'Bearer access-1' },
      { authorization: 'Bearer access-2' },
    ])
  })

  it('takes a changed name from the check', async () => {
    services.api.setReply('GET /auth/session', { ...createUser(1), displayName: 'Renamed' })

    await selectUser(/^Viewer1/)

    expect(screen.getByLabelText('Signed in as Renamed')).toBeOnTheScreen()
  })

  it('gives the guest neither the Following tab nor a token', async () => {
    services.api.requests.length = 0

    await selectUser('Continue without account')

    expect(screen.queryByRole('menuitem', { name: 'Following' })).toBeNull()
    expect(services.api.requests).toMatchObject([{ route: 'GET /live', authorization: undefined }])
  })
})

describe('a second press while the chosen profile is read', () => {
  const READ_DURATION_MS = 200

  beforeEach(async () => {
    await renderApp(services)
    jest.spyOn(services.storage, 'getItem').mockImplementation(async (key) => {
      await new Promise((resolve) => setTimeout(resolve, READ_DURATION_MS))
      return services.storage.items.get(key) ?? null
    })
    await selectUser('Viewer2')
    await advanceTime(READ_DURATION_MS / 2)
  })

  it('opens the account that was chosen last', async () => {
    await pressButton(/^Viewer1/)

    await advanceTime(READ_DURATION_MS)

    expect(screen.getByLabelText('Signed in as Viewer1')).toBeOnTheScreen()
  })

  it('does not interrupt the loading of that profile’s follows', async () => {
    services.api.setReply('GET /follows', async () => {
      await new Promise((resolve) => setTimeout(resolve, READ_DURATION_MS))
      return createFollowsPage([7])
    })

    await pressOk()

    await advanceTime(READ_DURATION_MS / 2)
    await advanceTime(READ_DURATION_MS / 2)
    await pressMenuItem('Following')
    await advanceTime(READ_DURATION_MS)
    expect(getFocusedLabel()).toMatch(/^Stream 7/)
    expect(services.api.getRequests('GET /follows')).toHaveLength(2)
  })
})

describe('expired sign-in', () => {
  beforeEach(async () => {
    services.api.setError('GET /auth/session', 401, 'sign_in_expired')
    await renderApp(services)
  })

  it('asks for the account to be added again', () => {
    expect(screen.getByRole('heading', { name: 'Sign-in expired' })).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Sign in again')
  })

  it('leaves the public screens usable', async () => {
    await pressButton('Not now')

    expect(getFocusedLabel()).toMatch(/^Stream 1/)
    expect(screen.queryByRole('menuitem', { name: 'Following' })).toBeNull()
  })

  it('marks that account alone on User Select', async () => {
    await pressButton('Switch user')

    expect(screen.getByLabelText('Viewer1 · Sign-in expired')).toBeOnTheScreen()
    expect(screen.getByLabelText('Viewer2')).toBeOnTheScreen()
  })
})
