import { screen } from '@testing-library/react-native'
import type { Account } from '@/lib/account'
import { openAddAccount } from '@/navigation/actions'
import { updateSettings, useSettings } from '@/stores/settingsStore'
import { createAccount, createSignedInServices, createSignIn } from '@/testing/accounts'
import { advanceTime, getFocusedLabel, pressOk, runAction } from '@/testing/remote'
import { relaunchApp, renderApp } from '@/testing/renderApp'
import type { TestServices } from '@/testing/testServices'

const INTERVAL_MS = 5000
const POLL = 'POST /auth/token'

let services: TestServices

function setCodeReply(userCode: string, expiresInSec = 1800) {
  services.api.setReply('POST /auth/device', {
    verificationUrl: `https://www.twitch.tv/activate?device-code=${userCode}`,
    userCode,
    deviceCode: `device-${userCode}`,
    intervalSec: INTERVAL_MS / 1000,
    expiresInSec,
  })
}

const openScreen = () => runAction(openAddAccount)
const countPolls = () => services.api.getRequests(POLL).length

async function completeSignIn(accountNumber: number) {
  await openScreen()
  services.api.setReply(POLL, createSignIn(accountNumber))
  await advanceTime(INTERVAL_MS)
  await advanceTime(0)
}

async function launchApp(...accounts: Account[]) {
  services = await createSignedInServices(accounts)
  setCodeReply('WQHTKRDM')
  services.api.setError(POLL, 400, 'authorization_pending')
  await renderApp(services)
}

describe('code', () => {
  beforeEach(() => launchApp())

  it('shows the address, the QR code and the code', async () => {
    await openScreen()

    expect(screen.getByText('twitch.tv/activate')).toBeOnTheScreen()
    expect(screen.getByRole('img', { name: /activate\?device-code=WQHTKRDM$/ })).toBeOnTheScreen()
    expect(screen.getByText('WQHT KRDM')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Cancel')
  })

  it('counts down', async () => {
    await openScreen()

    await advanceTime(1000)

    expect(screen.getByText('Expires in 29:59')).toBeOnTheScreen()
  })

  it('shows a skeleton while it loads', async () => {
    services.api.setNoReply('POST /auth/device')

    await openScreen()

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  })

  it('loads on Retry after an error', async () => {
    services.api.setError('POST /auth/device', 502, 'upstream_unavailable')
    await openScreen()
    setCodeReply('ABCDEFGH')

    await pressOk()

    expect(screen.getByText('ABCD EFGH')).toBeOnTheScreen()
  })

  it('stays the same through a loss of connection', async () => {
    await openScreen()

    await runAction(() => services.connectivity.setOnline(false))
    await advanceTime(120_000)
    await runAction(() => services.connectivity.setOnline(true))

    expect(services.api.getRequests('POST /auth/device')).toHaveLength(1)
  })

  it('expires when its time is up', async () => {
    setCodeReply('WQHTKRDM', 12)
    await openScreen()

    await advanceTime(12_000)

    expect(screen.getByText('This code has expired')).toBeOnTheScreen()
  })

  it('is replaced by "Get new code"', async () => {
    services.api.setError(POLL, 400, 'expired')
    await openScreen()
    await advanceTime(INTERVAL_MS)
    setCodeReply('ABCDEFGH')

    await pressOk()

    expect(screen.getByText('ABCD EFGH')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Cancel')
  })
})

describe('polling', () => {
  beforeEach(async () => {
    await launchApp()
    await openScreen()
  })

  it('waits the server’s interval before each poll', async () => {
    await advanceTime(3 * INTERVAL_MS - 1)

    expect(countPolls()).toBe(2)
  })

  it('adds 5 s to the interval on each slow_down', async () => {
    services.api.setError(POLL, 400, 'slow_down')

    await advanceTime(5000 + 10_000 + 15_000 - 1)
    const countBeforeThirdPoll = countPolls()
    await advanceTime(1)

    expect([countBeforeThirdPoll, countPolls()]).toEqual([2, 3])
  })

  it('waits for the reset of a rate limit', async () => {
    services.api.setError(POLL, 429, 'rate_limited', { 'retry-after': '30' })

    await advanceTime(INTERVAL_MS + 29_999)

    expect(countPolls()).toBe(1)
  })

  it('continues after a failed poll, and says so', async () => {
    services.api.setError(POLL, 502, 'upstream_unavailable')

    await advanceTime(2 * INTERVAL_MS)

    expect(countPolls()).toBe(2)
    expect(screen.getByText(/Still trying/)).toBeOnTheScreen()
  })

  it.each([
    ['access_denied', 'Sign-in was declined'],
    ['expired', 'This code has expired'],
  ] as const)('ends on %s and offers a new code', async (code, expectedTitle) => {
    services.api.setError(POLL, 400, code)

    await advanceTime(3 * INTERVAL_MS)

    expect(countPolls()).toBe(1)
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Get new code')
  })

  it('ends on Cancel', async () => {
    await pressOk()

    await advanceTime(3 * INTERVAL_MS)

    expect(countPolls()).toBe(0)
  })
})

describe('approval', () => {
  it('opens Home with the Following tab', async () => {
    await launchApp()

    await completeSignIn(1)

    expect(screen.getByRole('menuitem', { name: 'Following' })).toBeOnTheScreen()
  })

  it('keeps the account for the next launch', async () => {
    await launchApp()
    await completeSignIn(1)

    await relaunchApp(services)

    expect(screen.getByLabelText('Signed in as Viewer1')).toBeOnTheScreen()
  })

  it('stores no token outside the secure store', async () => {
    await launchApp()

    await completeSignIn(1)

    expect([...services.storage.items.values()].join()).not.toMatch(/new-(access|refresh)/)
  })

  it('starts the account from the guest’s settings', async () => {
    await launchApp()
    await runAction(() => updateSettings({ chatFontSize: 20 }))

    await completeSignIn(1)

    expect(useSettings.getState().chatFontSize).toBe(20)
  })

  it('copies nothing from the account that was open', async () => {
    await launchApp(createAccount(1))
    await runAction(() => updateSettings({ chatFontSize: 20 }))

    await completeSignIn(2)

    expect(useSettings.getState().chatFontSize).toBe(14)
  })

  it('renews an expired account with its settings, and registers it again', async () => {
    await launchApp(createAccount(1, { isExpired: true }))
    await runAction(() => updateSettings({ pollMinutes: 9 }))

    await completeSignIn(1)

    expect(screen.getByLabelText('Signed in as Viewer1')).toBeOnTheScreen()
    expect(services.api.getRequests('PUT /notifications/registration')).toMatchObject([
      { authorization: 'Bearer new-access-1', body: { pollMinutes: 9 } },
    ])
  })

  it('ends the earlier session of an account that is added twice', async () => {
    await launchApp(createAccount(1))

    await completeSignIn(1)

    expect(services.api.getRequests('DELETE /auth/session')).toMatchObject([
      { authorization: 'Bearer access-1' },
    ])
  })
})
