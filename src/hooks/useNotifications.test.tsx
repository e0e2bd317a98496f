import { focusManager } from '@tanstack/react-query'
import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import type { Notification, NotificationServerEvent } from '@/api/schema.gen'
import { setSubjectHidden } from '@/stores/hiddenStore'
import { updateSettings } from '@/stores/settingsStore'
import { showToast } from '@/stores/toastStore'
import {
  createAccount,
  createFollowsPage,
  createNotification,
  createSignedInServices,
  selectUser,
} from '@/testing/accounts'
import { createNumbers, hideChannel } from '@/testing/catalog'
import { pressButton } from '@/testing/controls'
import { advanceTime, getFocusedLabel, pressBack, pressOk, runAction } from '@/testing/remote'
import { relaunchApp, renderApp } from '@/testing/renderApp'
import { openSettingsSection, stepSetting } from '@/testing/settings'
import type { TestServices } from '@/testing/testServices'

const TOAST_DURATION_MS = 5000
const PUT_REGISTRATION = 'PUT /notifications/registration'
const DELETE_REGISTRATION = 'DELETE /notifications/registration'

let services: TestServices
beforeEach(async () => {
  services = await createSignedInServices([createAccount(1), createAccount(2)])
})

const getSocket = () => services.sockets.getOpenSocket('/notifications')
const listSockets = () => services.sockets.listSockets('/notifications')
const emitEvent = (event: NotificationServerEvent) => runAction(() => getSocket().emitEvents(event))
const emitNotification = (notification: Notification) =>
  emitEvent({ type: 'notification', notification })
const emitSummary = (...numbers: number[]) =>
  emitEvent({
    type: 'summary',
    id: 99,
    notifications: numbers.map((number) => createNotification(number)),
  })
const getLastRegistration = () => services.api.getRequests(PUT_REGISTRATION).at(-1)?.body

describe('toasts', () => {
  beforeEach(() => renderApp(services))

  it.each([
    ['live', 'Channel7 is live: Stream 7'],
    ['game', 'Channel7 now playing Game 1'],
    ['title', 'Channel7 changed title'],
  ] as const)('announces a %s event', async (kind, expected) => {
    await emitNotification(createNotification(7, { kind }))

    expect(screen.getByText(expected)).toBeOnTheScreen()
  })

  it('shows a title that looks like a template as text', async () => {
    await emitNotification(createNotification(7, { title: '{{name}} $t(common.retry) $&' }))

    expect(screen.getByText('Channel7 is live: {{name}} $t(common.retry) $&')).toBeOnTheScreen()
  })

  it('leaves the focus where it is', async () => {
    await emitNotification(createNotification(7))

    expect(getFocusedLabel()).toMatch(/^Stream 1/)
  })

  it('queues a second notification behind the first', async () => {
    await emitNotification(createNotification(7))
    await emitNotification(createNotification(8))

    await advanceTime(TOAST_DURATION_MS)

    expect(screen.getByRole('alert')).toHaveTextContent(/Channel8 is live/)
  })

  it('shows the reply to a viewer’s action before waiting notifications', async () => {
    await emitNotification(createNotification(7))
    await emitNotification(createNotification(8))

    await runAction(() => showToast({ title: 'Remove a stream first' }))

    expect(screen.getByRole('alert')).toHaveTextContent(/Remove a stream first/)
  })

  it('has shown a burst of 30 notifications, up to the newest, before the next poll', async () => {
    for (const number of createNumbers(30)) await emitNotification(createNotification(number))

    for (let count = 1; count < 20; count++) await advanceTime(TOAST_DURATION_MS)

    expect(screen.getByRole('alert')).toHaveTextContent(/Channel30 is live/)
  })

  it('authenticates, then acknowledges each event', async () => {
    await emitSummary(7)
    await emitNotification(createNotification(100))

    expect(getSocket().receivedEvents).toEqual([
      { type: 'authenticate', accessToken: 'access-1' },
      { type: 'ack', id: 99 },
      { type: 'ack', id: 100 },
    ])
  })

  it('drops an event that is delivered again', async () => {
    await emitNotification(createNotification(7))
    await advanceTime(TOAST_DURATION_MS)

    await emitNotification(createNotification(7))

    expect(screen.queryByRole('alert')).toBeNull()
  })

  it('omits from a summary what it showed before a relaunch', async () => {
    await emitNotification(createNotification(7))
    await advanceTime(TOAST_DURATION_MS)
    await relaunchApp(services)

    await emitSummary(8, 7)

    expect(screen.getByRole('alert')).toHaveTextContent(/^Channel8 is live.*while you were away$/)
  })

  it('shows a newer event whose id is lower, as after a new server database', async () => {
    await emitNotification(createNotification(7))
    await advanceTime(TOAST_DURATION_MS)

    await emitNotification(createNotification(1, { createdAt: new Date().toISOString() }))

    expect(screen.getByRole('alert')).toHaveTextContent(/Channel1 is live/)
  })

  it('joins missed events into one summary', async () => {
    await emitSummary(9, 8, 7, 6, 5)

    expect(screen.getByText('5 channels went live while you were away')).toBeOnTheScreen()
    expect(screen.getByText('Channel9, Channel8, Channel7 and 2 more')).toBeOnTheScreen()
  })

  it('shows nothing for a hidden channel', async () => {
    await hideChannel(7)

    await emitNotification(createNotification(7))

    expect(screen.queryByRole('alert')).toBeNull()
  })

  it('shows nothing for a stream of a hidden game', async () => {
    await runAction(() => setSubjectHidden({ kind: 'game', id: '5', name: 'Game 5' }, true))

    await emitNotification(createNotification(7, { gameName: 'Game 5' }))

    expect(screen.queryByRole('alert')).toBeNull()
  })

  it('updates the followed list', async () => {
    services.api.setReply('GET /follows', createFollowsPage([7]))
    await pressBack()

    await emitNotification(createNotification(7))

    expect(screen.getByLabelText('1 live')).toBeOnTheScreen()
  })
})

describe('socket', () => {
  beforeEach(() => renderApp(services))

  it('closes the previous account’s socket and toasts on a switch', async () => {
    await emitNotification(createNotification(7))

    await selectUser('Viewer2')

    expect(screen.queryByRole('alert')).toBeNull()
    expect(listSockets().filter(({ readyState }) => readyState === 1)).toMatchObject([
      { receivedEvents: [{ accessToken: 'access-2' }] },
    ])
  })

  it('reconnects with a new token after its token is refused', async () => {
    await emitEvent({ type: 'error', code: 'unauthorized', message: '' })
    await runAction(() => getSocket().close())

    await advanceTime(5000)

    expect(getSocket().receivedEvents).toMatchObject([{ accessToken: 'refreshed-access-1' }])
  })

  it('stops for good when the session has ended', async () => {
    await emitEvent({ type: 'error', code: 'sign_in_expired', message: '' })

    await advanceTime(60_000)

    expect(screen.getByRole('heading', { name: 'Sign-in expired' })).toBeOnTheScreen()
    expect(listSockets()).toMatchObject([{ readyState: 3 }])
  })

  it('signs nobody out on waking after 8 hours, with the network 5 s late', async () => {
    await runAction(() => focusManager.setFocused(false))
    await runAction(() => services.connectivity.setOnline(false))
    jest.setSystemTime(Date.now() + 8 * 3_600_000)
    services.api.setReply('GET /follows', createFollowsPage([7, 8]))

    await runAction(() => focusManager.setFocused(true))
    await advanceTime(5000)
    await runAction(() => services.connectivity.setOnline(true))
    await advanceTime(1000)
    await pressBack()

    expect(screen.getByLabelText('Signed in as Viewer1')).toBeOnTheScreen()
    expect(screen.getByLabelText('2 live')).toBeOnTheScreen()
    expect(services.api.getRequests('POST /auth/refresh')).toHaveLength(1)
    expect(listSockets()).toHaveLength(2)
    expect(getSocket().receivedEvents).toMatchObject([{ accessToken: 'refreshed-access-1' }])
  })
})

describe('registration', () => {
  it('sends the defaults once at launch', async () => {
    await renderApp(services)

    expect(services.api.getRequests(PUT_REGISTRATION)).toMatchObject([
      { body: { notifyLive: true, notifyGame: false, notifyTitle: false, pollMinutes: 2 } },
    ])
  })

  it('follows the settings', async () => {
    await renderApp(services)
    await openSettingsSection('Notifications')

    await pressOk(screen.getByRole('switch', { name: 'Changes game' }))
    await stepSetting('Check every', 'right')

    expect(getLastRegistration()).toMatchObject({ notifyGame: true, pollMinutes: 3 })
  })

  it('never sends one account’s settings for another', async () => {
    await renderApp(services)
    await openSettingsSection('Notifications')
    await stepSetting('Check every', 'right')

    await selectUser('Viewer2')

    expect(services.api.getRequests(PUT_REGISTRATION).slice(1)).toMatchObject([
      { authorization: 'Bearer access-1', body: { pollMinutes: 3 } },
      { authorization: 'Bearer access-2', body: { pollMinutes: 2 } },
    ])
  })

  it('stops the poll and the socket when every toggle is off', async () => {
    await renderApp(services)
    await openSettingsSection('Notifications')

    await pressOk(screen.getByRole('switch', { name: 'Goes live' }))

    expect(services.api.getRequests(DELETE_REGISTRATION)).toHaveLength(1)
    expect(listSockets()).toMatchObject([{ readyState: 3 }])
  })

  it('sends a change that was made offline once the connection returns', async () => {
    await renderApp(services)
    await openSettingsSection('Notifications')
    await runAction(() => services.connectivity.setOnline(false))
    await pressOk(screen.getByRole('switch', { name: 'Changes title' }))

    await runAction(() => services.connectivity.setOnline(true))

    expect(getLastRegistration()).toMatchObject({ notifyTitle: true })
  })

  it('retries until the server accepts it', async () => {
    services.api.setError(PUT_REGISTRATION, 500, 'internal')
    await renderApp(services)
    services.api.setReply(PUT_REGISTRATION)

    await advanceTime(60_000)

    expect(services.api.getRequests(PUT_REGISTRATION)).toHaveLength(2)
  })

  it('does not overwrite a change with a retry from an earlier visit', async () => {
    services.api.setError(PUT_REGISTRATION, 500, 'internal')
    await renderApp(services)
    services.api.setReply(PUT_REGISTRATION)
    await selectUser('Viewer2')
    await selectUser(/^Viewer1/)
    await runAction(() => updateSettings({ pollMinutes: 10 }))

    await advanceTime(60_000)

    expect(getLastRegistration()).toMatchObject({ pollMinutes: 10 })
  })

  it('has no settings section for the guest', async () => {
    await renderApp()

    await openSettingsSection('Users')

    expect(screen.queryByRole('tab', { name: 'Notifications' })).toBeNull()
  })
})

describe('denied permission', () => {
  beforeEach(async () => {
    jest.spyOn(services.notifier, 'requestPermission').mockResolvedValue(false)
    await renderApp(services)
    await openSettingsSection('Notifications')
  })

  it('shows the banner and stops the poll', () => {
    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen()
    expect(services.api.getRequests(DELETE_REGISTRATION)).toHaveLength(1)
    expect(getLastRegistration()).toBeUndefined()
    expect(listSockets()).toEqual([])
  })

  it('leads to the device’s settings', async () => {
    await pressButton('Open device settings')

    expect(Linking.openSettings).toHaveBeenCalled()
  })

  it('resumes when the viewer returns with the permission granted', async () => {
    await runAction(() => focusManager.setFocused(false))
    jest.mocked(services.notifier.requestPermission).mockResolvedValue(true)

    await runAction(() => focusManager.setFocused(true))

    expect(screen.queryByText('Notifications are blocked')).toBeNull()
    expect(getLastRegistration()).toMatchObject({ notifyLive: true })
  })
})
